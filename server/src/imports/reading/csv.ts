import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { MAX_IMPORT_BYTES } from '@dental/domain/wire/imports';
import { parse, type Parser } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { notATable, webPage } from '../refusals';
import type { Line, Sheet } from './line';

const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'];
/** Put first, as the detector takes a title such as "BMG" for the start of a bitmap. */
const BLANK_LINES = 4;
const SEPARATORS = [';', ',', '\t', '|'];
const MAX_ROW_BYTES = 256 * 1024;

function* piecesOf(text: string) {
  for (const [piece] of text.matchAll(/.{1,16384}/gsu)) yield piece;
}

/**
 * The text in pieces. A quote that opens a cell and has no partner at a cell's end is part of the cell. The parser would
 * let it swallow every row up to the next quote, so such a cell is quoted properly here.
 */
function* withStrayQuotesEscaped(text: string, separator: string) {
  const ends = `${separator}\\r\\n`;
  const quotedOrStray = `"(?<=(?:^|[${ends}]) *")(?:[^"]*(?:""[^"]*)*"(?<padding> *)(?![^${ends}])|[^${ends}]*)`;
  let done = 0;
  for (const { 0: cell, index, groups } of text.matchAll(new RegExp(quotedOrStray, 'g'))) {
    const padding = groups?.padding;
    if (padding === '' && index - done < MAX_ROW_BYTES) continue;
    yield* piecesOf(text.slice(done, index));
    done = index + cell.length;
    // A quote left open at the very end is a file cut short, for the parser to refuse.
    const isStray = padding === undefined && (done < text.length || cell.includes('"', 1));
    yield isStray ? `"${cell.replaceAll('"', '""')}"` : cell.trimEnd();
  }
  yield* piecesOf(text.slice(done));
}

async function* linesOf(text: string, separator: string): AsyncGenerator<Line> {
  const parser: Parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: separator !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    // A thrown error would take with it the rows that wait to be read, the header among them.
    skip_records_with_error: true,
    on_skip: () => void parser.push([]),
  });
  pipeline(withStrayQuotesEscaped(text, separator), parser, () => undefined);
  let row = 0;
  for await (const cells of parser) {
    if (!cells.length) return yield { row: row + 1, cells, problem: 'row.openQuote' };
    yield { row: ++row, cells };
  }
}

async function readAfterBlankLines(file: string) {
  const handle = await open(file);
  const bytes = Buffer.alloc(BLANK_LINES + (await handle.stat()).size, '\n');
  await handle.read(bytes, BLANK_LINES).finally(() => handle.close());
  return bytes;
}

export async function csvSheets(file: string): Promise<Sheet[]> {
  const bytes = await readAfterBlankLines(file);
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: MAX_IMPORT_BYTES });
  if (!encoding) throw notATable();
  const text = iconv.decode(bytes.subarray(BLANK_LINES), encoding);
  if (/^\s*(?:<|MIME-Version)/i.test(text) && /<(?:\w+:)?(?:html|table)\b/i.test(text)) throw webPage();
  const tables = SEPARATORS.map((separator) => ({
    lines: () => linesOf(text, separator),
    text: { separator, lastCharacter: text.slice(-1) },
  }));
  return [{ name: '', tables }];
}
