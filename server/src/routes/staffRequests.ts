import { pageOf, uuidParams } from '@dental/domain/wire/common';
import { reimbursementRequest } from '@dental/domain/wire/requests';
import * as wire from '@dental/domain/wire/staffRequests';
import { correctRequest, decideRequest, referRequest, setProviderTaxId } from '../services/requests/deciding';
import { returnPayment } from '../services/requests/payments';
import { readQueue, startViewing, stopViewing, takeNextRequest } from '../services/requests/queue';
import { reviewRequest } from '../services/requests/review';
import type { Routes } from './http/api';
import { staffOf } from './http/guard';

export const staffRequestRoutes: Routes = (api, context) => {
  const oneRequest = { params: uuidParams, response: { 200: reimbursementRequest } };

  api.get(
    '/staff/requests',
    {
      schema: {
        summary: 'The queue, earliest due date first',
        querystring: wire.queueQuery,
        response: { 200: pageOf(wire.queueItem) },
      },
    },
    (request) => readQueue(context, staffOf(request), request.query),
  );

  api.post(
    '/staff/requests/next',
    {
      schema: {
        summary: 'Take the next request of a search that no colleague has open',
        body: wire.nextQuery,
        response: { 200: wire.nextRequest },
      },
    },
    (request) => takeNextRequest(context, staffOf(request), request.body),
  );

  api.get(
    '/staff/requests/:id',
    {
      schema: {
        summary: 'A request with its member, estimate and flags',
        params: uuidParams,
        response: { 200: wire.review },
      },
    },
    (request) => reviewRequest(context, staffOf(request), request.params.id),
  );

  api.put(
    '/staff/requests/:id/viewing',
    {
      schema: {
        summary: 'Show colleagues for a while that the caller has a request open',
        params: uuidParams,
      },
    },
    async (request, reply) =>
      reply.status(204).send(await startViewing(context, staffOf(request), request.params.id)),
  );

  api.delete(
    '/staff/requests/:id/viewing',
    { schema: { summary: 'Show colleagues that the caller has left a request', params: uuidParams } },
    async (request, reply) =>
      reply.status(204).send(await stopViewing(context, staffOf(request), request.params.id)),
  );

  api.post(
    '/staff/requests/:id/status',
    { schema: { summary: "Move a request's status", body: wire.decision, ...oneRequest } },
    (request) => decideRequest(context, staffOf(request), request.params.id, request.body),
  );

  api.post(
    '/staff/requests/:id/correction',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Correct an approved amount that is in no batch',
        body: wire.correction,
        ...oneRequest,
      },
    },
    (request) => correctRequest(context, staffOf(request), request.params.id, request.body),
  );

  api.post(
    '/staff/requests/:id/returned',
    {
      schema: {
        summary: 'Record that the bank did not pay a request',
        body: wire.paymentReturn,
        ...oneRequest,
      },
    },
    (request) => returnPayment(context, staffOf(request), request.params.id, request.body),
  );

  api.post(
    '/staff/requests/:id/referral',
    { schema: { summary: 'Hand a request to the administrators', body: wire.referral, ...oneRequest } },
    (request) => referRequest(context, staffOf(request), request.params.id, request.body.note),
  );

  api.post(
    '/staff/requests/:id/provider',
    { schema: { summary: "Fill in the dentist's CPF or CNPJ", body: wire.providerChange, ...oneRequest } },
    (request) => setProviderTaxId(context, staffOf(request), request.params.id, request.body.providerTaxId),
  );
};
