import type { Language } from '@dental/domain/text/language';
import { hashPassword } from 'better-auth/crypto';
import { deleteCodes } from '../db/auth/accessCodes';
import { findCodeAddress } from '../db/codeAddresses';
import type { Context } from '../services/context';
import { storeMemberAccount } from './accounts';
import { clearAttempts, countAttempt, forgiveAttempt, type Attempt } from './attempts';
import { mailCode, spendCode } from './codes';
import { endSignInsWith } from './identity';
import { MAIL_WORDS } from './mailText';

async function mailAccessCode(context: Context, cpf: string, language: Language) {
  const to = await findCodeAddress(context.db, cpf);
  if (to) await mailCode(context, cpf, 'mail', [to], MAIL_WORDS[language].accessCode);
}

/** Answers before it looks for the member, so that not even its speed tells a customer from a stranger. */
export async function askForCode(context: Context, cpf: string, address: string, language: Language) {
  await countAttempt(context, { kind: 'mail', account: cpf, address });
  context.background.run(mailAccessCode(context, cpf, language));
}

/** First access and reset alike. It ends every sign-in, and lifts a lock-out. */
export async function setPassword(
  context: Context,
  { cpf, code, password, address }: Record<'cpf' | 'code' | 'password' | 'address', string>,
) {
  const attempt: Attempt = { kind: 'code', account: cpf, address };
  await countAttempt(context, attempt);
  const passwordHash = await hashPassword(password);
  await endSignInsWith(context, async (db) => {
    // An agent's code has no terms. A mailed one lasts only while its mailbox is trusted.
    const trusted = await findCodeAddress(db, cpf);
    await spendCode({ ...context, db }, cpf, code, trusted ? [[], [trusted]] : [[]]);
    await deleteCodes(db, cpf);
    return storeMemberAccount(db, cpf, passwordHash);
  });
  await forgiveAttempt(context, attempt);
  await clearAttempts(context, cpf, ['password', 'mail']);
}
