import { problemText } from '@dental/domain/text/problems';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ServerFailure } from '@/api/failure';
import { KEYS } from '@/api/keys';
import { searchProviders } from '@/api/network';
import { LANGUAGE } from '@/locales/language';
import { cityLine, parsePlace } from '@/utils/places';
import { useMembership } from '../members';
import { useSettled } from '../useSettled';
import { usePosition } from './usePosition';

type Filters = {
  name: string;
  specialty?: string;
  /** Until the member types a place, it is their profile's city. */
  place?: string;
  sort: 'distance' | 'name';
};

export function useProviderSearch() {
  const { member } = useMembership();
  const homeCity = cityLine(member);
  const [filters, setFilters] = useState<Filters>({ name: '', sort: 'distance' });
  const { position, locate, forget } = usePosition();
  const typedPlace = filters.place ?? homeCity;
  const settledPlace = useSettled(typedPlace);
  const q = useSettled(filters.name).trim() || undefined;

  const coordinates = typeof position === 'object' ? position : null;
  const positionFault = typeof position === 'string' && position !== 'locating' ? position : null;
  const place = parsePlace(position ? homeCity : settledPlace, member);
  const where = coordinates ? { ...coordinates, sort: filters.sort } : place;
  const query = { q, specialty: filters.specialty, ...where };
  const canSearch = where !== null && position !== 'locating';

  const results = useInfiniteQuery({
    // A search that cannot run yet must not show the stored results of another.
    queryKey: KEYS.network.search({ ...query, canSearch }),
    queryFn: ({ pageParam }) => searchProviders({ ...query, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: canSearch,
  });
  const providers = results.data?.pages.flatMap(({ items }) => items) ?? [];
  const whichState =
    !position && results.error instanceof ServerFailure ? results.error.fields.uf : undefined;

  return {
    filters: { ...filters, place: typedPlace },
    change: (changes: Partial<Filters>) => setFilters((current) => ({ ...current, ...changes })),
    setNearMe: (isNearMe: boolean) => (isNearMe ? void locate() : forget()),
    /** Drops the name and the specialty first, and the place only once it is the last filter left. */
    widen() {
      if (q || filters.specialty) return setFilters({ ...filters, name: '', specialty: undefined });
      forget();
      setFilters({ ...filters, place: '' });
    },
    isNarrowed: Boolean(q || filters.specialty),
    isNearMe: position !== null,
    hasPosition: coordinates !== null,
    positionFault,
    homeCity,
    placeError: where ? whichState : problemText('cep.invalid', LANGUAGE),
    results,
    providers,
  };
}

export type ProviderSearch = ReturnType<typeof useProviderSearch>;
