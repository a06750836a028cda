import type { EventKind, RequestStatus } from './requestStatus';

/** What a request's filer is mailed about. */
export type RequestNews = EventKind | 'documents_needed' | 'decided' | 'paid' | 'reminder';

const NEWS_OF_STATUS: Partial<Record<RequestStatus, RequestNews>> = {
  pending_docs: 'documents_needed',
  approved: 'decided',
  denied: 'decided',
  paid: 'paid',
};

export const newsOf = ({ kind, status }: { kind?: EventKind; status: RequestStatus }) =>
  kind ?? NEWS_OF_STATUS[status];

/** It may be someone else's doing, so the notification switch does not stop it. */
export const isSecurityNews = (news: RequestNews) => news === 'payout_changed';

/** After how many days a member who has not answered this news is reminded. */
export const reminderDaysOf = (news: RequestNews) =>
  news === 'documents_needed' || news === 'payment_returned' ? [7, 20] : [];

export const MAIL_STATES = ['waiting', 'sent', 'failed', 'no_address', 'switched_off'] as const;
export type MailState = (typeof MAIL_STATES)[number];
