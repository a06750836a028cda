import { belongsTo, repeatsRow } from '@dental/domain/imports/problems';
import type { Faults } from '../faults';

/** Keeps a key, such as a CPF, to one record: across a file's batches, and against what is stored. */
export function uniqueKey(field: string) {
  const firstRows = new Map<string, number>();
  return (
    faults: Faults,
    claim: { row: number; id: string; key: string; shown: string },
    storedOwner?: string,
  ) => {
    const { row, id, key, shown } = claim;
    const earlier = firstRows.get(key);
    if (earlier) return faults.add(row, field, repeatsRow(earlier), shown);
    firstRows.set(key, row);
    if (storedOwner !== undefined && storedOwner !== id)
      faults.add(row, field, belongsTo(storedOwner), shown);
  };
}
