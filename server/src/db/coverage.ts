import type { Coverage } from '@dental/domain/wire/coverage';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, type Db } from './database';
import { reaisOrNull } from './members';
import { coverage } from './schema/plans';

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
