import { router } from 'expo-router';
import { fileStoreOf } from '@/device/files/fileStore';
import { systemNotices } from '@/device/notifications/systemNotices';
import { discardAllCopies } from '@/device/pickers/copies';
import { closeDrafts, openDrafts, wipeDrafts } from '@/stores/drafts/actions';
import { listDrafts } from '@/stores/drafts/store';
import { currentAccountId, useSession } from '@/stores/session';
import { routeOfDraft } from '@/utils/routes';
import { startPush } from './notifications/push';
import { recoverPhotos } from './outbox/attachments';
import { startOutbox } from './outbox/queue';

async function resumeUnsentWork(account: string, signal: AbortSignal) {
  await openDrafts(account, signal);
  if (signal.aborted) return;
  startOutbox({ account, signal });
  const interrupted = listDrafts().find((draft) => draft.isPicking);
  if (interrupted && (await recoverPhotos(interrupted)) && !signal.aborted) {
    router.navigate(routeOfDraft(interrupted));
  }
}

/** Opens an account's drafts, and runs its outbox and push. Stopping keeps all that is unsent. */
export function startAccountWork(account: string) {
  const controller = new AbortController();
  function stop() {
    if (controller.signal.aborted) return;
    stopWatching();
    controller.abort();
    closeDrafts();
  }
  // It stops in the very tick in which the sign-in ends, not at the next render.
  const stopWatching = useSession.subscribe(() => currentAccountId() !== account && stop());
  resumeUnsentWork(account, controller.signal).catch(() => undefined);
  startPush(account, controller.signal);
  return stop;
}

/** For that account's own sign-out only. */
export const wipeAccountWork = (account: string) =>
  Promise.allSettled([
    wipeDrafts(account),
    fileStoreOf(account, 'viewed').clear(),
    discardAllCopies(),
    systemNotices.clear(),
  ]);
