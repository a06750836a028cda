import { eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { addressUses, codeAddresses } from './schema/access';
import { members } from './schema/members';
import { isAmong } from './search';

// Which mailbox gets a member's sign-in codes. Whoever reads that mailbox can take the account.

const familyId = sql<string>`coalesce(members.holder_id, members.id)`;

async function noteUses(tx: Db, which: SQL, email: SQL, isTyped: SQL) {
  await tx
    .insert(addressUses)
    .select(
      sql`select lower(${email}), members.id, ${familyId}, ${isTyped} from members
          where ${which} and ${email} is not null`,
    )
    .onConflictDoNothing();
}

/** Call in the transaction that saves members' e-mail or family. An address that was not noted gets no code. */
export const noteContactAddresses = (tx: Db, memberIds: string[]) =>
  noteUses(tx, isAmong(members.id, memberIds), sql`members.email`, sql`'email' = any(members.edited_fields)`);

/** For what the insurer's file says of members who keep an e-mail of their own. */
export async function noteUnsavedAddresses(tx: Db, rows: { id: string; email?: string | null }[]) {
  if (!rows.length) return;
  const byId = Object.fromEntries(rows.map(({ id, email }) => [id, email]));
  const email = sql`(${JSON.stringify(byId)}::text::jsonb ->> members.id)`;
  await noteUses(tx, isAmong(members.id, Object.keys(byId)), email, sql`false`);
}

/** From now on codes go to `email` whatever is imported, and nowhere when it is null. */
export async function setCodeAddress(tx: Db, memberId: string, email: string | null) {
  await tx
    .insert(codeAddresses)
    .values({ memberId, email })
    .onConflictDoUpdate({ target: codeAddresses.memberId, set: { email } });
  await noteUses(tx, eq(members.id, memberId), sql`${email}::text`, sql`false`);
}

/**
 * The insurer gave the member this address, and nobody has ever had it but the member's own dependents.
 * What a stranger merely typed does not count, or anyone could stop another's codes.
 */
const hasOwnImportedAddress = sql`(
  select bool_or(member_id = members.id and not is_typed)
    and bool_and(members.id in (member_id, family_id) or (is_typed and family_id <> ${familyId}))
  from address_uses where address_uses.email = lower(members.email)
)`;

export async function findCodeAddress(db: Db, cpf: string) {
  const [member] = await db
    .select({
      email: sql<string | null>`case
        when ${codeAddresses.memberId} is not null then ${codeAddresses.email}
        when ${hasOwnImportedAddress} then ${members.email}
      end`,
    })
    .from(members)
    .leftJoin(codeAddresses, eq(codeAddresses.memberId, members.id))
    .where(eq(members.cpf, cpf));
  return member?.email ?? null;
}

export async function lockContactAddress(tx: Db, cpf: string) {
  const { id, email } = members;
  const query = tx.select({ id, email, cpf: members.cpf }).from(members).where(eq(members.cpf, cpf));
  return (await query.for('no key update'))[0];
}
