import { eq } from 'drizzle-orm';
import type { Staff } from '../platform/callers';
import type { Context } from '../services/context';
import { recordAudit } from '../db/audit';
import type { Db } from '../db/database';
import { users } from '../db/schema/auth';
import { members } from '../db/schema/members';
import { found } from '../platform/refusal';
import { clearAttempts } from './attempts';
import { issueCode } from './firstAccess';
import { endSignInsWith } from './identity';

async function loginOf(db: Db, memberId: string) {
  const [login] = await db
    .select({ cpf: members.cpf, userId: users.id })
    .from(members)
    .leftJoin(users, eq(users.cpf, members.cpf))
    .where(eq(members.id, memberId));
  return found(login);
}

/** For an agent to read out to a member who has no address of their own. */
export const issueAgentCode = (context: Context, staff: Staff, memberId: string) =>
  context.db.transaction(async (db) => {
    const { cpf } = await loginOf(db, memberId);
    await recordAudit(db, staff, context.now(), { action: 'member.access_code', memberId });
    await clearAttempts({ ...context, db }, cpf, ['code']);
    return issueCode({ ...context, db }, cpf, 'agent');
  });

export const signMemberOut = (context: Context, staff: Staff, memberId: string) =>
  endSignInsWith(context, async (tx) => {
    const { userId } = await loginOf(tx, memberId);
    await recordAudit(tx, staff, context.now(), { action: 'member.sign_out', memberId });
    return userId ?? undefined;
  });
