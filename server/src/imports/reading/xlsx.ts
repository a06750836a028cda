import path from 'node:path';
import { notATable } from '../refusals';
import type { Line, Table } from './line';
import { MAX_HELD_BYTES, openXmlParts, type Element, type XmlParts } from './xmlParts';

// Ready-made readers hold a whole sheet in memory, and read `#N/A` as a blank, which here would erase data.

const MAX_COLUMNS = 500;
const MAX_SHEETS = 20;
const DAY_SECONDS = 86_400;
const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];

/** A spreadsheet keeps 15 digits of a number, and makes up the rest. */
const KEPT_DIGITS = 15;

type Workbook = { sharedText: (index: number) => string; formats: string[]; dayZero: number };

async function elementsNamed(parts: XmlParts, part: string, ...names: string[]) {
  const found: Element[] = [];
  for await (const elements of parts(part))
    found.push(...elements.filter(({ name }) => names.includes(name)));
  return found;
}

/** `rPh` is a pronunciation guide, and no part of the text. */
const isShownText = ({ name, parent }: Element) => name === 't' && parent !== 'rPh';

const unescaped = (text: string) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Excel lists every cell's text here. End to end in one block, it takes a third of the memory. */
async function readSharedTexts(parts: XmlParts) {
  const block = Buffer.alloc(MAX_HELD_BYTES);
  const starts = [0];
  let size = 0;
  for await (const elements of parts('xl/sharedStrings.xml')) {
    for (const element of elements) {
      if (isShownText(element)) size += block.write(element.text, size);
      if (element.name === 'si') starts.push(size);
    }
  }
  return (index: number) => block.toString('utf8', starts[index] ?? size, starts[index + 1] ?? size);
}

/** Each cell style's number format, without its literal text. */
async function readFormats(parts: XmlParts) {
  const elements = await elementsNamed(parts, 'xl/styles.xml', 'numFmt', 'xf');
  const under = (list: string) =>
    elements.filter(({ parent }) => parent === list).map((one) => one.attributes);
  const codes = new Map([
    ...BUILT_IN_DATE_FORMATS.map((id) => [id, 'dd/mm/yyyy'] as const),
    ...under('numFmts').map(({ numFmtId, formatCode }) => [numFmtId, formatCode] as const),
  ]);
  return under('cellXfs').map(({ numFmtId }) => codes.get(numFmtId)?.replace(/".*?"|\[.*?\]|\\./g, '') ?? '');
}

/** As a Brazilian CSV would hold it. With a decimal comma, `1,234` is never taken for a thousand. */
function numberText(value: number, format: string, { dayZero }: Workbook) {
  if (/[dy]/i.test(format)) {
    const at = new Date(dayZero + Math.round(value * DAY_SECONDS) * 1000);
    if (!Number.isNaN(at.getTime())) return at.toISOString().slice(0, 19).replace('T00:00:00', '');
  }
  if (Math.abs(value) >= 10 ** KEPT_DIGITS) return value.toExponential(2).toUpperCase();
  const text = String(Number(value.toPrecision(KEPT_DIGITS))).replace('.', ',');
  return /^0+$/.test(format) ? text.padStart(format.length, '0') : text;
}

function cellText(
  { t: type = 'n', s: style = '0' }: Element['attributes'],
  value: string,
  workbook: Workbook,
) {
  if (value === '') return '';
  if (type === 's') return unescaped(workbook.sharedText(Number(value)));
  if (type === 'n') return numberText(Number(value), workbook.formats[Number(style)] ?? '', workbook);
  // The copy frees the chunk of XML that the text was cut from.
  return Buffer.from(unescaped(value)).toString();
}

/** `AB12` is in column 27, counting from 0. */
const columnOf = (address: string) =>
  [...address.replace(/\d/g, '')].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;

async function* linesOf(parts: XmlParts, sheet: string, workbook: Workbook): AsyncGenerator<Line> {
  let row = 0;
  let cells: string[] = [];
  let value = '';
  for await (const elements of parts(sheet)) {
    for (const element of elements) {
      const { name, attributes } = element;
      if (name === 'v' || isShownText(element)) value += element.text;
      if (name === 'c') {
        const column = attributes.r ? columnOf(attributes.r) : cells.length;
        if (column < MAX_COLUMNS) cells[column] = cellText(attributes, value, workbook);
        value = '';
      }
      if (name === 'row') {
        row = Number(attributes.r) || row + 1;
        yield { row, cells: Array.from(cells, (cell = '') => cell) };
        cells = [];
      }
    }
  }
}

/** The workbook's visible sheets, in order. */
export async function xlsxTables(file: string): Promise<Table[]> {
  const parts = await openXmlParts(file);
  const about = await elementsNamed(parts, 'xl/workbook.xml', 'sheet', 'workbookPr');
  const links = await elementsNamed(parts, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const sheets = about
    .filter(({ name, attributes }) => name === 'sheet' && (attributes.state ?? 'visible') === 'visible')
    .slice(0, MAX_SHEETS)
    .flatMap(
      ({ attributes }) =>
        links.find((link) => link.attributes.Id === attributes['r:id'])?.attributes.Target ?? [],
    );
  if (!sheets.length) throw notATable();

  const isFrom1904 = about.some(({ attributes }) => ['1', 'true'].includes(attributes.date1904 ?? ''));
  const workbook = {
    sharedText: await readSharedTexts(parts),
    formats: await readFormats(parts),
    dayZero: Date.parse(isFrom1904 ? '1904-01-01' : '1899-12-30'),
  };
  return sheets.map((target) => ({
    lines: () => linesOf(parts, path.posix.resolve('/xl', target).slice(1), workbook),
    hasSeparators: false,
  }));
}
