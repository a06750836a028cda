import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import { yearlyTotals } from '@dental/domain/rules/benefits';
import { DROPPED_STATUSES } from '@dental/domain/rules/requestStatus';
import { usageOf } from '@dental/domain/rules/sameCare';
import type { Usage } from '@dental/domain/wire/coverage';
import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { only, prepared, type Db } from './database';
import { members } from './schema/members';
import { CASE_IDS, setOf, type StoredLine } from './schema/requests';
import type { StoredProcedure } from './schema/treatments';
import { requestSeenBy } from './visibility';

type Approval = {
  id: string;
  date: string;
  providerCro: string;
  lines: StoredLine[];
  prior: Usage['prior'] | null;
};
type Treated = { startedAt: string; procedures: StoredProcedure[] };
type Uses = { approvals: Approval[] | null; treated: Treated[] | null };

const isApprovalOf = (memberId: SQLWrapper) =>
  sql`requests.member_id = ${memberId} and requests.approved_centavos > 0`;

/** A denial frees a prior request, unless it was paid: then its refund was bound to be denied. */
const refundOfPrior = sql`(
  select json_build_object('date', refund.service_date, 'lines', refund.lines) from requests refund
  where refund.member_id = requests.member_id and refund.prior_request_id = any(${CASE_IDS}) and (
    refund.status not in ${setOf(DROPPED_STATUSES)}
    or refund.status = 'denied' and requests.payment_state is not null and refund.lines @> '[{"cause": "prior_paid"}]'
  )
  order by refund.protocol limit 1
)`;

/** All that a member has used, as columns, so that filing reads it with no statement more. */
export const usesOf = (memberId: SQLWrapper) => ({
  approvals: sql<Uses['approvals']>`(
    select json_agg(json_build_object(
      'id', id, 'date', coalesce(service_date, approved_on), 'providerCro', provider_cro, 'lines', lines,
      'prior', case when type = 'prior' then json_build_object(
        'id', id, 'caseIds', ${CASE_IDS}, 'isPaid', payment_state is not null, 'refund', ${refundOfPrior}
      ) end
    ) order by coalesce(service_date, approved_on), protocol)
    from requests where ${isApprovalOf(memberId)}
  )`,
  treated: sql<Uses['treated']>`(
    select json_agg(json_build_object('startedAt', started_at, 'procedures', procedures) order by started_at, id)
    from treatments where member_id = ${memberId} and status <> 'cancelled'
  )`,
});

/** Approved requests first, in their order. A refund counts on its service date, a prior request on its approval. */
export const toUsage = ({ approvals, treated }: Uses): Usage[] => [
  ...usageOf(
    (approvals ?? []).map(({ date, providerCro, lines, prior }) => ({
      date,
      providerCro,
      lines: lines.map((line) => Object.assign(line, { approvedBRL: toReais(line.approvedCentavos ?? 0) })),
      prior: prior ?? undefined,
    })),
  ),
  ...(treated ?? []).map(({ startedAt, procedures }) => ({
    date: dayOf(startedAt),
    procedureCodes: procedures.filter(({ status }) => status !== 'cancelled').map(({ code }) => code),
    reimbursedBRL: 0,
  })),
];

const usesStatement = prepared((db) =>
  db
    .select({
      ...usesOf(sql.placeholder('memberId')),
      coverageStart: members.coverageStart,
      seenIds: sql<string[]>`array(
        select id::text from requests where ${isApprovalOf(sql.placeholder('memberId'))} and ${requestSeenBy(sql.placeholder('viewer'))}
      )`,
    })
    .from(members)
    .where(eq(members.id, sql.placeholder('memberId')))
    .prepare('member_uses'),
);

/** Requests that the viewer may not see still count, as a total for each plan year. */
export async function listUsage(db: Db, viewer: string, memberId: string): Promise<Usage[]> {
  const { seenIds, coverageStart, ...uses } = only(await usesStatement(db).execute({ viewer, memberId }));
  const isHidden = (uses.approvals ?? []).map(({ id }) => !seenIds.includes(id));
  const usage = toUsage(uses);
  const hidden = usage.filter((_use, at) => isHidden[at]);
  return [...usage.filter((_use, at) => !isHidden[at]), ...yearlyTotals(coverageStart, hidden)];
}

/** What a request is judged against. */
export async function listUsageBeside(db: Db, { id, memberId }: { id: string; memberId: string }) {
  const { approvals, treated } = only(await usesStatement(db).execute({ viewer: memberId, memberId }));
  return toUsage({ approvals: approvals?.filter((other) => other.id !== id) ?? null, treated });
}
