import { insurer } from '@dental/domain/wire/session';
import { z } from 'zod';
import { checkHealth } from '../services/health';
import type { Routes } from './http/api';

export const insurerRoutes: Routes = (api, context) => {
  const open = { access: 'public' } as const;

  api.get(
    '/insurer',
    { config: open, schema: { summary: "The insurer's name and contacts", response: { 200: insurer } } },
    () => context.config.insurer,
  );

  api.get(
    '/health',
    {
      config: open,
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(context),
  );
};
