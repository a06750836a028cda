import type { Treatment } from '@dental/domain/wire/treatments';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from './database';
import { PAGE_LIMIT, readCursor, textKey, toPage } from './paging';
import { members } from './schema/members';
import { providers } from './schema/network';
import { contracts } from './schema/plans';
import { treatments } from './schema/treatments';
import { inScope, type Scope } from './visibility';

const procedureNames = sql<Record<string, string> | null>`(
  select jsonb_object_agg(procedure_code, coverage.name) from coverage
  where plan_id = ${contracts.planId}
    and procedure_code = any(array(select jsonb_array_elements(${treatments.procedures}) ->> 'code'))
)`;

async function selectTreatments(db: Db, scope: Scope, filter: SQL | undefined): Promise<Treatment[]> {
  const rows = await db
    .select({ ...getTableColumns(treatments), providerName: providers.name, procedureNames })
    .from(treatments)
    .innerJoin(providers, eq(providers.id, treatments.providerId))
    .innerJoin(members, eq(members.id, treatments.memberId))
    .innerJoin(contracts, eq(contracts.id, members.contractId))
    .where(and(filter, inScope(scope, treatments.memberId)))
    .orderBy(desc(treatments.startedAt), desc(treatments.id))
    .limit(PAGE_LIMIT);
  return rows.map((row) => {
    const names = new Map(Object.entries(row.procedureNames ?? {}));
    return {
      ...row,
      procedures: row.procedures.map((done) => ({ ...done, name: names.get(done.code) ?? null })),
    };
  });
}

export const findTreatment = async (db: Db, scope: Scope, id: string) =>
  (await selectTreatments(db, scope, eq(treatments.id, id)))[0];

export async function listTreatments(db: Db, scope: Scope, memberId: string, cursor: string | undefined) {
  const before = readCursor(cursor, z.tuple([z.iso.datetime(), textKey]));
  const older = before && sql`(${treatments.startedAt}, ${treatments.id}) < (${before[0]}, ${before[1]})`;
  const rows = await selectTreatments(db, scope, and(eq(treatments.memberId, memberId), older));
  return toPage(
    rows,
    (row) => [row.startedAt, row.id],
    (row) => row,
  );
}

export const lockTreatment = async (tx: Db, id: string) =>
  (await tx.select().from(treatments).where(eq(treatments.id, id)).for('no key update'))[0];

export async function updateTreatment(tx: Db, id: string, changes: Partial<typeof treatments.$inferInsert>) {
  await tx.update(treatments).set(changes).where(eq(treatments.id, id));
}

export async function hasCompletedTreatment(db: Db, memberId: string, providerId: string) {
  const completed = and(
    eq(treatments.memberId, memberId),
    eq(treatments.providerId, providerId),
    eq(treatments.status, 'completed'),
  );
  return (await db.$count(treatments, completed)) > 0;
}
