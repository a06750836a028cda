import { setTimeout } from 'node:timers/promises';
import { sumOf } from '@dental/domain/input/money';
import type { Db } from '../../db/database';
import { listReadings, type Reading } from '../../db/receipts';
import { findRequest, type RequestRow } from '../../db/requests/read';
import { listRefundsOn } from '../../db/requests/related';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { readingsOf } from '../receipts/readings';

// One receipt may cover several of a family. Together their refunds get no more than was read on it.

const READING_WAIT_MS = 8000;
const READING_POLL_MS = 250;

const receiptsAmong = async (db: Db, urls: string[]) =>
  (await listReadings(db, urls)).filter(({ amountCentavos, isCancelled }) => amountCentavos && !isCancelled);

const filesOf = (holders: Pick<RequestRow, 'attachmentUrls'>[]) => [
  ...new Set(holders.flatMap(({ attachmentUrls }) => attachmentUrls)),
];

/** The family's other refunds on these files, if any of them is for another person. */
async function sharersOf(db: Db, row: RequestRow, urls: string[]) {
  const others = row.type === 'refund' && urls.length ? await listRefundsOn(db, row, urls) : [];
  return others.some(({ memberId }) => memberId !== row.memberId) ? others : [];
}

const distinct = <Value>(values: (Value | null)[]) => [...new Set(values.filter((value) => value !== null))];

/** Files of one amount, such as an invoice and its photo, count once unless their numbers or people differ. */
const totalOn = (receipts: Reading[]) =>
  sumOf(
    distinct(receipts.map(({ amountCentavos }) => amountCentavos)).map((centavos) => {
      const alike = receipts.filter(({ amountCentavos }) => amountCentavos === centavos);
      const countBy = (field: 'serial' | 'memberId') =>
        distinct(alike.map((receipt) => receipt[field])).length;
      return centavos * Math.max(1, countBy('serial'), countBy('memberId'));
    }),
  );

/** Null where nothing was approved on a shared receipt, or its amount could not be read. */
export async function receiptLeft(db: Db, row: RequestRow) {
  const ownUrls = (await receiptsAmong(db, row.attachmentUrls)).map(({ url }) => url);
  const approved = (await sharersOf(db, row, ownUrls)).filter(({ approvedCentavos }) => approvedCentavos);
  if (!approved.length) return null;
  // A request may hold further receipts of its own.
  const total = totalOn(await receiptsAmong(db, filesOf([row, ...approved])));
  return Math.max(0, total - sumOf(approved.map(({ approvedCentavos }) => approvedCentavos ?? 0)));
}

/** Files are read when someone looks at them, and approvals through the API may come first, even two at once. */
export async function readSharedReceipt(context: Context, id: string) {
  const row = found(await findRequest(context.db, EVERYONE, id));
  const sharers = await sharersOf(context.db, row, row.attachmentUrls);
  if (!sharers.length) return;
  const patience = AbortSignal.timeout(READING_WAIT_MS);
  while ((await readingsOf(context, row.filedBy, filesOf([row, ...sharers]))).isReading && !patience.aborted)
    await setTimeout(READING_POLL_MS);
}
