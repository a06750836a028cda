import path from 'node:path';
import type { Insurer } from '@dental/domain/wire/session';
import { z } from 'zod';

export type Mode = 'demo' | 'serve';

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  INSURER_NAME: z.string(),
  ANS_REGISTRATION: z.string().regex(/^\d{6}$/),
  SERVICE_PHONE: z.string(),
  OMBUDSMAN_PHONE: z.string(),
  OMBUDSMAN_EMAIL: z.string().optional(),
  REQUEST_DEADLINE_DAYS: z.coerce.number().int().positive().default(30),
  UPLOAD_QUOTA_MB: z.coerce.number().positive().default(500),
});

const DEMO_SETTINGS = {
  INSURER_NAME: 'Sorriso Demo Odonto',
  ANS_REGISTRATION: '999999',
  SERVICE_PHONE: '08000000000',
  OMBUDSMAN_PHONE: '08000000001',
  OMBUDSMAN_EMAIL: 'ouvidoria@example.test',
};

export function readConfig(env: Record<string, string | undefined>, mode: Mode) {
  const given = settings.parse(mode === 'demo' ? { ...DEMO_SETTINGS, ...env } : env);
  const insurer: Insurer = {
    name: given.INSURER_NAME,
    ansRegistration: given.ANS_REGISTRATION,
    servicePhone: given.SERVICE_PHONE,
    ombudsmanPhone: given.OMBUDSMAN_PHONE,
    ombudsmanEmail: given.OMBUDSMAN_EMAIL ?? null,
    isDemo: mode === 'demo',
  };
  return {
    mode,
    port: given.PORT,
    host: given.HOST,
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    logLevel: given.LOG_LEVEL,
    insurer,
    requestDeadlineDays: given.REQUEST_DEADLINE_DAYS,
    uploadQuotaBytes: given.UPLOAD_QUOTA_MB * 1024 * 1024,
  };
}

export type Config = ReturnType<typeof readConfig>;
