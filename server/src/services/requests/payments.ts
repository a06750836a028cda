import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import { isLivePayment } from '@dental/domain/rules/requestStatus';
import type { Decision, PaymentReturn } from '@dental/domain/wire/staffRequests';
import type { Db } from '../../db/database';
import type { Changes } from '../../db/requests/events';
import { findPaymentFacts, openPayments, settlePayment } from '../../db/requests/payments';
import type { RequestRow } from '../../db/requests/read';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { assess } from './assessing';
import { requireNoRefund, requireWithinLimits } from './awarding';
import { changeAsStaff, withNote } from './changing';
import { noPaymentToReturn, nothingToPay, paidWithBatch, payoutNeeded } from './refusals';

/** A returned payment needs an administrator's written word that the money has arrived after all. */
export async function payByHand(
  tx: Db,
  row: RequestRow,
  { justification }: Decision,
  staff: Staff,
  at: Date,
): Promise<Changes> {
  const { batchNumber } = await findPaymentFacts(tx, row.id);
  if (batchNumber !== null) throw paidWithBatch(batchNumber);
  if (row.paymentState === 'returned' && !(staff.role === 'admin' && justification)) throw payoutNeeded();
  if (!row.approvedCentavos) throw nothingToPay();
  if (row.type === 'prior') {
    const assessment = await assess(tx, row, dayOf(at));
    await requireNoRefund(tx, assessment);
    // A refund took its share of the cap when it was approved; a prior request takes it only now.
    requireWithinLimits(assessment, row.approvedCentavos);
  }
  await openPayments(tx, [row.id], null, at.toISOString());
  return { paymentState: 'paid', staffNotes: withNote(row, staff, at, 'justification', justification) };
}

/** This is no move out of `paid`: it takes back a mark that the bank has shown to be untrue. */
export const returnPayment = (context: Context, staff: Staff, id: string, returned: PaymentReturn) =>
  changeAsStaff(context, staff, id, returned, async (tx, row, at) => {
    if (!isLivePayment(row.paymentState)) throw noPaymentToReturn();
    const { reason } = returned;
    await settlePayment(tx, id, { state: 'returned', reason, settledAt: at.toISOString() });
    return {
      event: { status: 'approved', kind: 'payment_returned', note: reason },
      changes: { paymentState: 'returned' },
      audited: {
        action: 'payment.return',
        details: { amountBRL: toReais(row.approvedCentavos ?? 0), note: reason },
      },
    };
  });
