import type { Notification } from '@dental/domain/wire/notifications';
import type { Membership } from '@dental/domain/wire/session';
import { KEYS } from '@/api/keys';
import { savePushToken } from '@/api/notifications';
import { systemNotices } from '@/device/notifications/systemNotices';
import { useIsChatOpen, usePushBanner } from '@/stores/notifications';
import { serverData } from '../serverData';
import { localPushGateway, type PushGateway } from './gateway';
import { openNotification } from './inbox';

const wantsPush = () => serverData.getQueryData<Membership>(KEYS.membership)?.member.notifyEnabled === true;

/** Announces an account's notifications until the signal fires. Without permission or consent, the list alone has them. */
export function startPush(account: string, signal: AbortSignal, gateway: PushGateway = localPushGateway) {
  let savedToken: string | null = null;

  async function register() {
    const token = wantsPush() ? await gateway.register() : null;
    if (token && token !== savedToken && !signal.aborted) {
      savedToken = token;
      savePushToken(account, token).catch(() => (savedToken = null));
    }
    return token;
  }

  async function announce(notification: Notification) {
    if (notification.kind === 'chat' && useIsChatOpen.getState()) return;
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
