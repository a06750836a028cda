import { toReais } from '@dental/domain/input/money';
import type { Batch, Payment } from '@dental/domain/wire/staffRequests';
import { and, count, desc, eq, getTableColumns, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { only, type Db } from '../database';
import { asOneValue } from '../oneValue';
import { PAGE_LIMIT, readCursor, serialKey, toPage } from '../paging';
import { members } from '../schema/members';
import { batches, payments } from '../schema/payments';
import { requests } from '../schema/requests';
import { isLive, openPayments } from './payments';

const MAX_BATCH_SIZE = 5000;
const ROWS_AT_ONCE = 600;

const isWaiting = eq(requests.paymentState, 'waiting').inlineParams();

const inReais = (centavos: SQL) => sql`coalesce(${centavos}, 0)`.mapWith((sum) => toReais(Number(sum)));

function selectBatches(db: Db, filter: SQL | undefined): Promise<Batch[]> {
  const page = db
    .select({ number: batches.number })
    .from(batches)
    .where(filter)
    .orderBy(desc(batches.number))
    .limit(PAGE_LIMIT);
  return db
    .select({
      ...getTableColumns(batches),
      count: sql`count(*) filter (where ${isLive})`.mapWith(Number),
      totalBRL: inReais(sql`sum(${payments.centavos}) filter (where ${isLive})`),
      returnedCount: sql`count(*) filter (where ${eq(payments.state, 'returned')})`.mapWith(Number),
    })
    .from(batches)
    .innerJoin(payments, eq(payments.batchNumber, batches.number))
    .where(inArray(batches.number, page))
    .groupBy(batches.number)
    .orderBy(desc(batches.number));
}

export const findBatch = async (db: Db, number: number) =>
  (await selectBatches(db, eq(batches.number, number)))[0];

export async function listBatches(db: Db, cursor: string | undefined) {
  const before = readCursor(cursor, serialKey.max(2 ** 31 - 1));
  const rows = await selectBatches(db, before === undefined ? undefined : lt(batches.number, before));
  const totalBRL = inReais(sql`sum(${requests.approvedCentavos})`);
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

/** Entering and leaving a batch is no event in a request's history. Gives whose screens show the difference. */
async function setPaymentState(tx: Db, which: SQL | undefined, paymentState: 'batched' | 'waiting') {
  const { id, memberId, filedBy, holderId } = requests;
  const rows = await tx
    .update(requests)
    .set({ paymentState })
    .where(which)
    .returning({ id, memberId, filedBy, holderId });
  const readers = rows.flatMap((row) => [row.memberId, row.filedBy, row.holderId ?? row.memberId]);
  return { ids: rows.map((row) => row.id), readers: [...new Set(readers)] };
}

/** Opens the next batch with the longest-waiting payments. Numbers have no gaps, as accounts expect. */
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
  const { ids, readers } = await setPaymentState(tx, and(inArray(requests.id, oldest), isWaiting), 'batched');
  await openPayments(tx, ids, number, createdAt);
  return { batch: await findBatch(tx, number), readers };
}

export const awaitNextBatch = (tx: Db, requestId: string) =>
  setPaymentState(tx, eq(requests.id, requestId), 'waiting');

/** Gives the requests that this pays, and undefined when the batch is unknown or already paid. */
export async function markBatchPaid(tx: Db, number: number, paidAt: string) {
  const unpaid = and(eq(batches.number, number), isNull(batches.paidAt));
  if (!(await tx.update(batches).set({ paidAt }).where(unpaid).returning()).length) return undefined;

  const isDue = and(eq(payments.batchNumber, number), eq(payments.state, 'batched'));
  // A request is locked before its payment, as by whoever leaves one out or marks it returned.
  await tx
    .select({ id: requests.id })
    .from(requests)
    .where(inArray(requests.id, tx.select({ id: payments.requestId }).from(payments).where(isDue)))
    .for('no key update');
  const paid = await tx
    .update(payments)
    .set({ state: 'paid', settledAt: paidAt })
    .where(isDue)
    .returning({ requestId: payments.requestId });
  return paid.map(({ requestId }) => requestId);
}

/** Banks match legal names. */
function paymentsOf(db: Db, number: number) {
  const payee = alias(members, 'payee');
  const payment = asOneValue({
    ...getTableColumns(payments),
    protocol: requests.protocol,
    version: requests.version,
    beneficiary: members.name,
    payee: payee.name,
    payeeCpf: payee.cpf,
  });
  return db
    .select({ payment })
    .from(payments)
    .innerJoin(requests, eq(requests.id, payments.requestId))
    .innerJoin(members, eq(members.id, requests.memberId))
    .innerJoin(payee, eq(payee.id, payments.payeeId))
    .where(eq(payments.batchNumber, number))
    .orderBy(requests.protocol, payments.id);
}

/** In parts, as decoding a full batch at once would hold up every other call. A batch never gains or loses rows. */
export async function listPayments(db: Db, number: number) {
  const all: Payment[] = [];
  for (;;) {
    const part = await paymentsOf(db, number).limit(ROWS_AT_ONCE).offset(all.length);
    all.push(...part.map(({ payment }) => ({ amountBRL: toReais(payment.centavos), ...payment })));
    if (part.length < ROWS_AT_ONCE) return all;
  }
}
