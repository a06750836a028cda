import { channelOf } from '@dental/domain/rules/chat';
import { chatTarget, newMessage } from '@dental/domain/wire/chat';
import type { SendResult } from '@dental/domain/wire/socket';
import pLimit from 'p-limit';
import type { Context } from '../services/context';
import { refusalFor } from '../routes/http/failures';
import { readChat, roomsOf, participantOf, sendMessage, type Participant } from '../services/chat';

export function serveChat(context: Context) {
  context.hub.io.on('connection', (socket) => {
    const { caller, language } = socket.data;
    // So that messages are stored in the order they were typed.
    const oneAtATime = pLimit(1);

    function explain(err: unknown) {
      const refusal = refusalFor(err);
      if (refusal.status >= 500) context.log.error({ err }, 'chat failed');
      return { error: refusal.body(language) };
    }

    const relay = (event: 'typing' | 'read', first?: (participant: Participant) => Promise<void>) =>
      socket.on(event, (target: unknown) =>
        oneAtATime(async () => {
          const participant = participantOf(caller, chatTarget.safeParse(target).data?.memberId);
          await first?.(participant);
          socket
            .to(roomsOf(participant))
            .emit(event, { channelId: channelOf(participant.memberId), by: participant.sender });
        }).catch(explain),
      );
    relay('typing');
    relay('read', (participant) => readChat(context, participant));

    socket.on('message:send', async (sent, acknowledge) => {
      const result = await oneAtATime(async (): Promise<SendResult> => {
        const message = newMessage.parse(sent);
        return { message: await sendMessage(context, participantOf(caller, message.memberId), message) };
      }).catch(explain);
      if (typeof acknowledge === 'function') acknowledge(result);
    });
  });
}
