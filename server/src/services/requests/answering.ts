import { isDeepStrictEqual } from 'node:util';
import { displayName } from '@dental/domain/rules/card';
import { isSamePayout } from '@dental/domain/rules/payout';
import { canCancel, canChangePayout } from '@dental/domain/rules/requestActions';
import { canMove } from '@dental/domain/rules/requestStatus';
import type { PayoutChange } from '@dental/domain/wire/payout';
import type { DocumentRound } from '@dental/domain/wire/requests';
import type { Db } from '../../db/database';
import { findMemberFile } from '../../db/members';
import { attachFiles, recordEvent, type Changes } from '../../db/requests/events';
import { listReturnedPayments } from '../../db/requests/payments';
import { findRequest, type RequestRow } from '../../db/requests/read';
import { memberUploader, ownUploads } from '../../db/uploads';
import { found, invalid } from '../../platform/refusal';
import type { Context } from '../context';
import { requireOwnUploads } from '../uploads';
import { changeRequest, unchanged, type EventDetails } from './changing';
import { filerOnly, idReused, illegalMove, payoutClosed } from './refusals';

// What a member does to a request after filing it. A suspended contract bars none of it.

export async function recordAnswer(
  { now }: Context,
  tx: Db,
  viewer: string,
  id: string,
  details: EventDetails,
  changes?: Changes,
) {
  const actorName = displayName(found(await findMemberFile(tx, viewer, viewer)).member);
  const event = { ...details, at: now().toISOString(), note: null, actor: 'member' as const, actorName };
  return recordEvent(tx, [id], { event, changes, actingMember: viewer });
}

export function requireFiler(request: RequestRow, viewer: string) {
  if (request.filedBy !== viewer) throw filerOnly();
}

/** The request's files, and those that the member adds. */
export async function withOwnFiles(tx: Db, viewer: string, request: RequestRow, urls: string[]) {
  requireOwnUploads(urls, await ownUploads(tx, memberUploader(viewer), urls));
  return [...new Set([...request.attachmentUrls, ...urls])];
}

export const cancelRequest = (context: Context, viewer: string, id: string) =>
  changeRequest(context, viewer, id, async (tx, request) => {
    requireFiler(request, viewer);
    if (request.status === 'cancelled') return unchanged(request);
    if (!canCancel(request, viewer)) throw illegalMove(request.status, 'cancelled');
    return recordAnswer(context, tx, viewer, id, { status: 'cancelled' });
  });

export const addDocuments = (context: Context, viewer: string, id: string, round: DocumentRound) =>
  changeRequest(context, viewer, id, async (tx, request) => {
    const { id: roundId, attachmentUrls: roundUrls = [], statement } = round;
    const first = request.history.find((event) => event.roundId === roundId);
    if (first) {
      if (first.statement !== statement || !isDeepStrictEqual(first.roundUrls, roundUrls)) throw idReused();
      return unchanged(request);
    }
    if (!canMove(request.status, 'in_review', 'member')) throw illegalMove(request.status, 'in_review');

    const attachmentUrls = await withOwnFiles(tx, viewer, request, roundUrls);
    await attachFiles(tx, id, attachmentUrls);
    const event = { status: 'in_review' as const, roundId, roundUrls, statement };
    return recordAnswer(context, tx, viewer, id, event, { attachmentUrls });
  });

/** A round that cannot even be read is not what was sent under this id. */
export async function refuseIfAnswered({ db }: Context, viewer: string, id: string, roundId: string) {
  const request = await findRequest(db, viewer, id);
  if (request?.history.some((event) => event.roundId === roundId.toLowerCase())) throw idReused();
}

/** After a returned payment, this is what sends the request on to the next batch. */
export const changePayout = (context: Context, viewer: string, id: string, payout: PayoutChange) =>
  changeRequest(context, viewer, id, async (tx, request) => {
    requireFiler(request, viewer);
    const { bank = null, pixKey = null, pixKeyType = null } = payout;
    if ((await listReturnedPayments(tx, request)).some((returned) => isSamePayout(returned, payout)))
      throw invalid({ [bank ? 'bank.account' : 'pixKey']: 'payout.returned' });
    if (isSamePayout(request, payout)) return unchanged(request);
    if (!canChangePayout(request, viewer)) throw payoutClosed();

    const paymentState = request.paymentState && 'waiting';
    const event = { status: request.status, kind: 'payout_changed' as const };
    return recordAnswer(context, tx, viewer, id, event, { bank, pixKey, pixKeyType, paymentState });
  });
