import { goBack } from '@/components/app/PageFrame';
import { Button } from '@/components/ui/Button';
import { Outcome } from '@/components/ui/Outcome';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSameReceipt } from '@/hooks/requests/form/useSameReceipt';
import { useWaitingHint } from '@/hooks/requests/useWaitingHint';
import { FILING_WORDS } from '@/locales/requests/filing';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { useIsOffline } from '@/stores/connectivity';
import type { Draft } from '@/stores/drafts/format';
import { useHasUnsavedWork } from '@/stores/drafts/store';
import { useDraftState, useUploadedPercent, type Arrival } from '@/stores/transfers';
import { ProtocolRow } from '../ProtocolRow';
import { dueLineOf } from '../statusLooks';

type SendOutcomeProps = {
  kind: Draft['kind'];
  draft: Draft | undefined;
  arrival: Arrival | undefined;
  onFollow: () => void;
};

function SameReceiptButton({ arrival }: { arrival: Arrival }) {
  const action = useSameReceipt(arrival);
  return action && <Button label={SENDING_WORDS.sameReceipt} variant="ghost" {...action} />;
}

/** From the press of "send" to the protocol number. One card throughout, since iOS cannot swap modals at once. */
export function SendOutcome({ kind, draft, arrival, onFollow }: SendOutcomeProps) {
  const isSending = useDraftState(draft) === 'sending';
  const percent = useUploadedPercent(draft);
  const isUnsaved = useHasUnsavedWork();
  const waitingHint = useWaitingHint({ kind });
  const isOffline = useIsOffline();

  if (arrival) {
    return (
      <Outcome
        state="done"
        title={SENDING_WORDS.sent[kind]}
        message={dueLineOf(arrival.request)}
        onClose={onFollow}
      >
        <ProtocolRow protocol={arrival.request.protocol} />
        <Button label={SENDING_WORDS.follow} onPress={onFollow} />
        <SameReceiptButton arrival={arrival} />
      </Outcome>
    );
  }
  if (isSending && !isOffline) {
    return (
      <Outcome
        state="working"
        title={SENDING_WORDS.sendingTitle}
        message={SENDING_WORDS.sendingHint}
        onClose={goBack}
      >
        <ProgressBar label={SENDING_WORDS.state.sending} share={percent / 100} />
        <Button label={SENDING_WORDS.gotIt} variant="ghost" onPress={goBack} />
      </Outcome>
    );
  }
  const message = isUnsaved ? FILING_WORDS.notSaved : waitingHint;
  return (
    <Outcome state="waiting" title={SENDING_WORDS.state.waiting} message={message} onClose={goBack}>
      <Button label={SENDING_WORDS.gotIt} onPress={goBack} />
    </Outcome>
  );
}
