import { VIEWING_SECONDS } from '@dental/domain/wire/staffRequests';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { Author } from '../../platform/callers';
import type { Db } from '../database';
import { requestViewers } from '../schema/requests';

/** The name of a colleague who has the statement's own `requests` row open. */
export const openByColleague = (staff: Author, at: Date) => sql<string | null>`(
  select min(staff_name) from request_viewers
  where request_id = requests.id and staff_id <> ${staff.id} and expires_at > ${at.toISOString()}
)`;

export async function markViewing(db: Db, staff: Author, requestId: string, at: Date) {
  const expiresAt = new Date(at.getTime() + VIEWING_SECONDS * 1000).toISOString();
  await db
    .insert(requestViewers)
    .values({ requestId, staffId: staff.id, staffName: staff.name, expiresAt })
    .onConflictDoUpdate({ target: [requestViewers.requestId, requestViewers.staffId], set: { expiresAt } });
}

/** With it go the marks that closed tabs left behind. */
export async function endViewing(db: Db, staff: Author, requestId: string, at: Date) {
  const isOver = or(eq(requestViewers.requestId, requestId), lt(requestViewers.expiresAt, at.toISOString()));
  await db.delete(requestViewers).where(and(eq(requestViewers.staffId, staff.id), isOver));
}
