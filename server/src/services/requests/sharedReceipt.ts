import { setTimeout } from 'node:timers/promises';
import { sumOf } from '@dental/domain/input/money';
import type { Db } from '../../db/database';
import { listReadings } from '../../db/receipts';
import { findRequest, type RequestRow } from '../../db/requests/read';
import { listApprovalsOn } from '../../db/requests/related';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { readingsOf } from '../receipts/readings';

// One receipt may cover several of a family. Together their refunds get no more than was read on it.

const READING_WAIT_MS = 8000;
const READING_POLL_MS = 250;

const receiptsAmong = async (db: Db, urls: string[]) =>
  (await listReadings(db, urls)).filter(({ amountCentavos }) => amountCentavos);

/** The filer's other approvals on these files, if any of them is for another person. */
async function sharersOf(db: Db, row: RequestRow, urls: string[]) {
  const others = row.type === 'refund' && urls.length ? await listApprovalsOn(db, row, urls) : [];
  if (others.every(({ memberId }) => memberId === row.memberId)) return null;
  return {
    centavos: sumOf(others.map(({ centavos }) => centavos ?? 0)),
    allUrls: [...new Set([...row.attachmentUrls, ...others.flatMap((other) => other.urls)])],
  };
}

/** Null where no receipt is shared, or its amount could not be read. */
export async function receiptLeft(db: Db, row: RequestRow) {
  const ownUrls = (await receiptsAmong(db, row.attachmentUrls)).map(({ url }) => url);
  const sharers = await sharersOf(db, row, ownUrls);
  if (!sharers) return null;
  // A request may hold further receipts of its own, and one receipt may be in two files.
  const amounts = new Map<string, number>();
  for (const { amountCentavos, serial, memberId } of await receiptsAmong(db, sharers.allUrls))
    amounts.set([amountCentavos, serial ?? memberId].join(), amountCentavos ?? 0);
  return Math.max(0, sumOf([...amounts.values()]) - sharers.centavos);
}

/** Files are read when someone looks at them, and an approval through the API may come first. */
export async function readSharedReceipt(context: Context, id: string) {
  const row = found(await findRequest(context.db, EVERYONE, id));
  const sharers = await sharersOf(context.db, row, row.attachmentUrls);
  if (!sharers) return;
  const patience = AbortSignal.timeout(READING_WAIT_MS);
  while ((await readingsOf(context, row.filedBy, sharers.allUrls)).isReading && !patience.aborted)
    await setTimeout(READING_POLL_MS);
}
