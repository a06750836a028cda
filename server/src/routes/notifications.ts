import { pageQuery } from '@dental/domain/wire/common';
import * as wire from '@dental/domain/wire/notifications';
import { z } from 'zod';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { viewerOf } from './http/guard';
import {
  latestNotificationPage,
  notificationPage,
  readAllNotifications,
  readNotification,
} from '../services/notifications';

export const notificationRoutes: Routes = (api, context) => {
  api.get(
    '/notifications',
    {
      schema: {
        summary: "The caller's notifications, newest first",
        querystring: pageQuery,
        response: { 200: wire.notificationPage },
      },
    },
    (request) => notificationPage(context, viewerOf(request), request.query.cursor, languageFor(request)),
  );

  api.get(
    '/notifications/latest',
    {
      schema: {
        summary:
          'The latest notification of each request, treatment and chat; what needs the caller comes first',
        querystring: pageQuery,
        response: { 200: wire.latestNotificationPage },
      },
    },
    (request) =>
      latestNotificationPage(context, viewerOf(request), request.query.cursor, languageFor(request)),
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Mark all notifications read', body: wire.readingAll } },
    async (request, reply) => {
      await readAllNotifications(context, viewerOf(request), request.body.upTo);
      return reply.status(204).send();
    },
  );

  api.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark a notification read, with the earlier ones about the same thing',
        params: z.object({ id: wire.notificationId }),
        response: { 200: wire.notification },
      },
    },
    (request) => readNotification(context, viewerOf(request), request.params.id, languageFor(request)),
  );
};
