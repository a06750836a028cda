import { ASKED_AFTER } from '@dental/domain/rules/refresh';
import type { ChangedSubject } from '@dental/domain/wire/socket';
import { KEYS } from '@/api/keys';
import { onForeground } from '@/device/foreground';
import { onReconnect, useIsOffline } from '@/stores/connectivity';
import { checkAtStart, checkConnection } from './connectivity';
import { followChanges } from './kept/changes';
import { keptQueries } from './kept/parts';
import { createRetries } from './retries';
import { serverData } from './serverData';
import { socket } from './socket';

/** Such as the open chat or search, which have no stamps. */
function rereadWhatIsNotKept() {
  const kept = keptQueries();
  void serverData.invalidateQueries({ predicate: (query) => !kept.includes(query) });
}

function onConnected() {
  followChanges();
  rereadWhatIsNotKept();
}

function onChanged(changed: ChangedSubject[]) {
  followChanges(changed.flatMap((subject) => ASKED_AFTER[subject] ?? []));
  // A completed treatment opens its dentist to a rating.
  if (changed.includes('treatments')) void serverData.invalidateQueries({ queryKey: KEYS.network.all });
}

const reconnect = () => socket.connected || socket.disconnect().connect();

function resume() {
  reconnect();
  rereadWhatIsNotKept();
}

/** Keeps the cache in step with the server. */
export function followServer() {
  const retries = createRetries(() => useIsOffline.getState() || reconnect());
  // The server closes or refuses the socket of a revoked token. A call then gets the 401 that ends the sign-in.
  function onDropped() {
    if (!socket.active) followChanges([]);
    retries.schedule();
  }
  function onRefused() {
    void checkConnection();
    retries.schedule();
  }

  socket.on('connect', onConnected).on('changed', onChanged);
  socket.on('disconnect', onDropped).on('connect_error', onRefused).connect();
  const stops = [onReconnect(resume), onForeground(resume), retries.cancel];
  checkAtStart();

  return () => {
    stops.forEach((stop) => stop());
    socket.off('connect', onConnected).off('changed', onChanged);
    socket.off('disconnect', onDropped).off('connect_error', onRefused).disconnect();
  };
}
