import type { Page } from '@dental/domain/wire/common';
import type { Treatment } from '@dental/domain/wire/treatments';
import { memberPath, read } from './client';

/** Every page, so that the status filters and the details work offline. */
export async function getTreatments(memberId: string, cursor?: string): Promise<Treatment[]> {
  const { items, nextCursor } = await read<Page<Treatment>>(`${memberPath(memberId)}/treatments`, { cursor });
  return nextCursor ? [...items, ...(await getTreatments(memberId, nextCursor))] : items;
}
