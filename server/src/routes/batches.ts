import { pageQuery } from '@dental/domain/wire/common';
import { batch, batchDetail, batchPage, leavingOut } from '@dental/domain/wire/staffRequests';
import { z } from 'zod';
import { batchPageAt, createBatch, leaveOut, payBatch, readBatch } from '../services/requests/batches';
import { batchSpreadsheet } from '../services/requests/spreadsheet';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { asDownload, XLSX_TYPE } from './http/files';
import { staffOf } from './http/guard';
import { DOCUMENT_TURNS } from './http/turns';

const batchParams = z.object({ number: z.coerce.number().pipe(z.int32()) });

export const batchRoutes: Routes = (api, context) => {
  api.get(
    '/staff/batches',
    {
      schema: {
        summary: 'Payment batches, newest first',
        querystring: pageQuery,
        response: { 200: batchPage },
      },
    },
    (request) => batchPageAt(context, request.query.cursor),
  );

  api.post(
    '/staff/batches',
    { schema: { summary: 'Gather approved refunds into the next batch', response: { 201: batch } } },
    async (request, reply) => reply.status(201).send(await createBatch(context, staffOf(request))),
  );

  api.get(
    '/staff/batches/:number',
    { schema: { summary: 'A batch with its payments', params: batchParams, response: { 200: batchDetail } } },
    (request) => readBatch(context, staffOf(request), request.params.number),
  );

  api.get(
    '/staff/batches/:number/spreadsheet',
    {
      config: DOCUMENT_TURNS,
      schema: { summary: "A batch's payments as an xlsx file", params: batchParams },
    },
    async (request, reply) => {
      const { number } = request.params;
      const { name, bytes } = await batchSpreadsheet(context, staffOf(request), number, languageFor(request));
      return asDownload(reply, name, XLSX_TYPE).send(bytes);
    },
  );

  api.post(
    '/staff/batches/:number/payments/:id/left-out',
    {
      schema: {
        summary: 'Leave a payment out of a batch that is not yet paid',
        params: batchParams.extend({ id: z.coerce.number().pipe(z.int()) }),
        body: leavingOut,
        response: { 200: batchDetail },
      },
    },
    (request) =>
      leaveOut(context, staffOf(request), request.params.number, request.params.id, request.body.reason),
  );

  api.post(
    '/staff/batches/:number/paid',
    {
      schema: {
        summary: 'Mark a batch and its payments paid',
        params: batchParams,
        response: { 200: batch },
      },
    },
    (request) => payBatch(context, staffOf(request), request.params.number),
  );
};
