import { isRefusal } from '@/api/failure';
import { markNotificationRead } from '@/api/notifications';
import { keyValue } from '@/device/keyValue';

// A key for each notification that was read here, until the server has heard of it.
const PREFIX = 'notifications.read.v1.';

export const noteRead = (id: string) => keyValue.setItem(PREFIX + id, 'yes');

/** Rejects while the server cannot be told. */
export async function sendReads() {
  for (const key of await keyValue.getAllKeys()) {
    if (!key.startsWith(PREFIX)) continue;
    await markNotificationRead(key.slice(PREFIX.length)).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
    await keyValue.removeItem(key);
  }
}
