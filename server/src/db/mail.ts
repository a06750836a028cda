import type { MailState } from '@dental/domain/rules/mail';
import { and, desc, eq, getTableColumns, isNotNull, lte, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './database';
import { mails } from './schema/mail';
import { members } from './schema/members';
import { requests } from './schema/requests';

const MAIL_LIFE_MS = 3 * 86_400_000;

export type NewMail = Pick<typeof mails.$inferInsert, 'requestId' | 'recipient' | 'content' | 'dueAt'> & {
  expiresAt?: string;
};

/** Call inside the change's transaction. One parameter holds them all, as a batch has thousands. */
export async function insertMails(tx: Db, list: NewMail[]) {
  const rows = list.map((mail) => ({
    ...mail,
    expiresAt: mail.expiresAt ?? new Date(Date.parse(mail.dueAt) + MAIL_LIFE_MS),
  }));
  await tx.execute(sql`
    insert into mails (request_id, recipient, content, due_at, expires_at)
    select * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as mail("requestId" uuid, recipient text, content jsonb, "dueAt" timestamptz, "expiresAt" timestamptz)`);
}

const selectMails = (db: Db) =>
  db
    .select({ ...getTableColumns(mails), filerEmail: members.email, notifyEnabled: members.notifyEnabled })
    .from(mails)
    .leftJoin(requests, eq(requests.id, mails.requestId))
    .leftJoin(members, eq(members.id, requests.filedBy));

export type MailRow = Awaited<ReturnType<typeof selectMails>>[number];

export const isWaiting = sql`${mails.state} = 'waiting'`;
const reminds = (content: SQLWrapper) => sql`${content} ->> 'news' = 'reminder'`;
export const isReminder = reminds(mails.content);

/** A request's mails keep their order, so that a delayed "paid" never arrives after "returned". */
const isNextOfItsRequest = sql`not exists (
  select from mails earlier
  where earlier.request_id = mails.request_id and earlier.id < mails.id and earlier.state = 'waiting'
    and earlier.recipient is not distinct from mails.recipient and not ${reminds(sql`earlier.content`)}
)`;

/** A sign-in code never waits behind a batch's mails. */
export const findDueMail = async (db: Db, at: string) =>
  (
    await selectMails(db)
      .where(and(isWaiting, lte(mails.dueAt, at), isNextOfItsRequest))
      .orderBy(isNotNull(mails.requestId), mails.attempts, mails.id)
      .limit(1)
  )[0];

export const findLastMail = async (db: Db, requestId: string) =>
  (
    await selectMails(db)
      .where(and(eq(mails.requestId, requestId), sql`not ${isReminder}`))
      .orderBy(desc(mails.id))
      .limit(1)
  )[0];

/** Of two servers that found the same mail, one gets true. */
export async function claimMail(db: Db, { id, attempts }: MailRow, until: string) {
  const claimed = await db
    .update(mails)
    .set({ attempts: attempts + 1, dueAt: until })
    .where(and(eq(mails.id, id), eq(mails.attempts, attempts), isWaiting))
    .returning({ id: mails.id });
  return claimed.length > 0;
}

export async function postponeMail(db: Db, id: number, dueAt: string) {
  await db.update(mails).set({ dueAt }).where(eq(mails.id, id));
}

/** Staff read what became of a request's mail. Of any other nothing is kept. */
export async function settleMail(db: Db, { id, requestId }: MailRow, state: MailState) {
  await (requestId ? db.update(mails).set({ state }) : db.delete(mails)).where(eq(mails.id, id));
}

export async function emptyOutbox(db: Db) {
  await db.delete(mails);
}
