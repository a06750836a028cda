import { isRefusal } from '@/api/failure';
import { markAllNotificationsRead, markNotificationRead } from '@/api/notifications';
import { keyValue } from '@/device/keyValue';

// A key for each reading that was done here, until the server has heard of it.
const READINGS = {
  one: { prefix: 'notifications.read.v1.', send: markNotificationRead },
  all: { prefix: 'notifications.readAll.v1.', send: markAllNotificationsRead },
};

export type Reading = keyof typeof READINGS;

export const noteRead = (reading: Reading, id: string) =>
  keyValue.setItem(READINGS[reading].prefix + id, 'yes');

/** Rejects while the server cannot be told. */
export async function sendReads() {
  for (const key of await keyValue.getAllKeys()) {
    const reading = Object.values(READINGS).find(({ prefix }) => key.startsWith(prefix));
    if (!reading) continue;
    await reading.send(key.slice(reading.prefix.length)).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    await keyValue.removeItem(key);
  }
}
