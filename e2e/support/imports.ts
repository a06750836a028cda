import { PROCEDURES } from '@dental/domain/procedures/catalogue';
import type { Page } from '@dental/domain/wire/common';
import type { Coverage } from '@dental/domain/wire/coverage';
import type { ImportKind } from '@dental/domain/wire/imports';
import type { ApiClient } from './api';

/** The first row's fields are the file's columns. */
export function importRows(admin: ApiClient, kind: ImportKind, rows: object[]) {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)];
  const csv = lines.map((cells) => `${cells.map((cell) => `"${cell ?? ''}"`).join()}\n`).join('');
  return admin.upload(
    { name: `${kind}.csv`, mimeType: 'text/csv', buffer: Buffer.from(csv) },
    `/staff/imports/${kind}`,
  );
}

/** Brings a member's plan to a real one's size: the whole dental TUSS table. Gives the rows that it adds. */
export async function coverWholeTable(admin: ApiClient, member: ApiClient, memberId: string) {
  const { items }: Page<Coverage> = await member.get(`/members/${memberId}/coverage`);
  const missing = PROCEDURES.filter(({ code }) => !items.some((item) => item.procedureCode === code));
  const rows = missing.map(({ code, names }, index) => ({
    ...items[index % items.length],
    id: `whole-table-${code}`,
    procedureCode: code,
    // About as long as an official name.
    name: `${names.pt} (${names.en})`,
  }));
  await importRows(admin, 'coverage', rows);
  return rows;
}
