import { KEPT_SUBJECTS, type KeptSubject } from '@dental/domain/rules/refresh';
import { getChanges } from '@/api/changes';
import { useIsBehind, useSpreadMs } from '@/stores/connectivity';
import { currentAccount } from '@/stores/session';
import { sendReads } from '../notifications/reads';
import { serverData } from '../serverData';
import { endSession, isUnmatched } from '../session';
import { takeStock } from './parts';
import { stampedPartOf } from './stamps';

// All that is kept offline is read by one call, which asks what changed. One runs at a time, and one waits.

type Subjects = readonly KeptSubject[];

/** What the next call asks about. A call that fails puts its subjects back. */
const owed = new Set<KeptSubject>();
let running: { subjects: Subjects; done: Promise<void> } | undefined;
let next: Promise<void> | undefined;

async function ask(subjects: KeptSubject[]) {
  const account = currentAccount();
  if (!account) return;
  try {
    // The server first hears what was read here, so that its list never undoes that.
    if (subjects.includes('notifications')) await sendReads();
    const { held, keepAll } = takeStock(subjects);
    const { parts, spreadMs } = await getChanges({ subjects, held });
    if (currentAccount() !== account) return;
    const again = keepAll(parts);
    useIsBehind.setState(false);
    useSpreadMs.setState(spreadMs);
    if (again.length) followChanges(again);
  } catch (error) {
    if (currentAccount() !== account) return;
    // A member whom the insurer has removed keeps no card.
    if (isUnmatched(error)) return endSession('unmatched');
    subjects.forEach((subject) => owed.add(subject));
    useIsBehind.setState(true);
    throw error;
  }
}

function askWhatIsOwed() {
  const subjects = [...owed.add('membership')];
  owed.clear();
  running = { subjects, done: ask(subjects).finally(() => (running = undefined)) };
  return running.done;
}

/** Resolves once a call that left after now has been answered. */
export function readChanges(subjects: Subjects) {
  subjects.forEach((subject) => owed.add(subject));
  async function askNext() {
    try {
      await running?.done;
    } finally {
      next = undefined;
    }
    return askWhatIsOwed();
  }
  return (next ??= askNext());
}

/** For subjects that are known to have changed. A failure shows in the banner, and is tried again. */
export const followChanges = (subjects: Subjects = KEPT_SUBJECTS): void =>
  void readChanges(subjects).catch(() => undefined);

/** For subjects that merely may have changed, so that a call under way will do. */
export const checkForChanges = (subjects: Subjects) =>
  running && subjects.every((subject) => running?.subjects.includes(subject))
    ? running.done
    : readChanges(subjects);

/** The query function of all that is kept. Of a list in pages, it gives the first. */
export async function readKept<Data>({ queryKey }: { queryKey: readonly unknown[] }) {
  const read = serverData.getQueryState(queryKey)?.isInvalidated ? readChanges : checkForChanges;
  await read([queryKey[0] as KeptSubject]);
  const data = stampedPartOf(serverData.getQueryData(queryKey));
  if (!data) throw new Error('This is no longer the member’s to see');
  return data as Data;
}
