import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { idParams, pageOf, pageQuery, uuidParams } from '@dental/domain/wire/common';
import { documentRound, newRequest, reimbursementRequest } from '@dental/domain/wire/requests';
import { findMemberFile } from '../db/members';
import { findRequest, listRequests, toRequest } from '../db/requests/read';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { asDownload } from './http/files';
import { viewerOf } from './http/guard';
import { found } from '../platform/refusal';
import { addDocuments, cancelRequest, refuseIfAnswered } from '../services/requests/answering';
import { fileRequest, refuseIfFiled } from '../services/requests/filing';
import { printRequest } from '../services/requests/printout';

export const requestRoutes: Routes = (api, context) => {
  const { db } = context;
  const oneRequest = { params: uuidParams, response: { 200: reimbursementRequest } };

  api.post(
    '/requests',
    {
      attachValidation: true,
      schema: {
        summary: 'File a request. A resend of the same `id` gives 200 and the first request',
        body: newRequest,
        response: { 200: reimbursementRequest, 201: reimbursementRequest },
      },
    },
    async (request, reply) => {
      if (request.validationError) {
        const named = uuidParams.safeParse(request.body);
        if (named.success) await refuseIfFiled(context, named.data.id);
        throw request.validationError;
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
    async (request) => {
      const viewer = viewerOf(request);
      const page = await listRequests(db, viewer, request.params.id, request.query.cursor);
      // Only an empty page leaves open whether the viewer may see this member.
      if (!page.items.length && request.params.id !== viewer)
        found(await findMemberFile(db, viewer, request.params.id));
      return page;
    },
  );

  api.get('/requests/:id', { schema: { summary: 'A request', ...oneRequest } }, async (request) => {
    const viewer = viewerOf(request);
    return toRequest(found(await findRequest(db, viewer, request.params.id)), viewer);
  });

  api.post(
    '/requests/:id/cancel',
    { schema: { summary: 'Cancel a request that is still `submitted`', ...oneRequest } },
    (request) => cancelRequest(context, viewerOf(request), request.params.id),
  );

  api.post(
    '/requests/:id/documents',
    {
      attachValidation: true,
      schema: {
        summary: 'Send the missing documents, which returns a request to review',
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

  api.get(
    '/requests/:id/pdf',
    { schema: { summary: 'A request and its decision as a PDF', params: uuidParams } },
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
