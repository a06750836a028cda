import { formatAmount, parseMoney, sumOf, toReais } from '@dental/domain/input/money';
import { isAboveEstimate, type Award } from '@dental/domain/rules/decision';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { toNestErrors } from '@hookform/resolvers';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { DECISION_WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import type { AwardDraft } from '@/stores/work';

// From the amounts that a form holds to those that are sent, for an approval and for its correction.

/** Problems by the name of their field. */
export type Problems = Record<string, string | undefined>;

const asTyped = (centavos: number | null) => (centavos === null ? '' : formatAmount(centavos));

export const awardDraftOf = (total: number | null, lines: (number | null)[]): AwardDraft => ({
  isByLine: false,
  amount: asTyped(total),
  lines: lines.map((centavos) => ({ amount: asTyped(centavos), reason: '' })),
  reason: '',
  justification: '',
});

/** What the typed amounts mean. One that cannot be read is NaN, which the wire's schema refuses at its field. */
export function readAward(draft: AwardDraft, { estimate }: Review) {
  const amounts = (draft.isByLine ? draft.lines : [draft]).map(({ amount }) => parseMoney(amount) ?? NaN);
  const isCut = estimate.lines.map(
    (line, at) => draft.isByLine && Number(amounts[at]) < (line.centavos ?? 0),
  );
  const lines = draft.lines.map(({ reason }, at) => ({
    approvedBRL: toReais(Number(amounts[at])),
    reason: isCut[at] ? reason.trim() : undefined,
  }));
  const amountsGiven = { approvedBRL: toReais(sumOf(amounts)), lines: draft.isByLine ? lines : undefined };
  const isAbove = isAboveEstimate(amountsGiven, estimate);
  const { figure } = estimate;
  const isEstimate = figure?.centavos === sumOf(amounts) && !isCut.includes(true);
  return {
    award: { ...amountsGiven, justification: isAbove ? draft.justification : undefined } satisfies Award,
    isCut,
    isAbove,
    /** The estimate's explanation, which would be untrue of any other amount. */
    stockReason: isEstimate ? ESTIMATE_WORDS[LANGUAGE].limitedBy[figure.limitedBy] : undefined,
  };
}

/** The member reads the cause of each cut. */
export const unexplainedCuts = ({ lines = [] }: Award): Problems =>
  Object.fromEntries(
    lines.flatMap(({ reason }, at) =>
      reason === '' ? [[`lines.${at}.reason`, DECISION_WORDS.lineReasonMissing]] : [],
    ),
  );

/** The form's field that shows a problem of one on the wire. Line by line, the total's goes to the last line. */
export function awardField(name: string, { isByLine, lines }: AwardDraft) {
  const isTotal = name === 'approvedBRL' || name === 'lines';
  return isTotal && isByLine ? `lines.${lines.length - 1}.amount` : name.replace('approvedBRL', 'amount');
}

/** How a form becomes a call's body. */
export type Conversion<Draft, Body> = {
  bodyOf: (draft: Draft) => Award;
  schema: z.ZodType<Body>;
  problemsOf: (body: Body) => Problems;
  fieldFor: (name: string, draft: Draft) => string;
};

export const resolverOf =
  <Draft extends FieldValues, Body>(conversion: Conversion<Draft, Body>): Resolver<Draft, unknown, Body> =>
  (draft, _context, options) => {
    const given = conversion.bodyOf(draft);
    const body = conversion.schema.safeParse(given);
    const problems = Object.entries({
      ...(body.success
        ? conversion.problemsOf(body.data)
        : Object.fromEntries(body.error.issues.map(({ path, message }) => [path.join('.'), message]))),
      ...unexplainedCuts(given),
    });
    if (body.success && !problems.length) return { values: body.data, errors: {} };
    const errors = problems.map(([name, message]) => [
      conversion.fieldFor(name, draft),
      { type: 'value', message },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
