import { UPLOAD_NAME, UPLOADS_PATH } from '@dental/domain/rules/attachments';
import { receiptReading } from '@dental/domain/wire/receipts';
import { z } from 'zod';
import { readReceiptFor } from '../services/receipts/forMember';
import type { Routes } from './http/api';
import { viewerOf } from './http/guard';

export const receiptRoutes: Routes = (api, context) => {
  api.get(
    '/uploads/:name/reading',
    {
      schema: {
        summary:
          'What a stored file says as a receipt. The first call starts the reading; ask again after a 202',
        params: z.object({ name: z.string().regex(UPLOAD_NAME) }),
        response: { 200: receiptReading, 202: z.object({}) },
      },
    },
    async (request, reply) =>
      (await readReceiptFor(context, viewerOf(request), UPLOADS_PATH + request.params.name)) ??
      reply.status(202).header('retry-after', 1).send({}),
  );
};
