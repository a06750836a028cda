import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../rules/limits';
import { pageOf, timestamp } from './common';
import * as field from './fields';

const sender = z.enum(['member', 'agent']);

/** `GET /chat/messages` (the caller's own) and `GET /staff/chats/:id/messages` (by member id), newest first. */
export const chatMessage = z.object({
  id: z.string(),
  channelId: z.string(),
  sender,
  text: z.string(),
  attachmentUrl: z.string().nullable(),
  sentAt: timestamp,
  /** Whether the other side has read it. */
  read: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessage>;

/** An agent's page of a chat. Nobody reads it while its member has no account, not even their `holder`. */
export const memberChat = pageOf(chatMessage).extend({
  hasAccount: z.boolean(),
  holder: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type MemberChat = z.infer<typeof memberChat>;

/** Agents name the member whose chat they mean. A member's chat is always their own. */
export const chatTarget = z.object({ memberId: field.optional(field.recordId) });
export type ChatTarget = z.input<typeof chatTarget>;

/** With an `id`, a resend is stored once. */
export const newMessage = chatTarget
  .extend({
    id: field.optional(field.clientId),
    text: field.text(MAX_MESSAGE_LENGTH).default(''),
    attachmentUrl: field.optional(field.uploadUrl),
  })
  .refine(({ text, attachmentUrl }) => text || attachmentUrl, {
    path: ['text'],
    message: field.problem('message.empty'),
  });
export type NewMessage = z.input<typeof newMessage>;

/** `GET /staff/chats`: unanswered chats first, longest wait first; then the rest, newest first. */
export const chatSummary = z.object({
  memberId: z.string(),
  memberName: z.string(),
  lastText: z.string(),
  lastAt: timestamp,
  unanswered: z.boolean(),
});
export type ChatSummary = z.infer<typeof chatSummary>;
