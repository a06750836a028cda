import { z } from 'zod';
import { pageOf, timestamp } from './common';

/** Its words are never clinical, so they may stand on a lock screen. `POST /notifications/:id/read` gives it. */
export const notification = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.enum(['treatment', 'request', 'chat']),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** What members did themselves arrives already read. */
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notification = z.infer<typeof notification>;

/** `GET /notifications`, newest first. */
export const notificationPage = pageOf(notification).extend({ unreadCount: z.number() });
export type NotificationPage = z.infer<typeof notificationPage>;
