import { filingBar } from '@dental/domain/rules/filing';
import { canAskReanalysis, canChangePayout } from '@dental/domain/rules/requestActions';
import { canBecomeRefund } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { newId } from '@/device/ids';
import { useMembership } from '@/hooks/members';
import { useUnsentFollowUp, type FollowUpKind } from '@/hooks/requests/useFollowUp';
import { FOLLOW_UP_WORDS } from '@/locales/requests/followUps';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { useDrafts } from '@/stores/drafts/store';
import { useDraftState } from '@/stores/transfers';
import { routeOfFollowUp, routeOfForm } from '@/utils/routes';
import { lookOfDraft } from '../statusLooks';

type RequestProps = { request: ReimbursementRequest };

type FollowUpButtonProps = RequestProps & Pick<ButtonProps, 'variant'> & { kind: FollowUpKind };

const FOLLOW_UP_ICONS = { documents: Plus, reanalysis: Scale };

/** Begins a follow-up, or says where an unsent one stands. */
export function FollowUpButton({ request, kind, variant }: FollowUpButtonProps) {
  const state = useDraftState(useUnsentFollowUp(request.id, kind));
  const open = () => router.push(routeOfFollowUp(request.id, kind));
  const { title, name } = FOLLOW_UP_WORDS[kind];
  if (state === 'draft')
    return <Button label={title} icon={FOLLOW_UP_ICONS[kind]} variant={variant} onPress={open} />;
  return (
    <Button
      {...lookOfDraft(state)}
      label={`${name}: ${SENDING_WORDS.state[state].toLowerCase()}`}
      variant="soft"
      onPress={open}
    />
  );
}

export const PayoutButton = ({ request, ...button }: RequestProps & ButtonProps) => (
  <Button {...button} onPress={() => router.push(routeOfFollowUp(request.id, 'payout'))} />
);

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
  const { member, plan, contract } = useMembership();
  if (request.status === 'pending_docs') return <FollowUpButton request={request} kind="documents" />;
  if (request.paymentState === 'returned' && canChangePayout(request, member.id))
    return <PayoutButton request={request} label={FOLLOW_UP_WORDS.payout.giveNew} />;
  if (!request.approvedBRL && canAskReanalysis(request, member.id))
    return <FollowUpButton request={request} kind="reanalysis" />;
  return canBecomeRefund(request) && !filingBar(plan, contract) && <AskRefund request={request} />;
}
