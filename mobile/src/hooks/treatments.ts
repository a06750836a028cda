import type { Treatment } from '@dental/domain/wire/treatments';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { readKept } from '@/services/kept/changes';
import { useMembership } from './members';

const treatmentsQuery = (memberId: string) =>
  queryOptions({ queryKey: KEYS.treatments(memberId), queryFn: readKept<Treatment[]> });

export const useTreatments = (memberId: string) => useQuery(treatmentsQuery(memberId));

/** One treatment out of the family's stored histories. Its `data` is null when none of them holds it. */
export function useTreatment(id: string) {
  const { beneficiaries } = useMembership();
  const histories = useQueries({ queries: beneficiaries.map((person) => treatmentsQuery(person.id)) });
  const treatment = histories.flatMap(({ data }) => data ?? []).find((item) => item.id === id);
  const isSettled = histories.every(({ isSuccess, isFetching }) => isSuccess && !isFetching);
  return {
    data: treatment ?? (isSettled ? null : undefined),
    error: histories.find(({ error }) => error)?.error,
    isFetching: histories.some(({ isFetching }) => isFetching),
    dataUpdatedAt: histories.find(({ data }) => treatment && data?.includes(treatment))?.dataUpdatedAt,
    refetch: () => Promise.all(histories.map(({ refetch }) => refetch())),
  };
}
