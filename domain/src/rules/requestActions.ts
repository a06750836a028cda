import { sumOf, toCentavos } from '../input/money';
import type { ReimbursementRequest } from '../wire/requests';
import { canMove, DECIDED_STATUSES, isLivePayment, OPEN_STATUSES } from './requestStatus';

// What can still be done to a request beside its moves. The server refuses by the rules that screens offer by.

type Of<Name extends keyof ReimbursementRequest> = Pick<ReimbursementRequest, Name | 'status'>;

export const canCancel = ({ status, filedBy }: Of<'filedBy'>, viewer: string) =>
  filedBy === viewer && canMove(status, 'cancelled', 'member');

/** Approved, and neither in a batch nor paid. */
export const canCorrect = ({ status, paymentState }: Of<'paymentState'>) =>
  status === 'approved' && !isLivePayment(paymentState);

export const canChangePayout = (request: Of<'filedBy' | 'paymentState'>, viewer: string) =>
  request.filedBy === viewer && (OPEN_STATUSES.includes(request.status) || canCorrect(request));

/** Anyone who sees a request may add its documents. New payout data is its filer's to give. */
export const needsMember = (
  { status, paymentState, filedBy }: Of<'filedBy' | 'paymentState'>,
  viewer: string,
) => status === 'pending_docs' || (paymentState === 'returned' && filedBy === viewer);

type Contested = Of<'amountBRL' | 'approvedBRL' | 'reanalyses'>;

/** What a request and its reanalyses were given together. */
export const awardedCentavos = (request: Of<'approvedBRL' | 'reanalyses'>) =>
  sumOf([request, ...request.reanalyses].map(({ approvedBRL }) => toCentavos(approvedBRL ?? 0)));

export const withheldCentavos = (request: Contested) =>
  toCentavos(request.amountBRL) - awardedCentavos(request);

export const liveReanalysis = ({ reanalyses }: Of<'reanalyses'>) =>
  reanalyses.find(({ status }) => OPEN_STATUSES.includes(status));

/** A reanalysis is contested by asking for another on the request that it is about. */
export const canAskReanalysis = (request: Contested & Of<'filedBy' | 'reanalysisOf'>, viewer: string) =>
  request.filedBy === viewer &&
  !request.reanalysisOf &&
  DECIDED_STATUSES.includes(request.status) &&
  withheldCentavos(request) > 0 &&
  !liveReanalysis(request);

/** The event that gave a request its status. While documents are needed, its note is the agent's word on them. */
export const lastMove = <Event extends { kind?: string }>({ history }: { history: Event[] }) =>
  history.filter(({ kind }) => !kind).at(-1);
