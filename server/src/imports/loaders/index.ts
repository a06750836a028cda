import type { ImportKind } from '@dental/domain/wire/imports';
import { settleAddress } from './address';
import type { Loader, LoaderOf } from './loader';
import { memberLoader } from './members';
import { contractLoader, coverageLoader, planLoader } from './plans';
import { treatmentLoader } from './treatments';

const listOf = (given: string[] | null | undefined, stored: string[] = []) =>
  given === null ? [] : (given ?? stored);

const providerLoader = (): LoaderOf<'providers'> => ({
  toRecord(values, stored, { clearBlanks }) {
    const { address, hasMoved } = settleAddress(values, stored, clearBlanks);
    return {
      ...values,
      ...address,
      // The old position would send members to the old door.
      ...(hasMoved && { lat: values.lat ?? null, lng: values.lng ?? null }),
      specialties: listOf(values.specialties, stored?.specialties),
      active: values.active ?? stored?.active ?? true,
    };
  },
  tally({ stored, changes }, report) {
    if ({ ...stored, ...changes }.lat == null)
      report.withoutCoordinates = (report.withoutCoordinates ?? 0) + 1;
  },
});

const glossaryLoader = (): LoaderOf<'glossary'> => ({
  toRecord: (values, stored) => ({ ...values, related: listOf(values.related, stored?.related) }),
});

/** A loader remembers the rows that it has seen, so checking and saving each make their own. */
export const LOADERS: Record<ImportKind, () => Loader> = {
  plans: planLoader,
  coverage: coverageLoader,
  contracts: contractLoader,
  members: memberLoader,
  providers: providerLoader,
  treatments: treatmentLoader,
  glossary: glossaryLoader,
};
