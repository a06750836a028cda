import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database';
import { notifyFamilies } from '../notifications';
import { attachments, requests, type StoredEvent } from '../schema/requests';
import { REQUEST_COLUMNS, type RequestRow } from './read';

export type Move = {
  event: StoredEvent;
  /** The member who acted, if one did. */
  actingMember?: string;
  changes?: Partial<Pick<RequestRow, 'approvedCentavos' | 'approvedOn' | 'reason' | 'attachmentUrls'>>;
};

/** The one place where a status changes: with it go the history, the version and the notifications. */
export async function moveRequests(tx: Db, which: SQL | undefined, { event, actingMember, changes }: Move) {
  const rows = await tx
    .update(requests)
    .set({
      ...changes,
      status: event.status,
      version: sql`${requests.version} + 1`,
      history: sql`${requests.history} || ${JSON.stringify([event])}::text::jsonb`,
    })
    .where(which)
    .returning(REQUEST_COLUMNS);
  const news = rows.map(({ id, memberId, protocol, status }) => ({
    memberId,
    refId: id,
    happening: { kind: 'request' as const, status, protocol },
  }));
  return { rows, readers: await notifyFamilies(tx, news, event.at, actingMember) };
}

export async function attachFiles(tx: Db, requestId: string, urls: string[]) {
  await tx
    .insert(attachments)
    .values(urls.map((url) => ({ url, requestId })))
    .onConflictDoNothing();
}
