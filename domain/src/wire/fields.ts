import { z } from 'zod';
import { parseDate } from '../input/dates';
import { parseCep, parseCpf, parseEmail, parsePhone, parseState } from '../input/identifiers';
import { isWholeCentavos, parseMoney, toReais } from '../input/money';
import { visibleText } from '../input/pasted';
import { UPLOAD_NAME, UPLOADS_PATH } from '../rules/attachments';
import { MAX_AMOUNT_BRL, MAX_ATTACHMENTS } from '../rules/limits';
import type { ProblemKey } from '../text/problems';

// The fields that forms and routes share. Each takes a value as typed and gives its stored form.

/** A checked key for a schema's message. */
export const problem = (key: ProblemKey) => key;

const MAX_PARSED_LENGTH = 300;

/** Text that `parse` turns into its stored form, or refuses with null. */
export const parsed = <Value>(parse: (typed: string) => Value | null, key: ProblemKey) =>
  z.string(key).transform((typed, context) => {
    const value = typed.length > MAX_PARSED_LENGTH ? null : parse(typed);
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message: key, input: typed });
    return z.NEVER;
  });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const text = (maxLength: number) =>
  z
    .string(problem('required'))
    .overwrite((typed) => typed.replace(UNSTORABLE, '').trim())
    .max(maxLength, problem('tooLong'));

export const requiredText = (maxLength: number) =>
  text(maxLength).min(1, problem('required')).refine(visibleText, problem('required'));

/** Absent, null and blank all mean "not given". */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | null) =>
        typeof value === 'string' && !value.trim() ? undefined : (value ?? undefined),
      schema.optional(),
    )
    .optional();

/** The insurer's own id of a record. */
export const recordId = requiredText(100);

/** An id that the sender makes, so that a resend is known for one. */
export const clientId = z.guid(problem('id.invalid')).toLowerCase();

export const cpf = parsed(parseCpf, 'cpf.invalid');
export const cep = parsed(parseCep, 'cep.invalid');
export const state = parsed(parseState, 'state.invalid');
export const email = parsed(parseEmail, 'email.invalid');
export const phone = parsed(parsePhone, 'phone.invalid');
export const date = parsed(parseDate, 'date.invalid');

const reais = z
  .number(problem('amount.invalid'))
  .max(MAX_AMOUNT_BRL, problem('amount.tooHigh'))
  .refine(isWholeCentavos, problem('amount.invalid'));

export const amountBRL = reais.positive(problem('amount.positive'));
export const amountOrNothingBRL = reais.nonnegative(problem('amount.invalid'));

/** An amount as a form holds it, such as `R$ 1.850,00`. */
export const typedAmountBRL = parsed(parseMoney, 'amount.invalid').transform(toReais).pipe(amountBRL);

export const uploadUrl = z
  .string(problem('attachment.unknown'))
  .refine(
    (url) => url.startsWith(UPLOADS_PATH) && UPLOAD_NAME.test(url.slice(UPLOADS_PATH.length)),
    problem('attachment.unknown'),
  );

/** One round of attachments: URLs on the wire, files on the phone. */
export const attachmentsOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item, problem('attachments.required'))
    .min(1, problem('attachments.required'))
    .max(MAX_ATTACHMENTS, problem('attachments.tooMany'))
    .refine((items) => new Set(items).size === items.length, problem('attachments.repeated'));
