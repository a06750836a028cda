import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { csvTables } from '../../src/imports/reading/csv';
import { inScratchFolder } from '../../src/platform/scratch';

const rowsIn = (bytes) =>
  inScratchFolder(os.tmpdir(), async (folder) => {
    const file = path.join(folder, 'table.csv');
    await fs.writeFile(file, bytes);
    const [table] = await csvTables(file);
    const rows = [];
    for await (const { cells } of table.lines()) rows.push(cells.join('|'));
    return rows;
  });

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['windows-1252', false],
  ['utf-16le', true],
  ['utf-16be', true],
  ['utf-16le', false],
])('a file in %s (BOM: %s) reads as typed, however late its first accent', async (encoding, addBOM) => {
  for (const padding of [0, 300]) {
    const text = `id;nome\r\n${`P0;${'a'.repeat(999)}\r\n`.repeat(padding)}P1;Proteção São João\r\n`;
    const rows = await rowsIn(iconv.encode(text, encoding, { addBOM }));
    expect([rows[0], rows.at(-1)]).toEqual(['id|nome', 'P1|Proteção São João']);
  }
});
