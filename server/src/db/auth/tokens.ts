import { eq, lt, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { asOneValue } from '../oneValue';
import { accessCodes, attempts } from '../schema/access';
import { authorizationCodes, clients, logins, tokens, users } from '../schema/auth';
import { members } from '../schema/members';
import { sharedRead } from '../sharedRead';

const readOwner = sharedRead('token_owners', (asked) =>
  asOneValue(
    {
      id: users.id,
      name: users.name,
      role: users.role,
      cpf: users.cpf,
      memberId: sql<string | null>`${members.id}`,
      endedOn: members.endedOn,
    },
    sql`from ${tokens}
      join ${users} on ${users.id} = ${tokens.userId}
      left join ${members} on ${members.cpf} = ${users.cpf}
      where ${tokens.token} = ${asked.text('hash')} and ${tokens.expiresAt} > ${asked.text('now')}::timestamptz
        and not ${users.disabled}`,
  ),
);

export const findTokenOwner = (db: Db, hash: string, now: Date) => readOwner(db, { hash, now });

export async function insertToken(db: Db, token: typeof tokens.$inferInsert) {
  await db.insert(tokens).values(token);
}

export async function deleteToken(db: Db, hash: string) {
  await db.delete(tokens).where(eq(tokens.token, hash));
}

export async function deleteSignIns(tx: Db, userId: string) {
  // First, so that a code not yet exchanged gives no token afterwards.
  await tx.delete(logins).where(eq(logins.userId, userId));
  await tx.delete(tokens).where(eq(tokens.userId, userId));
}

export async function deleteExpired(db: Db, now: Date) {
  for (const table of [tokens, logins, authorizationCodes, accessCodes, attempts])
    await db.delete(table).where(lt(table.expiresAt, sql`${now.toISOString()}`));
}

export async function ensurePublicClient(db: Db, clientId: string) {
  await db
    .insert(clients)
    .values({ clientId, skipConsent: true, tokenEndpointAuthMethod: 'none' })
    .onConflictDoNothing();
}
