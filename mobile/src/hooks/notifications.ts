import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { markRead, notificationsQuery } from '@/services/notifications/inbox';

export const useNotifications = () =>
  useInfiniteQuery({ ...notificationsQuery, select: (data) => data.pages.flatMap((page) => page.items) });

export const useUnreadCount = () =>
  useInfiniteQuery({ ...notificationsQuery, select: (data) => data.pages[0]?.unreadCount }).data ?? 0;

/** Looking at a request or a treatment reads the notifications about it. */
export function useReadNotificationsAbout(refId: string) {
  const isFocused = useIsFocused();
  const unreadId = useNotifications().data?.find((item) => item.refId === refId && !item.read)?.id;
  useEffect(() => {
    if (isFocused && unreadId) void markRead('one', unreadId);
  }, [isFocused, unreadId]);
}
