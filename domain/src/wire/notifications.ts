import { z } from 'zod';
import { pageOf, timestamp } from './common';
import { reimbursementRequest } from './requests';
import { treatment } from './treatments';

/**
 * Its words are never clinical, so they may stand on a lock screen.
 * `POST /notifications/:id/read` gives it, and also reads the earlier ones about the same thing.
 */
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

/** The latest notification about a request, a treatment or the chat, with how that stands now. */
const latestNotification = notification.extend({
  needsYou: z.boolean().optional(),
  /** Whose request or treatment it is. */
  person: z.string().optional(),
  providerName: z.string().optional(),
  request: reimbursementRequest
    .pick({
      type: true,
      reanalysisOf: true,
      status: true,
      paymentState: true,
      amountBRL: true,
      approvedBRL: true,
    })
    .optional(),
  treatmentStatus: treatment.shape.status.optional(),
});
export type LatestNotification = z.infer<typeof latestNotification>;

/** `GET /notifications/latest`: what needs the member first, then the newest. `unreadCount` counts these rows. */
export const latestNotificationPage = pageOf(latestNotification).extend({ unreadCount: z.number() });
export type LatestNotificationPage = z.infer<typeof latestNotificationPage>;

export const notificationId = z.coerce.number().int();

/** `POST /notifications/read`. What came after `upTo`, the newest that the member saw, stays unread. */
export const readingAll = z.object({ upTo: notificationId });
