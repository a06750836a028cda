import { channelOf } from '@dental/domain/rules/chat';
import { chatTarget, newMessage } from '@dental/domain/wire/chat';
import type { SendResult } from '@dental/domain/wire/socket';
import type { Context } from '../context';
import { refusalFor } from '../http/failures';
import { oneAtATime } from '../oneAtATime';
import { readChat, roomsOf, seatOf, sendMessage, type Seat } from '../services/chat';

export function serveChat(context: Context) {
  context.hub.io.on('connection', (socket) => {
    const { caller, language } = socket.data;
    // So that messages are stored in the order they were typed.
    const inTurn = oneAtATime();

    function explain(err: unknown) {
      const refusal = refusalFor(err);
      if (refusal.status >= 500) context.log.error({ err }, 'chat failed');
      return { error: refusal.body(language) };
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
