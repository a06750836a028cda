import type { ChangedSubject } from '@dental/domain/wire/socket';

const GATHER_MS = 20;

/** Sends a burst of changes as one event, since each costs a trip through the database and a read in every console. */
export function createAnnouncer(send: (rooms: string[], subjects: ChangedSubject[]) => void) {
  const waiting = new Map<string, { rooms: Set<string>; subjects: ChangedSubject[] }>();

  function flush() {
    for (const { rooms, subjects } of waiting.values()) send([...rooms], subjects);
    waiting.clear();
  }

  /** Call after the commit. An app that misses it asks what changed on reconnecting. */
  function announce(rooms: string[], subjects: ChangedSubject[]) {
    // No room at all would mean everyone.
    if (!rooms.length) return;
    if (!waiting.size) setTimeout(flush, GATHER_MS);
    const news = waiting.get(subjects.join()) ?? { rooms: new Set(), subjects };
    waiting.set(subjects.join(), news);
    for (const room of rooms) news.rooms.add(room);
  }

  return { announce, flush };
}
