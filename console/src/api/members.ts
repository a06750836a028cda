import type { Page } from '@dental/domain/wire/common';
import type { AccessCode, MemberFile, MemberSummary } from '@dental/domain/wire/staff';
import type { Treatment, TreatmentChange } from '@dental/domain/wire/treatments';
import { memberPath } from '@/utils/paths';
import { get, post } from './client';

export const searchMembers = (q: string, cursor?: string) =>
  get<Page<MemberSummary>>('/members', { q, cursor });
export const readMemberFile = (id: string) => get<MemberFile>(memberPath(id));
export const issueAccessCode = (id: string) => post<AccessCode>(`${memberPath(id)}/access-code`);
export const endSignIns = (id: string) => post(`${memberPath(id)}/sign-out`);

export const readTreatments = (memberId: string, cursor?: string) =>
  get<Page<Treatment>>(`${memberPath(memberId)}/treatments`, { cursor });

export const changeTreatment = (id: string, change: TreatmentChange) =>
  post<Treatment>(`/treatments/${encodeURIComponent(id)}/status`, change);
