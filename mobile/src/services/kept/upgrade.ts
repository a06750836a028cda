import { linesOf } from '@dental/domain/rules/lines';
import type { Coverage } from '@dental/domain/wire/coverage';
import type { Member } from '@dental/domain/wire/members';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Membership } from '@dental/domain/wire/session';
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import type { FamilyPage } from '@/api/requests';

// Format 1 has no stamps, so the first answer replaces all that is worked out here.

type Stored = DehydratedState['queries'][number];

const isCoverage = ({ queryKey }: Stored) => queryKey[0] === KEYS.coverage[0];

const upgradeMember = (member: Member): Member => ({ ...member, endedOn: null });

function upgradeRequest(request: ReimbursementRequest, coverage: Coverage[]): ReimbursementRequest {
  const { procedureCodes, teeth, status, type } = request;
  const lines = linesOf(procedureCodes, teeth).map((line) => ({
    ...line,
    name: coverage.find((item) => item.procedureCode === line.procedureCode)?.name ?? line.procedureCode,
    estimatedBRL: null,
    approvedBRL: null,
    cause: null,
  }));
  const isDue = status === 'approved' && type === 'refund';
  const paymentState = status === 'paid' ? 'paid' : isDue ? 'waiting' : null;
  return { ...request, lines, paymentState, estimatedBRL: null, reanalysisOf: null, reanalyses: [] };
}

function upgradeData({ queryKey: [subject, kind], state: { data } }: Stored, coverage: Coverage[]) {
  if (subject === 'membership') {
    const { member, beneficiaries, ...rest } = data as Membership;
    return { ...rest, member: upgradeMember(member), beneficiaries: beneficiaries.map(upgradeMember) };
  }
  if (subject !== 'requests') return data;
  if (kind === 'detail') return upgradeRequest(data as ReimbursementRequest, coverage);
  const { pages, pageParams } = data as InfiniteData<FamilyPage>;
  return {
    pages: pages.map(({ items, next }) => ({
      items: items.map((item) => upgradeRequest(item, coverage)),
      next,
    })),
    pageParams: [null, ...pageParams.slice(1)],
  };
}

/** One row's queries, from format 1. The plan's row, which held the coverage once for each person, names the procedures. */
export function upgradeQueries(queries: Stored[], planRow: Stored[]) {
  const coverage = (planRow.find(isCoverage)?.state.data ?? []) as Coverage[];
  return queries.map((query) => {
    const queryKey = isCoverage(query) ? KEYS.coverage : query.queryKey;
    return {
      queryKey,
      queryHash: hashKey(queryKey),
      state: { ...query.state, data: upgradeData(query, coverage) },
    };
  });
}
