import { randomUUID } from 'node:crypto';
import { cpf as cpfField } from '@dental/domain/wire/fields';
import { newStaffAccount, type NewStaffAccount, type StaffCredentials } from '@dental/domain/wire/staff';
import { generateRandomString, hashPassword } from 'better-auth/crypto';
import { memberLoginAddress, staffLoginAddress } from './hashes';
import { createTotp } from './totp';
import type { Author } from '../platform/callers';
import type { Context } from '../services/context';
import { recordAudit } from '../db/audit';
import { ensureMemberAccount, insertStaff, storePassword } from '../db/auth/accounts';
import type { Db } from '../db/database';
import { refusal } from '../platform/refusal';

const emailTaken = refusal(
  409,
  'email_taken',
  'Já existe uma conta com este e-mail.',
  'An account with this e-mail already exists.',
);

export const makePassword = () => generateRandomString(20, 'a-z', 'A-Z', '0-9');

/** Makes the CPF's account, or gives it a new password. Returns its id. */
export async function storeMemberAccount(db: Db, cpf: string, passwordHash: string) {
  const id = await ensureMemberAccount(db, { cpf, email: memberLoginAddress(cpf) });
  await storePassword(db, id, passwordHash);
  return id;
}

export async function createMemberAccount({ db }: Context, account: { cpf: string; password: string }) {
  const hash = await hashPassword(account.password);
  return db.transaction((tx) => storeMemberAccount(tx, cpfField.parse(account.cpf), hash));
}

/** Without a password it makes one. Only the demo's own accounts have no author. */
export async function createStaffAccount(
  { db, config, now }: Context,
  { password = makePassword(), ...given }: NewStaffAccount & { password?: string },
  by?: Author,
): Promise<StaffCredentials> {
  const { name, email, role } = newStaffAccount.parse(given);
  const id = randomUUID();
  const { totpSecret, totpUri } = await createTotp(config, email);
  const hash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const user = { id, name, role, totpSecret, staffEmail: email, email: staffLoginAddress(email) };
    if (!(await insertStaff(tx, user))) throw emailTaken();
    await storePassword(tx, id, hash);
    if (by) await recordAudit(tx, by, now(), { action: 'account.create', target: email });
  });
  return { account: { id, name, email, role, disabled: false }, password, totpUri };
}
