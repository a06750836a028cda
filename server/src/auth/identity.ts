import { and, eq, gt, lt, not, sql } from 'drizzle-orm';
import { hashOfToken } from './hashes';
import type { Caller } from '../platform/callers';
import type { Context } from '../services/context';
import { prepared, type Db } from '../db/database';
import { accessCodes, attempts } from '../db/schema/access';
import { authorizationCodes, logins, tokens, users } from '../db/schema/auth';
import { members } from '../db/schema/members';
import { tokenRoom, userRoom } from '../platform/hub';

const holderOfToken = prepared((db) =>
  db
    .select({ id: users.id, name: users.name, role: users.role, cpf: users.cpf, memberId: members.id })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .leftJoin(members, eq(members.cpf, users.cpf))
    .where(
      and(
        eq(tokens.token, sql.placeholder('hash')),
        gt(tokens.expiresAt, sql.placeholder('now')),
        not(users.disabled),
      ),
    )
    .prepare('holder_of_token'),
);

/** Runs on every request. Nothing is cached, so a revocation holds at once on every server. */
export async function identify({ db, now }: Context, token: string): Promise<Caller | null> {
  const [user] = await holderOfToken(db).execute({ hash: hashOfToken(token), now: now() });
  if (user?.role) return { kind: 'staff', id: user.id, name: user.name, role: user.role };
  return user?.cpf ? { kind: 'account', id: user.id, cpf: user.cpf, memberId: user.memberId } : null;
}

export async function revokeToken({ db, hub }: Context, hash: string) {
  await db.delete(tokens).where(eq(tokens.token, hash));
  hub.io.in(tokenRoom(hash)).disconnectSockets(true);
}

/** Ends every sign-in of the user whose id `change` gives, in one transaction with that change. */
export async function endSignInsWith({ db, hub }: Context, change: (tx: Db) => Promise<string | undefined>) {
  const userId = await db.transaction(async (tx) => {
    const id = await change(tx);
    if (id === undefined) return undefined;
    // First, so that a code not yet exchanged gives no token afterwards.
    await tx.delete(logins).where(eq(logins.userId, id));
    await tx.delete(tokens).where(eq(tokens.userId, id));
    return id;
  });
  if (userId !== undefined) hub.io.in(userRoom(userId)).disconnectSockets(true);
}

export async function forgetExpired({ db, now }: Context) {
  for (const table of [tokens, logins, authorizationCodes, accessCodes, attempts])
    await db.delete(table).where(lt(table.expiresAt, sql`${now().toISOString()}`));
}
