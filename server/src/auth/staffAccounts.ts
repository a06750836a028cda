import type { StaffAccount, StaffCredentials } from '@dental/domain/wire/staff';
import { hashPassword } from 'better-auth/crypto';
import { createTotp } from './totp';
import type { Author, Staff } from '../platform/callers';
import type { Context } from '../services/context';
import { recordAudit } from '../db/audit';
import {
  findStaff,
  findStaffByEmail,
  listStaff,
  lockStaff,
  storePassword,
  updateStaff,
} from '../db/auth/accounts';
import { wholePage } from '../db/paging';
import { forbidden, found, refusal } from '../platform/refusal';
import { makePassword } from './accounts';
import { clearAttempts } from './attempts';
import { endSignInsWith } from './identity';

const ownAccount = refusal(
  409,
  'own_account',
  'Você não pode fazer isso com a própria conta. Peça a outro administrador.',
  'You cannot do this to your own account. Ask another administrator.',
);

export const listStaffAccounts = async ({ db }: Context) => wholePage(await listStaff(db));

export const readStaffAccount = async ({ db }: Context, id: string) => found(await findStaff(db, id));

export async function setStaffDisabled(context: Context, by: Staff, id: string, disabled: boolean) {
  if (disabled && id === by.id) throw ownAccount();
  await endSignInsWith(context, async (tx) => {
    // Both are locked, so that two administrators who disable each other leave one.
    const pair = await lockStaff(tx, [id, by.id]);
    if (pair.some((account) => account.id === by.id && account.disabled)) throw forbidden();
    const account = found(pair.find((other) => other.id === id));
    if (account.disabled === disabled) return undefined;
    await updateStaff(tx, id, { disabled });
    const action = disabled ? 'account.disable' : 'account.enable';
    await recordAudit(tx, by, context.now(), { action, target: account.email });
    return id;
  });
  return readStaffAccount(context, id);
}

/** For a lost password or phone: a new password and TOTP secret. */
async function renewCredentials(
  context: Context,
  by: Author,
  account: StaffAccount,
): Promise<StaffCredentials> {
  const password = makePassword();
  const hash = await hashPassword(password);
  const { totpSecret, totpUri } = await createTotp(context.config, account.email);
  await endSignInsWith(context, async (tx) => {
    await updateStaff(tx, account.id, { totpSecret, lastTotpStep: 0 });
    await storePassword(tx, account.id, hash);
    await recordAudit(tx, by, context.now(), { action: 'account.reset', target: account.email });
    return account.id;
  });
  await clearAttempts(context, account.email, ['password']);
  return { account, password, totpUri };
}

/** Not one's own: whoever found a console left open would keep the account. */
export async function renewColleagueCredentials(context: Context, by: Staff, id: string) {
  if (id === by.id) throw ownAccount();
  return renewCredentials(context, by, await readStaffAccount(context, id));
}

/** Null when no account has that e-mail. */
export async function renewStaffCredentials(context: Context, by: Author, email: string) {
  const account = await findStaffByEmail(context.db, email.trim().toLowerCase());
  return account ? renewCredentials(context, by, account) : null;
}
