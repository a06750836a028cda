import { changes, changesQuery } from '@dental/domain/wire/changes';
import { readChanges } from '../services/changes/read';
import type { Routes } from './http/api';
import { languageFor } from './http/failures';
import { accountOf } from './http/guard';

export const changeRoutes: Routes = (api, context) => {
  api.post(
    '/changes',
    {
      config: { access: 'account' },
      schema: {
        summary: "The family's records that differ from those the caller holds",
        body: changesQuery,
        response: { 200: changes },
      },
    },
    (request) => readChanges(context, accountOf(request), request.body, languageFor(request)),
  );
};
