import { sumOf } from '@dental/domain/input/money';

// The rules of one person's root canals at one dentist, written apart from the product's, in whole reais.

export const REFERENCE = 1200;
export const CAP = 3000;
export const AGENT_LIMIT = 600;

const given = (requests) => sumOf(requests.map(({ approvedBRL }) => approvedBRL ?? 0));
const isPrior = ({ type }) => type === 'prior';
export const isOpen = ({ status }) => ['submitted', 'in_review', 'pending_docs'].includes(status);
export const isWithBank = ({ paymentState }) => ['batched', 'paid'].includes(paymentState);

export function rulesFor(request, requests) {
  const others = requests.filter((other) => other !== request);
  const sameCare = others.filter(({ tooth }) => tooth === request.tooth);
  const priors = sameCare.filter((other) => isPrior(other) && other.approvedBRL);
  const refunds = sameCare.filter((other) => !isPrior(other));
  const original = requests.find(({ id }) => id === request.reanalysisOf) ?? request;
  const kin = requests.filter((other) => other === original || other.reanalysisOf === original.id);

  const capLeft = Math.max(0, CAP - given(others.filter(({ paymentState }) => paymentState)));
  const withheld = original.amountBRL - given(kin);
  const isPaidByPrior = !isPrior(request) && priors.some(({ paymentState }) => paymentState);
  const promised = Math.min(given(priors), Math.max(REFERENCE, ...priors.map((prior) => prior.approvedBRL)));
  const valueLeft = Math.max(0, (promised || REFERENCE) - given(refunds));
  const own = request.approvedBRL ?? 0;
  return {
    original,
    withheld,
    capLeft,
    refundEstimate: isPaidByPrior ? 0 : Math.min(request.amountBRL, valueLeft, capLeft),
    most: isPaidByPrior ? 0 : Math.max(own, Math.min(request.amountBRL, withheld + own, capLeft)),
    hasRefund: refunds.some(({ status }) => !['denied', 'cancelled'].includes(status)),
    canBeContested: original.status !== 'cancelled' && withheld > 0 && !kin.some(isOpen),
  };
}
