import { useMutation } from '@tanstack/react-query';
import { FileRow } from '@/components/attachments/FileRow';
import { Page } from '@/components/app/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { useWaitingHint } from '@/hooks/requests/useWaitingHint';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { checkConnection } from '@/services/connectivity';
import { serviceFacts } from '@/stores/drafts/facts';
import { sendNow, takeBack } from '@/services/outbox/queue';
import type { Draft } from '@/stores/drafts/format';
import { useDraftState } from '@/stores/transfers';
import { AmountFact, DentistFacts, ProcedureFacts, StartFacts } from '../Facts';
import { DraftNotices } from './DraftNotices';

/** An item in the queue. It can be hurried, or taken back to be edited. */
export function QueuedDraft({ draft }: { draft: Draft }) {
  const state = useDraftState(draft);
  const waitingHint = useWaitingHint(draft);
  const edit = useMutation({ mutationFn: () => takeBack(draft.id) });
  const hurry = useMutation({ mutationFn: () => checkConnection().then(sendNow) });
  const facts = draft.kind === 'request' && serviceFacts(draft.answers);

  return (
    <Page
      title={SENDING_WORDS.state[state]}
      hint={state === 'sending' ? SENDING_WORDS.sendingHint : waitingHint}
      footer={
        <>
          <Button
            label={SENDING_WORDS.sendNow}
            isBusy={state === 'sending' || hurry.isPending}
            onPress={() => hurry.mutate()}
          />
          <Button
            label={SENDING_WORDS.edit}
            variant="ghost"
            isBusy={edit.isPending}
            onPress={() => edit.mutate()}
          />
        </>
      }
    >
      <DraftNotices draft={draft} />
      {edit.data === false && <Banner tone="warning" message={SENDING_WORDS.inDoubt} />}
      {facts && (
        <Card>
          <StartFacts facts={facts} />
          <DentistFacts facts={facts} />
          <ProcedureFacts facts={facts} />
          <AmountFact facts={facts} />
        </Card>
      )}
      <RowGroup>
        {draft.files.map((file, index) => (
          <FileRow key={file.name} file={file} position={index + 1} />
        ))}
      </RowGroup>
    </Page>
  );
}
