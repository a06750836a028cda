import { useMutation } from '@tanstack/react-query';
import { FileRow } from '@/components/attachments/FileRow';
import { Page } from '@/components/app/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { answersIn } from '@/hooks/requests/form/draft';
import { useWaitingHint } from '@/hooks/requests/useWaitingHint';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { checkConnection } from '@/services/connectivity';
import { serviceFacts } from '@/stores/drafts/facts';
import { sendNow, takeBack } from '@/services/outbox/queue';
import type { Draft } from '@/stores/drafts/format';
import { useDraftState } from '@/stores/transfers';
import { DraftNotices } from './DraftNotices';
import { PartFacts } from './PartFacts';

/** An item in the queue. It can be hurried, or taken back to be edited. */
export function QueuedDraft({ draft }: { draft: Draft }) {
  const state = useDraftState(draft);
  const waitingHint = useWaitingHint(draft);
  const edit = useMutation({ mutationFn: () => takeBack(draft.id) });
  const hurry = useMutation({ mutationFn: () => checkConnection().then(sendNow) });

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
      {draft.kind === 'request' && (
        <Card>
          <PartFacts facts={serviceFacts(answersIn(draft))} />
        </Card>
      )}
      {draft.kind !== 'request' && <ValueRow label={SENDING_WORDS.statement} value={draft.statement} />}
      {draft.files.length > 0 && (
        <RowGroup>
          {draft.files.map((file, index) => (
            <FileRow key={file.name} file={file} position={index + 1} />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
