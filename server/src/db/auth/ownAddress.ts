import { and, eq, ne, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../database';
import { members } from '../schema/members';

/** An address that a family shares is the holder's alone: whoever reads it could take the others' accounts. */
export async function ownAddressOf(db: Db, cpf: string) {
  const relative = alias(members, 'relative');
  const sharers = db
    .select({ id: relative.id })
    .from(relative)
    .where(
      and(
        or(eq(relative.id, members.holderId), eq(relative.holderId, members.holderId)),
        ne(relative.id, members.id),
        sql`lower(${relative.email}) = lower(${members.email})`,
      ),
    );
  const [member] = await db
    .select({ email: members.email })
    .from(members)
    .where(and(eq(members.cpf, cpf), or(eq(members.role, 'holder'), notExists(sharers))));
  return member?.email;
}
