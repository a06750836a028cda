import { idParams, pageOf, pageQuery } from '@dental/domain/wire/common';
import { treatment, treatmentChange } from '@dental/domain/wire/treatments';
import type { Routes } from './http/api';
import { staffOf, viewerOf } from './http/guard';
import { changeTreatment, historyPage, readTreatment, staffHistoryPage } from '../services/treatments';

export const treatmentRoutes: Routes = (api, context) => {
  const history = {
    schema: {
      summary: "A beneficiary's treatments, newest first",
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(treatment) },
    },
  };

  api.get('/members/:id/treatments', history, (request) =>
    historyPage(context, viewerOf(request), request.params.id, request.query.cursor),
  );

  api.get('/staff/members/:id/treatments', history, (request) =>
    staffHistoryPage(context, staffOf(request), request.params.id, request.query.cursor),
  );

  api.get(
    '/treatments/:id',
    { schema: { summary: 'A treatment', params: idParams, response: { 200: treatment } } },
    (request) => readTreatment(context, viewerOf(request), request.params.id),
  );

  api.post(
    '/staff/treatments/:id/status',
    {
      schema: {
        summary: "Change a treatment's status",
        params: idParams,
        body: treatmentChange,
        response: { 200: treatment },
      },
    },
    (request) => changeTreatment(context, staffOf(request), request.params.id, request.body),
  );
};
