import type { AuditAction } from '@dental/domain/wire/staff';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Author } from '../callers';
import type { Db } from './database';
import { PAGE_LIMIT, readCursor, serialKey, toPage } from './paging';
import { audit } from './schema/audit';
import { members } from './schema/members';
import { holdsWords } from './search';

type Deed = { action: AuditAction; memberId?: string; target?: string };

/** For a change, pass its transaction: the change and its record stand or fall together. */
export async function recordAudit(db: Db, staff: Author, at: Date, deed: Deed) {
  await db.insert(audit).values({ ...deed, at: at.toISOString(), staffId: staff.id, staffName: staff.name });
}

const bothNames = sql`(public.fold(${audit.staffName}) || ' ' || coalesce(${members.searchName}, ''))`;

/** Newest first. `q` finds the agent's name or the member's. */
export async function listAudit(db: Db, { q, cursor }: { q?: string; cursor?: string }) {
  const before = readCursor(cursor, serialKey);
  const rows = await db
    .select({ ...getTableColumns(audit), memberName: members.name })
    .from(audit)
    .leftJoin(members, eq(members.id, audit.memberId))
    .where(
      and(q ? holdsWords(bothNames, q) : undefined, before === undefined ? undefined : lt(audit.id, before)),
    )
    .orderBy(desc(audit.id))
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => row.id,
    (row) => ({ ...row, id: String(row.id) }),
  );
}
