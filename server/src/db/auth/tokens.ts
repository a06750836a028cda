import { and, eq, gt, lt, not, sql } from 'drizzle-orm';
import { gathered } from '../../platform/gathering';
import { prepared, unseenList, type Db } from '../database';
import { accessCodes, attempts } from '../schema/access';
import { authorizationCodes, clients, logins, tokens, users } from '../schema/auth';
import { members } from '../schema/members';

function ownersStatement(db: Db) {
  // The limit makes each token a look along the indexes, whatever the planner makes of the tables' sizes.
  const owner = db
    .select({
      hash: tokens.token,
      id: users.id,
      name: users.name,
      role: users.role,
      cpf: users.cpf,
      memberId: sql<string | null>`${members.id}`.as('member_id'),
      endedOn: members.endedOn,
    })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .leftJoin(members, eq(members.cpf, users.cpf))
    .where(
      and(eq(tokens.token, sql`wanted`), gt(tokens.expiresAt, sql.placeholder('now')), not(users.disabled)),
    )
    .limit(1)
    .as('owner');
  return db
    .select()
    .from(sql`unnest(${unseenList('hashes')}) wanted`)
    .crossJoinLateral(owner)
    .prepare('token_owners');
}

const ownersReader = prepared((db) => {
  const statement = ownersStatement(db);
  return gathered((asks: { hash: string; now: Date }[]) =>
    statement.execute({ hashes: asks.map(({ hash }) => hash), now: asks.at(-1)?.now }),
  );
});

export const findTokenOwner = async (db: Db, hash: string, now: Date) =>
  (await ownersReader(db)({ hash, now })).find(({ owner }) => owner.hash === hash)?.owner;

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
