import { idParams, pageOf } from '@dental/domain/wire/common';
import { coverage, usage } from '@dental/domain/wire/coverage';
import { listCoverage, listUsage } from '../db/coverage';
import { findMemberFile } from '../db/members';
import { wholePage } from '../db/paging';
import type { Routes } from './http/api';
import { viewerOf } from './http/guard';
import { found } from '../platform/refusal';

export const coverageRoutes: Routes = (api, { db }) => {
  api.get(
    '/members/:id/coverage',
    {
      schema: {
        summary: "What a beneficiary's plan covers",
        params: idParams,
        response: { 200: pageOf(coverage) },
      },
    },
    async (request) => {
      const { plan } = found(await findMemberFile(db, viewerOf(request), request.params.id));
      return wholePage(await listCoverage(db, plan.id));
    },
  );

  api.get(
    '/members/:id/usage',
    {
      schema: {
        summary: "What counts against a beneficiary's cap and yearly limits",
        params: idParams,
        response: { 200: pageOf(usage) },
      },
    },
    async (request) => {
      const { member } = found(await findMemberFile(db, viewerOf(request), request.params.id));
      return wholePage(await listUsage(db, member.id));
    },
  );
};
