import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import type { Page } from '@dental/domain/wire/common';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Correction, Decision, QueueItem, Review, StaffAction } from '@dental/domain/wire/staffRequests';
import { requestPath } from '@/utils/paths';
import { get, post, postOnce, staffApi } from './client';

export type QueueFilter = { statuses?: RequestStatus[]; waitsFor?: 'admin'; search?: string };

const queryOf = ({ statuses, waitsFor, search }: QueueFilter) => ({
  status: statuses?.join(),
  waitsFor,
  q: search || undefined,
});

export const readQueue = (filter: QueueFilter, cursor?: string) =>
  get<Page<QueueItem>>('/requests', { ...queryOf(filter), cursor });

export const takeNextRequest = (filter: QueueFilter, after: string) =>
  post<{ id: string | null }>('/requests/next', { ...queryOf(filter), after });

export const readReview = (id: string) => get<Review>(requestPath(id));

export const markViewing = (id: string) => staffApi.put(`${requestPath(id)}/viewing`, {});
export const endViewing = (id: string) => staffApi.delete(`${requestPath(id)}/viewing`);

export type Move = Omit<Decision, keyof StaffAction>;
export type Amendment = Omit<Correction, keyof StaffAction>;

/** What staff can do to a request, by its route. */
export type Action =
  | { route: 'status'; body: Move }
  | { route: 'correction'; body: Amendment }
  | { route: 'returned'; body: { reason: string } }
  | { route: 'referral'; body: { note: string } }
  | { route: 'provider'; body: { providerTaxId: string } };

export const actOn = ({ id, version }: { id: string; version: number }, { route, body }: Action) =>
  postOnce<ReimbursementRequest>(`${requestPath(id)}/${route}`, { ...body, version });
