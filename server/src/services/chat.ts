import { randomUUID } from 'node:crypto';
import { channelOf } from '@dental/domain/rules/chat';
import type { ChatMessage, newMessage } from '@dental/domain/wire/chat';
import type { z } from 'zod';
import type { Caller, Staff } from '../platform/callers';
import type { Context } from './context';
import { recordAudit, recordLook } from '../db/audit';
import { findAddressee, findMessage, insertMessage, listChats, listMessages, markChatRead } from '../db/chat';
import { findMemberFile } from '../db/members';
import { markRead, notifyMember } from '../db/notifications';
import { ownUploads, uploaderOf } from '../db/uploads';
import { EVERYONE } from '../db/visibility';
import { found, invalid } from '../platform/refusal';
import { memberRoom, STAFF_ROOM } from '../platform/hub';
import { idReused } from './requests/refusals';

/** Whose chat, and which side of it. */
export type Participant = { caller: Caller; memberId: string; sender: ChatMessage['sender'] };

/** The token decides: a member is in their own chat whatever they name, and an agent in the one named. */
export const participantOf = (caller: Caller, namedMember: string | undefined): Participant =>
  caller.kind === 'staff'
    ? { caller, memberId: found(namedMember), sender: 'agent' }
    : { caller, memberId: found(caller.memberId), sender: 'member' };

export const roomsOf = ({ memberId }: Participant) => [memberRoom(memberId), STAFF_ROOM];

export const ownChatPage = ({ db }: Context, viewer: string, cursor?: string) =>
  listMessages(db, viewer, cursor);

/** The inbox shows the start of each last message. */
export async function inboxPage({ db, now }: Context, staff: Staff, cursor?: string) {
  await recordLook(db, staff, now(), { action: 'chat.inbox' });
  return listChats(db, cursor);
}

export async function memberChatPage({ db, now }: Context, staff: Staff, memberId: string, cursor?: string) {
  const addressee = found(await findAddressee(db, memberId));
  await recordAudit(db, staff, now(), { action: 'chat.view', memberId });
  return { ...(await listMessages(db, memberId, cursor)), ...addressee };
}

export async function sendMessage(
  { db, hub, now }: Context,
  participant: Participant,
  message: z.output<typeof newMessage>,
) {
  const { caller, memberId, sender } = participant;
  const { id = randomUUID(), text, attachmentUrl } = message;
  if (caller.kind === 'staff') found(await findMemberFile(db, EVERYONE, memberId));
  if (attachmentUrl && !(await ownUploads(db, uploaderOf(caller), [attachmentUrl])).length) {
    throw invalid({ attachmentUrl: 'attachment.unknown' }, 'upload_missing');
  }

  const at = now();
  const sentAt = at.toISOString();
  const stored = await db.transaction(async (tx) => {
    const inserted = await insertMessage(tx, { id, memberId, sender, text, attachmentUrl, sentAt });
    if (inserted && caller.kind === 'staff') {
      await notifyMember(tx, { memberId, refId: inserted.channelId, happening: { kind: 'chat' } }, sentAt);
      await recordAudit(tx, caller, at, { action: 'chat.reply', memberId });
    }
    return inserted;
  });
  if (!stored) {
    const first = await findMessage(db, memberId, sender, id);
    if (first?.text !== text || first.attachmentUrl !== (attachmentUrl ?? null)) throw idReused();
    return first;
  }

  hub.io.to(roomsOf(participant)).emit('message:new', stored);
  if (sender === 'agent') hub.announce([memberRoom(memberId)], ['notifications']);
  return stored;
}

/** A member who has read the chat has also read the notifications about it. */
export async function readChat({ db, hub }: Context, { memberId, sender }: Participant) {
  await markChatRead(db, memberId, sender);
  if (sender === 'member' && (await markRead(db, memberId, { refId: channelOf(memberId) }))) {
    hub.announce([memberRoom(memberId)], ['notifications']);
  }
}
