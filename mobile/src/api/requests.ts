import type { KeptData } from '@dental/domain/wire/changes';
import type { Page } from '@dental/domain/wire/common';
import type { Payout } from '@dental/domain/wire/payout';
import type {
  DocumentRound,
  NewReanalysis,
  newRequest,
  ReimbursementRequest,
} from '@dental/domain/wire/requests';
import type { z } from 'zod';
import { memberPath, read, server } from './client';

export const requestPath = (id: string) => `/requests/${encodeURIComponent(id)}`;

export type FamilyCursor = { memberId: string; cursor: string }[];

/** A page of each beneficiary's requests, and where those who have more go on. */
export type FamilyPage = { items: ReimbursementRequest[]; next: FamilyCursor };

export const toFamilyPage = (pages: KeptData['requests']): FamilyPage => ({
  items: pages.flatMap((page) => page.items),
  next: pages.flatMap(({ memberId, nextCursor }) => (nextCursor ? [{ memberId, cursor: nextCursor }] : [])),
});

const getRequests = async ({ memberId, cursor }: FamilyCursor[number]) => ({
  memberId,
  ...(await read<Page<ReimbursementRequest>>(`${memberPath(memberId)}/requests`, { cursor })),
});

export const getFamilyPage = async (cursors: FamilyCursor) =>
  toFamilyPage(await Promise.all(cursors.map(getRequests)));

export const getRequest = async (id: string, signal?: AbortSignal) =>
  (await server.get<ReimbursementRequest>(requestPath(id), { signal })).data;

export const postRequest = async (request: z.input<typeof newRequest>, signal: AbortSignal) =>
  (await server.post<ReimbursementRequest>('/requests', request, { signal })).data;

export const postDocuments = async (id: string, round: DocumentRound, signal: AbortSignal) =>
  (await server.post<ReimbursementRequest>(`${requestPath(id)}/documents`, round, { signal })).data;

export const postReanalysis = async (id: string, reanalysis: NewReanalysis, signal: AbortSignal) =>
  (await server.post<ReimbursementRequest>(`${requestPath(id)}/reanalysis`, reanalysis, { signal })).data;

export const postPayout = async (id: string, payout: Payout) =>
  (await server.post<ReimbursementRequest>(`${requestPath(id)}/payout`, payout)).data;

export const cancelRequest = async (id: string) =>
  (await server.post<ReimbursementRequest>(`${requestPath(id)}/cancel`, {})).data;
