import { and, count, desc, eq, lt, not, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only, prepared, type Db } from './database';
import { PAGE_LIMIT, readCursor, serialKey } from './paging';
import { notifications, type Happening } from './schema/notifications';
import { holderOf } from './visibility';

export type News = { memberId: string; refId: string; happening: Happening };
export type NotificationRow = typeof notifications.$inferSelect;

/**
 * A step of a statement that notifies whoever sees each record in `news` (member_id, ref_id, happening): its
 * beneficiary, a request's filer, and the holder, unless it was filed under another. The member who acted gets
 * theirs already read.
 */
export const notifyingFamilies = (
  db: Db,
  news: SQL,
  at: string | SQLWrapper,
  actor: string | SQLWrapper | null,
) =>
  db.$with('notified', { reader: sql<string>`reader`.as('reader') }).as(sql`
    insert into notifications (member_id, ref_id, happening, read, created_at)
    select reader, news.ref_id, news.happening, reader is not distinct from ${actor}::text, ${at}::timestamptz
    from (${news}) news
    left join requests earlier on earlier.id = case when news.happening ->> 'kind' = 'request' then news.ref_id::uuid end
    cross join lateral (
      select unnest(array[news.member_id, earlier.filed_by, ${actor}::text])
      union
      select holder from ${holderOf(sql`news.member_id`)} present (holder)
      where earlier.id is null or earlier.holder_id = holder
    ) readers (reader)
    where reader is not null
    returning member_id as reader`);

/** Call inside the change's transaction. Gives the ids of those notified. */
export async function notifyFamilies(tx: Db, news: News[], at: string, actor: string | null = null) {
  const source = sql`
    select "memberId" as member_id, "refId" as ref_id, happening
    from jsonb_to_recordset(${JSON.stringify(news)}::text::jsonb) as news("memberId" text, "refId" text, happening jsonb)`;
  const notified = notifyingFamilies(tx, source, at, actor);
  const rows = await tx.with(notified).selectDistinct().from(notified);
  return rows.map(({ reader }) => reader);
}

/** For what is one person's alone, even from their holder. */
export async function notifyMember(tx: Db, news: News, at: string) {
  await tx.insert(notifications).values({ ...news, read: false, createdAt: at });
}

const ownedBy = (viewer: string | Placeholder) => eq(notifications.memberId, viewer);
const unreadBy = (viewer: string | Placeholder) => and(ownedBy(viewer), not(notifications.read));

const listStatement = prepared((db) =>
  db
    .select()
    .from(notifications)
    .where(and(ownedBy(sql.placeholder('viewer')), lt(notifications.id, sql.placeholder('before'))))
    .orderBy(desc(notifications.id))
    .limit(PAGE_LIMIT)
    .prepare('notifications'),
);

export const listNotifications = (db: Db, viewer: string, cursor: string | undefined) =>
  listStatement(db).execute({ viewer, before: readCursor(cursor, serialKey) ?? Number.MAX_SAFE_INTEGER });

const unreadStatement = prepared((db) =>
  db
    .select({ unread: count() })
    .from(notifications)
    .where(unreadBy(sql.placeholder('viewer')))
    .prepare('unread_count'),
);

export const countUnread = async (db: Db, viewer: string) =>
  only(await unreadStatement(db).execute({ viewer })).unread;

export async function markRead(db: Db, viewer: string, id: number) {
  const rows = await db
    .update(notifications)
    .set({ read: true })
    .where(and(ownedBy(viewer), eq(notifications.id, id)))
    .returning();
  return rows[0];
}

/** Whether any was unread. */
export async function markAllReadAbout(db: Db, viewer: string, refId: string) {
  const about = and(unreadBy(viewer), eq(notifications.refId, refId));
  return (
    (await db.update(notifications).set({ read: true }).where(about).returning({ id: notifications.id }))
      .length > 0
  );
}
