import { checkHealth } from '@/api/session';
import { onForeground } from '@/device/foreground';
import { onNetworkChange } from '@/device/network';
import { useIsOffline } from '@/stores/connectivity';

/** A network that takes the call and stays silent this long counts as offline, until it does answer. */
const PATIENCE_MS = 2_500;
const OFFLINE_RECHECK_MS = 5_000;

/** Asks the server whether it is there. The answer, like that of any call, lands in `useIsOffline`. */
export async function checkConnection() {
  const silence = setTimeout(() => useIsOffline.setState(true), PATIENCE_MS);
  await checkHealth().catch(() => undefined);
  clearTimeout(silence);
}

export function watchConnection() {
  const check = () => void checkConnection();
  const timer = setInterval(() => useIsOffline.getState() && check(), OFFLINE_RECHECK_MS);
  const stops = [onNetworkChange(check), onForeground(check), () => clearInterval(timer)];
  check();
  return () => stops.forEach((stop) => stop());
}
