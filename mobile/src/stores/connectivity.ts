import { create } from 'zustand';

/** Offline means that our own server does not answer, whatever the phone says of its signal. */
export const useIsOffline = create<boolean>(() => false);

export function onReconnect(listener: () => void) {
  return useIsOffline.subscribe((isOffline) => {
    if (!isOffline) listener();
  });
}
