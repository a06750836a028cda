import { fold } from '@dental/domain/text/search';
import type { AuditAction, AuditDetails } from '@dental/domain/wire/staff';
import { and, desc, eq, getTableColumns, gt, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';
import { COMMAND_LINE, type Author } from '../platform/callers';
import type { Db } from './database';
import { isOfMembersFound } from './memberSearch';
import { PAGE_LIMIT, readCursor, serialKey, toPage } from './paging';
import { audit } from './schema/audit';
import { users } from './schema/auth';
import { members } from './schema/members';

type AuditedAction = { action: AuditAction; memberId?: string; target?: string; details?: AuditDetails };

/** For a change, pass its transaction: the change and its record stand or fall together. */
export async function recordAudit(db: Db, staff: Author, at: Date, audited: AuditedAction) {
  await db
    .insert(audit)
    .values({ ...audited, at: at.toISOString(), staffId: staff.id, staffName: staff.name });
}

const SAME_LOOK_MS = 15 * 60_000;
const RECENT_ENTRIES = 100;

/** For a list that the console reads again by itself at every change: the same look is one entry for a while. */
export async function recordLook(db: Db, staff: Author, at: Date, look: Omit<AuditedAction, 'details'>) {
  const recent = db
    .select()
    .from(audit)
    .where(eq(audit.staffId, staff.id))
    .orderBy(desc(audit.id))
    .limit(RECENT_ENTRIES)
    .as('recent');
  const isSame = and(
    eq(recent.action, look.action),
    sql`${recent.target} is not distinct from ${look.target ?? null}`,
    gt(recent.at, new Date(at.getTime() - SAME_LOOK_MS).toISOString()),
  );
  const [same] = await db.select({ id: recent.id }).from(recent).where(isSame);
  if (!same) await recordAudit(db, staff, at, look);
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
