import { idParams, pageOf } from '@dental/domain/wire/common';
import { coverage, usage } from '@dental/domain/wire/coverage';
import type { Routes } from './http/api';
import { viewerOf } from './http/guard';
import { coveragePage, usagePage } from '../services/coverage';

export const coverageRoutes: Routes = (api, context) => {
  api.get(
    '/members/:id/coverage',
    {
      schema: {
        summary: "What a beneficiary's plan covers",
        params: idParams,
        response: { 200: pageOf(coverage) },
      },
    },
    (request) => coveragePage(context, viewerOf(request), request.params.id),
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
    (request) => usagePage(context, viewerOf(request), request.params.id),
  );
};
