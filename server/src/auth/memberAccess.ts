import type { Language } from '@dental/domain/text/language';
import type { CodeAddress } from '@dental/domain/wire/session';
import { recordAudit } from '../db/audit';
import { deleteCodes } from '../db/auth/accessCodes';
import { findMemberLogin } from '../db/auth/accounts';
import { lockMember } from '../db/members';
import type { Staff } from '../platform/callers';
import { found } from '../platform/refusal';
import { moveCodeAddress } from '../services/codeAddress';
import type { Context } from '../services/context';
import { clearAttempts } from './attempts';
import { issueCode } from './codes';
import { endSignInsWith } from './identity';

/** For an agent to read out to a member who has no trusted address. */
export const issueAgentCode = (context: Context, staff: Staff, memberId: string) =>
  context.db.transaction(async (db) => {
    const { cpf } = found(await findMemberLogin(db, memberId));
    await recordAudit(db, staff, context.now(), { action: 'member.access_code', memberId });
    await clearAttempts({ ...context, db }, cpf, ['code']);
    return issueCode({ ...context, db }, cpf, 'agent', []);
  });

/** A live code would let its bearer straight back in, so codes end too. */
export const signMemberOut = (context: Context, staff: Staff, memberId: string) =>
  endSignInsWith(context, async (tx) => {
    const { cpf, userId } = found(await findMemberLogin(tx, memberId));
    await deleteCodes(tx, cpf);
    await recordAudit(tx, staff, context.now(), { action: 'member.sign_out', memberId });
    return userId ?? undefined;
  });

export async function correctCodeAddress(
  context: Context,
  staff: Staff,
  memberId: string,
  { codeEmail: to }: CodeAddress,
  language: Language,
): Promise<CodeAddress> {
  found(await findMemberLogin(context.db, memberId));
  await context.db.transaction(async (tx) => {
    const from = await moveCodeAddress({ ...context, db: tx }, await lockMember(tx, memberId), to, language);
    const details = { fields: [{ name: 'codeEmail', from, to }] };
    await recordAudit(tx, staff, context.now(), { action: 'member.code_address', memberId, details });
  });
  return { codeEmail: to };
}
