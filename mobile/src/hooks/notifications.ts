import { useInfiniteQuery } from '@tanstack/react-query';
import { notificationsQuery } from '@/services/notifications/inbox';

export const useNotifications = () =>
  useInfiniteQuery({ ...notificationsQuery, select: (data) => data.pages.flatMap((page) => page.items) });

export const useUnreadCount = () =>
  useInfiniteQuery({ ...notificationsQuery, select: (data) => data.pages[0]?.unreadCount }).data ?? 0;
