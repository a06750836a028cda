import type { LatestNotification } from '@dental/domain/wire/notifications';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { newId } from '@/device/ids';
import { keyValue } from '@/device/keyValue';
import { systemNotices } from '@/device/notifications/systemNotices';
import { serverData } from '../serverData';
import { notificationsQuery } from './inbox';

/** The seam for a push vendor. */
export interface PushGateway {
  /** This device's token, or null when the member has denied notifications. */
  register(): Promise<string | null>;
  /** Returns a function that stops the delivery. */
  onReceive(handler: (notification: LatestNotification) => void): () => void;
}

const TOKEN_KEY = 'push.token.v1';
const SEEN_KEY = 'push.seen.v1';

/** After a long absence the badge tells the rest. */
const MOST_AT_ONCE = 3;

async function register() {
  if (!(await systemNotices.isAllowed())) return null;
  const token = (await keyValue.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
  await keyValue.setItem(TOKEN_KEY, token);
  return token;
}

/** Null at the first look after a sign-in: what is there by then is history, not news. */
async function readSeen(): Promise<string[] | null> {
  try {
    return JSON.parse((await keyValue.getItem(SEEN_KEY)) ?? 'null');
  } catch {
    return null;
  }
}

function onReceive(handler: (notification: LatestNotification) => void) {
  let isOn = true;
  let seen = readSeen();

  function deliver(items: LatestNotification[], before: string[] | null) {
    const fresh = items.filter(({ id }) => !before?.includes(id));
    if (!isOn || (before && !fresh.length)) return before;
    const news = before ? fresh.filter(({ read }) => !read) : [];
    news.slice(0, MOST_AT_ONCE).reverse().forEach(handler);
    const ids = items.map(({ id }) => id);
    keyValue.setItem(SEEN_KEY, JSON.stringify(ids)).catch(() => undefined);
    return ids;
  }

  const observer = new InfiniteQueryObserver(serverData, notificationsQuery);
  function look() {
    const items = observer.getCurrentResult().data?.pages[0]?.items;
    if (items) seen = seen.then((before) => deliver(items, before));
  }
  const unsubscribe = observer.subscribe(look);
  look();
  return () => {
    isOn = false;
    unsubscribe();
  };
}

/** No vendor: it keeps a made-up token, and delivers what is new in the server's in-app list. */
export const localPushGateway: PushGateway = { register, onReceive };
