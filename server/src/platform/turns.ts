import pLimit, { type LimitFunction } from 'p-limit';
import { tooOften } from './refusal';

/** One line for each caller, so that nobody waits behind another's pile. Past `mostInLine`, a caller is refused. */
export function createTurns({ atOnce, mostInLine }: { atOnce: number; mostInLine: number }) {
  const lines = new Map<string, { limit: LimitFunction; length: number }>();
  return async <Result>(caller: string, work: () => Promise<Result>) => {
    const line = lines.get(caller) ?? { limit: pLimit(atOnce), length: 0 };
    if (line.length >= mostInLine) throw tooOften();
    lines.set(caller, line);
    line.length++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.length === 0) lines.delete(caller);
    }
  };
}
