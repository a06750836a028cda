import { insurer } from '@dental/domain/wire/session';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from './http/api';

export const insurerRoutes: Routes = (api, { config, db }) => {
  const open = { access: 'public' } as const;

  api.get(
    '/insurer',
    { config: open, schema: { summary: "The insurer's name and contacts", response: { 200: insurer } } },
    () => config.insurer,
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
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
