import { dayOf } from '@dental/domain/input/dates';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/device/foreground';

const TICK_MS = 60_000;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  const stop = onForeground(onTick);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** What `read` makes of the present moment. It moves on while the app stays open. */
export const useClock = (read: (now: number) => string) =>
  useSyncExternalStore(subscribe, () => read(Date.now()));

/** Today in São Paulo. */
export const useToday = () => useClock(dayOf);
