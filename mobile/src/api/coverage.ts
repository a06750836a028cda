import type { Coverage, Usage } from '@dental/domain/wire/coverage';
import { memberPath, readItems } from './client';

export const getCoverage = (memberId: string) => readItems<Coverage>(`${memberPath(memberId)}/coverage`);

export const getUsage = (memberId: string) => readItems<Usage>(`${memberPath(memberId)}/usage`);
