import { pageOf } from '@dental/domain/wire/common';
import { glossaryTerm } from '@dental/domain/wire/glossary';
import { listGlossary } from '../db/glossary';
import { wholePage } from '../db/paging';
import type { Routes } from './http/api';

export const glossaryRoutes: Routes = (api, { db }) => {
  api.get(
    '/glossary',
    { schema: { summary: 'The dictionary, A to Z', response: { 200: pageOf(glossaryTerm) } } },
    async () => wholePage(await listGlossary(db)),
  );
};
