import type { Member, ProfileChange } from '@dental/domain/wire/members';
import type { CodeAddress } from '@dental/domain/wire/session';
import { memberPath, read, server } from './client';

export const changeProfile = async (memberId: string, change: ProfileChange) =>
  (await server.patch<Member>(memberPath(memberId), change)).data;

export const getCodeAddress = () => read<CodeAddress>('/session/code-address');
