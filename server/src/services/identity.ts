import type { Caller } from '../callers';
import type { Context } from '../context';

export async function identify(_context: Context, _token: string): Promise<Caller | null> {
  return null;
}
