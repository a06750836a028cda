import { digitsOf } from '@dental/domain/input/display';
import { localized } from '@dental/domain/text/language';
import * as field from '@dental/domain/wire/fields';
import { z } from 'zod';
import { invalid } from '../../platform/refusal';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../text';

const TOO_SHORT = localized(
  `Use ${MIN_PASSWORD_LENGTH} caracteres ou mais.`,
  `Use ${MIN_PASSWORD_LENGTH} characters or more.`,
);
const GUESSABLE = localized(
  'Esta senha é fácil de adivinhar. Não use só números, como CPF ou datas, nem uma letra repetida.',
  'This password is easy to guess. Do not use digits alone, such as a CPF or a date, or one repeated letter.',
);

/** Any post, as typed. */
export const typedForm = z.object({ cpf: z.string().optional(), code: z.string().optional() }).catch({});

export const askCodeForm = z.object({ cpf: field.cpf });

export const signInForm = askCodeForm.extend({
  password: z
    .string(field.problem('required'))
    .min(1, field.problem('required'))
    .max(MAX_PASSWORD_LENGTH, field.problem('tooLong')),
});

const setPasswordForm = signInForm.extend({ code: field.requiredText(40).transform(digitsOf) });

export function readNewPassword(body: unknown) {
  const form = setPasswordForm.parse(body);
  if (form.password.length < MIN_PASSWORD_LENGTH) throw invalid({ password: TOO_SHORT });
  if (/^([\d\s./-]+|(.)\2+)$/u.test(form.password)) throw invalid({ password: GUESSABLE });
  return form;
}
