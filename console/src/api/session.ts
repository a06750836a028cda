import type { StaffGrant, StaffSignIn } from '@dental/domain/wire/staff';
import { post, staffApi } from './client';

export const createSession = (credentials: StaffSignIn) => post<StaffGrant>('/session', credentials);

export const revokeSession = () => staffApi.delete('/session');
