import pLimit, { type LimitFunction } from 'p-limit';
import { tooOften } from './refusal';

const MOST_IN_LINE = 500;

/** One line for each caller, so that nobody waits behind another's pile. */
export function createTurns({ atOnce }: { atOnce: number }) {
  const lines = new Map<string, { limit: LimitFunction; length: number }>();
  return async <Result>(caller: string, work: () => Promise<Result>) => {
    const line = lines.get(caller) ?? { limit: pLimit(atOnce), length: 0 };
    if (line.length >= MOST_IN_LINE) throw tooOften();
    lines.set(caller, line);
    line.length++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.length === 0) lines.delete(caller);
    }
  };
}
