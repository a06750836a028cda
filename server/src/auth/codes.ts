import { randomInt } from 'node:crypto';
import { localized } from '@dental/domain/text/language';
import type { AccessCode } from '@dental/domain/wire/staff';
import { deleteLiveCode, storeCode, type CodeSource } from '../db/auth/accessCodes';
import type { Mail } from '../platform/mail';
import { invalid } from '../platform/refusal';
import type { Context } from '../services/context';
import { queueMail, sendDueMail } from '../services/mail';
import { keyedHash } from './hashes';
import { CODE_DIGITS, CODE_LIFE_MINUTES } from './text';

const CODE_WRONG = localized(
  'Código incorreto, vencido ou já usado. Confira-o ou peça outro.',
  'This code is wrong, expired or already used. Check it or ask for another.',
);

export const wrongCode = () => invalid({ code: CODE_WRONG });

/** What must still be true when a code is typed, such as the address that it went to. */
type Terms = string[];

export const codeExpiry = ({ now }: Context) =>
  new Date(now().getTime() + CODE_LIFE_MINUTES * 60_000).toISOString();

/** Replaces the last code from the same source. */
export async function issueCode(
  context: Context,
  cpf: string,
  source: CodeSource,
  terms: Terms,
): Promise<AccessCode> {
  const code = String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS));
  const hash = keyedHash(context.config, cpf, code, ...terms);
  const expiresAt = codeExpiry(context);
  await storeCode(context.db, { cpf, source, hash, expiresAt });
  return { code, expiresAt };
}

/** The first of its terms is the address that it goes to. The member is waiting, so it leaves at once. */
export async function mailCode(
  context: Context,
  cpf: string,
  source: CodeSource,
  terms: [to: string, ...Terms],
  wordsOf: (insurer: string, code: string) => Omit<Mail, 'to'>,
) {
  await context.db.transaction(async (db) => {
    const { code, expiresAt } = await issueCode({ ...context, db }, cpf, source, terms);
    await queueMail(
      { ...context, db },
      { to: terms[0], ...wordsOf(context.config.insurer.name, code) },
      expiresAt,
    );
  });
  sendDueMail(context);
}

/** Uses up a live code that was issued on any of these terms. */
export async function spendCode({ db, config, now }: Context, cpf: string, code: string, accepted: Terms[]) {
  const hashes = accepted.map((terms) => keyedHash(config, cpf, code, ...terms));
  if (!(await deleteLiveCode(db, cpf, hashes, now()))) throw wrongCode();
}
