import { and, desc, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { receiptReadings } from './schema/receipts';
import { attachments, requests } from './schema/requests';
import { uploads } from './schema/uploads';
import { requestSeenBy } from './visibility';

export type Reading = typeof receiptReadings.$inferSelect;

export async function insertReading(db: Db, reading: typeof receiptReadings.$inferInsert) {
  await db.insert(receiptReadings).values(reading).onConflictDoNothing();
}

/** In the order of the URLs. */
export const listReadings = async (db: Db, urls: string[]) =>
  (await db.select().from(receiptReadings).where(inArray(receiptReadings.url, urls))).sort(
    (one, other) => urls.indexOf(one.url) - urls.indexOf(other.url),
  );

export const countReadingsSince = (db: Db, memberId: string, since: string) =>
  db.$count(receiptReadings, and(eq(receiptReadings.readFor, memberId), gt(receiptReadings.readAt, since)));

/** Filters the requests that hold the same bytes as one of these files. */
export function holdsSameFile(db: Db, urls: string[]) {
  const twins = alias(uploads, 'twins');
  const holders = db
    .select({ id: attachments.requestId })
    .from(uploads)
    .innerJoin(twins, eq(twins.sha256, uploads.sha256))
    .innerJoin(attachments, eq(attachments.url, twins.url))
    .where(inArray(uploads.url, urls));
  return sql<boolean>`${requests.id} = any(array(${holders}))`;
}

/**
 * Filters the requests that hold one of these invoices in any file: the same issuer, day and number or, where
 * a number is missing, the same amount and patient.
 */
export function holdsSameInvoice(db: Db, urls: string[]) {
  const twins = alias(receiptReadings, 'twins');
  const isTwin = and(
    eq(twins.providerTaxId, receiptReadings.providerTaxId),
    eq(twins.serviceDate, receiptReadings.serviceDate),
    sql`coalesce(
      ${twins.serial} = ${receiptReadings.serial},
      ${twins.amountCentavos} = ${receiptReadings.amountCentavos} and ${twins.memberId} = ${receiptReadings.memberId}
    )`,
  );
  const holders = db
    .select({ id: attachments.requestId })
    .from(receiptReadings)
    .innerJoin(twins, isTwin)
    .innerJoin(attachments, eq(attachments.url, twins.url))
    .where(inArray(receiptReadings.url, urls));
  return sql<boolean>`${requests.id} = any(array(${holders}))`;
}

/** The latest refund that the viewer sees with this file or invoice, or for the same person, dentist, day and amount. */
export async function findEarlierUse(db: Db, viewer: string, reading: Reading) {
  const hasSameFile = holdsSameFile(db, [reading.url]);
  const isSameVisit = sql`(
    ${requests.memberId} = ${reading.memberId ?? viewer}
    and ${requests.serviceDate} = ${reading.serviceDate}
    and ${requests.amountCentavos} = ${reading.amountCentavos}
    and (${requests.providerTaxId} = ${reading.providerTaxId} or ${requests.providerCro} = ${reading.providerCro})
  )`;
  const [earlier] = await db
    .select({ id: requests.id, protocol: requests.protocol, memberId: requests.memberId, hasSameFile })
    .from(requests)
    .where(
      and(
        or(hasSameFile, holdsSameInvoice(db, [reading.url]), isSameVisit),
        eq(requests.type, 'refund'),
        ne(requests.status, 'cancelled'),
        requestSeenBy(viewer),
      ),
    )
    .orderBy(desc(requests.createdAt))
    .limit(1);
  return earlier;
}
