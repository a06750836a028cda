import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { KEYS } from '@/api/keys';
import { serverData } from '@/services/serverData';
import { changesFrom } from '../support/answers';
import { resetPhone, scriptServer, settle, startApp } from './support';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const notification = (id, read = false) => ({
  id,
  kind: 'request',
  refId: `of-${id}`,
  title: 'Title',
  body: 'Body',
  read,
});

/** Signs in with one old notification, after which two more come: an agent's change and the member's own. */
async function receiveNews({ granted, notifyEnabled }) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  const items = [notification('old')];
  const callsTo = scriptServer({
    'POST /changes': (asked) => [
      200,
      changesFrom({ notifications: { items: [...items], nextCursor: null, unreadCount: 1 } }, asked),
    ],
  });
  await startApp({ notifyEnabled });
  items.unshift(notification('new'), notification('own', true));
  await serverData.invalidateQueries({ queryKey: KEYS.notifications });
  await settle();
  return callsTo;
}

beforeEach(resetPhone);

test('only what is new and unread becomes a local notification, once, and its tap opens the request', async () => {
  const callsTo = await receiveNews({ granted: true, notifyEnabled: true });
  expect(callsTo('PATCH /members/holder')).toMatchObject([
    { body: { pushToken: expect.stringMatching(/^local:/) } },
  ]);
  const [[request], ...others] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(others).toEqual([]);
  expect(request.trigger).toEqual(Platform.OS === 'android' ? { channelId: 'updates' } : null);

  // The tap starts the app anew.
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await startApp({ notifyEnabled: true });
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/requests/[id]', params: { id: 'of-new' } });
  expect(callsTo('POST /notifications/new/read')).toHaveLength(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a denied permission is asked for once, and leaves the list alone', async () => {
  const callsTo = await receiveNews({ granted: false, notifyEnabled: true });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(callsTo('PATCH /members/holder')).toEqual([]);
  expect(serverData.getQueryData(KEYS.notifications).pages[0].items).toHaveLength(3);
});

test('a member who has switched notifications off is neither asked nor told', async () => {
  await receiveNews({ granted: true, notifyEnabled: false });
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
