import { toReais } from '@dental/domain/input/money';
import type { Batch } from '@dental/domain/wire/staffRequests';
import { and, count, desc, eq, getTableColumns, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { only, type Db } from '../database';
import { PAGE_LIMIT, readCursor, serialKey, toPage } from '../paging';
import { members } from '../schema/members';
import { batches, requests } from '../schema/requests';

const MAX_BATCH_SIZE = 5000;

const isWaiting = and(
  eq(requests.status, 'approved'),
  eq(requests.type, 'refund'),
  isNull(requests.batchNumber),
);
export const inBatch = (number: number) => eq(requests.batchNumber, number);

const totalBRL = sql`coalesce(sum(${requests.approvedCentavos}), 0)`.mapWith((centavos) =>
  toReais(Number(centavos)),
);

function selectBatches(db: Db, filter: SQL | undefined): Promise<Batch[]> {
  return db
    .select({ ...getTableColumns(batches), count: count(), totalBRL })
    .from(batches)
    .innerJoin(requests, eq(requests.batchNumber, batches.number))
    .where(filter)
    .groupBy(batches.number)
    .orderBy(desc(batches.number))
    .limit(PAGE_LIMIT);
}

export const findBatch = async (db: Db, number: number) =>
  (await selectBatches(db, eq(batches.number, number)))[0];

export async function listBatches(db: Db, cursor: string | undefined) {
  const before = readCursor(cursor, serialKey.max(2 ** 31 - 1));
  const rows = await selectBatches(db, before === undefined ? undefined : lt(batches.number, before));
  const waiting = only(await db.select({ count: count(), totalBRL }).from(requests).where(isWaiting));
  return {
    ...toPage(
      rows,
      (row) => row.number,
      (row) => row,
    ),
    waiting,
  };
}

/** Opens the next batch and puts the longest-waiting refunds in it. Numbers have no gaps, as accounts expect. */
export async function gatherBatch(tx: Db, createdAt: string) {
  await tx.execute(sql`lock table ${batches} in share row exclusive mode`);
  const next = sql`(select coalesce(max(number), 0) + 1 from batches)`;
  const { number } = only(await tx.insert(batches).values({ number: next, createdAt }).returning());
  const oldest = tx
    .select({ id: requests.id })
    .from(requests)
    .where(isWaiting)
    .orderBy(requests.dueDate)
    .limit(MAX_BATCH_SIZE);
  // `isWaiting` again: a refund may be paid by hand while this waits for its row.
  await tx
    .update(requests)
    .set({ batchNumber: number })
    .where(and(inArray(requests.id, oldest), isWaiting));
  return findBatch(tx, number);
}

/** False when it is unknown or already paid. */
export async function markBatchPaid(tx: Db, number: number, paidAt: string) {
  const unpaid = and(eq(batches.number, number), isNull(batches.paidAt));
  return (await tx.update(batches).set({ paidAt }).where(unpaid).returning()).length > 0;
}

/** The payee is whoever filed, as the payout data is theirs. Banks match legal names. */
export function listPayments(db: Db, number: number) {
  const payee = alias(members, 'payee');
  const { protocol, approvedCentavos, bank, pixKey, pixKeyType } = requests;
  return db
    .select({
      protocol,
      approvedCentavos,
      bank,
      pixKey,
      pixKeyType,
      beneficiary: members.name,
      payee: payee.name,
      payeeCpf: payee.cpf,
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .innerJoin(payee, eq(payee.id, requests.filedBy))
    .where(inBatch(number))
    .orderBy(protocol);
}

export type Payment = Awaited<ReturnType<typeof listPayments>>[number];
