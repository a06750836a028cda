import { dayOf } from '@dental/domain/input/dates';
import { useSyncExternalStore } from 'react';

const CHECK_MS = 60_000;

function everyMinute(notify: () => void) {
  const timer = setInterval(notify, CHECK_MS);
  return () => clearInterval(timer);
}

export const useToday = () => useSyncExternalStore(everyMinute, () => dayOf(Date.now()));
