import { belongsTo } from '@dental/domain/imports/problems';
import type { Faults, Place } from '../faults';

/** Keeps a key, such as a CPF, to one record: across a file's batches, and against what is stored. */
export function uniqueKey(field: string) {
  const firstPlaces = new Map<string, Place>();
  return (
    faults: Faults,
    claim: { place: Place; id: string; key: string; shown?: string },
    storedOwner?: string,
  ) => {
    const { place, id, key, shown = key } = claim;
    const earlier = firstPlaces.get(key);
    if (earlier) return faults.addRepeat(place, field, earlier, shown);
    firstPlaces.set(key, place);
    if (storedOwner !== undefined && storedOwner !== id)
      faults.add(place, field, belongsTo(storedOwner), shown);
  };
}
