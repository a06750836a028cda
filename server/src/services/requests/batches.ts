import { toReais } from '@dental/domain/input/money';
import type { Batch, BatchDetail } from '@dental/domain/wire/staffRequests';
import { recordAudit, recordLook } from '../../db/audit';
import {
  awaitNextBatch,
  findBatch,
  gatherBatch,
  listBatches,
  listPayments,
  markBatchPaid,
} from '../../db/requests/batches';
import { recordEvent } from '../../db/requests/events';
import { findPayment, settlePayment } from '../../db/requests/payments';
import { EVERYONE } from '../../db/visibility';
import type { Staff } from '../../platform/callers';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { announceRequests } from './announce';
import { agentEvent, auditRequest, changeRequest, unchanged } from './changing';
import { nothingToBatch, paymentSettled } from './refusals';

const auditOf = ({ number, count, totalBRL }: Batch) => ({
  target: String(number),
  details: { count, amountBRL: totalBRL },
});

export const batchPageAt = ({ db }: Context, cursor: string | undefined) => listBatches(db, cursor);

export async function readBatch({ db, now }: Context, staff: Staff, number: number): Promise<BatchDetail> {
  const batch = found(await findBatch(db, number));
  await recordLook(db, staff, now(), { action: 'batch.view', target: String(number) });
  return { ...batch, payments: await listPayments(db, number) };
}

export async function createBatch(context: Context, staff: Staff) {
  const at = context.now();
  const created = await context.db.transaction(async (tx) => {
    const { batch, readers } = await gatherBatch(tx, at.toISOString());
    if (!batch) throw nothingToBatch();
    await recordAudit(tx, staff, at, { action: 'batch.create', ...auditOf(batch) });
    return { batch, readers };
  });
  announceRequests(context, created.readers);
  return created.batch;
}

/** Saying so twice pays once. */
export async function payBatch(context: Context, staff: Staff, number: number) {
  const at = context.now();
  const { batch, readers } = await context.db.transaction(async (tx) => {
    const ids = await markBatchPaid(tx, number, at.toISOString());
    const batch = found(await findBatch(tx, number));
    if (!ids) return { batch, readers: [] };
    await recordAudit(tx, staff, at, { action: 'batch.pay', ...auditOf(batch) });
    const event = agentEvent(staff, at, { status: 'paid' });
    return { batch, ...(await recordEvent(tx, ids, { event, changes: { paymentState: 'paid' } })) };
  });
  announceRequests(context, readers);
  return batch;
}

/** Takes a row out of a batch that is not yet paid. Its request waits for the next, and can be changed meanwhile. */
export async function leaveOut(
  context: Context,
  staff: Staff,
  number: number,
  paymentId: number,
  reason?: string,
) {
  const { requestId } = found(await findPayment(context.db, number, paymentId));
  await changeRequest(context, EVERYONE, requestId, async (tx, request) => {
    const { state, centavos } = found(await findPayment(tx, number, paymentId));
    if (state === 'left_out') return unchanged(request);
    if (state !== 'batched') throw paymentSettled();
    const at = context.now();
    await settlePayment(tx, requestId, { state: 'left_out', reason, settledAt: at.toISOString() });
    const details = { amountBRL: toReais(centavos), note: reason };
    await auditRequest(tx, staff, at, request, { action: 'payment.leave_out', details });
    return { rows: [request], readers: (await awaitNextBatch(tx, requestId)).readers };
  });
  return readBatch(context, staff, number);
}
