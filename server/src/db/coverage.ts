import { dayOf } from '@dental/domain/input/dates';
import { toReais } from '@dental/domain/input/money';
import type { Coverage, Usage } from '@dental/domain/wire/coverage';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Db } from './database';
import { reaisOrNull } from './members';
import { coverage } from './schema/plans';
import { requests } from './schema/requests';
import { treatments } from './schema/treatments';

export async function listCoverage(db: Db, planId: string): Promise<Coverage[]> {
  const rows = await db
    .select()
    .from(coverage)
    .where(eq(coverage.planId, planId))
    .orderBy(sql`${coverage.category} collate "und-x-icu"`, sql`${coverage.name} collate "und-x-icu"`);
  return rows.map((row) => ({ ...row, referenceValueBRL: reaisOrNull(row.referenceCentavos) }));
}

/** Approved and paid refunds count by service date, and paid prior requests by the day of their approval. */
async function requestUsage(db: Db, memberId: string, exceptId: string | undefined): Promise<Usage[]> {
  const counts = or(
    eq(requests.status, 'paid'),
    and(eq(requests.status, 'approved'), eq(requests.type, 'refund')),
  );
  const rows = await db
    .select({
      date: sql<string>`coalesce(${requests.serviceDate}, ${requests.approvedOn})`,
      procedureCodes: requests.procedureCodes,
      centavos: requests.approvedCentavos,
    })
    .from(requests)
    .where(and(eq(requests.memberId, memberId), counts, exceptId ? ne(requests.id, exceptId) : undefined));
  return rows.map(({ centavos, ...use }) => ({ ...use, reimbursedBRL: toReais(centavos ?? 0) }));
}

async function treatmentUsage(db: Db, memberId: string): Promise<Usage[]> {
  const rows = await db
    .select({ startedAt: treatments.startedAt, procedures: treatments.procedures })
    .from(treatments)
    .where(and(eq(treatments.memberId, memberId), ne(treatments.status, 'cancelled')));
  return rows.map(({ startedAt, procedures }) => ({
    date: dayOf(startedAt),
    procedureCodes: procedures.filter(({ status }) => status !== 'cancelled').map(({ code }) => code),
    reimbursedBRL: 0,
  }));
}

export const listUsage = async (db: Db, memberId: string, exceptRequestId?: string) => [
  ...(await requestUsage(db, memberId, exceptRequestId)),
  ...(await treatmentUsage(db, memberId)),
];
