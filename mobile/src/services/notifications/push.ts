import type { LatestNotification } from '@dental/domain/wire/notifications';
import type { Membership } from '@dental/domain/wire/session';
import { KEYS } from '@/api/keys';
import { savePushToken } from '@/api/notifications';
import { keyValue } from '@/device/keyValue';
import { systemNotices } from '@/device/notifications/systemNotices';
import { useIsChatOpen, usePushBanner } from '@/stores/notifications';
import { serverData } from '../serverData';
import { localPushGateway, type PushGateway } from './gateway';
import { isLatest, openNotification } from './inbox';

/** The token that the server has, so that an opening does not send it again. */
const SAVED_KEY = 'push.saved.v1';

/** A decision passes through review just before it is made, and the two are one piece of news. */
const DECISION_FOLLOWS_WITHIN_MS = 3_000;

async function isOvertaken({ id, request }: LatestNotification) {
  if (request?.status !== 'in_review') return false;
  await new Promise((resolve) => setTimeout(resolve, DECISION_FOLLOWS_WITHIN_MS));
  return !isLatest(id);
}

const wantsPush = () => serverData.getQueryData<Membership>(KEYS.membership)?.member.notifyEnabled === true;

/** Announces an account's notifications until the signal fires. Without permission or consent, the list alone has them. */
export function startPush(account: string, signal: AbortSignal, gateway: PushGateway = localPushGateway) {
  async function save(token: string) {
    if ((await keyValue.getItem(SAVED_KEY)) === token || signal.aborted) return;
    await savePushToken(account, token);
    if (!signal.aborted) await keyValue.setItem(SAVED_KEY, token);
  }

  async function register() {
    const token = wantsPush() ? await gateway.register() : null;
    if (token) save(token).catch(() => undefined);
    return token;
  }

  async function announce(notification: LatestNotification) {
    if (notification.kind === 'chat' && useIsChatOpen.getState()) return;
    if (await isOvertaken(notification)) return;
    // Asked each time, since either switch may have moved since the start.
    if (!(await register()) || signal.aborted) return;
    if (!(await systemNotices.show(notification))) usePushBanner.setState(notification, true);
  }

  const stops = [
    gateway.onReceive((notification) => void announce(notification).catch(() => undefined)),
    systemNotices.onTap(openNotification),
  ];
  signal.addEventListener('abort', () => {
    stops.forEach((stop) => stop());
    usePushBanner.setState(null, true);
  });
  register().catch(() => undefined);
}
