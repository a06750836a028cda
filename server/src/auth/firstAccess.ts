import { randomInt } from 'node:crypto';
import { localized, type Language } from '@dental/domain/text/language';
import type { AccessCode } from '@dental/domain/wire/staff';
import { hashPassword } from 'better-auth/crypto';
import { keyedHash } from './hashes';
import type { Context } from '../services/context';
import { deleteCodes, deleteLiveCode, storeCode } from '../db/auth/accessCodes';
import { ownAddressOf } from '../db/auth/ownAddress';
import { invalid } from '../platform/refusal';
import { CODE_DIGITS, CODE_LIFE_MINUTES, LOGIN_WORDS } from './text';
import { storeMemberAccount } from './accounts';
import { clearAttempts, countAttempt, forgiveAttempt, type Attempt } from './attempts';
import { endSignInsWith } from './identity';
import { sendMail } from '../services/mail';

const CODE_WRONG = localized(
  'Código incorreto, vencido ou já usado. Confira-o ou peça outro.',
  'This code is wrong, expired or already used. Check it or ask for another.',
);

/** Replaces the last code from the same source. */
export async function issueCode(
  { db, config, now }: Context,
  cpf: string,
  source: 'mail' | 'agent',
): Promise<AccessCode> {
  const code = String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS));
  const expiresAt = new Date(now().getTime() + CODE_LIFE_MINUTES * 60_000).toISOString();
  await storeCode(db, { cpf, source, hash: keyedHash(config, cpf, code), expiresAt });
  return { code, expiresAt };
}

async function mailCode(context: Context, cpf: string, language: Language) {
  const to = await ownAddressOf(context.db, cpf);
  if (!to) return;
  const { code } = await issueCode(context, cpf, 'mail');
  sendMail(context, { to, ...LOGIN_WORDS[language].mail(context.config.insurer.name, code) });
}

/** Answers before it looks for the member, so that not even its speed tells a customer from a stranger. */
export async function askForCode(context: Context, cpf: string, address: string, language: Language) {
  await countAttempt(context, { kind: 'mail', account: cpf, address });
  context.background.run(mailCode(context, cpf, language));
}

/** First access and reset alike. It ends every sign-in, and lifts a lock-out. */
export async function setPassword(
  context: Context,
  { cpf, code, password, address }: Record<'cpf' | 'code' | 'password' | 'address', string>,
) {
  const attempt: Attempt = { kind: 'code', account: cpf, address };
  await countAttempt(context, attempt);
  const passwordHash = await hashPassword(password);
  await endSignInsWith(context, async (tx) => {
    const hash = keyedHash(context.config, cpf, code);
    if (!(await deleteLiveCode(tx, cpf, hash, context.now()))) throw invalid({ code: CODE_WRONG });
    await deleteCodes(tx, cpf);
    return storeMemberAccount(tx, cpf, passwordHash);
  });
  await forgiveAttempt(context, attempt);
  await clearAttempts(context, cpf, ['password', 'mail']);
}
