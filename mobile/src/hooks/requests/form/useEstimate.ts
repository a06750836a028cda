import { sumOf, toCentavos } from '@dental/domain/input/money';
import { estimate } from '@dental/domain/rules/estimate';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useBenefits, usePlanCoverage } from '@/hooks/coverage';
import { useToday } from '@/hooks/useToday';
import { serviceFacts } from '@/stores/drafts/facts';
import type { DraftFile } from '@/stores/drafts/format';
import { useRequests } from '../queries';
import { sharedReceiptIn } from './supplied';
import { requestsOn } from './useSameReceipt';
import { useValues } from './useValues';

/** What the other requests on a shared receipt leave of it, if each gets what it expects. */
function receiptLeft(files: DraftFile[], requests: ReimbursementRequest[]) {
  const shared = sharedReceiptIn(files);
  if (!shared) return null;
  const expected = requestsOn(shared, requests).map((other) => other.approvedBRL ?? other.estimatedBRL ?? 0);
  return Math.max(0, toCentavos((shared.reading?.amountBRL ?? 0) - sumOf(expected)));
}

/** What the surrounding form should bring back. Undefined while it lacks the answers, null while the phone lacks the plan. */
export function useEstimate(files: DraftFile[]) {
  const facts = serviceFacts(useValues());
  const today = useToday();
  const coverage = usePlanCoverage().data;
  const benefits = useBenefits(facts.memberId);
  const requests = useRequests().data ?? [];
  if (!coverage || !facts.lines.length || !facts.amountBRL || benefits.isLoading) return undefined;
  if (!benefits.data) return null;
  const claim = {
    ...facts,
    date: facts.serviceDate ?? today,
    receiptLeftCentavos: receiptLeft(files, requests),
  };
  return estimate(claim, coverage, benefits.data);
}
