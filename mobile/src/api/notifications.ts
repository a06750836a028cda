import type { LatestNotificationPage, Notification } from '@dental/domain/wire/notifications';
import { memberPath, read, server } from './client';

export const getNotifications = (cursor: string) =>
  read<LatestNotificationPage>('/notifications/latest', { cursor });

export const savePushToken = (memberId: string, pushToken: string) =>
  server.patch(memberPath(memberId), { pushToken });

export const markNotificationRead = async (id: string) =>
  (await server.post<Notification>(`/notifications/${encodeURIComponent(id)}/read`, {})).data;

export const markAllNotificationsRead = (upTo: string) => server.post('/notifications/read', { upTo });
