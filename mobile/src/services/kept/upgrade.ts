import type { Member } from '@dental/domain/wire/members';
import type { Membership } from '@dental/domain/wire/session';
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import type { FamilyPage } from '@/api/requests';

// Format 1 has no stamps, so the first answer replaces all that is worked out here.

type Stored = DehydratedState['queries'][number];

const upgradeMember = (member: Member): Member => ({ ...member, endedOn: null });

function upgradeData({ queryKey: [subject, kind], state: { data } }: Stored) {
  if (subject === 'membership') {
    const { member, beneficiaries, ...rest } = data as Membership;
    return { ...rest, member: upgradeMember(member), beneficiaries: beneficiaries.map(upgradeMember) };
  }
  if (subject !== 'requests' || kind !== 'list') return data;
  const { pages, pageParams } = data as InfiniteData<FamilyPage>;
  return { pages, pageParams: [null, ...pageParams.slice(1)] };
}

/** One row's queries, from format 1. That kept the plan's coverage once for each person. */
export function upgradeQueries(queries: Stored[]) {
  return queries.map((query) => {
    const queryKey = query.queryKey[0] === 'coverage' ? KEYS.coverage : query.queryKey;
    return { queryKey, queryHash: hashKey(queryKey), state: { ...query.state, data: upgradeData(query) } };
  });
}
