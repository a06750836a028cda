import { filingBar } from '@dental/domain/rules/filing';
import { canBecomeRefund } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/ui/Button';
import { newId } from '@/device/ids';
import { useMembership } from '@/hooks/members';
import { useRoundOf } from '@/hooks/requests/useDocumentRound';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { useDrafts } from '@/stores/drafts/store';
import { useDraftState } from '@/stores/transfers';
import { routeOfDocuments, routeOfForm } from '@/utils/routes';
import { lookOfDraft } from '../statusLooks';

type RequestProps = { request: ReimbursementRequest };

function AddDocument({ request }: RequestProps) {
  const state = useDraftState(useRoundOf(request.id));
  const open = () => router.push(routeOfDocuments(request.id));
  if (state === 'draft') return <Button label={TRACKING_WORDS.addDocument} icon={Plus} onPress={open} />;
  return (
    <Button
      {...lookOfDraft(state)}
      label={SENDING_WORDS.roundState(SENDING_WORDS.state[state])}
      variant="soft"
      onPress={open}
    />
  );
}

function AskRefund({ request }: RequestProps) {
  // A prior request has one refund, so one that is already begun is resumed.
  const begun = useDrafts().find(
    (draft) => draft.kind === 'request' && draft.answers.priorRequestId === request.id,
  );
  const open = () => router.push(routeOfForm({ draft: begun?.id ?? newId(), prior: request.id }));
  return <Button label={TRACKING_WORDS.askRefund} onPress={open} />;
}

/** The one thing that a request asks of the member, if any. */
export function useMainAction(request: ReimbursementRequest) {
  const { plan, contract } = useMembership();
  if (request.status === 'pending_docs') return <AddDocument request={request} />;
  return canBecomeRefund(request) && !filingBar(plan, contract) && <AskRefund request={request} />;
}
