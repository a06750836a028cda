import type { Page } from '@dental/domain/wire/common';
import type { AuditEntry, NewStaffAccount, StaffAccount, StaffCredentials } from '@dental/domain/wire/staff';
import { get, post, staffApi } from './client';

export const readAccounts = (cursor?: string) => get<Page<StaffAccount>>('/accounts', { cursor });
export const createAccount = (account: NewStaffAccount) => post<StaffCredentials>('/accounts', account);

export const setAccountDisabled = (id: string, disabled: boolean) =>
  staffApi.patch(`/accounts/${encodeURIComponent(id)}`, { disabled });

export const readAudit = (q: string, cursor?: string) => get<Page<AuditEntry>>('/audit', { q, cursor });
