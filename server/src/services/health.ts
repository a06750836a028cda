import { ping } from '../db/database';
import type { Context } from './context';

export async function checkHealth({ db }: Context) {
  await ping(db);
  return { status: 'ok' as const };
}
