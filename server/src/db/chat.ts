import { channelOf } from '@dental/domain/rules/chat';
import type { ChatMessage } from '@dental/domain/wire/chat';
import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './database';
import { shownName } from './members';
import { PAGE_LIMIT, readCursor, serialKey, textKey, toPage } from './paging';
import { passwords, users } from './schema/auth';
import { chatMessages, chats, inboxRank as rank } from './schema/chat';
import { members } from './schema/members';
import { holderOf } from './visibility';

type Sender = ChatMessage['sender'];

const toMessage = ({ memberId, position, ...message }: typeof chatMessages.$inferSelect): ChatMessage => ({
  ...message,
  channelId: channelOf(memberId),
});

export async function listMessages(db: Db, memberId: string, cursor: string | undefined) {
  const before = readCursor(cursor, serialKey);
  const rows = await db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.memberId, memberId),
        before === undefined ? undefined : lt(chatMessages.position, before),
      ),
    )
    .orderBy(desc(chatMessages.position))
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => row.position, toMessage);
}

/** Whether a member can sign in to read their chat, and who their holder is. */
export async function findAddressee(db: Db, memberId: string) {
  const holders = alias(members, 'holders');
  const rows = await db
    .select({
      hasAccount: sql<boolean>`${passwords.id} is not null`,
      holderId: holders.id,
      name: shownName(holders),
    })
    .from(members)
    .leftJoin(users, eq(users.cpf, members.cpf))
    .leftJoin(passwords, eq(passwords.userId, users.id))
    .leftJoin(holders, eq(holders.id, holderOf(members.id)))
    .where(eq(members.id, memberId));
  return rows.map(({ hasAccount, holderId, name }) => ({
    hasAccount,
    holder: holderId ? { id: holderId, name } : null,
  }))[0];
}

export async function findMessage(db: Db, memberId: string, sender: Sender, id: string) {
  const mine = and(
    eq(chatMessages.id, id),
    eq(chatMessages.memberId, memberId),
    eq(chatMessages.sender, sender),
  );
  return (await db.select().from(chatMessages).where(mine)).map(toMessage)[0];
}

/** Undefined when its id is taken. */
export async function insertMessage(tx: Db, message: typeof chatMessages.$inferInsert) {
  const [row] = await tx.insert(chatMessages).values(message).onConflictDoNothing().returning();
  if (!row) return undefined;
  const last = { lastText: row.text, lastAt: row.sentAt };
  const waitingSince = row.sender === 'member' ? row.sentAt : null;
  await tx
    .insert(chats)
    .values({ memberId: row.memberId, ...last, waitingSince })
    .onConflictDoUpdate({
      target: chats.memberId,
      set: {
        ...last,
        waitingSince: waitingSince && sql`coalesce(${chats.waitingSince}, excluded.waiting_since)`,
      },
    });
  return toMessage(row);
}

export async function markChatRead(db: Db, memberId: string, reader: Sender) {
  const unread = and(
    eq(chatMessages.memberId, memberId),
    ne(chatMessages.sender, reader),
    eq(chatMessages.read, false),
  );
  await db.update(chatMessages).set({ read: true }).where(unread);
}

export async function listChats(db: Db, cursor: string | undefined) {
  const after = readCursor(cursor, z.tuple([z.number(), textKey]));
  const { memberId, lastText, lastAt, waitingSince } = chats;
  const rows = await db
    .select({ memberId, lastText, lastAt, waitingSince, rank, memberName: shownName(members) })
    .from(chats)
    .innerJoin(members, eq(members.id, memberId))
    .where(after && sql`(${rank}, ${memberId}) > (${after[0]}::float8, ${after[1]})`)
    .orderBy(rank, memberId)
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => [row.rank, row.memberId],
    (row) => ({ ...row, unanswered: row.waitingSince !== null }),
  );
}
