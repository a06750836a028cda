import type { Notification } from '@dental/domain/wire/notifications';

/** What a tap needs to know. */
export type NoticeTarget = Pick<Notification, 'id' | 'kind' | 'refId'>;

export type SystemNotices = {
  /** Asks the member at most once. */
  isAllowed: () => Promise<boolean>;
  /** False where the system shows none, and the app must draw its own banner. */
  show: (notification: Notification) => Promise<boolean>;
  /** Also reports the tap that started the app. Returns a function that stops listening. */
  onTap: (handler: (target: NoticeTarget) => void) => () => void;
  clear: () => Promise<void>;
};
