import { isSamePayout } from '@dental/domain/rules/payout';
import { LIVE_PAYMENT_STATES } from '@dental/domain/rules/requestStatus';
import type { KnownPayouts } from '@dental/domain/wire/payout';
import type { Payment, PayoutMark } from '@dental/domain/wire/staffRequests';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { only, type Db } from '../database';
import { payments } from '../schema/payments';
import { requests, setOf } from '../schema/requests';
import { isFiledBy, isNotWithdrawn } from './related';

export const isLive = sql`${payments.state} in ${setOf(LIVE_PAYMENT_STATES)}`;

const reachedTheBank = inArray(payments.state, ['paid', 'returned']);
/** Of two payments in one batch, the returned one says more: the other may just not have been marked yet. */
const LATEST_OUTCOME = sql`payments.created_at desc, payments.state = 'returned' desc`;

/** Of the statement's own `requests` row. A reanalysis starts with the payout data of the request that it is about. */
const PAYOUT_MARKS = sql<PayoutMark[]>`array_remove(array[
  case when exists (
    select from requests own
    where own.id in (requests.id, requests.reanalysis_of) and own.history @> '[{"kind": "payout_changed"}]'
  ) then 'payout_edited' end,
  case when requests.pix_key_type = 'cpf'
    and requests.pix_key <> (select cpf from members filer where filer.id = requests.filed_by)
  then 'foreign_cpf_key' end,
  (
    select case when payments.state = 'returned' then 'payout_returned' end from payments
    where payments.payee_id = requests.filed_by and ${reachedTheBank}
      and (payments.pix_key = requests.pix_key or payments.bank = requests.bank)
    order by ${LATEST_OUTCOME} limit 1
  )
], null)`;

/** Gives each request a payment: in the batch, or with none, paid by hand. */
export async function openPayments(tx: Db, requestIds: string[], batchNumber: number | null, at: string) {
  const [state, settledAt] = batchNumber === null ? ['paid', at] : ['batched', null];
  await tx.execute(sql`
    insert into payments (
      request_id, batch_number, payee_id, centavos, bank, pix_key, pix_key_type, marks, state, created_at, settled_at
    )
    select id, ${batchNumber}::integer, filed_by, approved_centavos, nullif(bank, 'null'), pix_key, pix_key_type,
      ${PAYOUT_MARKS}, ${state}::text, ${at}::timestamptz, ${settledAt}::timestamptz
    from requests where id = any(${sql.param(requestIds)}::uuid[]) order by protocol`);
}

export type Settlement = { state: Payment['state']; reason?: string; settledAt: string };

/** Ends the live payment of a request, whose lock the caller holds. */
export async function settlePayment(tx: Db, requestId: string, settlement: Settlement) {
  await tx
    .update(payments)
    .set(settlement)
    .where(and(eq(payments.requestId, requestId), isLive));
}

export const findPayment = async (db: Db, batchNumber: number, id: number) =>
  (
    await db
      .select()
      .from(payments)
      .where(and(eq(payments.id, id), eq(payments.batchNumber, batchNumber)))
  )[0];

/** What staff should know of a request's payout data, and the batch that it is paid with. */
export async function findPaymentFacts(db: Db, requestId: string) {
  const rows = await db
    .select({ marks: PAYOUT_MARKS, batchNumber: payments.batchNumber })
    .from(requests)
    .leftJoin(payments, and(eq(payments.requestId, requests.id), isLive))
    .where(eq(requests.id, requestId));
  return only(rows);
}

export const listReturnedPayments = (db: Db, { id, filedBy }: { id: string; filedBy: string }) =>
  db
    .select()
    .from(payments)
    .where(and(eq(payments.payeeId, filedBy), eq(payments.requestId, id), eq(payments.state, 'returned')));

const RECENT_REQUESTS = 10;

export async function findKnownPayouts(db: Db, payee: string): Promise<KnownPayouts> {
  const tried = await db
    .select()
    .from(payments)
    .where(and(eq(payments.payeeId, payee), reachedTheBank))
    .orderBy(LATEST_OUTCOME, desc(payments.id));
  const outcomes = tried.filter(
    (payment) => payment === tried.find((latest) => isSamePayout(latest, payment)),
  );
  const returned = outcomes.filter(({ state }) => state === 'returned');
  const worked = outcomes.find(({ state }) => state === 'paid');
  if (worked) return { suggested: worked, returned };

  const given = await db
    .select({ bank: requests.bank, pixKey: requests.pixKey, pixKeyType: requests.pixKeyType })
    .from(requests)
    .where(and(isFiledBy(payee), isNotWithdrawn))
    .orderBy(desc(requests.createdAt))
    .limit(RECENT_REQUESTS);
  return {
    suggested: given.find((each) => !returned.some((bad) => isSamePayout(bad, each))) ?? null,
    returned,
  };
}
