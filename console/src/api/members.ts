import type { Page } from '@dental/domain/wire/common';
import type { ContactCorrection } from '@dental/domain/wire/members';
import type { CodeAddress } from '@dental/domain/wire/session';
import type { AccessCode, MemberFile, MemberSummary } from '@dental/domain/wire/staff';
import type { Treatment, TreatmentChange } from '@dental/domain/wire/treatments';
import { memberPath } from '@/utils/paths';
import { get, post, staffApi } from './client';

export const searchMembers = (q: string, cursor?: string) =>
  get<Page<MemberSummary>>('/members', { q, cursor });
export const readMemberFile = (id: string) => get<MemberFile>(memberPath(id));
export const correctContact = (id: string, correction: ContactCorrection) =>
  staffApi.patch(memberPath(id), correction);
export const setCodeAddress = (id: string, address: CodeAddress) =>
  staffApi.put(`${memberPath(id)}/code-address`, address);
export const issueAccessCode = (id: string) => post<AccessCode>(`${memberPath(id)}/access-code`);
export const endSignIns = (id: string) => post(`${memberPath(id)}/sign-out`);

export const readTreatments = (memberId: string, cursor?: string) =>
  get<Page<Treatment>>(`${memberPath(memberId)}/treatments`, { cursor });

export const changeTreatment = (id: string, change: TreatmentChange) =>
  post<Treatment>(`/treatments/${encodeURIComponent(id)}/status`, change);
