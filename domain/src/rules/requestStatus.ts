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

type Standing = { type: RequestType; status: RequestStatus };

/** Who a request waits for. An approved prior request has had its answer. */
export function whoActsNext({ type, status }: Standing): Actor | null {
  if (status === 'draft' || status === 'pending_docs') return 'member';
  if (status === 'approved') return type === 'refund' ? 'agent' : null;
  return movesFrom(status, 'agent').length ? 'agent' : null;
}

/** The due date binds the insurer, so a request that waits for the member is not late. */
export const isOverdue = (request: Standing & { dueDate: string }, today: string) =>
  whoActsNext(request) === 'agent' && request.dueDate < today;

export const canBecomeRefund = (request: Standing & { linkedRefundId: string | null }) =>
  request.type === 'prior' && request.status === 'approved' && !request.linkedRefundId;
