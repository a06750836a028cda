import { sumOf } from '@dental/domain/input/money';
import { DROPPED_STATUSES } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { newId } from '@/device/ids';
import { useMembership } from '@/hooks/members';
import { sharedCopyOf } from '@/services/outbox/attachments';
import { saveDraft } from '@/stores/drafts/actions';
import { blankDraft, type DraftFile } from '@/stores/drafts/format';
import { savePayout } from '@/stores/drafts/payouts';
import type { Arrival } from '@/stores/transfers';
import { routeOfForm } from '@/utils/routes';
import { useRequests } from '../queries';
import { answersOf, blankAnswers, payoutOf } from './values';

/** The live requests that hold a file. */
export const requestsOn = ({ url }: DraftFile, requests: ReimbursementRequest[]) =>
  requests.filter(
    ({ status, attachmentUrls }) => url && attachmentUrls.includes(url) && !DROPPED_STATUSES.includes(status),
  );

/** Begins a request for another person on the receipt of one that has just arrived. Null when nobody is left. */
export function useSameReceipt({ request, receipts }: Arrival) {
  const { member, beneficiaries } = useMembership();
  const requests = useRequests().data ?? [request];
  const receipt = receipts.find((file) => file.reading?.amountBRL) ?? receipts[0];
  const filed = receipt ? requestsOn(receipt, requests) : [];
  const next = receipt && beneficiaries.find(({ id }) => filed.every(({ memberId }) => memberId !== id));

  const start = useMutation({
    async mutationFn(memberId: string) {
      const id = newId();
      const left = (receipt?.reading?.amountBRL ?? 0) - sumOf(filed.map(({ amountBRL }) => amountBRL));
      const copied = answersOf({
        ...request,
        memberId: null,
        lines: [],
        amountBRL: left >= 0.01 ? left : null,
      });
      const answers = { ...blankAnswers(request.type, memberId), ...copied };
      const files = await Promise.all(receipts.map(sharedCopyOf));
      await savePayout(member.id, id, payoutOf(request));
      await saveDraft({
        ...blankDraft(id),
        kind: 'request',
        step: 'details',
        files,
        answers,
        copied,
        typedFields: [],
      });
      router.replace(routeOfForm({ draft: id }));
    },
  });
  return next ? { isBusy: start.isPending, onPress: () => start.mutate(next.id) } : null;
}
