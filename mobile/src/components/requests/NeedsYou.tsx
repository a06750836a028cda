import { REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RowGroup, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRequests } from '@/hooks/requests/queries';
import { LANGUAGE } from '@/locales/language';
import { HUB_WORDS } from '@/locales/requests/hub';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { useDrafts } from '@/stores/drafts/store';
import { routeOfDraft, routeOfRequest } from '@/utils/routes';

/** What waits for the member: sends that were refused or taken back, and requests that lack documents. */
export function NeedsYou() {
  const drafts = useDrafts();
  const stopped = drafts.filter((draft) => draft.stage === 'editing' && (draft.refusal || draft.wasUnqueued));
  const answeredIds = drafts.flatMap((draft) =>
    draft.kind === 'documents' && (draft.refusal || draft.stage !== 'editing') ? draft.requestId : [],
  );
  const pending = (useRequests().data ?? []).filter(
    ({ id, status }) => status === 'pending_docs' && !answeredIds.includes(id),
  );
  if (!stopped.length && !pending.length) return null;

  return (
    <Section title={HUB_WORDS.needsYou}>
      <RowGroup>
        {stopped.map((draft) => (
          <ListRow
            key={draft.id}
            icon={TriangleAlert}
            tone={draft.refusal ? 'alert' : 'warning'}
            title={draft.refusal ? HUB_WORDS.couldNotSend : SENDING_WORDS.state.unqueued}
            detail={draft.refusal?.message ?? SENDING_WORDS.unqueuedHint}
            onPress={() => router.push(routeOfDraft(draft))}
          />
        ))}
        {pending.map((request) => (
          <ListRow
            key={request.id}
            icon={FileClock}
            tone="warning"
            title={HUB_WORDS.missingDocuments(request.pendingDocuments.length)}
            detail={`${REQUEST_TYPE_NAMES[LANGUAGE][request.type]} · ${request.providerName}`}
            onPress={() => router.push(routeOfRequest(request.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
