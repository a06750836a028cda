import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import type { Coverage, Usage } from '@dental/domain/wire/coverage';
import { and, eq, ne, sql } from 'drizzle-orm';
import { prepared, type Db } from './database';
import { reaisOrNull } from './members';
import { coverage } from './schema/plans';
import { requests } from './schema/requests';
import { treatments } from './schema/treatments';

const { placeholder } = sql;

const coverageStatement = prepared((db) =>
  db
    .select()
    .from(coverage)
    .where(and(eq(coverage.planId, placeholder('planId')), coverage.active))
    .orderBy(sql`${coverage.category} collate "und-x-icu"`, sql`${coverage.name} collate "und-x-icu"`)
    .prepare('plan_coverage'),
);

export async function listCoverage(db: Db, planId: string): Promise<Coverage[]> {
  const rows = await coverageStatement(db).execute({ planId });
  return rows.map((row) => ({ ...row, referenceValueBRL: reaisOrNull(row.referenceCentavos) }));
}

/** Approved and paid refunds count by service date, and paid prior requests by the day of their approval. */
const countedRequests = prepared((db) =>
  db
    .select({
      id: requests.id,
      date: sql<string>`coalesce(${requests.serviceDate}, ${requests.approvedOn})`,
      procedureCodes: requests.procedureCodes,
      centavos: requests.approvedCentavos,
    })
    .from(requests)
    .where(
      and(
        eq(requests.memberId, placeholder('memberId')),
        sql`(${requests.status} = 'paid' or (${requests.status} = 'approved' and ${requests.type} = 'refund'))`,
      ),
    )
    .prepare('counted_requests'),
);

const countedTreatments = prepared((db) =>
  db
    .select({ startedAt: treatments.startedAt, procedures: treatments.procedures })
    .from(treatments)
    .where(and(eq(treatments.memberId, placeholder('memberId')), ne(treatments.status, 'cancelled')))
    .prepare('counted_treatments'),
);

export async function listUsage(db: Db, memberId: string, exceptRequestId?: string): Promise<Usage[]> {
  const reimbursed = await countedRequests(db).execute({ memberId });
  const treated = await countedTreatments(db).execute({ memberId });
  return [
    ...reimbursed
      .filter(({ id }) => id !== exceptRequestId)
      .map(({ date, procedureCodes, centavos }) => ({
        date,
        procedureCodes,
        reimbursedBRL: toReais(centavos ?? 0),
      })),
    ...treated.map(({ startedAt, procedures }) => ({
      date: dayOf(startedAt),
      procedureCodes: procedures.filter(({ status }) => status !== 'cancelled').map(({ code }) => code),
      reimbursedBRL: 0,
    })),
  ];
}
