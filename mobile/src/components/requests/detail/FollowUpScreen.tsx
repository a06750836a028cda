import { formatMoney } from '@dental/domain/input/money';
import { MAX_MESSAGE_LENGTH } from '@dental/domain/rules/limits';
import { canAskReanalysis, withheldCentavos } from '@dental/domain/rules/requestActions';
import { requestKindName } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Page } from '@/components/app/Page';
import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership } from '@/hooks/members';
import { useFollowUp, type FollowUpKind } from '@/hooks/requests/useFollowUp';
import { LANGUAGE } from '@/locales/language';
import { FOLLOW_UP_WORDS } from '@/locales/requests/followUps';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { useAreDraftsRead } from '@/stores/drafts/store';
import { routeOfRequest } from '@/utils/routes';
import { DiscardButton } from '../sending/DiscardButton';
import { DraftNotices } from '../sending/DraftNotices';
import { DraftScreen } from '../sending/DraftScreen';
import { AgentNote, MissingDocuments } from './StandingCard';
import { WithRequest } from './WithRequest';

type FollowUpProps = { request: ReimbursementRequest; kind: FollowUpKind };

/** What is being answered. */
const Question = ({ request, kind }: FollowUpProps) =>
  kind === 'documents' ? (
    <Card title={FOLLOW_UP_WORDS.documents.about}>
      <MissingDocuments request={request} />
      <AgentNote request={request} />
    </Card>
  ) : (
    <Card>
      <ValueRow label={FOLLOW_UP_WORDS.reanalysis.about} value={formatMoney(withheldCentavos(request))} />
      <ValueRow label={TRACKING_WORDS.reason} value={request.reason} />
    </Card>
  );

function FollowUp({ request, kind }: FollowUpProps) {
  const { id, draft, statement, write, attachments, errors, submit } = useFollowUp(request, kind);
  const viewer = useMembership().member.id;
  const page = useRef<ScrollView>(null);
  const words = FOLLOW_UP_WORDS[kind];
  const isRound = kind === 'documents';
  const isWanted = isRound ? request.status === 'pending_docs' : canAskReanalysis(request, viewer);
  const follow = () =>
    isRound ? router.dismissTo(routeOfRequest(request.id)) : router.replace(routeOfRequest(id));
  const send = () => submit() || page.current?.scrollToEnd();

  const fields = [
    <AttachmentsField key="files" attachments={attachments} error={errors?.files} />,
    <Field
      key="statement"
      label={words.statement}
      hint={words.statementHint}
      error={errors?.statement}
      multiline
      maxLength={MAX_MESSAGE_LENGTH}
      value={statement}
      onChangeText={write}
    />,
  ];

  return (
    <DraftScreen id={id} kind={kind} onFollow={follow}>
      <Page
        scrollRef={page}
        eyebrow={requestKindName(request, LANGUAGE)}
        title={words.title}
        hint={isWanted ? words.hint : undefined}
        barContent={draft && <DiscardButton draft={draft} />}
        footer={isWanted && <Button label={words.send} isBusy={attachments.isPreparing} onPress={send} />}
      >
        <DraftNotices draft={draft} />
        {isWanted ? <Question request={request} kind={kind} /> : <Banner message={words.closed} />}
        {(isWanted || draft) && (isRound ? fields : fields.reverse())}
      </Page>
    </DraftScreen>
  );
}

/** A round of documents, or the asking of a reanalysis. Both wait in the queue as a request does. */
export function FollowUpScreen({ id, kind }: { id: string; kind: FollowUpKind }) {
  const isReady = useAreDraftsRead();
  return (
    <WithRequest id={id}>
      {(request) => isReady && <FollowUp key={id} request={request} kind={kind} />}
    </WithRequest>
  );
}
