export const REQUEST_TYPES = ['prior', 'refund'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

// prettier-ignore
export const REQUEST_STATUSES = [
  'draft', 'submitted', 'in_review', 'pending_docs', 'approved', 'denied', 'paid', 'cancelled',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

type Actor = 'member' | 'agent';

/** Every move that a request can make, and who makes it. */
const TRANSITIONS: Record<RequestStatus, Partial<Record<RequestStatus, Actor>>> = {
  draft: { submitted: 'member' },
  submitted: { in_review: 'agent', cancelled: 'member' },
  in_review: { pending_docs: 'agent', approved: 'agent', denied: 'agent' },
  pending_docs: { in_review: 'member' },
  approved: { paid: 'agent' },
  denied: {},
  paid: {},
  cancelled: {},
};

export const canMove = (from: RequestStatus, to: RequestStatus, actor: Actor) =>
  TRANSITIONS[from][to] === actor;

export const movesFrom = (from: RequestStatus, actor: Actor) =>
  REQUEST_STATUSES.filter((to) => canMove(from, to, actor));

/** Waiting for an agent's decision. */
export const DECIDABLE_STATUSES: RequestStatus[] = ['submitted', 'in_review'];
/** Not yet decided. */
export const OPEN_STATUSES: RequestStatus[] = [...DECIDABLE_STATUSES, 'pending_docs'];
/** Given an amount, which a correction may have brought to nothing. */
export const APPROVED_STATUSES: RequestStatus[] = ['approved', 'paid'];
export const DECIDED_STATUSES: RequestStatus[] = [...APPROVED_STATUSES, 'denied'];
/** Over, with nothing to pay. */
export const DROPPED_STATUSES: RequestStatus[] = ['denied', 'cancelled'];

/** Where a request's money is: due and in no batch, in a batch, paid, or back from the bank for new payout data. */
export const PAYMENT_STATES = ['waiting', 'batched', 'paid', 'returned'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];
/** Money that has left, or may be leaving. */
export const LIVE_PAYMENT_STATES = ['batched', 'paid'] as const;
export const isLivePayment = (state: string | null) => LIVE_PAYMENT_STATES.some((live) => live === state);

/** What a history holds beside moves. */
export const EVENT_KINDS = ['payout_changed', 'corrected', 'payment_returned'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

type Progress = { type: RequestType; status: RequestStatus; paymentState: PaymentState | null };

/** Who a request waits for. An approval with no payment due, as a prior request's, has had its answer. */
export function whoActsNext({ status, paymentState }: Omit<Progress, 'type'>): Actor | null {
  if (status === 'draft' || status === 'pending_docs' || paymentState === 'returned') return 'member';
  if (status === 'approved') return paymentState ? 'agent' : null;
  return movesFrom(status, 'agent').length ? 'agent' : null;
}

/** The due date binds the insurer, so a request that waits for the member is not late. */
export const isOverdue = (request: Omit<Progress, 'type'> & { dueDate: string }, today: string) =>
  whoActsNext(request) === 'agent' && request.dueDate < today;

export const canBecomeRefund = (request: Progress & { linkedRefundId: string | null }) =>
  request.type === 'prior' &&
  request.status === 'approved' &&
  !request.paymentState &&
  !request.linkedRefundId;

/** A status as people read it: `approved` alone would hide a cut or a returned payment. */
export type Standing = RequestStatus | 'partly_approved' | 'nothing_due' | 'payment_returned';

type Amounts = { amountBRL: number; approvedBRL: number | null };

export function standingOf({
  status,
  paymentState,
  amountBRL,
  approvedBRL,
}: Omit<Progress, 'type'> & Amounts): Standing {
  if (status !== 'approved') return status;
  if (paymentState === 'returned') return 'payment_returned';
  if (!approvedBRL) return 'nothing_due';
  return approvedBRL < amountBRL ? 'partly_approved' : status;
}
