import { daysBetween, type PlainDate } from '../input/dates';
import { isSameCro } from '../input/identifiers';
import { toCentavos, toReais } from '../input/money';
import type { Usage } from '../wire/coverage';
import type { Cause } from './causes';
import { isPerTooth, type Line } from './lines';

const SAME_CARE_DAYS = 365;
/** Care for the whole mouth comes round again within a year, so a prior request speaks for it less long. */
const WHOLE_MOUTH_PRIOR_DAYS = 90;

/** Lines done by one dentist on one day. A prior request's day is that of its approval, or today. */
export type Visit = { lines: Line[]; date: PlainDate; providerCro: string; priorRequestId?: string | null };

type Care = Line & { date: PlainDate; providerCro: string };

/** A tooth named beside care for the whole mouth makes it no other care. */
export const toothOf = ({ procedureCode, tooth }: Line) => (isPerTooth(procedureCode) ? tooth : null);

const isByOneDentist = (one: Care, other: Care, withinDays: number) =>
  isSameCro(one.providerCro, other.providerCro) && Math.abs(daysBetween(one.date, other.date)) <= withinDays;

/** Of one person: the same dentist, procedure and tooth within 12 months; with no tooth, the same procedure and day. */
export function isSameCare(one: Care, other: Care) {
  if (one.procedureCode !== other.procedureCode) return false;
  if (!toothOf(one) || !toothOf(other)) return one.date === other.date;
  return one.tooth === other.tooth && isByOneDentist(one, other, SAME_CARE_DAYS);
}

export const careOf = <Done extends Line>(visit: { lines?: Done[]; date: PlainDate; providerCro?: string }) =>
  (visit.lines ?? []).map((line) =>
    Object.assign({}, line, { date: visit.date, providerCro: visit.providerCro ?? '' }),
  );

/** Each item's first match among the others, none of them given twice. */
function pairUp<Item, Other>(items: Item[], others: Other[], matches: (item: Item, other: Other) => boolean) {
  const free = [...others];
  return items.map((item) => {
    const at = free.findIndex((other) => matches(item, other));
    return at < 0 ? undefined : free.splice(at, 1)[0];
  });
}

/** For each line, the same care as it was already refunded. */
export const refundedCare = (visit: Visit, usage: Usage[]) =>
  pairUp(careOf(visit), usage.filter(({ prior }) => !prior).flatMap(careOf), isSameCare);

/** Whether this is that visit's care: on its day, or a later instalment for one of its teeth. */
const isCareOf = (visit: Pick<Visit, 'lines' | 'date'>, done: Care) =>
  visit.date === done.date || careOf({ ...done, ...visit }).some((first) => isSameCare(first, done));

/** For each line, the line of this prior request that foresaw it. */
export function foreseenBy({ prior, ...use }: Usage, visit: Visit) {
  if (!prior) return [];
  const isChosen = prior.caseIds.some((id) => id === visit.priorRequestId);
  return pairUp(careOf(visit), careOf(use), (done, foreseen) => {
    const tooth = toothOf(foreseen);
    if (done.procedureCode !== foreseen.procedureCode || (tooth && (toothOf(done) ?? tooth) !== tooth))
      return false;
    const days = isPerTooth(done.procedureCode) ? SAME_CARE_DAYS : WHOLE_MOUTH_PRIOR_DAYS;
    // With no tooth to know it by, the care foreseen is that of its first refund.
    const isItsCare = Boolean(tooth) || !prior.refund || isCareOf(prior.refund, done);
    return isChosen || (isItsCare && isByOneDentist(done, foreseen, days));
  });
}

/** The prior request that a refund is linked to by itself. */
export const matchingPriorId = (visit: Visit, usage: Usage[]) =>
  usage.find((use) => use.prior && !use.prior.refund && foreseenBy(use, visit).some(Boolean))?.prior?.id ??
  null;

type ApprovedLine = Line & { approvedBRL: number; cause: Cause | null };
type Approval = Pick<Visit, 'date' | 'providerCro'> & Pick<Usage, 'prior'> & { lines: ApprovedLine[] };

/** Approved requests, oldest first, as usage. Care stands once, under its first refund, with all that it was given. */
export function usageOf(approvals: Approval[]): Usage[] {
  const refunded: (Care & { approvedBRL: number })[] = [];
  return approvals.map((approval) => {
    const { prior } = approval;
    const asked = careOf(approval);
    const centavos = asked.reduce((sum, care) => sum + toCentavos(care.approvedBRL), 0);
    const earlier = pairUp(asked, prior ? [] : refunded, isSameCare);
    asked.forEach(({ approvedBRL }, at) => {
      const first = earlier[at];
      if (first) first.approvedBRL = toReais(toCentavos(first.approvedBRL + approvedBRL));
    });
    // A line that an agent struck from a prior request binds its refund. One that a rule took is judged anew.
    const counts = ({ approvedBRL, cause }: ApprovedLine) =>
      approvedBRL > 0 || (prior && cause === 'decision');
    const lines = asked.filter((care, at) => counts(care) && !earlier[at]);
    if (!prior) refunded.push(...lines);
    const isSpent = !prior || prior.isPaid;
    return {
      ...approval,
      lines,
      procedureCodes: isSpent ? lines.map(({ procedureCode }) => procedureCode) : [],
      reimbursedBRL: isSpent ? toReais(centavos) : 0,
    };
  });
}
