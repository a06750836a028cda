import { isDeepStrictEqual } from 'node:util';
import type { FieldFate } from '@dental/domain/text/imports';
import type { Fields } from '../db/imports/records';
import type { Change, Loader, Pair, Run } from './loaders/loader';
import type { Row } from './reading/rows.worker';

export function pairUp(rows: Row[], records: Fields[]): Pair[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  return rows.map((row) => ({ ...row, stored: byId.get(row.values.id) }));
}

function pick(fields: Fields, isWanted: (value: unknown, field: string) => boolean) {
  const picked: Fields = {};
  for (const field in fields) if (isWanted(fields[field], field)) picked[field] = fields[field];
  return picked;
}

const differ = (one: unknown, other: unknown) => one !== other && !isDeepStrictEqual(one, other);

/** What a row does to its record. */
export function changeOf(loader: Loader, pair: Pair, run: Run): Change {
  const { values, stored } = pair;
  const own = (stored && loader.ownFields?.(stored)) ?? [];
  const heeded = pick(values, (value, field) => (value !== null || run.clearBlanks) && !own.includes(field));
  const changes = pick(
    loader.toRecord(heeded, stored, run),
    (value, field) => value !== undefined && (!stored || differ(value, stored[field])),
  );
  return { ...pair, changes };
}

export const isChange = ({ changes }: Change) => Object.keys(changes).length > 0;

const isEmpty = (value: unknown) => value === null || (Array.isArray(value) && !value.length);

/** Each field in which a row and its stored record differ, with what becomes of it. */
export function* fatesOf(loader: Loader, change: Change, run: Run): Generator<[field: string, FieldFate]> {
  const { values, stored, changes } = change;
  if (!stored) return;
  for (const field in changes) yield [field, isEmpty(changes[field]) ? 'cleared' : 'changed'];
  const withClearing = changeOf(loader, change, { ...run, clearBlanks: true }).changes;
  for (const field in withClearing)
    if (isEmpty(withClearing[field]) && !(field in changes)) yield [field, 'blank'];
  for (const field of loader.ownFields?.(stored) ?? [])
    if (values[field] !== undefined && values[field] !== stored[field]) yield [field, 'own'];
}
