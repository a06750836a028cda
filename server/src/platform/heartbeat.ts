import type { ClientBase } from 'pg';

const BEAT_MS = 5000;

/** A database link that stays silent is cut, so one that is held for long keeps talking until it ends. */
export function keepTalking(link: ClientBase) {
  const again = () => timer.refresh();
  const timer = setTimeout(() => link.query('select 1').then(again, again), BEAT_MS).unref();
  link.once('end', () => clearTimeout(timer));
}
