import type { Page } from '@dental/domain/wire/common';
import type { AuditEntry, NewStaffAccount, StaffAccount, StaffCredentials } from '@dental/domain/wire/staff';
import { get, post, staffApi } from './client';

export const readAccounts = (cursor?: string) => get<Page<StaffAccount>>('/accounts', { cursor });
export const createAccount = (account: NewStaffAccount) => post<StaffCredentials>('/accounts', account);

const accountPath = (id: string) => `/accounts/${encodeURIComponent(id)}`;

export const renewCredentials = (id: string) => post<StaffCredentials>(`${accountPath(id)}/credentials`);

export const setAccountDisabled = (id: string, disabled: boolean) =>
  staffApi.patch(accountPath(id), { disabled });

export const readAudit = (q: string, cursor?: string) => get<Page<AuditEntry>>('/audit', { q, cursor });
