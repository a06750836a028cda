import type { PlainDate } from '@dental/domain/input/dates';
import { ACCOUNT_TYPES, possiblePixKeyTypes } from '@dental/domain/input/payout';
import { proceduresProblem, serviceDateProblem } from '@dental/domain/rules/filing';
import { date, problem, typedAmountBRL } from '@dental/domain/wire/fields';
import { bankAccount } from '@dental/domain/wire/payout';
import { requestFields } from '@dental/domain/wire/requests';
import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';
import { FILING_WORDS } from '@/locales/requests/filing';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import { keyTypeOf, payoutFacts, type PayoutFacts } from '@/stores/drafts/facts';
import type { Payout } from '@/stores/drafts/format';
import type { RequestValues } from './values';

export type FilingContext = {
  today: PlainDate;
  memberIds: string[];
  /** Null until the plan's coverage has been read. The server then has the last word. */
  reimbursableCodes: string[] | null;
  wasReturned: (payout: PayoutFacts) => boolean;
};

const obeying =
  <Value>(rule: (value: Value) => string | false | null) =>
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

function keyProblem(key: string) {
  if (!key.trim()) return problem('payout.required');
  return !possiblePixKeyTypes(key).length && PAYOUT_WORDS.noKey;
}

export function payoutSchema(payout: Payout, wasReturned: FilingContext['wasReturned']) {
  const notReturned = obeying(() => wasReturned(payoutFacts(payout)) && PAYOUT_WORDS.returned);
  if (payout.method === 'bank') {
    const account = bankAccount.shape.account.superRefine(notReturned);
    return z.object({
      bank: bankAccount.extend({
        account,
        accountType: z.enum(ACCOUNT_TYPES, PAYOUT_WORDS.chooseAccountType),
      }),
    });
  }
  const isAmbiguous = !keyProblem(payout.pixKey) && !keyTypeOf(payout);
  return z.object({
    pixKey: z.string().superRefine(obeying(keyProblem)).superRefine(notReturned),
    pixKeyType: z.unknown().refine(() => !isAmbiguous, problem('pixKey.ambiguous')),
  });
}

/** The wire's own fields, for the type of request and the way of payout that are chosen. */
export function requestSchema(values: RequestValues, context: FilingContext) {
  const { today, memberIds, reimbursableCodes, wasReturned } = context;
  const { providerName, providerCro, providerTaxId } = requestFields;
  const codes = values.lines.map((line) => line.procedureCode);
  return z.object({
    memberId: z.enum(memberIds, FILING_WORDS.chooseMember),
    providerName,
    providerCro,
    providerTaxId,
    amountBRL: typedAmountBRL,
    lines: requestFields.lines.superRefine(
      obeying(() => reimbursableCodes && proceduresProblem(codes, reimbursableCodes)),
    ),
    ...(values.type === 'refund' && { serviceDate: serviceDate(today) }),
    ...payoutSchema(values, wasReturned).shape,
  });
}

/** For a schema that depends on the values. The form keeps what was typed: the stored forms are made at sending. */
export const resolverOf =
  <Values extends FieldValues>(schemaOf: (values: Values) => z.ZodObject): Resolver<Values> =>
  (values, context, options) => {
    const check = zodResolver(schemaOf(values), undefined, { raw: true });
    return (check as unknown as Resolver<Values>)(values, context, options);
  };
