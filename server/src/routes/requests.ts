import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { idParams, pageOf, pageQuery, uuidParams } from '@dental/domain/wire/common';
import { knownPayouts, payoutChange } from '@dental/domain/wire/payout';
import { documentRound, newReanalysis, newRequest, reimbursementRequest } from '@dental/domain/wire/requests';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { asDownload } from './http/files';
import { viewerOf } from './http/guard';
import { DOCUMENT_TURNS } from './http/turns';
import { addDocuments, cancelRequest, changePayout, refuseIfAnswered } from '../services/requests/answering';
import { fileRequest } from '../services/requests/filing';
import { printRequest } from '../services/requests/printout';
import { readKnownPayouts, readRequest, requestPage } from '../services/requests/reading';
import { askReanalysis } from '../services/requests/reanalysis';
import { findFirstSent } from '../services/requests/resends';

export const requestRoutes: Routes = (api, context) => {
  const newOrResent = { 200: reimbursementRequest, 201: reimbursementRequest };
  const oneRequest = { params: uuidParams, response: { 200: reimbursementRequest } };

  api.post(
    '/requests',
    {
      attachValidation: true,
      schema: {
        summary: 'File a request. A resend of the same `id` gives 200 and the first request',
        body: newRequest,
        response: newOrResent,
      },
    },
    async (request, reply) => {
      if (request.validationError) {
        const first = await findFirstSent(context, viewerOf(request), request.body);
        if (!first) throw request.validationError;
        return first;
      }
      const filed = await fileRequest(context, viewerOf(request), request.body);
      return reply.status(filed.isNew ? 201 : 200).send(filed.request);
    },
  );

  api.get(
    '/members/:id/requests',
    {
      schema: {
        summary: "A beneficiary's requests, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(reimbursementRequest) },
      },
    },
    (request) => requestPage(context, viewerOf(request), request.params.id, request.query.cursor),
  );

  api.get('/requests/:id', { schema: { summary: 'A request', ...oneRequest } }, (request) =>
    readRequest(context, viewerOf(request), request.params.id),
  );

  api.post(
    '/requests/:id/cancel',
    { schema: { summary: 'Cancel a request that is still `submitted`. Its filer only', ...oneRequest } },
    (request) => cancelRequest(context, viewerOf(request), request.params.id),
  );

  api.post(
    '/requests/:id/documents',
    {
      attachValidation: true,
      schema: {
        summary: 'Send the missing documents or a statement, which returns a request to review',
        body: documentRound,
        ...oneRequest,
      },
    },
    async (request) => {
      const { params, body, validationError } = request;
      if (!validationError) return addDocuments(context, viewerOf(request), params.id, body);
      if ([params, body].every((named) => uuidParams.safeParse(named).success))
        await refuseIfAnswered(context, viewerOf(request), params.id, body.id);
      throw validationError;
    },
  );

  api.post(
    '/requests/:id/payout',
    {
      schema: {
        summary: 'Change where a request is paid, until it is in a batch. Its filer only',
        body: payoutChange,
        ...oneRequest,
      },
    },
    (request) => changePayout(context, viewerOf(request), request.params.id, request.body),
  );

  api.get(
    '/payouts',
    {
      schema: {
        summary: "The caller's payout data that last worked, and those that the bank returned",
        response: { 200: knownPayouts },
      },
    },
    (request) => readKnownPayouts(context, viewerOf(request)),
  );

  api.post(
    '/requests/:id/reanalysis',
    {
      schema: {
        summary: 'Contest a denial or a cut with a new request for the difference. Its filer only',
        params: uuidParams,
        body: newReanalysis,
        response: newOrResent,
      },
    },
    async (request, reply) => {
      const filed = await askReanalysis(context, viewerOf(request), request.params.id, request.body);
      return reply.status(filed.isNew ? 201 : 200).send(filed.request);
    },
  );

  api.get(
    '/requests/:id/pdf',
    {
      config: DOCUMENT_TURNS,
      schema: { summary: 'A request and its decision as a PDF', params: uuidParams },
    },
    async (request, reply) => {
      const { name, bytes } = await printRequest(
        context,
        viewerOf(request),
        request.params.id,
        languageFor(request),
      );
      return asDownload(reply, name, MEDIA_TYPES.pdf).send(bytes);
    },
  );
};
