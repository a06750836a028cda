import { pageQuery } from '@dental/domain/wire/common';
import * as wire from '@dental/domain/wire/notifications';
import { z } from 'zod';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { viewerOf } from './http/guard';
import { notificationPage, readNotification } from '../services/notifications';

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

  api.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark a notification read',
        params: z.object({ id: z.coerce.number().int() }),
        response: { 200: wire.notification },
      },
    },
    (request) => readNotification(context, viewerOf(request), request.params.id, languageFor(request)),
  );
};
