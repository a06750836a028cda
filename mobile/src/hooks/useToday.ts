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

/** Today in São Paulo. It moves on while the app stays open. */
export const useToday = () => useSyncExternalStore(subscribe, () => dayOf(Date.now()));
