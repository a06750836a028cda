import type { Treatment } from '@dental/domain/wire/treatments';
import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from './database';
import { shownName } from './members';
import { END_OF_TIME, instantKey, PAGE_LIMIT, readCursor, textKey, toPage } from './paging';
import { members } from './schema/members';
import { providers } from './schema/network';
import { contracts } from './schema/plans';
import { treatments } from './schema/treatments';
import { inScope, preparedInScope, seenBy, type Scope } from './visibility';

const procedureNames = sql<Record<string, string> | null>`(
  select jsonb_object_agg(procedure_code, coverage.name) from coverage
  where plan_id = ${contracts.planId}
    and procedure_code = any(array(select jsonb_array_elements(${treatments.procedures}) ->> 'code'))
)`;

const selectTreatments = (db: Db, filter: SQL | undefined) =>
  db
    .select({ ...getTableColumns(treatments), providerName: providers.name, procedureNames })
    .from(treatments)
    .innerJoin(providers, eq(providers.id, treatments.providerId))
    .innerJoin(members, eq(members.id, treatments.memberId))
    .innerJoin(contracts, eq(contracts.id, members.contractId))
    .where(filter)
    .orderBy(desc(treatments.startedAt), desc(treatments.id))
    .limit(PAGE_LIMIT);

/** Every change of status adds a step, whether an agent or an import makes it. */
export const versionOf = ({ history }: Pick<Treatment, 'history'>) => history.length;

function toTreatment(row: Awaited<ReturnType<typeof selectTreatments>>[number]): Treatment {
  const names = new Map(Object.entries(row.procedureNames ?? {}));
  return {
    ...row,
    version: versionOf(row),
    procedures: row.procedures.map((done) => ({ ...done, name: names.get(done.code) ?? null })),
  };
}

export const findTreatment = async (db: Db, scope: Scope, id: string) =>
  (await selectTreatments(db, and(eq(treatments.id, id), inScope(scope, treatments.memberId)))).map(
    toTreatment,
  )[0];

const { placeholder } = sql;

const selectHistory = preparedInScope('treatments', (db, visible) =>
  selectTreatments(
    db,
    and(
      eq(treatments.memberId, placeholder('memberId')),
      visible(placeholder('memberId')),
      sql`(${treatments.startedAt}, ${treatments.id}) < (${placeholder('startedAt')}, ${placeholder('id')})`,
    ),
  ),
);

export async function listTreatments(db: Db, scope: Scope, memberId: string, cursor: string | undefined) {
  const [startedAt, id] = readCursor(cursor, z.tuple([instantKey, textKey])) ?? [END_OF_TIME, ''];
  const rows = await selectHistory(db, scope, { memberId, startedAt, id });
  return toPage(rows, (row) => [row.startedAt, row.id], toTreatment);
}

export const lockTreatment = async (tx: Db, id: string) =>
  (await tx.select().from(treatments).where(eq(treatments.id, id)).for('no key update'))[0];

export async function updateTreatment(tx: Db, id: string, changes: Partial<typeof treatments.$inferInsert>) {
  await tx.update(treatments).set(changes).where(eq(treatments.id, id));
}

/** The patient of each treatment completed with a provider, among those whom the viewer sees. */
export const familyTreatedBy = (db: Db, viewer: string, providerId: string) =>
  db
    .select({ id: members.id, name: shownName(members) })
    .from(members)
    .innerJoin(treatments, eq(treatments.memberId, members.id))
    .where(
      and(
        or(eq(members.id, viewer), eq(members.holderId, viewer)),
        seenBy(viewer, members.id),
        eq(treatments.providerId, providerId),
        eq(treatments.status, 'completed'),
      ),
    )
    .orderBy(desc(treatments.updatedAt));
