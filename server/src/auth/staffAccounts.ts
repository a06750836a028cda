import type { StaffAccount, StaffCredentials } from '@dental/domain/wire/staff';
import { hashPassword } from 'better-auth/crypto';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { createTotp } from './totp';
import type { Author, Staff } from '../platform/callers';
import type { Context } from '../services/context';
import { recordAudit } from '../db/audit';
import type { Db } from '../db/database';
import { users } from '../db/schema/auth';
import { forbidden, found, refusal } from '../platform/refusal';
import { makePassword, storePassword } from './accounts';
import { clearAttempts } from './attempts';
import { endSignInsWith } from './identity';

const ownAccount = refusal(
  409,
  'own_account',
  'Você não pode desativar a própria conta. Peça a outro administrador.',
  'You cannot disable your own account. Ask another administrator.',
);

const selectStaff = (db: Db, where?: SQL) =>
  db
    .select({
      id: users.id,
      name: users.name,
      email: sql<string>`${users.staffEmail}`,
      role: sql<StaffAccount['role']>`${users.role}`,
      disabled: users.disabled,
    })
    .from(users)
    .where(and(isNotNull(users.staffEmail), where));

export const listStaffAccounts = ({ db }: Context) =>
  selectStaff(db).orderBy(users.disabled, sql`${users.name} collate "und-x-icu"`);

export const readStaffAccount = async (db: Db, id: string) =>
  found((await selectStaff(db, eq(users.id, id)))[0]);

export async function setStaffDisabled(context: Context, by: Staff, id: string, disabled: boolean) {
  if (disabled && id === by.id) throw ownAccount();
  await endSignInsWith(context, async (tx) => {
    // Both are locked, so that two administrators who disable each other leave one.
    const pair = await selectStaff(tx, inArray(users.id, [id, by.id]))
      .orderBy(users.id)
      .for('no key update');
    if (pair.some((account) => account.id === by.id && account.disabled)) throw forbidden();
    const account = found(pair.find((other) => other.id === id));
    if (account.disabled === disabled) return undefined;
    await tx.update(users).set({ disabled }).where(eq(users.id, id));
    const action = disabled ? 'account.disable' : 'account.enable';
    await recordAudit(tx, by, context.now(), { action, target: account.email });
    return id;
  });
  return readStaffAccount(context.db, id);
}

/** For a lost password or phone: a new password and TOTP secret. Null when no account has that e-mail. */
export async function renewStaffCredentials(
  context: Context,
  by: Author,
  email: string,
): Promise<StaffCredentials | null> {
  const [account] = await selectStaff(context.db, eq(users.staffEmail, email.trim().toLowerCase()));
  if (!account) return null;
  const password = makePassword();
  const hash = await hashPassword(password);
  const { totpSecret, totpUri } = await createTotp(context.config, account.email);
  await endSignInsWith(context, async (tx) => {
    await tx.update(users).set({ totpSecret, lastTotpStep: 0 }).where(eq(users.id, account.id));
    await storePassword(tx, account.id, hash);
    await recordAudit(tx, by, context.now(), { action: 'account.reset', target: account.email });
    return account.id;
  });
  await clearAttempts(context, account.email, ['password']);
  return { account, password, totpUri };
}
