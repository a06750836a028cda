import { bearsOnAll, KEPT_SUBJECTS, type KeptSubject } from '@dental/domain/rules/refresh';
import type { Part } from '@dental/domain/wire/changes';
import type { Membership } from '@dental/domain/wire/session';
import type { Query, QueryKey } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { toFamilyPage } from '@/api/requests';
import { serverData } from '../serverData';
import { setStamp, stampedPartOf, stampOf } from './stamps';

const cache = serverData.getQueryCache();

export const keptQueries = (subjects: readonly KeptSubject[] = KEPT_SUBJECTS) =>
  subjects.flatMap((subject) =>
    cache.findAll({ queryKey: subject === 'requests' ? KEYS.requests.list() : [subject] }),
  );

function keyOf(part: Part): QueryKey {
  const { subject } = part;
  if (subject === 'treatments' || subject === 'usage') return KEYS[subject](part.memberId);
  if (subject !== 'requests') return KEYS[subject];
  const family = serverData.getQueryData<Membership>(KEYS.membership)?.beneficiaries ?? [];
  return KEYS.requests.list(...family.map(({ id }) => id));
}

/** Nothing vouches for a list's later pages, so they go, and are read again as the member scrolls. */
function toCached(part: Part, held: object | undefined) {
  const data = (part.subject === 'requests' ? part.data && toFamilyPage(part.data) : part.data) ?? held;
  const isPaged = part.subject === 'requests' || part.subject === 'notifications';
  return isPaged ? data && { pages: [data], pageParams: [null] } : data;
}

/** A request that is open may lie past the list's first page, so it is read by itself. */
function followRequestList(hasChanged: boolean) {
  if (hasChanged) serverData.removeQueries({ queryKey: KEYS.requests.details, type: 'inactive' });
  void serverData.invalidateQueries({ queryKey: KEYS.requests.details });
}

/** The stamps of what the cache holds as a question leaves, and the way to put its answer there. */
export function takeStock(subjects: KeptSubject[]) {
  const stock = new Map<Query | undefined, object | undefined>(
    keptQueries(subjects).map((query) => [query, stampedPartOf(query.state.data)]),
  );

  /** Gives the subjects that must be asked about again. */
  function keep(part: Part): readonly KeptSubject[] {
    const queryKey = keyOf(part);
    const query = cache.find({ queryKey });
    const held = stock.get(query);
    stock.delete(query);
    // What the member did meanwhile may be newer than this answer.
    if (stampedPartOf(query?.state.data) !== held || !(part.data ?? held)) return [part.subject];
    if (query?.state.fetchMeta?.fetchMore) void query.cancel({ revert: true });
    setStamp(serverData.setQueryData(queryKey, toCached(part, held)), part.stamp);
    if (part.subject === 'requests') followRequestList(Boolean(part.data));
    return part.data && bearsOnAll(part.subject)
      ? KEPT_SUBJECTS.filter((other) => !subjects.includes(other))
      : [];
  }

  return {
    held: [...stock.values()].flatMap((data) => stampOf(data) ?? []),
    keepAll(parts: Part[]) {
      const again = parts.flatMap(keep);
      // What is left belongs to someone who has left the family.
      serverData.removeQueries({ predicate: (query) => stock.has(query) });
      return again;
    },
  };
}
