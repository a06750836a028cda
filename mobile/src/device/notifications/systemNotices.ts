import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_WORDS } from '@/locales/notifications';
import { keyValue } from '../keyValue';
import type { NoticeTarget, SystemNotices } from './types';

const CHANNEL_ID = 'updates';
const ASKED_KEY = 'device.notifications.asked';

export const systemNotices: SystemNotices = {
  async isAllowed() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: NOTIFICATION_WORDS.channel,
        importance: AndroidImportance.HIGH,
      });
    }
    const { granted } = await getPermissionsAsync();
    // Android would prompt a second time after a refusal, so the app remembers having asked.
    if (granted || (await keyValue.getItem(ASKED_KEY))) return granted;
    await keyValue.setItem(ASKED_KEY, 'yes');
    return (await requestPermissionsAsync()).granted;
  },

  async show({ id, kind, refId, title, body }) {
    // Without a handler, nothing is shown while the app is open. Android needs the sound to show a banner.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await scheduleNotificationAsync({
      // News of a request takes the place of its last.
      identifier: refId,
      content: { title, body, data: { id, kind, refId } satisfies NoticeTarget },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  onTap(handler) {
    function report(response: NotificationResponse | null) {
      if (!response) return;
      clearLastNotificationResponse();
      handler(response.notification.request.content.data as NoticeTarget);
    }
    report(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  clear: () => dismissAllNotificationsAsync(),
};
