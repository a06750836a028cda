import { setTimeout } from 'node:timers/promises';
import type { Sender } from '@dental/domain/receipts/read';
import { isPdf } from '@dental/domain/rules/attachments';
import { listCoverage } from '../../db/coverage';
import type { Db } from '../../db/database';
import { findMemberFile, listFamily } from '../../db/members';
import { countReadingsSince, insertReading, listReadings } from '../../db/receipts';
import { EVERYONE } from '../../db/visibility';
import { pathOf } from '../../platform/files/store';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { readFile } from './reader';

const MAX_READINGS_AN_HOUR = 60;
const MAX_READINGS_IN_HAND = 200;
/** Long enough for a PDF's text, from a cold start. */
const PATIENCE_MS = 2000;

/** By URL. Two servers may each read a file; the first result is kept. */
const inHand = new Map<string, { memberId: string; done: Promise<unknown> }>();

/** With the holder's whole family, since a dependent's receipt often names the holder as its payer. */
async function senderOf(db: Db, memberId: string): Promise<Sender> {
  const own = found(await findMemberFile(db, EVERYONE, memberId));
  const relatives = await listFamily(db, own.member.holderId ?? memberId);
  const family = [own, ...relatives.filter(({ member }) => member.id !== memberId)].flatMap(
    ({ member: { id, cpf, name, socialName } }) => [
      { id, cpf, name },
      ...(socialName ? [{ id, cpf, name: socialName }] : []),
    ],
  );
  return { family, plan: await listCoverage(db, own.plan.id) };
}

/** A file that defeats the reader is stored as blank, so that it costs its time once. */
async function readAndStore({ db, filesDir, log, now }: Context, memberId: string, url: string) {
  const receipt = await readFile(memberId, pathOf(filesDir, url), await senderOf(db, memberId)).catch((err) =>
    log.warn({ err }, 'a file could not be read as a receipt'),
  );
  await insertReading(db, { ...receipt, url, readFor: memberId, readAt: now().toISOString() });
}

async function roomFor({ db, now }: Context, memberId: string) {
  const done = await countReadingsSince(db, memberId, new Date(now().getTime() - 3_600_000).toISOString());
  return () =>
    inHand.size < MAX_READINGS_IN_HAND &&
    done + [...inHand.values()].filter((job) => job.memberId === memberId).length < MAX_READINGS_AN_HOUR;
}

/** The stored readings of a member's files. It starts the missing ones that the limits allow, and waits a moment for PDFs. */
export async function readingsOf(context: Context, memberId: string, urls: string[]) {
  const stored = await listReadings(context.db, urls);
  const unread = urls.filter((url) => !stored.some((reading) => reading.url === url));
  if (!unread.length) return { readings: stored, isReading: false };

  const hasRoom = await roomFor(context, memberId);
  for (const url of unread) {
    if (inHand.has(url) || !hasRoom()) continue;
    // A shutdown does not wait for it: the next call starts it again.
    const done = readAndStore(context, memberId, url)
      .catch((err) => context.log.warn({ err }, 'a reading was not stored'))
      .finally(() => inHand.delete(url));
    inHand.set(url, { memberId, done });
  }
  const started = unread.filter((url) => inHand.has(url));
  const pdfsRead = Promise.all(started.filter(isPdf).map((url) => inHand.get(url)?.done));
  await Promise.race([pdfsRead, setTimeout(PATIENCE_MS, null, { ref: false })]);
  const readings = await listReadings(context.db, urls);
  return { readings, isReading: readings.length < stored.length + started.length };
}
