import { idParams, pageOf, pageQuery } from '@dental/domain/wire/common';
import { treatment, treatmentChange } from '@dental/domain/wire/treatments';
import { recordAudit } from '../db/audit';
import { findMemberFile } from '../db/members';
import { findTreatment, listTreatments } from '../db/treatments';
import { EVERYONE, type Scope } from '../db/visibility';
import type { Routes } from './http/api';
import { staffOf, viewerOf } from './http/guard';
import { found } from '../platform/refusal';
import { changeTreatment } from '../services/treatments';

export const treatmentRoutes: Routes = (api, context) => {
  const { db, now } = context;
  const history = {
    schema: {
      summary: "A beneficiary's treatments, newest first",
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(treatment) },
    },
  };

  async function historyOf(scope: Scope, memberId: string, cursor: string | undefined) {
    found(await findMemberFile(db, scope, memberId));
    return listTreatments(db, scope, memberId, cursor);
  }

  api.get('/members/:id/treatments', history, (request) =>
    historyOf(viewerOf(request), request.params.id, request.query.cursor),
  );

  api.get('/staff/members/:id/treatments', history, async (request) => {
    const page = await historyOf(EVERYONE, request.params.id, request.query.cursor);
    await recordAudit(db, staffOf(request), now(), { action: 'treatment.view', memberId: request.params.id });
    return page;
  });

  api.get(
    '/treatments/:id',
    { schema: { summary: 'A treatment', params: idParams, response: { 200: treatment } } },
    async (request) => found(await findTreatment(db, viewerOf(request), request.params.id)),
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
