import type { ImportRow } from '@dental/domain/imports/rows';
import type { ImportKind } from '@dental/domain/wire/imports';
import { glossary } from '../../db/schema/glossary';
import { providers } from '../../db/schema/network';
import type { KeyedTable } from '../records';
import type { Loader } from './loader';
import { memberLoader } from './members';
import { contractLoader, coverageLoader, planLoader } from './plans';
import { treatmentLoader } from './treatments';

const providerLoader = (): Loader<ImportRow<'providers'>, typeof providers> => ({
  table: providers,
  toRecord: (values, stored) => ({
    ...values,
    specialties: values.specialties ?? stored?.specialties ?? [],
    active: values.active ?? stored?.active ?? true,
  }),
  countedAs: ({ values, stored }) =>
    (values.lat === undefined ? stored?.lat : values.lat) == null ? 'withoutCoordinates' : undefined,
});

const glossaryLoader = (): Loader<ImportRow<'glossary'>, typeof glossary> => ({
  table: glossary,
  toRecord: (values, stored) => ({ ...values, related: values.related ?? stored?.related ?? [] }),
});

export type AnyLoader<Values> = Loader<Values, KeyedTable, Record<string, unknown>>;

/** A loader remembers the rows that it has seen, so checking and saving each make their own. */
export const LOADERS: { [Kind in ImportKind]: () => AnyLoader<ImportRow<Kind>> } = {
  plans: planLoader,
  coverage: coverageLoader,
  contracts: contractLoader,
  members: memberLoader,
  providers: providerLoader,
  treatments: treatmentLoader,
  glossary: glossaryLoader,
};
