import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { problemWords } from '@dental/domain/imports/problems';
import { MAX_IMPORT_BYTES } from '@dental/domain/wire/imports';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { fileFault } from '../faults';
import { notATable } from '../refusals';
import type { Table } from './line';

const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'];
/** Put first, as the detector takes a title such as "BMG" for the start of a bitmap. */
const BLANK_LINES = Buffer.from('\n\n\n\n');
const SEPARATORS = [';', ',', '\t'];
/** Small pieces, so that members' calls are answered between them. */
const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 256 * 1024;

async function* linesOf(file: string, encoding: string, delimiter: string) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
  });
  // An error surfaces in the loop below.
  pipeline(
    createReadStream(file, { highWaterMark: CHUNK_BYTES }),
    iconv.decodeStream(encoding),
    parser,
    () => undefined,
  );
  let row = 0;
  try {
    for await (const cells of parser) yield { row: ++row, cells };
  } catch (error) {
    throw error instanceof CsvError
      ? fileFault(parser.info.records + 1, problemWords('row.openQuote'))
      : error;
  }
}

export async function csvTables(file: string): Promise<Table[]> {
  const { encoding } = chardet.detect(Buffer.concat([BLANK_LINES, await readFile(file)]), {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_BYTES,
  });
  if (!encoding) throw notATable();
  return SEPARATORS.map((separator) => ({
    lines: () => linesOf(file, encoding, separator),
    hasSeparators: true,
  }));
}
