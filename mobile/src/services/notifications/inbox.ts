import type { NotificationPage } from '@dental/domain/wire/notifications';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { KEYS } from '@/api/keys';
import { getNotifications, markNotificationRead } from '@/api/notifications';
import type { NoticeTarget } from '@/device/notifications/types';
import { serverData } from '../serverData';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: KEYS.notifications,
  initialPageParam: '',
  queryFn: ({ pageParam }) => getNotifications(pageParam || undefined),
  getNextPageParam: (page) => page.nextCursor,
});

function withRead(data: InfiniteData<NotificationPage, string>, id: string) {
  const wasUnread = data.pages.some((page) => page.items.some((item) => item.id === id && !item.read));
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount: page.unreadCount - Number(wasUnread),
    items: page.items.map((item) => (item.id === id ? { ...item, read: true } : item)),
  }));
  return { ...data, pages };
}

/** Shown at once. If the server does not hear of it, the notification comes back unread. */
async function markRead(id: string) {
  serverData.setQueryData<InfiniteData<NotificationPage, string>>(
    KEYS.notifications,
    (data) => data && withRead(data, id),
  );
  await markNotificationRead(id).catch(() => undefined);
  await serverData.invalidateQueries({ queryKey: KEYS.notifications });
}

export function openNotification({ id, kind, refId }: NoticeTarget) {
  void markRead(id);
  if (kind === 'chat') return router.navigate('/chat');
  router.navigate({
    pathname: kind === 'request' ? '/requests/[id]' : '/treatments/[id]',
    params: { id: refId },
  });
}
