import { z } from 'zod';
import * as input from '../input/payout';
import type { ProblemKey } from '../text/problems';
import { optional, parsed, text } from './fields';

export const bankAccount = z.object({
  code: parsed(input.parseBankCode, 'bankCode.invalid'),
  branch: parsed(input.parseBranch, 'branch.invalid'),
  account: parsed(input.parseAccount, 'account.invalid'),
  accountType: optional(z.enum(input.ACCOUNT_TYPES)),
});

export const payoutFields = {
  bank: optional(bankAccount),
  pixKey: optional(text(100)),
  pixKeyType: optional(z.enum(input.PIX_KEY_TYPES)),
};

const givenPayout = z.object(payoutFields);
type GivenPayout = z.output<typeof givenPayout>;

/** For a transform: records a field's problem, and gives what the transform then returns. */
export function refuse(context: z.RefinementCtx, field: string, message: ProblemKey) {
  context.issues.push({ code: 'custom', path: [field], message, input: context.value });
  return z.NEVER;
}

/** A bank account or a Pix key, the key in its stored form and with its type. */
export function checkedPayout(
  { bank, pixKey, pixKeyType }: GivenPayout,
  context: z.RefinementCtx,
): GivenPayout {
  if (!bank === !pixKey) return refuse(context, 'pixKey', bank ? 'payout.both' : 'payout.required');
  if (!pixKey) return { bank, pixKey: undefined, pixKeyType: undefined };

  const [type, otherType] = pixKeyType ? [pixKeyType] : input.possiblePixKeyTypes(pixKey);
  if (otherType) return refuse(context, 'pixKeyType', 'pixKey.ambiguous');
  const storedKey = type && input.parsePixKey(type, pixKey);
  return storedKey ? { pixKey: storedKey, pixKeyType: type } : refuse(context, 'pixKey', 'pixKey.invalid');
}

/** `POST /requests/:id/payout`, by its filer, until it is in a batch. */
export const payoutChange = givenPayout.transform(checkedPayout);
export type PayoutChange = z.output<typeof payoutChange>;

export const payout = z.object({
  bank: z
    .object({
      code: z.string(),
      branch: z.string(),
      account: z.string(),
      accountType: z.enum(input.ACCOUNT_TYPES).optional(),
    })
    .nullable(),
  pixKey: z.string().nullable(),
  pixKeyType: z.enum(input.PIX_KEY_TYPES).nullable(),
});
export type Payout = z.infer<typeof payout>;

/** `GET /payouts`, the caller's own. */
export const knownPayouts = z.object({
  /** The last that a payment reached or, before any did, the last that was given. Never a returned one. */
  suggested: payout.nullable(),
  /** Those whose last payment the bank returned. */
  returned: z.array(payout),
});
export type KnownPayouts = z.infer<typeof knownPayouts>;
