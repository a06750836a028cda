import { keyedHash } from './hashes';
import type { Context } from '../services/context';
import { addAttempt, deleteAttempts, subtractAttempt } from '../db/auth/attempts';
import { refusal } from '../platform/refusal';

const ATTEMPT_WINDOW_MINUTES = 15;

const TRIES_PER_ACCOUNT = { password: 10, code: 10, mail: 3, confirmation: 3 };

type Kind = keyof typeof TRIES_PER_ACCOUNT;

/** `account` is whatever was typed: an unknown one is counted, and refused, like a real one. */
export type Attempt = { kind: Kind; account: string; address: string };

const tooManyTries = refusal(
  429,
  'too_often',
  `Muitas tentativas. Aguarde ${ATTEMPT_WINDOW_MINUTES} minutos e tente de novo.`,
  `Too many attempts. Wait ${ATTEMPT_WINDOW_MINUTES} minutes and try again.`,
);

async function count({ db, now, log }: Context, key: string, limit: number, by: string) {
  const expiresAt = new Date(now().getTime() + ATTEMPT_WINDOW_MINUTES * 60_000);
  const tries = await addAttempt(db, key, now(), expiresAt);
  if (tries === limit + 1) log.warn({ by }, 'sign-in limit reached');
  if (tries > limit) throw tooManyTries();
}

/** Counts a try before it is judged, so that guesses sent together cannot pass the limit. */
export async function countAttempt(context: Context, { kind, account, address }: Attempt) {
  const { config } = context;
  await count(context, keyedHash(config, 'address', address), config.loginFailuresPerAddress, 'address');
  await count(context, keyedHash(config, kind, account), TRIES_PER_ACCOUNT[kind], kind);
}

export async function clearAttempts({ db, config }: Context, account: string, kinds: Kind[]) {
  const keys = kinds.map((kind) => keyedHash(config, kind, account));
  await deleteAttempts(db, keys);
}

/** A try that succeeded does not count. */
export async function forgiveAttempt(context: Context, { kind, account, address }: Attempt) {
  await clearAttempts(context, account, [kind]);
  await subtractAttempt(context.db, keyedHash(context.config, 'address', address));
}
