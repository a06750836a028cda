import type { Member, ProfileChange } from '@dental/domain/wire/members';
import { memberPath, server } from './client';

export const changeProfile = async (memberId: string, change: ProfileChange) =>
  (await server.patch<Member>(memberPath(memberId), change)).data;
