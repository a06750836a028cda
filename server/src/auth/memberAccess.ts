import type { Staff } from '../platform/callers';
import type { Context } from '../services/context';
import { recordAudit } from '../db/audit';
import { findMemberLogin } from '../db/auth/accounts';
import { found } from '../platform/refusal';
import { clearAttempts } from './attempts';
import { issueCode } from './firstAccess';
import { endSignInsWith } from './identity';

/** For an agent to read out to a member who has no address of their own. */
export const issueAgentCode = (context: Context, staff: Staff, memberId: string) =>
  context.db.transaction(async (db) => {
    const { cpf } = found(await findMemberLogin(db, memberId));
    await recordAudit(db, staff, context.now(), { action: 'member.access_code', memberId });
    await clearAttempts({ ...context, db }, cpf, ['code']);
    return issueCode({ ...context, db }, cpf, 'agent');
  });

export const signMemberOut = (context: Context, staff: Staff, memberId: string) =>
  endSignInsWith(context, async (tx) => {
    const { userId } = found(await findMemberLogin(tx, memberId));
    await recordAudit(tx, staff, context.now(), { action: 'member.sign_out', memberId });
    return userId ?? undefined;
  });
