import type { ChangedSubject } from '../wire/socket';

/** What the app keeps offline. */
export const KEPT_SUBJECTS = [
  'membership',
  'insurer',
  'coverage',
  'glossary',
  'notifications',
  'requests',
  'treatments',
  'usage',
] as const;
export type KeptSubject = (typeof KEPT_SUBJECTS)[number];

/** What an app asks about when its socket names a change. */
export const ASKED_AFTER: Record<ChangedSubject, KeptSubject[]> = {
  membership: ['membership', 'coverage'],
  requests: ['requests', 'usage'],
  treatments: ['treatments', 'usage'],
  notifications: ['notifications'],
};

/** These decide whose records are seen and how procedures are named, so a change in one calls for asking about all. */
export const bearsOnAll = (subject: KeptSubject) => ASKED_AFTER.membership.includes(subject);

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 15_000;

/** The wait before the next try to reach the server. It doubles, and `chance`, from 0 to 1, keeps the apps apart. */
export const retryWaitMs = (tries: number, spreadMs: number, chance: number) =>
  (Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** tries) * (1 + chance)) / 2 + spreadMs * chance;
