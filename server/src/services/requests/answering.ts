import { isDeepStrictEqual } from 'node:util';
import { displayName } from '@dental/domain/rules/card';
import { canMove, type RequestStatus } from '@dental/domain/rules/requestStatus';
import type { DocumentRound } from '@dental/domain/wire/requests';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { only, type Db } from '../../db/database';
import { findMemberFile } from '../../db/members';
import { attachFiles, moveRequests, type Move } from '../../db/requests/move';
import { findRequest, lockRequest, toRequest, type RequestRow } from '../../db/requests/read';
import { requests, type StoredEvent } from '../../db/schema/requests';
import { memberUploader, ownUploads } from '../../db/uploads';
import { found } from '../../platform/refusal';
import { idReused, illegalMove } from './refusals';
import { requireOwnUploads } from '../uploads';
import { announceRequests } from './announce';

// What a member does to a request after filing it. A suspended contract bars none of it.

type Answer = {
  status: RequestStatus;
  /** Whether this very answer was given before, its reply perhaps lost. */
  wasGiven: (request: RequestRow) => boolean;
  prepare?: (
    tx: Db,
    request: RequestRow,
  ) => Promise<{ details: Partial<StoredEvent>; changes: Move['changes'] }>;
};

async function answer(context: Context, viewer: string, id: string, { status, wasGiven, prepare }: Answer) {
  const { rows, readers } = await context.db.transaction(async (tx) => {
    const request = found(await lockRequest(tx, viewer, id));
    if (wasGiven(request)) return { rows: [request], readers: [] };
    if (!canMove(request.status, status, 'member')) throw illegalMove(request.status, status);

    const { details, changes } = (await prepare?.(tx, request)) ?? {};
    const actorName = displayName(found(await findMemberFile(tx, viewer, viewer)).member);
    const event: StoredEvent = {
      status,
      at: context.now().toISOString(),
      note: null,
      actor: 'member',
      actorName,
      ...details,
    };
    return moveRequests(tx, eq(requests.id, id), { event, changes, actingMember: viewer });
  });
  announceRequests(context, readers);
  return toRequest(only(rows), viewer);
}

export const cancelRequest = (context: Context, viewer: string, id: string) =>
  answer(context, viewer, id, { status: 'cancelled', wasGiven: ({ status }) => status === 'cancelled' });

export const addDocuments = (context: Context, viewer: string, id: string, round: DocumentRound) =>
  answer(context, viewer, id, {
    status: 'in_review',
    wasGiven({ history }) {
      const first = history.find(({ roundId }) => roundId === round.id);
      if (first && !isDeepStrictEqual(first.roundUrls, round.attachmentUrls)) throw idReused();
      return first !== undefined;
    },
    async prepare(tx, request) {
      const urls = round.attachmentUrls;
      requireOwnUploads(urls, await ownUploads(tx, memberUploader(viewer), urls));
      await attachFiles(tx, id, urls);
      const attachmentUrls = [...new Set([...request.attachmentUrls, ...urls])];
      return { details: { roundId: round.id, roundUrls: urls }, changes: { attachmentUrls } };
    },
  });

/** A round that cannot even be read is not what was sent under this id. */
export async function refuseIfAnswered({ db }: Context, viewer: string, id: string, roundId: string) {
  const request = await findRequest(db, viewer, id);
  if (request?.history.some((event) => event.roundId === roundId.toLowerCase())) throw idReused();
}
