import type { ImportKind } from '@dental/domain/wire/imports';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database';
import { glossary } from '../schema/glossary';
import { cardKeyOf, members } from '../schema/members';
import { providers } from '../schema/network';
import { contracts, coverage, plans } from '../schema/plans';
import { treatments } from '../schema/treatments';
import { isAmong } from '../search';
import { listOfNames } from '../tables';

const TABLES = { plans, coverage, contracts, members, providers, treatments, glossary };

export type Stored<Kind extends ImportKind> = (typeof TABLES)[Kind]['$inferSelect'];
export type Fields = Record<string, unknown>;

const tableOf = (kind: ImportKind): PgTable & { id: PgColumn } => TABLES[kind];

export const listRecords = (db: Db, kind: ImportKind, ids: string[]) =>
  db
    .select()
    .from(tableOf(kind))
    .where(isAmong(tableOf(kind).id, ids));

export const lockRecords = (tx: Db, kind: ImportKind, ids: string[]) =>
  listRecords(tx, kind, ids).for('no key update');

export const countRecords = (db: Db, kind: ImportKind) => db.$count(tableOf(kind));

export async function knownIds(db: Db, kind: ImportKind, ids: string[]) {
  const table = tableOf(kind);
  const found = await db.select({ id: table.id }).from(table).where(isAmong(table.id, ids));
  return new Set(found.map(({ id }) => id));
}

function fieldsIn(records: Fields[]) {
  const fields = new Set<string>();
  for (const record of records) for (const field in record) fields.add(field);
  return [...fields];
}

/** The records' `fields` as a table named `given`, sent as one parameter. */
function asRows(kind: ImportKind, fields: string[], records: Fields[]) {
  const columns = getTableColumns(tableOf(kind));
  const typed = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columns[field]?.getSQLType() ?? '')}`,
  );
  return sql`json_to_recordset(${JSON.stringify(records)}::text::json) given(${sql.join(typed, sql`, `)})`;
}

export async function insertRecords(tx: Db, kind: ImportKind, records: Fields[]) {
  if (!records.length) return;
  const fields = fieldsIn(records);
  const names = listOfNames(fields.map(toSnakeCase));
  await tx.execute(
    sql`insert into ${tableOf(kind)} (${names}) select * from ${asRows(kind, fields, records)}`,
  );
}

/** Sets only the columns that one of these locked records changes. */
export async function updateRecords(
  tx: Db,
  kind: ImportKind,
  updates: { stored?: Fields; changes: Fields }[],
) {
  if (!updates.length) return;
  const table = tableOf(kind);
  const fields = fieldsIn(updates.map(({ changes }) => changes));
  const records = updates.map(({ stored, changes }) =>
    Object.fromEntries(
      ['id', ...fields].map((field) => [field, field in changes ? changes[field] : stored?.[field]]),
    ),
  );
  const settings = fields.map(
    (field) => sql`${sql.identifier(toSnakeCase(field))} = given.${sql.identifier(field)}`,
  );
  await tx.execute(sql`
    update ${table} set ${sql.join(settings, sql`, `)}
    from ${asRows(kind, ['id', ...fields], records)} where ${table.id} = given.id`);
}

export const refreshStatistics = (tx: Db, kind: ImportKind) => tx.execute(sql`analyze ${tableOf(kind)}`);

const MEMBER_KEYS = {
  id: members.id,
  cpf: members.cpf,
  holderId: members.holderId,
  cardKey: cardKeyOf(members.cardNumber),
};

export async function membersBy(db: Db, key: keyof typeof MEMBER_KEYS, wanted: string[]) {
  if (!wanted.length) return [];
  const { id, cpf, name, cardNumber, role, holderId, contractId, endedOn } = members;
  return db
    .select({ id, cpf, name, cardNumber, role, holderId, contractId, endedOn })
    .from(members)
    .where(isAmong(MEMBER_KEYS[key], wanted));
}

export async function groupContractsAmong(db: Db, ids: string[]) {
  const isWanted = and(isAmong(contracts.id, ids), eq(contracts.segment, 'group'));
  return (await db.select({ id: contracts.id }).from(contracts).where(isWanted)).map(({ id }) => id);
}

export const coverageAmong = (db: Db, planIds: string[], procedureCodes: string[]) =>
  db
    .select({ id: coverage.id, planId: coverage.planId, procedureCode: coverage.procedureCode })
    .from(coverage)
    .where(and(isAmong(coverage.planId, planIds), isAmong(coverage.procedureCode, procedureCodes)));
