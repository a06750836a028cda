import { daysBetween, type PlainDate } from '../input/dates';
import { toCentavos, toReais } from '../input/money';
import type { Usage } from '../wire/coverage';
import { isPerTooth, type Line } from './lines';

const SAME_CARE_DAYS = 365;
/** Care for the whole mouth comes round again within a year, so a prior request speaks for it less long. */
const WHOLE_MOUTH_PRIOR_DAYS = 90;

/** Lines done by one dentist on one day. A prior request's day is that of its approval, or today. */
export type Visit = { lines: Line[]; date: PlainDate; providerCro: string; priorRequestId?: string | null };

type Care = Line & { date: PlainDate; providerCro?: string };

/** A tooth named beside care for the whole mouth makes it no other care. */
export const toothOf = ({ procedureCode, tooth }: Line) => (isPerTooth(procedureCode) ? tooth : null);

/** The state and the number, however the rest was written. */
const dentistOf = ({ providerCro = '' }: Care) => providerCro.replace(/ \D*0*/, ' ');

const isByOneDentist = (one: Care, other: Care, withinDays: number) =>
  dentistOf(one) === dentistOf(other) && Math.abs(daysBetween(one.date, other.date)) <= withinDays;

/** Of one person: the same dentist, procedure and tooth within 12 months; with no tooth, the same procedure and day. */
export function isSameCare(one: Care, other: Care) {
  if (one.procedureCode !== other.procedureCode) return false;
  if (!toothOf(one) || !toothOf(other)) return one.date === other.date;
  return one.tooth === other.tooth && isByOneDentist(one, other, SAME_CARE_DAYS);
}

export const careOf = <Done extends Line>(visit: { lines?: Done[]; date: PlainDate; providerCro?: string }) =>
  (visit.lines ?? []).map((line) => ({ ...line, date: visit.date, providerCro: visit.providerCro }));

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

/** For each line, the line of this prior request that foresaw it. */
export function foreseenBy(use: Usage, visit: Visit) {
  const { prior } = use;
  return pairUp(careOf(visit), prior ? careOf(use) : [], (done, foreseen) => {
    const tooth = toothOf(foreseen);
    if (done.procedureCode !== foreseen.procedureCode || (tooth && (toothOf(done) ?? tooth) !== tooth))
      return false;
    if (prior?.id === visit.priorRequestId) return true;
    const days = isPerTooth(done.procedureCode) ? SAME_CARE_DAYS : WHOLE_MOUTH_PRIOR_DAYS;
    // With no tooth to know it by, the care foreseen is that of its first refund's day.
    const isItsDay = Boolean(tooth) || (prior?.usedOn ?? done.date) === done.date;
    return isItsDay && isByOneDentist(done, foreseen, days);
  });
}

/** The prior request that a refund is linked to by itself. */
export const matchingPriorId = (visit: Visit, usage: Usage[]) =>
  usage.find((use) => use.prior && !use.prior.usedOn && foreseenBy(use, visit).some(Boolean))?.prior?.id ??
  null;

type Approval = Required<Pick<Usage, 'date' | 'providerCro' | 'lines'>> & Pick<Usage, 'prior'>;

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
    const lines = asked.filter((care, at) => care.approvedBRL > 0 && !earlier[at]);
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
