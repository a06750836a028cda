import { KEPT_SUBJECTS } from '@dental/domain/rules/refresh';
import { checkHealth } from '@/api/session';
import { onForeground } from '@/device/foreground';
import { onNetworkChange } from '@/device/network';
import { goOffline, useIsBehind, useIsOffline } from '@/stores/connectivity';
import { currentAccount } from '@/stores/session';
import { checkForChanges, readChanges } from './kept/changes';
import { createRetries } from './retries';

/** A network that takes the call and stays silent this long counts as offline, until it does answer. */
const PATIENCE_MS = 2_500;

/** Asks the server whether it is there and, for a member, what changed. The outcome lands in `stores/connectivity`. */
export async function checkConnection(askAsMember = () => readChanges([])) {
  const silence = setTimeout(() => goOffline('connection'), PATIENCE_MS);
  await (currentAccount() ? askAsMember() : checkHealth()).catch(() => undefined);
  clearTimeout(silence);
}

/** The app's start and a sign-in's both call this, and share one call when they come together. */
export const checkAtStart = () => void checkConnection(() => checkForChanges(KEPT_SUBJECTS));

export function watchConnection() {
  let isWatching = true;
  const retries = createRetries(() => void checkConnection().then(follow));
  function follow() {
    if (isWatching && (useIsOffline.getState() || useIsBehind.getState())) retries.schedule();
    else retries.cancel();
  }
  const checkAll = () => void checkConnection(() => readChanges(KEPT_SUBJECTS));
  const stops = [
    useIsOffline.subscribe(follow),
    useIsBehind.subscribe(follow),
    onNetworkChange(checkAll),
    onForeground(checkAll),
    retries.cancel,
  ];
  checkAtStart();
  return () => {
    isWatching = false;
    stops.forEach((stop) => stop());
  };
}
