import { fold } from '@dental/domain/text/search';
import type { AuditAction } from '@dental/domain/wire/staff';
import { and, desc, eq, getTableColumns, inArray, isNotNull, lt, or } from 'drizzle-orm';
import { COMMAND_LINE, type Author } from '../platform/callers';
import type { Db } from './database';
import { isOfMembersFound } from './memberSearch';
import { PAGE_LIMIT, readCursor, serialKey, toPage } from './paging';
import { audit } from './schema/audit';
import { users } from './schema/auth';
import { members } from './schema/members';

type AuditedAction = { action: AuditAction; memberId?: string; target?: string };

/** For a change, pass its transaction: the change and its record stand or fall together. */
export async function recordAudit(db: Db, staff: Author, at: Date, audited: AuditedAction) {
  await db
    .insert(audit)
    .values({ ...audited, at: at.toISOString(), staffId: staff.id, staffName: staff.name });
}

/** Each word of the query is in the member's name, unless the author's name holds it. */
async function naming(db: Db, query: string) {
  const staff = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(isNotNull(users.staffEmail));
  const words = query.split(/\s+/);
  const authorsByRest = new Map<string, string[]>();
  for (const { id, name } of [...staff, COMMAND_LINE]) {
    const left = words.filter((word) => !fold(name).includes(fold(word)));
    const rest = left.join(' ');
    if (left.length < words.length) authorsByRest.set(rest, [...(authorsByRest.get(rest) ?? []), id]);
  }

  const matches = [await isOfMembersFound(db, audit.memberId, query)];
  for (const [rest, authorIds] of authorsByRest) {
    const isOfMember = rest ? await isOfMembersFound(db, audit.memberId, rest) : undefined;
    matches.push(and(inArray(audit.staffId, authorIds), isOfMember));
  }
  return or(...matches);
}

/** Newest first. `q` finds the agent's name, the member's, or both. */
export async function listAudit(db: Db, { q, cursor }: { q?: string; cursor?: string }) {
  const before = readCursor(cursor, serialKey);
  const rows = await db
    .select({ ...getTableColumns(audit), memberName: members.name })
    .from(audit)
    .leftJoin(members, eq(members.id, audit.memberId))
    .where(and(q ? await naming(db, q) : undefined, before === undefined ? undefined : lt(audit.id, before)))
    .orderBy(desc(audit.id))
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => row.id,
    (row) => ({ ...row, id: String(row.id) }),
  );
}
