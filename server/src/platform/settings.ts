import { parseEmail } from '@dental/domain/input/identifiers';
import { digitsOf } from '@dental/domain/input/display';
import { parseMoney } from '@dental/domain/input/money';
import { z } from 'zod';
import { isNetwork } from './addresses';

// Each message completes a sentence that starts with the setting's name.

const text = (expected: string) => z.string(expected);

const whole = (min: number, max: number) =>
  z.coerce
    .number({ error: `a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

const matching = (expected: string, isValid: (value: string) => unknown) =>
  text(expected).refine(isValid, expected);

const phone = text('a phone number, such as 0800 123 4567')
  .transform((typed) => digitsOf(typed.replace(/^\+55/, '')))
  .refine((digits) => /^\d{8,11}$/.test(digits), 'a phone number, such as 0800 123 4567');

const urlOf = (value: string) => (URL.canParse(value) ? new URL(value) : undefined);

const isOrigin = (value: string) =>
  /^https?:\/\//i.test(value) && urlOf(value)?.href === `${urlOf(value)?.origin}/`;

const isProxy = (name: string) => name === 'loopback' || isNetwork(name);

export const listOf = (value: string) => value.split(/[\s,]+/).filter(Boolean);

export const settings = z.object({
  PORT: whole(0, 65_535).default(4000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: matching('a postgres:// address', (url) =>
    /^(postgres(ql)?:\/\/|memory:$)/.test(url),
  ).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'silent, error, warn, info or debug')
    .default('info'),

  PUBLIC_URL: matching(
    'the address that members reach, with no path, such as https://app.example.com',
    isOrigin,
  )
    .transform((url) => new URL(url).origin)
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: matching(
    'IP addresses or ranges such as 10.0.0.0/24 (never /0), parted by commas, or "loopback"',
    (names) => listOf(names).every(isProxy),
  ).optional(),
  AUTH_SECRET: matching(
    '32 or more random characters, such as those from `openssl rand -hex 32`',
    (secret) => secret.length >= 32,
  ),
  APP_SCHEME: matching("the phone app's own link scheme, such as dentalmember", (scheme) =>
    /^(?!https?$)[a-z][a-z0-9.+-]*$/.test(scheme),
  ).default('dentalmember'),

  SMTP_URL: matching(
    'your mail server, such as smtps://user:password@mail.example.com',
    (url) => /^smtps?:\/\//.test(url) && urlOf(url)?.hostname,
  ).optional(),
  MAIL_FROM: matching("the sender's e-mail address, with no name", parseEmail),

  INSURER_NAME: text('the name that members know'),
  ANS_REGISTRATION: matching('the 6 digits of the ANS registration', (typed) =>
    /^\d{6}$/.test(digitsOf(typed)),
  ).transform(digitsOf),
  SERVICE_PHONE: phone,
  OMBUDSMAN_PHONE: phone,
  OMBUDSMAN_EMAIL: matching('an e-mail address', parseEmail).optional(),

  REQUEST_DEADLINE_DAYS: whole(1, 365).default(30),
  REANALYSIS_DEADLINE_DAYS: whole(1, 60).default(7),
  AGENT_LIMIT_BRL: z
    .string()
    .default('2000')
    .transform(parseMoney)
    .pipe(z.int32('an amount in reais, such as 2000')),
  UPLOAD_QUOTA_MB: z.coerce.number({ error: 'a number above 0' }).positive().default(500),
  RATE_LIMIT_PER_MINUTE: whole(0, 1e9).default(1200),
  LOGIN_FAILURES_PER_ADDRESS: whole(1, 1e9).default(300),
});

export const DEMO_SETTINGS = {
  LOG_LEVEL: 'warn',
  AUTH_SECRET: 'the demo holds made-up records alone',
  MAIL_FROM: 'acesso@example.test',
  INSURER_NAME: 'Sorriso Demo Odonto',
  ANS_REGISTRATION: '999999',
  SERVICE_PHONE: '08000000000',
  OMBUDSMAN_PHONE: '08000000001',
  OMBUDSMAN_EMAIL: 'ouvidoria@example.test',
  RATE_LIMIT_PER_MINUTE: '0',
};
