import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { csvTables } from '../../src/imports/reading/csv';

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['windows-1252', false],
  ['utf-16le', true],
  ['utf-16be', true],
  ['utf-16le', false],
])('a file in %s (BOM: %s) reads as typed', async (encoding, addBOM) => {
  const [table] = csvTables(iconv.encode('id;nome\r\nP1;Proteção São João\r\n', encoding, { addBOM }));
  const rows = [];
  for await (const { cells } of table.lines()) rows.push(cells.join('|'));
  expect(rows).toEqual(['id|nome', 'P1|Proteção São João']);
});

test.each(['utf-8', 'windows-1252'])(
  'in %s, an accent after a long run of ASCII counts',
  async (encoding) => {
    const [table] = csvTables(iconv.encode(`${`P1;${'a'.repeat(999)}\n`.repeat(300)}P2;Sé`, encoding));
    let last;
    for await (const { cells } of table.lines()) last = cells;
    expect(last).toEqual(['P2', 'Sé']);
  },
);
