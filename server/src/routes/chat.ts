import { chatMessage, chatSummary } from '@dental/domain/wire/chat';
import { idParams, pageOf, pageQuery } from '@dental/domain/wire/common';
import { recordAudit } from '../db/audit';
import { listChats, listMessages } from '../db/chat';
import { findMemberFile } from '../db/members';
import { EVERYONE } from '../db/visibility';
import type { Routes } from './http/api';
import { staffOf, viewerOf } from './http/guard';
import { found } from '../platform/refusal';
import { serveChat } from '../sockets/chat';

export const chatRoutes: Routes = (api, context) => {
  const { db, now } = context;
  const messages = { querystring: pageQuery, response: { 200: pageOf(chatMessage) } };

  serveChat(context);

  api.get(
    '/chat/messages',
    { schema: { summary: "The caller's chat, newest first", ...messages } },
    (request) => listMessages(db, viewerOf(request), request.query.cursor),
  );

  api.get(
    '/staff/chats',
    {
      schema: {
        summary: 'The inbox, unanswered first',
        querystring: pageQuery,
        response: { 200: pageOf(chatSummary) },
      },
    },
    (request) => listChats(db, request.query.cursor),
  );

  api.get(
    '/staff/chats/:id/messages',
    { schema: { summary: "A member's chat, newest first", params: idParams, ...messages } },
    async (request) => {
      const memberId = found(await findMemberFile(db, EVERYONE, request.params.id)).member.id;
      await recordAudit(db, staffOf(request), now(), { action: 'chat.view', memberId });
      return listMessages(db, memberId, request.query.cursor);
    },
  );
};
