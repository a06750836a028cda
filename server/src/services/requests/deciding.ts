import { dayOf } from '@dental/domain/input/dates';
import { toCentavos, toReais } from '@dental/domain/input/money';
import { capLeft } from '@dental/domain/rules/benefits';
import { decisionProblems } from '@dental/domain/rules/decision';
import { canMove, type RequestStatus } from '@dental/domain/rules/requestStatus';
import type { Decision } from '@dental/domain/wire/staffRequests';
import { eq } from 'drizzle-orm';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { only, type Db } from '../../db/database';
import { lockMember } from '../../db/members';
import { moveRequests, type Move } from '../../db/requests/move';
import { lockRequest, toRequest, type RequestRow } from '../../db/requests/read';
import { requests, type StoredEvent } from '../../db/schema/requests';
import { EVERYONE } from '../../db/visibility';
import { found, invalid } from '../../platform/refusal';
import { illegalMove, overCap, paidWithBatch, priorAlreadyLinked, staleVersion } from './refusals';
import { announceRequests } from './announce';
import { countingDay, groundsOf } from './review';

export const agentEvent = (staff: Staff, status: RequestStatus, at: Date, note?: string): StoredEvent => ({
  status,
  at: at.toISOString(),
  note: note ?? null,
  actor: 'agent',
  actorName: staff.name,
});

/** Agents who would spend one beneficiary's cap take turns, so the second sees what the first spent. */
async function requireCap(tx: Db, request: RequestRow, centavos: number, today: string) {
  await lockMember(tx, request.memberId);
  const left = capLeft((await groundsOf(tx, request)).benefits, countingDay(request, today));
  if (left !== null && centavos > left) throw overCap(left);
}

async function checkPayable(tx: Db, request: RequestRow, today: string) {
  if (request.batchNumber !== null) throw paidWithBatch(request.batchNumber);
  if (request.linkedRefundId) throw priorAlreadyLinked();
  // A refund took its share of the cap when it was approved; a prior request takes it only now.
  if (request.type === 'prior') await requireCap(tx, request, request.approvedCentavos ?? 0, today);
}

async function checkedChanges(
  tx: Db,
  request: RequestRow,
  decision: Decision,
  today: string,
): Promise<Move['changes']> {
  const { status, approvedBRL = 0, reason = null } = decision;
  if (decision.version !== request.version) throw staleVersion();
  if (!canMove(request.status, status, 'agent')) throw illegalMove(request.status, status);
  const problems = decisionProblems(decision, toReais(request.amountCentavos));
  if (Object.keys(problems).length) throw invalid(problems);

  if (status === 'paid') await checkPayable(tx, request, today);
  if (status === 'denied') return { reason };
  if (status !== 'approved') return {};
  const approvedCentavos = toCentavos(approvedBRL);
  await requireCap(tx, request, approvedCentavos, today);
  return { approvedCentavos, approvedOn: today, reason };
}

export async function decideRequest(context: Context, staff: Staff, id: string, decision: Decision) {
  const at = context.now();
  const { status, note, pendingDocuments } = decision;
  const event = {
    ...agentEvent(staff, status, at, note),
    ...(status === 'pending_docs' && { pendingDocuments }),
  };
  const { rows, readers } = await context.db.transaction(async (tx) => {
    const request = found(await lockRequest(tx, EVERYONE, id));
    const changes = await checkedChanges(tx, request, decision, dayOf(at));
    await recordAudit(tx, staff, at, {
      action: 'request.status',
      memberId: request.memberId,
      target: request.protocol,
    });
    return moveRequests(tx, eq(requests.id, id), { event, changes });
  });
  announceRequests(context, readers);
  return toRequest(only(rows), EVERYONE);
}
