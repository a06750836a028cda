import type { NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_WORDS } from '@/locales/notifications';
import { keyValue } from '../keyValue';
import type { NoticeTarget, SystemNotices } from './types';

const CHANNEL_ID = 'updates';
const ASKED_KEY = 'device.notifications.asked';

// Loaded on first use: it starts several native modules, which the card should not wait for.
const library = () => import('expo-notifications');

export const systemNotices: SystemNotices = {
  async isAllowed() {
    const notifications = await library();
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: NOTIFICATION_WORDS.channel,
        importance: notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await notifications.getPermissionsAsync();
    // Android 13 reports "denied" before the first prompt too, so the app remembers having asked.
    if (permission.granted || (await keyValue.getItem(ASKED_KEY))) return permission.granted;
    await keyValue.setItem(ASKED_KEY, 'yes');
    return (await notifications.requestPermissionsAsync()).granted;
  },

  async show({ id, kind, refId, title, body }) {
    const notifications = await library();
    // Without a handler, nothing is shown while the app is open. Android needs the sound to show a banner.
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id, kind, refId } satisfies NoticeTarget },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  onTap(handler) {
    const listening = library().then((notifications) => {
      const report = (response: NotificationResponse | null) => {
        if (!response) return;
        notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data as NoticeTarget);
      };
      report(notifications.getLastNotificationResponse());
      return notifications.addNotificationResponseReceivedListener(report);
    });
    return () => void listening.then((subscription) => subscription.remove());
  },

  clear: async () => (await library()).dismissAllNotificationsAsync(),
};
