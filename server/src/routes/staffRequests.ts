import { pageOf, pageQuery, uuidParams } from '@dental/domain/wire/common';
import { reimbursementRequest } from '@dental/domain/wire/requests';
import { batch, batchPage, decision, queueItem, queueQuery, review } from '@dental/domain/wire/staffRequests';
import { z } from 'zod';
import { listBatches } from '../db/requests/batches';
import { listQueue } from '../db/requests/queue';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { asDownload } from './http/files';
import { staffOf } from './http/guard';
import { createBatch, payBatch } from '../services/requests/batches';
import { decideRequest } from '../services/requests/deciding';
import { reviewRequest } from '../services/requests/review';
import { batchSpreadsheet } from '../services/requests/spreadsheet';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const batchParams = z.object({ number: z.coerce.number().pipe(z.int32()) });

export const staffRequestRoutes: Routes = (api, context) => {
  api.get(
    '/staff/requests',
    {
      schema: {
        summary: 'The queue, earliest due date first',
        querystring: queueQuery,
        response: { 200: pageOf(queueItem) },
      },
    },
    (request) => listQueue(context.db, request.query),
  );

  api.get(
    '/staff/requests/:id',
    {
      schema: {
        summary: 'A request with its member, estimate and flags',
        params: uuidParams,
        response: { 200: review },
      },
    },
    (request) => reviewRequest(context, staffOf(request), request.params.id),
  );

  api.post(
    '/staff/requests/:id/status',
    {
      schema: {
        summary: "Move a request's status",
        params: uuidParams,
        body: decision,
        response: { 200: reimbursementRequest },
      },
    },
    (request) => decideRequest(context, staffOf(request), request.params.id, request.body),
  );

  api.get(
    '/staff/batches',
    {
      schema: {
        summary: 'Payment batches, newest first',
        querystring: pageQuery,
        response: { 200: batchPage },
      },
    },
    (request) => listBatches(context.db, request.query.cursor),
  );

  api.post(
    '/staff/batches',
    { schema: { summary: 'Gather approved refunds into the next batch', response: { 201: batch } } },
    async (request, reply) => reply.status(201).send(await createBatch(context, staffOf(request))),
  );

  api.get(
    '/staff/batches/:number/spreadsheet',
    { schema: { summary: "A batch's payments as an xlsx file", params: batchParams } },
    async (request, reply) => {
      const { number } = request.params;
      const bytes = await batchSpreadsheet(context, staffOf(request), number, languageFor(request));
      return asDownload(reply, `lote-${number}.xlsx`, XLSX_TYPE).send(bytes);
    },
  );

  api.post(
    '/staff/batches/:number/paid',
    {
      schema: { summary: 'Mark a batch and its refunds paid', params: batchParams, response: { 200: batch } },
    },
    (request) => payBatch(context, staffOf(request), request.params.number),
  );
};
