import { mayBeOtherCity } from '@dental/domain/rules/cep';
import { problemText } from '@dental/domain/text/problems';
import { fold } from '@dental/domain/text/search';
import type { Provider } from '@dental/domain/wire/network';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ServerFailure } from '@/api/failure';
import { KEYS } from '@/api/keys';
import { searchProviders } from '@/api/network';
import { LANGUAGE } from '@/locales/language';
import { NETWORK_WORDS as WORDS } from '@/locales/network';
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

/** Names the city that the list starts in, when that may not be the one the member meant. */
function cityNotice(cep: string | undefined, first: Provider | undefined, [city, another]: string[]) {
  if (city && !another) return WORDS.showingCity(city);
  if (cep && first?.cep && first.city && mayBeOtherCity(cep, first.cep))
    return WORDS.closestIn(cityLine(first));
}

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
  const [first] = providers;
  const cities = results.data?.pages[0]?.cities?.map(cityLine) ?? [];
  const cep = coordinates ? undefined : place?.cep;
  const whichState =
    !position && results.error instanceof ServerFailure ? results.error.fields.uf : undefined;

  function chooseCity(city: string) {
    forget();
    setFilters({ ...filters, place: city });
  }

  return {
    filters: { ...filters, place: typedPlace },
    change: (changes: Partial<Filters>) => setFilters((current) => ({ ...current, ...changes })),
    setNearMe: (isNearMe: boolean) => (isNearMe ? void locate() : forget()),
    /** Drops the name and the specialty first, and the place only once it is the last filter left. */
    widen() {
      if (q || filters.specialty) return setFilters({ ...filters, name: '', specialty: undefined });
      chooseCity('');
    },
    chooseCity,
    isNarrowed: Boolean(q || filters.specialty),
    isNearMe: position !== null,
    hasPosition: coordinates !== null,
    positionFault,
    homeCity,
    placeError: where ? whichState : problemText('cep.invalid', LANGUAGE),
    results,
    providers,
    /** What an unfinished city may stand for. */
    cities,
    notice: cityNotice(cep, first, cities),
    /** A list by CEP runs on past its first city. */
    isElsewhere: ({ city }: Provider) =>
      Boolean(cep && city && first?.city && fold(city) !== fold(first.city)),
  };
}

export type ProviderSearch = ReturnType<typeof useProviderSearch>;
