import { chatMessage, chatSummary, memberChat } from '@dental/domain/wire/chat';
import { idParams, pageOf, pageQuery } from '@dental/domain/wire/common';
import type { Routes } from './http/api';
import { staffOf, viewerOf } from './http/guard';
import { inboxPage, memberChatPage, ownChatPage } from '../services/chat';
import { serveChat } from '../sockets/chat';

export const chatRoutes: Routes = (api, context) => {
  serveChat(context);

  api.get(
    '/chat/messages',
    {
      schema: {
        summary: "The caller's chat, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(chatMessage) },
      },
    },
    (request) => ownChatPage(context, viewerOf(request), request.query.cursor),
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
    (request) => inboxPage(context, staffOf(request), request.query.cursor),
  );

  api.get(
    '/staff/chats/:id/messages',
    {
      schema: {
        summary: "A member's chat, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: memberChat },
      },
    },
    (request) => memberChatPage(context, staffOf(request), request.params.id, request.query.cursor),
  );
};
