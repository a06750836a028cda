import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import { administratorMatter, moveProblems } from '@dental/domain/rules/decision';
import { canCorrect } from '@dental/domain/rules/requestActions';
import { canMove, OPEN_STATUSES, type PaymentState } from '@dental/domain/rules/requestStatus';
import type { Correction, Decision } from '@dental/domain/wire/staffRequests';
import type { Db } from '../../db/database';
import { amendRequest, type Changes } from '../../db/requests/events';
import type { RequestRow } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import type { Staff } from '../../platform/callers';
import { invalid } from '../../platform/refusal';
import type { Context } from '../context';
import { assess } from './assessing';
import { checkedAward, requireNoRefund } from './awarding';
import { auditRequest, changeAsStaff, changeRequest, unchanged, withNote } from './changing';
import { payByHand } from './payments';
import { alreadyDecided, forAdministrators, illegalMove, notCorrectable } from './refusals';
import { readSharedReceipt } from './sharedReceipt';

async function changesFor(
  tx: Db,
  row: RequestRow,
  decision: Decision,
  staff: Staff,
  at: Date,
): Promise<Changes> {
  if (decision.status === 'paid') return payByHand(tx, row, decision, staff, at);
  if (decision.status === 'denied') return { reason: decision.reason };
  if (decision.status !== 'approved') return {};
  const assessment = await assess(tx, row, dayOf(at));
  return {
    ...checkedAward(row, assessment, decision, staff, at),
    approvedOn: dayOf(at),
    paymentState: row.type === 'refund' ? 'waiting' : null,
    // Its prior request may have been approved only after it was filed.
    priorRequestId: row.reanalysisOf ? null : assessment.estimate.priorRequestId,
  };
}

export async function decideRequest(context: Context, staff: Staff, id: string, decision: Decision) {
  if (decision.status === 'approved') await readSharedReceipt(context, id);
  return changeAsStaff(context, staff, id, decision, async (tx, request, at) => {
    const { status, note, justification } = decision;
    if (!canMove(request.status, status, 'agent')) throw illegalMove(request.status, status);
    const agentLimitBRL = toReais(context.config.agentLimitCentavos);
    const matter = staff.role !== 'admin' && administratorMatter(decision, { request, agentLimitBRL });
    if (matter) throw forAdministrators(matter, agentLimitBRL);
    const problems = moveProblems(decision);
    if (problems) throw invalid(problems);

    const changes = await changesFor(tx, request, decision, staff, at);
    const centavos = changes.approvedCentavos ?? request.approvedCentavos;
    const amountBRL = centavos === null ? undefined : toReais(centavos);
    return {
      event: {
        status,
        note,
        pendingDocuments: status === 'pending_docs' ? decision.pendingDocuments : undefined,
      },
      changes,
      audited: {
        action: 'request.status',
        details: { statusBefore: request.status, status, amountBRL, note: justification },
      },
    };
  });
}

/** A refund raised from nothing is due again, and still needs new payout data if it did before. */
function paymentStateAfter({ approvedBRL }: Correction, row: RequestRow): PaymentState | null {
  if (!approvedBRL) return null;
  if (row.paymentState || row.type === 'prior') return row.paymentState;
  const last = row.history.findLast(({ kind }) => kind === 'payment_returned' || kind === 'payout_changed');
  return last?.kind === 'payment_returned' ? 'returned' : 'waiting';
}

export const correctRequest = (context: Context, staff: Staff, id: string, correction: Correction) =>
  changeAsStaff(context, staff, id, correction, async (tx, row, at) => {
    if (!canCorrect(row)) throw notCorrectable();
    const assessment = await assess(tx, row, dayOf(at));
    const paymentState = paymentStateAfter(correction, row);
    if (row.type === 'prior' && paymentState) await requireNoRefund(tx, assessment);

    const { approvedBRL: toBRL, reason, justification } = correction;
    const fromBRL = toReais(row.approvedCentavos ?? 0);
    const note = [reason, justification].filter(Boolean).join('\n');
    return {
      event: { status: row.status, kind: 'corrected', note: reason, fromBRL, toBRL },
      changes: { ...checkedAward(row, assessment, correction, staff, at), paymentState },
      audited: { action: 'request.correct', details: { amountBeforeBRL: fromBRL, amountBRL: toBRL, note } },
    };
  });

export const referRequest = (context: Context, staff: Staff, id: string, note: string) =>
  changeRequest(context, EVERYONE, id, async (tx, row) => {
    if (row.staffNotes.some(({ kind, text }) => kind === 'referral' && text === note)) return unchanged(row);
    if (!OPEN_STATUSES.includes(row.status)) throw alreadyDecided();
    const at = context.now();
    await auditRequest(tx, staff, at, row, { action: 'request.refer', details: { note } });
    const staffNotes = withNote(row, staff, at, 'referral', note);
    return { rows: [await amendRequest(tx, id, { staffNotes })], readers: [] };
  });

export const setProviderTaxId = (context: Context, staff: Staff, id: string, providerTaxId: string) =>
  changeRequest(context, EVERYONE, id, async (tx, row) => {
    if (row.providerTaxId === providerTaxId) return unchanged(row);
    const fields = [{ name: 'providerTaxId', from: row.providerTaxId, to: providerTaxId }];
    await auditRequest(tx, staff, context.now(), row, { action: 'request.provider', details: { fields } });
    return { rows: [await amendRequest(tx, id, { providerTaxId })], readers: [row.memberId, row.filedBy] };
  });
