import { PAGE_SIZE } from '@dental/domain/rules/limits';
import type { Page } from '@dental/domain/wire/common';
import type { AuditEntry } from '@dental/domain/wire/staff';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { audit } from '../db/schema/audit';
import { members } from '../db/schema/members';
import { invalid } from '../refusal';

const bothNames = sql`public.fold(${audit.staffName}) || ' ' || coalesce(${members.searchName}, '')`;

/** The cursor is the id of a page's last entry. */
export async function listAudit(
  { db }: Context,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<AuditEntry>> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw invalid({ cursor: 'cursor.invalid' });
  const words = (q?.split(/\s+/) ?? []).map((word) => sql`strpos(${bothNames}, public.fold(${word})) > 0`);
  const rows = await db
    .select({ ...getTableColumns(audit), id: sql<string>`${audit.id}::text`, memberName: members.name })
    .from(audit)
    .leftJoin(members, eq(members.id, audit.memberId))
    .where(and(...words, cursor ? lt(audit.id, Number(cursor)) : undefined))
    .orderBy(desc(audit.id))
    .limit(PAGE_SIZE + 1);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: last?.id ?? null };
}
