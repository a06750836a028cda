import { randomBytes, randomUUID } from 'node:crypto';
import { digitsOf } from '@dental/domain/input/display';
import { localized } from '@dental/domain/text/language';
import type { StaffGrant, StaffSignIn } from '@dental/domain/wire/staff';
import { hashOfToken, staffLoginAddress } from './hashes';
import { stepOfCode } from './totp';
import type { Context } from '../services/context';
import { readTotpSecret, spendTotpStep } from '../db/auth/accounts';
import { insertToken } from '../db/auth/tokens';
import { invalid, refusal } from '../platform/refusal';
import { countAttempt, forgiveAttempt, type Attempt } from './attempts';
import type { AuthContext } from './session';
import { readStaffAccount } from './staffAccounts';

const SHIFT_MS = 12 * 60 * 60_000;

const wrongLogin = refusal(401, 'wrong_login', 'E-mail ou senha incorretos.', 'Wrong e-mail or password.');

const CODE_NEEDED = localized(
  'Digite o código do seu aplicativo autenticador.',
  'Enter the code from your authenticator app.',
);
const CODE_WRONG = localized(
  'Código incorreto ou já usado. Aguarde o próximo e tente de novo.',
  'This code is wrong or already used. Wait for the next one and try again.',
);

async function spendTotp({ db, config, now }: Context, userId: string, code: string | undefined) {
  if (!code) throw invalid({ totp: CODE_NEEDED }, 'totp_needed');
  const totpSecret = await readTotpSecret(db, userId);
  const step = totpSecret && (await stepOfCode(config, totpSecret, digitsOf(code), now()));
  if (!step || !(await spendTotpStep(db, userId, step))) throw invalid({ totp: CODE_WRONG }, 'totp_wrong');
}

export async function signInStaff(
  context: AuthContext,
  { email, password, totp }: StaffSignIn,
  address: string,
): Promise<StaffGrant> {
  const attempt: Attempt = { kind: 'password', account: email, address };
  await countAttempt(context, attempt);
  const login = await context.provider.checkPassword(staffLoginAddress(email), password);
  const account = login && (await readStaffAccount(context, login.userId));
  if (!account || account.disabled) throw wrongLogin();
  if (context.config.mode !== 'demo') await spendTotp(context, account.id, totp);
  await forgiveAttempt(context, attempt);

  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(context.now().getTime() + SHIFT_MS);
  await insertToken(context.db, {
    id: randomUUID(),
    token: hashOfToken(token),
    userId: account.id,
    clientId: 'console',
    expiresAt,
  });
  context.log.info({ staffId: account.id }, 'staff sign-in');
  return { token, expiresAt: expiresAt.toISOString(), account };
}
