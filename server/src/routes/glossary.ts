import { pageOf } from '@dental/domain/wire/common';
import { glossaryTerm } from '@dental/domain/wire/glossary';
import { readGlossary } from '../services/glossary';
import type { Routes } from './http/api';

export const glossaryRoutes: Routes = (api, context) => {
  api.get(
    '/glossary',
    { schema: { summary: 'The dictionary, A to Z', response: { 200: pageOf(glossaryTerm) } } },
    () => readGlossary(context),
  );
};
