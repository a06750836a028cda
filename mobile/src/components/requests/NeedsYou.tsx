import { needsMember } from '@dental/domain/rules/requestActions';
import { REQUEST_STATUS_NAMES, requestKindName } from '@dental/domain/text/requests';
import { router } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RowGroup, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useMembership } from '@/hooks/members';
import { useRequests } from '@/hooks/requests/queries';
import { LANGUAGE } from '@/locales/language';
import { HUB_WORDS } from '@/locales/requests/hub';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { useDrafts } from '@/stores/drafts/store';
import { routeOfDraft, routeOfRequest } from '@/utils/routes';

/** What waits for the member: sends that were refused or taken back, missing documents and returned payments. */
export function NeedsYou() {
  const viewer = useMembership().member.id;
  const drafts = useDrafts();
  const stopped = drafts.filter((draft) => draft.stage === 'editing' && (draft.refusal || draft.wasUnqueued));
  const answeredIds = drafts.flatMap((draft) =>
    draft.kind === 'documents' && (draft.refusal || draft.stage !== 'editing') ? draft.requestId : [],
  );
  const pending = (useRequests().data ?? []).filter(
    (request) => needsMember(request, viewer) && !answeredIds.includes(request.id),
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
            icon={request.paymentState ? TriangleAlert : FileClock}
            tone="warning"
            title={
              request.paymentState
                ? REQUEST_STATUS_NAMES[LANGUAGE].payment_returned
                : HUB_WORDS.missingDocuments(request.pendingDocuments.length)
            }
            detail={`${requestKindName(request, LANGUAGE)} · ${request.providerName}`}
            onPress={() => router.push(routeOfRequest(request.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
