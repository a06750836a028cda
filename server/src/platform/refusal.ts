import { localized, type Language, type Localized } from '@dental/domain/text/language';
import { problemText, type ProblemKey } from '@dental/domain/text/problems';
import type { ErrorBody } from '@dental/domain/wire/common';

type FieldProblems = Record<string, ProblemKey | Localized<string>>;

const inLanguage = (problem: FieldProblems[string], language: Language) =>
  typeof problem === 'string' ? problemText(problem, language) : problem[language];

/** A "no" that the caller is meant to read. Any other error is a fault, and shows nothing of itself. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: Localized<string>,
    readonly fields?: FieldProblems,
  ) {
    super(words.en);
  }

  body(language: Language): ErrorBody {
    const fields = Object.entries(this.fields ?? {}).map(([path, problem]) => [
      path,
      inLanguage(problem, language),
    ]);
    return {
      code: this.code,
      message: this.words[language],
      ...(this.fields && { fields: Object.fromEntries(fields) }),
    };
  }
}

/** A maker of one refusal, from its Portuguese and English words. */
export const refusal = (status: number, code: string, pt: string, en: string) => () =>
  new Refusal(status, code, localized(pt, en));

/** A 422 whose message is its fields' own words, for callers that show the message alone. */
export function invalid(fields: FieldProblems, code = 'invalid') {
  const summary = (language: Language) =>
    [...new Set(Object.values(fields).map((problem) => inLanguage(problem, language)))].join(' ');
  return new Refusal(422, code, localized(summary('pt'), summary('en')), fields);
}

export const unauthorized = refusal(
  401,
  'unauthorized',
  'Entre novamente para continuar.',
  'Sign in again to continue.',
);
export const forbidden = refusal(
  403,
  'forbidden',
  'Sua conta não tem acesso a isto.',
  'Your account has no access to this.',
);
export const notFound = refusal(404, 'not_found', 'Não encontrado.', 'Not found.');
export const connectionLost = refusal(
  408,
  'connection_lost',
  'A conexão caiu. Tente de novo.',
  'The connection was lost. Try again.',
);
export const tooOften = refusal(
  429,
  'too_often',
  'Muitas tentativas. Aguarde um pouco e tente de novo.',
  'Too many attempts. Wait a little and try again.',
);

/** The record, or the 404 that an unknown record and someone else's both get. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value == null) throw notFound();
  return value;
}
