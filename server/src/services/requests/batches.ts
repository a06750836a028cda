import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { findBatch, gatherBatch, inBatch, markBatchPaid } from '../../db/requests/batches';
import { moveRequests } from '../../db/requests/move';
import { found } from '../../platform/refusal';
import { nothingToBatch } from './refusals';
import { announceRequests } from './announce';
import { agentEvent } from './deciding';

export async function createBatch(context: Context, staff: Staff) {
  const at = context.now();
  const batch = await context.db.transaction(async (tx) => {
    const gathered = await gatherBatch(tx, at.toISOString());
    if (!gathered) throw nothingToBatch();
    await recordAudit(tx, staff, at, { action: 'batch.create', target: String(gathered.number) });
    return gathered;
  });
  announceRequests(context, []);
  return batch;
}

/** Saying so twice pays once. */
export async function payBatch(context: Context, staff: Staff, number: number) {
  const at = context.now();
  const readers = await context.db.transaction(async (tx) => {
    if (!(await markBatchPaid(tx, number, at.toISOString()))) return [];
    await recordAudit(tx, staff, at, { action: 'batch.pay', target: String(number) });
    return (await moveRequests(tx, inBatch(number), { event: agentEvent(staff, 'paid', at) })).readers;
  });
  announceRequests(context, readers);
  return found(await findBatch(context.db, number));
}
