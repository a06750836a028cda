import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  lt,
  lte,
  max,
  not,
  or,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { only, prepared, type Db } from './database';
import { PAGE_LIMIT, readCursor, serialKey } from './paging';
import { members } from './schema/members';
import { providers } from './schema/network';
import { notifications, type Happening } from './schema/notifications';
import { requests } from './schema/requests';
import { treatments } from './schema/treatments';
import { holderOf, requestSeenBy, seenBy } from './visibility';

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

const latestStatement = prepared((db) => {
  const kind = sql`${notifications.happening} ->> 'kind'`;
  const latestIds = db
    .select({ id: max(notifications.id) })
    .from(notifications)
    .where(ownedBy(sql.placeholder('viewer')))
    .groupBy(notifications.refId, kind);
  const { type, reanalysisOf, status, paymentState, amountCentavos, approvedCentavos, filedBy } = requests;
  return db
    .select({
      ...getTableColumns(notifications),
      request: { type, reanalysisOf, status, paymentState, amountCentavos, approvedCentavos, filedBy },
      treatmentStatus: treatments.status,
      person: { name: members.name, socialName: members.socialName },
      providerName: sql<string | null>`coalesce(${requests.providerName}, ${providers.name})`,
    })
    .from(notifications)
    .leftJoin(
      requests,
      sql`${requests.id} = case when ${kind} = 'request' then ${notifications.refId}::uuid end`,
    )
    .leftJoin(treatments, sql`${treatments.id} = ${notifications.refId} and ${kind} = 'treatment'`)
    .leftJoin(providers, eq(providers.id, treatments.providerId))
    .leftJoin(members, sql`${members.id} = coalesce(${requests.memberId}, ${treatments.memberId})`)
    .where(
      and(
        sql`${notifications.id} = any(array${latestIds})`,
        or(
          sql`${kind} = 'chat'`,
          requestSeenBy(sql.placeholder('viewer')),
          seenBy(sql.placeholder('viewer'), treatments.memberId),
        ),
      ),
    )
    .prepare('latest_notifications');
});

/** One for each request, treatment and chat that the viewer still sees, in no order. */
export const listLatestNotifications = (db: Db, viewer: string) => latestStatement(db).execute({ viewer });
export type LatestRow = Awaited<ReturnType<typeof listLatestNotifications>>[number];

export const findNotification = async (db: Db, viewer: string, id: number) =>
  (
    await db
      .select()
      .from(notifications)
      .where(and(ownedBy(viewer), eq(notifications.id, id)))
  )[0];

/** Those about one thing, those up to an id, or both. Gives whether any was unread. */
export async function markRead(db: Db, viewer: string, { refId, upTo }: { refId?: string; upTo?: number }) {
  const which = and(
    unreadBy(viewer),
    refId === undefined ? undefined : eq(notifications.refId, refId),
    upTo === undefined ? undefined : lte(notifications.id, upTo),
  );
  const marked = await db
    .update(notifications)
    .set({ read: true })
    .where(which)
    .returning({ id: notifications.id });
  return marked.length > 0;
}
