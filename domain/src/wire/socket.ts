import type { ChatMessage, ChatTarget, NewMessage } from './chat';
import type { ErrorBody } from './common';

/** Socket.IO's `auth`. A refused token fails the connection with the message `unauthorized`. */
export type SocketAuth = { token: string; language?: string };

/** What has changed on the server, and should be read again. `membership` takes coverage with it. */
export type ChangedSubject = 'membership' | 'requests' | 'treatments' | 'notifications';

/** `by` is typing in a chat, or has read all of it. */
export type ChatSignal = { channelId: string; by: ChatMessage['sender'] };

/** The server puts a member in `chat:{memberId}` on connection, and agents hear every chat. */
export type ServerEvents = {
  changed: (subjects: ChangedSubject[]) => void;
  'message:new': (message: ChatMessage) => void;
  typing: (signal: ChatSignal) => void;
  read: (signal: ChatSignal) => void;
};

export type SendResult = { message: ChatMessage } | { error: ErrorBody };

export type ClientEvents = {
  'message:send': (message: NewMessage, acknowledge: (result: SendResult) => void) => void;
  typing: (target?: ChatTarget) => void;
  read: (target?: ChatTarget) => void;
};
