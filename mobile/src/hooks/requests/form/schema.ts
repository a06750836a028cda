import type { PlainDate } from '@dental/domain/input/dates';
import { parsePixKey } from '@dental/domain/input/payout';
import { proceduresProblem, serviceDateProblem } from '@dental/domain/rules/filing';
import type { ProblemKey } from '@dental/domain/text/problems';
import { date, parsed, problem, typedAmountBRL } from '@dental/domain/wire/fields';
import { requestFields } from '@dental/domain/wire/requests';
import { z } from 'zod';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import { splitTeeth } from '@/stores/drafts/facts';
import type { RequestValues } from './values';

/** `reimbursableCodes` is null until the plan's coverage has been read. The server then has the last word. */
type FilingContext = { today: PlainDate; reimbursableCodes: string[] | null };

const obeying =
  <Value>(rule: (value: Value) => ProblemKey | null) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = rule(value);
    if (message) context.addIssue({ code: 'custom', message });
  };

const serviceDate = (today: PlainDate) =>
  z
    .string()
    .trim()
    .min(1, problem('serviceDate.required'))
    .pipe(date)
    .superRefine(obeying((day) => serviceDateProblem(day, today)));

const teeth = z
  .string()
  .refine((typed) => requestFields.teeth.safeParse(splitTeeth(typed)).success, problem('tooth.invalid'));

const pixFields = ({ pixKeyType }: RequestValues) =>
  pixKeyType
    ? { pixKey: parsed((typed) => parsePixKey(pixKeyType, typed), 'pixKey.invalid') }
    : { pixKeyType: z.never(PAYOUT_WORDS.chooseKeyType) };

/** The wire's own fields, for the type of request and the way of payout that are chosen. */
export function requestSchema(values: RequestValues, { today, reimbursableCodes }: FilingContext) {
  const { memberId, type, providerName, providerCro, providerTaxId } = requestFields;
  return z.object({
    memberId,
    type,
    providerName,
    providerCro,
    providerTaxId,
    teeth,
    amountBRL: typedAmountBRL,
    procedureCodes: requestFields.procedureCodes.superRefine(
      obeying((codes) => reimbursableCodes && proceduresProblem(codes, reimbursableCodes)),
    ),
    ...(values.type === 'refund' && { serviceDate: serviceDate(today) }),
    ...(values.method === 'bank' ? { bank: requestFields.bank } : pixFields(values)),
  });
}
