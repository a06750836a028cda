import type { LatestNotificationPage } from '@dental/domain/wire/notifications';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { KEYS } from '@/api/keys';
import { getNotifications } from '@/api/notifications';
import type { NoticeTarget } from '@/device/notifications/types';
import { routeOfRequest } from '@/utils/routes';
import { readKept } from '../kept/changes';
import { serverData } from '../serverData';
import { noteRead, type Reading } from './reads';

export const notificationsQuery = infiniteQueryOptions({
  queryKey: KEYS.notifications,
  initialPageParam: null as string | null,
  queryFn: ({ queryKey, pageParam }) =>
    pageParam ? getNotifications(pageParam) : readKept<LatestNotificationPage>({ queryKey }),
  getNextPageParam: (page) => page.nextCursor,
});

const storedItems = () =>
  serverData.getQueryData(notificationsQuery.queryKey)?.pages.flatMap(({ items }) => items) ?? [];

export const isLatest = (id: string) => storedItems().some((item) => item.id === id);

function withRead(data: InfiniteData<LatestNotificationPage>, reading: Reading, id: string) {
  const wasUnread = data.pages.some((page) => page.items.some((item) => item.id === id && !item.read));
  const pages = data.pages.map((page) => ({
    ...page,
    unreadCount: reading === 'all' ? 0 : page.unreadCount - Number(wasUnread),
    items: page.items.map((item) => (reading === 'all' || item.id === id ? { ...item, read: true } : item)),
  }));
  return { ...data, pages };
}

export async function markRead(reading: Reading, id: string) {
  const { queryKey } = notificationsQuery;
  // The list is no fresher for this, and the offline banner must not say so.
  const updatedAt = serverData.getQueryState(queryKey)?.dataUpdatedAt;
  serverData.setQueryData(queryKey, (data) => data && withRead(data, reading, id), { updatedAt });
  await noteRead(reading, id).catch(() => undefined);
  await serverData.invalidateQueries({ queryKey });
}

export const markAllRead = () =>
  markRead('all', String(Math.max(...storedItems().map(({ id }) => Number(id)))));

export function openNotification({ id, kind, refId }: NoticeTarget) {
  void markRead('one', id);
  if (kind === 'chat') router.navigate('/chat');
  else if (kind === 'request') router.navigate(routeOfRequest(refId));
  else router.navigate({ pathname: '/treatments/[id]', params: { id: refId } });
}
