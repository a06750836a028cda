import fs from 'node:fs';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import type { Insurer } from '@dental/domain/wire/session';
import { DEMO_SETTINGS, listOf, settings } from './settings';

export type Mode = 'demo' | 'serve';

type Env = Record<string, string | undefined>;

/** Its message names every setting to mend, and quotes none of their values. */
class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Check these settings (see docs/settings.md):', ...problems].join('\n  - '));
  }
}

function readCertificate({ TLS_CERT_FILE, TLS_KEY_FILE }: Env) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  return { cert: fs.readFileSync(TLS_CERT_FILE), key: fs.readFileSync(TLS_KEY_FILE) };
}

function certificateProblems(env: Env) {
  if (!env.TLS_CERT_FILE !== !env.TLS_KEY_FILE)
    return ['TLS_CERT_FILE and TLS_KEY_FILE must be set together'];
  try {
    if (env.TLS_CERT_FILE) createSecureContext(readCertificate(env));
    return [];
  } catch (error) {
    return [`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key (${String(error)})`];
  }
}

/** What real members' data needs, and the demo does without. */
const goingLiveProblems = (env: Env) =>
  [
    !/^https:/i.test(env.PUBLIC_URL ?? '') && 'PUBLIC_URL must be the https address that members reach',
    !env.TLS_CERT_FILE &&
      !env.TRUSTED_PROXIES &&
      'https needs TLS_CERT_FILE and TLS_KEY_FILE, or the proxy that serves it in TRUSTED_PROXIES',
    !env.SMTP_URL && 'SMTP_URL is missing: your mail server, such as smtps://user:password@mail.example.com',
    env.AUTH_SECRET === DEMO_SETTINGS.AUTH_SECRET && "AUTH_SECRET must not be the demo's",
  ].filter((problem) => problem !== false);

function readSettings(env: Env, mode: Mode) {
  const { data, error } = settings.safeParse(env);
  const problems = [
    ...(mode === 'serve' ? goingLiveProblems(env) : []),
    ...certificateProblems(env),
    ...(error?.issues ?? []).map(({ path: [name], message }) =>
      env[String(name)] ? `${String(name)} must be ${message}` : `${String(name)} is missing: ${message}`,
    ),
  ];
  if (!data || problems.length) throw new SettingsError([...new Set(problems)]);
  return data;
}

/** A blank variable counts as unset. */
export function readConfig(variables: Env, mode: Mode) {
  const filled = Object.entries(variables).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const env: Env = { ...(mode === 'demo' && DEMO_SETTINGS), ...Object.fromEntries(filled) };
  const given = readSettings(env, mode);
  const tls = readCertificate(env);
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
    host: given.HOST ?? (tls && mode === 'serve' ? '0.0.0.0' : '127.0.0.1'),
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    logLevel: given.LOG_LEVEL,
    publicUrl: given.PUBLIC_URL,
    tls,
    trustedProxies: listOf(given.TRUSTED_PROXIES ?? ''),
    secret: given.AUTH_SECRET,
    appScheme: given.APP_SCHEME,
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    insurer,
    requestDeadlineDays: given.REQUEST_DEADLINE_DAYS,
    reanalysisDeadlineDays: given.REANALYSIS_DEADLINE_DAYS,
    agentLimitCentavos: given.AGENT_LIMIT_BRL,
    uploadQuotaBytes: given.UPLOAD_QUOTA_MB * 1024 * 1024,
    requestsPerMinute: given.RATE_LIMIT_PER_MINUTE,
    loginFailuresPerAddress: given.LOGIN_FAILURES_PER_ADDRESS,
  };
}

export type Config = ReturnType<typeof readConfig>;
