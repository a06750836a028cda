import { followReleases } from '@/device/releases';
import { wipeAccountWork } from '@/services/accountWork';
import { watchConnection } from '@/services/connectivity';
import { revokeWaitingTokens } from '@/services/revocations';
import { startRefetchingOnMount } from '@/services/serverData';
import { onAccountErased, restoreSession } from '@/services/session';
import { followOtherTabs } from '@/services/signIn';
import { onReconnect } from '@/stores/connectivity';
import { setSession, useSession } from '@/stores/session';
import { restoreTheme } from '@/stores/theme';

const STORAGE_PATIENCE_MS = 5_000;

/** All that the first screen waits for. Storage that never answers leads to sign-in. */
export async function restoreFromStorage() {
  onAccountErased((accountId) => wipeAccountWork(accountId));
  const giveUp = setTimeout(() => {
    if (useSession.getState().status === 'restoring') setSession({ status: 'signedOut' });
  }, STORAGE_PATIENCE_MS);
  await Promise.all([restoreTheme(), restoreSession()]);
  clearTimeout(giveUp);
}

/** All that it does not wait for. */
export function startAppServices() {
  startRefetchingOnMount();
  followReleases();
  void revokeWaitingTokens();
  const stops = [watchConnection(), onReconnect(revokeWaitingTokens), followOtherTabs()];
  return () => stops.forEach((stop) => stop());
}
