import { canMove } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { failureMessage } from '@/api/failure';
import { Page } from '@/components/app/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { answersIn } from '@/hooks/requests/form/draft';
import { useCancelRequest, useStoredPayout } from '@/hooks/requests/queries';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { moveDraft, removeDraft } from '@/stores/drafts/actions';
import { payoutFacts, serviceFacts } from '@/stores/drafts/facts';
import type { RequestDraft } from '@/stores/drafts/format';
import { routeOfForm } from '@/utils/routes';
import { ProtocolRow } from '../ProtocolRow';
import { SupportButton } from '../SupportButton';
import { PartFacts } from './PartFacts';

const words = SENDING_WORDS.earlier;

/** A draft whose earlier version turns out to have arrived. The member chooses which of the two stands. */
export function EarlierSend({ draft, request }: { draft: RequestDraft; request: ReimbursementRequest }) {
  const payout = useStoredPayout(draft.id);
  const cancelling = useCancelRequest(request.id);
  const isCancelled = request.status === 'cancelled';
  const canReplace = isCancelled || canMove(request.status, 'cancelled', 'member');
  const replacing = useMutation({
    async mutationFn() {
      if (!isCancelled) await cancelling.mutateAsync();
      await moveDraft(draft.id, (id) => router.replace(routeOfForm({ draft: id })));
    },
  });

  return (
    <Page
      title={words.title}
      hint={canReplace ? words.replaceHint : words.supportHint}
      footer={
        <>
          {replacing.error && <Banner tone="alert" message={failureMessage(replacing.error)} />}
          {canReplace ? (
            <Button label={words.replace} isBusy={replacing.isPending} onPress={() => replacing.mutate()} />
          ) : (
            <SupportButton variant="solid" />
          )}
          <Button label={words.keep} variant="ghost" onPress={() => removeDraft(draft.id)} />
        </>
      }
    >
      <Card title={words.arrived}>
        <ProtocolRow protocol={request.protocol} />
        <PartFacts facts={request} payout={request} />
      </Card>
      <Card title={words.unsent}>
        <PartFacts facts={serviceFacts(answersIn(draft))} payout={payout && payoutFacts(payout)} />
      </Card>
    </Page>
  );
}
