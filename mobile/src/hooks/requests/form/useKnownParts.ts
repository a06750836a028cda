import { useState } from 'react';
import { useMembership } from '@/hooks/members';
import { requestSchema } from './schema';
import type { Prefill } from './usePrefill';
import { useFilingContext, type Filing } from './useRequestForm';
import { PART_FIELDS, partsOf, type Part } from './values';

/**
 * Parts the form into what must be asked and what is known: supplied whole, sound, and untouched. A part moves
 * between the two only until the member starts typing, so that nothing shifts under a finger.
 */
export function useKnownParts({ faults, sought }: Filing, prefill: Prefill) {
  const { values, suppliedFields, typedFields, heldField, unplaced } = prefill;
  const isAlone = useMembership().beneficiaries.length === 1;
  const { error } = requestSchema(values, useFilingContext()).safeParse(values);
  const unsound = error?.issues.map(({ path }) => path.join('.')) ?? [];
  const isAmong = (fields: string[]) => (part: Part) =>
    PART_FIELDS[part].some((field) => fields.includes(field));

  const isSupplied = (part: Part) => part === 'payout' || isAmong(suppliedFields)(part);
  const parts = partsOf(values.type).filter(
    (part) => part !== 'beneficiary' || !isAlone || isAmong([...unsound, ...faults])(part),
  );
  const unfinished = unplaced.codes.length || unplaced.teeth.length ? ['lines'] : [];
  const knownNow = parts.filter(
    (part) => isSupplied(part) && !isAmong([...unsound, ...unfinished, ...typedFields])(part),
  );

  const [fixed, setFixed] = useState<Part[] | null>(null);
  const [opened, setOpened] = useState<Part[]>([]);
  const known = fixed ?? knownNow;
  const toOpen = known.filter((part) => !opened.includes(part) && isAmong([...unsound, ...sought])(part));
  if (toOpen.length) setOpened([...opened, ...toOpen]);
  if (!fixed && (heldField || sought.length)) setFixed(known);

  return { asked: parts.filter((part) => !known.includes(part)), known, opened };
}
