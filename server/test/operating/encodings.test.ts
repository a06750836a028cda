import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { csvTables } from '../../src/imports/reading/csv';

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['windows-1252', false],
  ['utf-16le', true],
  ['utf-16be', true],
])('a file in %s (BOM: %s) reads as typed', async (encoding, addBOM) => {
  const [table] = csvTables(iconv.encode('id;nome\r\nP1;Proteção São João\r\n', encoding, { addBOM }));
  const rows = [];
  for await (const { cells } of table.lines()) rows.push(cells.join('|'));
  expect(rows).toEqual(['id|nome', 'P1|Proteção São João']);
});
