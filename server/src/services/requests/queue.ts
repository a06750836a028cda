import type { NextQuery, QueueQuery } from '@dental/domain/wire/staffRequests';
import { recordLook } from '../../db/audit';
import { claimNext, listQueue, type Onlooker } from '../../db/requests/queue';
import { endViewing, markViewing } from '../../db/requests/viewers';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';

export const onlookerOf = ({ config, now }: Context, staff: Staff): Onlooker => ({
  staff,
  at: now(),
  agentLimitCentavos: config.agentLimitCentavos,
});

export async function readQueue(context: Context, staff: Staff, query: QueueQuery) {
  const { db, now } = context;
  if (query.q) await recordLook(db, staff, now(), { action: 'request.search', target: query.q });
  return listQueue(db, onlookerOf(context, staff), query);
}

export const takeNextRequest = async (context: Context, staff: Staff, query: NextQuery) => ({
  id: await context.db.transaction((tx) => claimNext(tx, onlookerOf(context, staff), query)),
});

export const startViewing = ({ db, now }: Context, staff: Staff, id: string) =>
  markViewing(db, staff, id, now());

export const stopViewing = ({ db, now }: Context, staff: Staff, id: string) =>
  endViewing(db, staff, id, now());
