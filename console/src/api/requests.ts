import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import type { Page } from '@dental/domain/wire/common';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Decision, QueueItem, Review } from '@dental/domain/wire/staffRequests';
import { requestPath } from '@/utils/paths';
import { get, post } from './client';

export type QueueFilter = { statuses?: RequestStatus[]; search?: string };

export const readQueue = ({ statuses, search }: QueueFilter, cursor?: string) =>
  get<Page<QueueItem>>('/requests', { status: statuses?.join(), q: search || undefined, cursor });

export const readReview = (id: string) => get<Review>(requestPath(id));

export const moveRequest = (id: string, decision: Decision) =>
  post<ReimbursementRequest>(`${requestPath(id)}/status`, decision);
