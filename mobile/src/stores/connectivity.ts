import { create } from 'zustand';

/** Offline means that our own server does not answer, whatever the phone says of its signal. */
export const useIsOffline = create<boolean>(() => false);

/** Whether the last try to learn what changed has failed, for any cause. */
export const useIsBehind = create<boolean>(() => false);

/** What kept the last call from getting through: the phone's link, a fault on our side, or a limit of rate. */
export type Trouble = 'connection' | 'server' | 'limit';

export const useTrouble = create<Trouble>(() => 'connection');

/** Over how long the server has asked its open apps to spread their return. */
export const useSpreadMs = create<number>(() => 0);

export function goOffline(trouble: Trouble) {
  useTrouble.setState(trouble);
  useIsOffline.setState(true);
}

export function onReconnect(listener: () => void) {
  return useIsOffline.subscribe((isOffline) => {
    if (!isOffline) listener();
  });
}
