import { eq, sql } from 'drizzle-orm';
import { only, type Db } from '../database';
import { notifyFamilies } from '../notifications';
import { attachments, requests, type StoredEvent } from '../schema/requests';
import { mailFilers } from './mail';
import { REQUEST_COLUMNS } from './read';

export type Changes = Partial<Omit<typeof requests.$inferSelect, 'status' | 'version' | 'history'>>;

export type Occurrence = {
  event: StoredEvent;
  /** The member who acted, if one did. */
  actingMember?: string;
  changes?: Changes;
};

/** The one place where something happens to a request: with it go the status, history, version, notices and mail. */
export async function recordEvent(tx: Db, ids: string[], { event, actingMember, changes }: Occurrence) {
  const rows = await tx
    .update(requests)
    .set({
      ...changes,
      status: event.status,
      version: sql`${requests.version} + 1`,
      history: sql`${requests.history} || ${JSON.stringify([event])}::text::jsonb`,
    })
    .where(sql`${requests.id} = any(${sql.param(ids)}::uuid[])`)
    .returning(REQUEST_COLUMNS);
  await mailFilers(tx, rows, event);
  const news = rows.map(({ id, memberId, protocol, status }) => ({
    memberId,
    refId: id,
    happening: { kind: 'request' as const, status, event: event.kind, protocol },
  }));
  return { rows, readers: await notifyFamilies(tx, news, event.at, actingMember) };
}

/** For staff's own bookkeeping, which is no news to the member and overtakes no colleague's decision. */
export const amendRequest = async (
  tx: Db,
  id: string,
  changes: Pick<Changes, 'providerTaxId' | 'staffNotes'>,
) => only(await tx.update(requests).set(changes).where(eq(requests.id, id)).returning(REQUEST_COLUMNS));

export async function attachFiles(tx: Db, requestId: string, urls: string[]) {
  await tx
    .insert(attachments)
    .values(urls.map((url) => ({ url, requestId })))
    .onConflictDoNothing();
}
