import { digitsOf } from '@dental/domain/input/display';
import * as field from '@dental/domain/wire/fields';
import { z } from 'zod';
import { MAX_PASSWORD_LENGTH } from '../text';

/** Any post, as typed. */
export const typedForm = z.object({ cpf: z.string().optional(), code: z.string().optional() }).catch({});

export const askCodeForm = z.object({ cpf: field.cpf });

export const signInForm = askCodeForm.extend({
  password: z
    .string(field.problem('required'))
    .min(1, field.problem('required'))
    .max(MAX_PASSWORD_LENGTH, field.problem('tooLong')),
});

export const codeForm = z.object({ code: field.requiredText(40).transform(digitsOf) });

export const setPasswordForm = signInForm.extend(codeForm.shape);
