import type { ChangedSubject } from '@dental/domain/wire/socket';
import { onForeground } from '@/device/foreground';
import { onReconnect } from '@/stores/connectivity';
import { checkConnection } from './connectivity';
import { serverData } from './serverData';
import { socket } from './socket';

const REJOIN_MS = 10_000;

/** The subjects of the query cache that each change makes stale. */
const STALE_AFTER: Record<ChangedSubject, string[]> = {
  membership: ['membership', 'coverage', 'usage'],
  requests: ['requests', 'usage'],
  treatments: ['treatments', 'usage', 'network'],
  notifications: ['notifications'],
};

/** Keeps the cache in step with the server. `keepOffline` reads what no open screen has asked for. */
export function followServer(keepOffline: () => Promise<unknown>) {
  function refresh(subjects?: string[]) {
    void serverData.invalidateQueries({
      predicate: ({ queryKey }) => !subjects || subjects.includes(String(queryKey[0])),
    });
    void keepOffline();
  }
  const refreshAll = () => refresh();
  const onChanged = (changed: ChangedSubject[]) =>
    refresh(changed.flatMap((subject) => STALE_AFTER[subject] ?? []));

  // The server closes or refuses the socket of a revoked token. A call then gets the 401 that ends the sign-in.
  const onDropped = () => (socket.active ? void checkConnection() : refresh(['membership']));
  const onRefused = () => !socket.active && onDropped();
  const rejoin = () => !socket.active && socket.connect();
  function resume() {
    if (!socket.connected) socket.disconnect().connect();
    refreshAll();
  }

  socket.on('connect', refreshAll).on('changed', onChanged);
  socket.on('disconnect', onDropped).on('connect_error', onRefused).connect();
  const timer = setInterval(rejoin, REJOIN_MS);
  const stops = [onReconnect(resume), onForeground(resume)];
  refreshAll();

  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
    socket.off('connect', refreshAll).off('changed', onChanged);
    socket.off('disconnect', onDropped).off('connect_error', onRefused).disconnect();
  };
}
