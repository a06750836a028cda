import { languageOf } from '@dental/domain/text/language';
import type { Socket } from 'socket.io';
import { hashOfToken } from '../auth/hashes';
import type { Caller } from '../platform/callers';
import type { Context } from '../services/context';
import type { Api } from '../routes/http/api';
import { identify } from '../auth/identity';
import { hearPlanAnnouncements } from '../services/changes/audience';
import { memberRoom, STAFF_ROOM, tokenRoom, userRoom } from '../platform/hub';

const MINUTE_MS = 60_000;

/** A revocation ends a socket at once. This catches a token or a former member's access that runs out. */
const RECHECK_EVERY_MS = 5 * MINUTE_MS;

const homeRoomOf = (caller: Caller) =>
  caller.kind === 'staff' ? STAFF_ROOM : caller.memberId && memberRoom(caller.memberId);

function recheckToken(context: Context, socket: Socket) {
  const recheck = async () => {
    const caller = await identify(context, socket.handshake.auth.token);
    if (!caller || !homeRoomOf(caller)) socket.disconnect(true);
  };
  const timer = setInterval(() => context.background.run(recheck()), RECHECK_EVERY_MS);
  socket.once('disconnect', () => clearInterval(timer));
}

function limitEvents({ config, now }: Context, socket: Socket) {
  let window = { endsAt: 0, events: 0 };
  socket.use((_event, next) => {
    const time = now().getTime();
    if (time >= window.endsAt) window = { endsAt: time + MINUTE_MS, events: 0 };
    if (++window.events > config.requestsPerMinute) socket.disconnect(true);
    else next();
  });
}

/** An app reads as soon as it connects, so after a restart each waits its turn. Its token may end meanwhile. */
async function admit(context: Context, token: string) {
  const caller = await identify(context, token);
  if (caller?.kind !== 'account') return caller;
  await context.hub.nextTurn();
  return identify(context, token);
}

/** Lets in members and staff by their token, each to their own rooms. */
export function acceptSockets(api: Api, context: Context) {
  const { io } = context.hub;
  io.attach(api.server);
  hearPlanAnnouncements(context);

  io.use(async (socket, next) => {
    const { token, language } = socket.handshake.auth;
    try {
      const caller = typeof token === 'string' && (await admit(context, token));
      const homeRoom = caller && homeRoomOf(caller);
      if (!caller || !homeRoom) return next(new Error('unauthorized'));
      socket.data = { caller, language: languageOf(typeof language === 'string' ? language : null) };
      await socket.join([homeRoom, userRoom(caller.id), tokenRoom(hashOfToken(token))]);
      next();
    } catch (err) {
      context.log.error({ err }, 'socket failed');
      // A refusal would stop the client's retries, and the fault is ours.
      socket.conn.close();
    }
  });

  io.on('connection', (socket) => {
    recheckToken(context, socket);
    if (context.config.requestsPerMinute) limitEvents(context, socket);
  });

  api.addHook('preClose', async () => void io.engine.close());
}
