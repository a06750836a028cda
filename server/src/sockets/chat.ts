import { chatTarget, newMessage } from '@dental/domain/wire/chat';
import type { SendResult } from '@dental/domain/wire/socket';
import type { Context } from '../context';
import { channelOf } from '../db/chat';
import { refusalFor } from '../http/failures';
import { tooOften } from '../refusal';
import { readChat, roomsOf, seatOf, sendMessage, type Seat } from '../services/chat';

const RATE_WINDOW_MS = 10_000;
const MAX_EVENTS_PER_WINDOW = 300;

function rateGuard() {
  let windowStart = 0;
  let events = 0;
  return () => {
    if (Date.now() - windowStart > RATE_WINDOW_MS) [windowStart, events] = [Date.now(), 0];
    if (++events > MAX_EVENTS_PER_WINDOW) throw tooOften();
  };
}

export function serveChat(context: Context) {
  context.hub.io.on('connection', (socket) => {
    const { caller, language } = socket.data;
    const countEvent = rateGuard();
    let lastTurn: Promise<unknown> = Promise.resolve();

    function explain(err: unknown) {
      const refusal = refusalFor(err);
      if (refusal.status >= 500) context.log.error({ err }, 'chat failed');
      return { error: refusal.body(language) };
    }

    /** One socket's events run one at a time, so messages are stored in the order they were typed. */
    async function inTurn<Result>(work: () => Promise<Result>) {
      countEvent();
      const turn = lastTurn.then(work, work);
      lastTurn = turn;
      return turn;
    }

    const relay = (event: 'typing' | 'read', first?: (seat: Seat) => Promise<void>) =>
      socket.on(event, (target: unknown) =>
        inTurn(async () => {
          const seat = seatOf(caller, chatTarget.safeParse(target).data?.memberId);
          await first?.(seat);
          socket.to(roomsOf(seat)).emit(event, { channelId: channelOf(seat.memberId), by: seat.sender });
        }).catch(explain),
      );
    relay('typing');
    relay('read', (seat) => readChat(context, seat));

    socket.on('message:send', async (sent, acknowledge) => {
      const result = await inTurn(async (): Promise<SendResult> => {
        const message = newMessage.parse(sent);
        return { message: await sendMessage(context, seatOf(caller, message.memberId), message) };
      }).catch(explain);
      if (typeof acknowledge === 'function') acknowledge(result);
    });
  });
}
