import { and, eq, gt, inArray, lt, notExists, or, exists, sum } from 'drizzle-orm';
import type { Caller } from '../platform/callers';
import { lockIsFree } from './advisoryLock';
import { only, type Db } from './database';
import { chatMessages } from './schema/chat';
import { attachments, requests } from './schema/requests';
import { uploads } from './schema/uploads';
import { requestSeenBy } from './visibility';

export const memberUploader = (memberId: string | null) => `member:${memberId}`;
export const uploaderOf = (caller: Caller) =>
  caller.kind === 'staff' ? `staff:${caller.id}` : memberUploader(caller.memberId);

export async function insertUpload(db: Db, upload: typeof uploads.$inferInsert) {
  await db.insert(uploads).values(upload);
}

export async function bytesUploadedSince(db: Db, uploader: string, since: string) {
  const recent = and(eq(uploads.uploader, uploader), gt(uploads.createdAt, since));
  return Number(
    only(
      await db
        .select({ bytes: sum(uploads.size) })
        .from(uploads)
        .where(recent),
    ).bytes,
  );
}

export async function ownUploads(db: Db, uploader: string, urls: string[]) {
  const own = and(eq(uploads.uploader, uploader), inArray(uploads.url, urls));
  return (await db.select({ url: uploads.url }).from(uploads).where(own)).map(({ url }) => url);
}

const requestsHolding = (db: Db) =>
  db
    .select({ memberId: requests.memberId })
    .from(attachments)
    .innerJoin(requests, eq(requests.id, attachments.requestId));
const messagesHolding = (db: Db) => db.select({ memberId: chatMessages.memberId }).from(chatMessages);

/** A file is seen by its uploader, and by whoever may see a request or message that holds it. */
export async function memberMayRead(db: Db, viewer: string, url: string) {
  const readable = or(
    eq(uploads.uploader, memberUploader(viewer)),
    exists(requestsHolding(db).where(and(eq(attachments.url, url), requestSeenBy(viewer)))),
    exists(
      messagesHolding(db).where(and(eq(chatMessages.attachmentUrl, url), eq(chatMessages.memberId, viewer))),
    ),
  );
  return (await db.$count(uploads, and(eq(uploads.url, url), readable))) > 0;
}

/** The member whose request or chat holds a file, if any does. */
export async function holderOfFile(db: Db, url: string) {
  const [holder] = await requestsHolding(db)
    .where(eq(attachments.url, url))
    .unionAll(messagesHolding(db).where(eq(chatMessages.attachmentUrl, url)))
    .limit(1);
  return holder?.memberId;
}

/** No upload is deleted while someone holds it. */
export const FILES_LOCK = 'files';

/** Gives the URLs of the rows deleted. */
export async function deleteUnattached(db: Db, before: string) {
  const rows = await db
    .delete(uploads)
    .where(
      and(
        lockIsFree(FILES_LOCK),
        lt(uploads.createdAt, before),
        notExists(db.select().from(attachments).where(eq(attachments.url, uploads.url))),
        notExists(messagesHolding(db).where(eq(chatMessages.attachmentUrl, uploads.url))),
      ),
    )
    .returning({ url: uploads.url });
  return rows.map(({ url }) => url);
}
