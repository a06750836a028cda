import path from 'node:path';
import { notATable } from '../refusals';
import type { Line, Sheet } from './line';
import { columnOf, MAX_COLUMNS, mergeFiller, readMerges } from './merges';
import { numberWriter, plainNumber } from './numbers';
import { elementsOf, MAX_HELD_BYTES, openXmlParts, type Element, type XmlParts } from './xmlParts';

// Ready-made readers misread some cells as blanks, or hold a whole sheet in memory. docs/imports.md compares them.

const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '22'];

type Part = ReturnType<XmlParts>;

type Workbook = {
  sharedText: (index: number) => string;
  numberWriters: ((value: number) => string)[];
  /** Its writer computes no formulas, and saves 0 for each. */
  isUncalculated: boolean;
};

async function elementsNamed(part: Part, ...names: string[]) {
  const found: Element[] = [];
  for await (const elements of elementsOf(part))
    found.push(...elements.filter(({ name }) => names.includes(name)));
  return found;
}

/** The parts that one part links to. Writers are free to name them. */
async function linksOf(parts: XmlParts, from: string) {
  const { dir, base } = path.posix.parse(`/${from}`);
  const inFolder = (target = '') => path.posix.resolve(dir, target.replaceAll('\\', '/')).slice(1);
  const links = await elementsNamed(parts(inFolder(`_rels/${base}.rels`)), 'Relationship');
  return links.map(({ attributes: { Id, Type, Target } }) => ({
    id: Id,
    type: Type?.split('/').pop(),
    name: inFolder(Target),
  }));
}

/** `rPh` is a pronunciation guide, and no part of the text. */
const isShownText = ({ name, parent }: Element) => name === 't' && parent !== 'rPh';

const unescaped = (text: string) =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Excel lists every cell's text here. End to end in one block, it takes a third of the memory. */
async function readSharedTexts(part: Part | undefined) {
  const block = Buffer.alloc(MAX_HELD_BYTES);
  const starts = [0];
  let size = 0;
  for await (const elements of part ? elementsOf(part) : []) {
    for (const element of elements) {
      if (isShownText(element)) size += block.write(element.text, size);
      if (element.name === 'si') starts.push(size);
    }
  }
  return (index: number) => {
    if (starts[index + 1] === undefined) throw notATable();
    return block.toString('utf8', starts[index], starts[index + 1]);
  };
}

/** Each cell style's number format. */
async function readFormats(part: Part | undefined) {
  const elements = part ? await elementsNamed(part, 'numFmt', 'xf') : [];
  const under = (list: string) =>
    elements.filter(({ parent }) => parent === list).map((one) => one.attributes);
  const codes = new Map([
    ...BUILT_IN_DATE_FORMATS.map((id) => [id, 'dd/mm/yyyy'] as const),
    ...under('numFmts').map(({ numFmtId, formatCode }) => [numFmtId, formatCode] as const),
  ]);
  return under('cellXfs').map(({ numFmtId }) => codes.get(numFmtId) ?? '');
}

function cellText(
  { t: type = 'n', s: style = '0' }: Element['attributes'],
  value: string,
  workbook: Workbook,
) {
  if (!value.trim()) return '';
  if (type === 's') return unescaped(workbook.sharedText(Number(value)));
  if (type === 'n') return (workbook.numberWriters[Number(style)] ?? plainNumber)(Number(value));
  // The copy frees the chunk of XML that the text was cut from.
  return Buffer.from(unescaped(value)).toString();
}

/** Only a formula for text can rightly give nothing. */
const isResult = ({ t: type }: Element['attributes'], value: string | undefined, workbook: Workbook) =>
  value ? !(value === '0' && workbook.isUncalculated) : value === '' && type === 'str';

async function* linesOf(
  sheet: Part,
  workbook: Workbook,
  fillMerged: (line: Line) => void,
): AsyncGenerator<Line> {
  let line: Line = { row: 0, cells: [] };
  let value: string | undefined;
  let isFormula = false;
  for await (const elements of elementsOf(sheet)) {
    for (const element of elements) {
      const { name, attributes } = element;
      if (name === 'v' || isShownText(element)) value = (value ?? '') + element.text;
      if (name === 'f') isFormula = true;
      if (name === 'c') {
        const column = attributes.r ? columnOf(attributes.r) : line.cells.length;
        if (isFormula && !isResult(attributes, value, workbook))
          (line.flaws ??= {})[column] = 'cell.noResult';
        if (column < MAX_COLUMNS) line.cells[column] = cellText(attributes, value ?? '', workbook);
        [value, isFormula] = [undefined, false];
      }
      if (name === 'row') {
        line.row = Number(attributes.r) || line.row + 1;
        fillMerged(line);
        yield { ...line, cells: Array.from(line.cells, (cell = '') => cell) };
        line = { row: line.row, cells: [] };
      }
    }
  }
}

export async function xlsxSheets(file: string): Promise<Sheet[]> {
  const parts = await openXmlParts(file);
  const main = (await linksOf(parts, '')).find(({ type }) => type === 'officeDocument');
  if (!main) throw notATable();
  const about = await elementsNamed(parts(main.name), 'sheet', 'workbookPr', 'calcPr');
  const links = await linksOf(parts, main.name);
  const linked = (wanted: string) =>
    links.filter(({ type }) => type === wanted).map(({ name }) => parts(name))[0];
  const isSet = (option: string) =>
    about.some(({ attributes }) => ['1', 'true'].includes(attributes[option] ?? ''));

  const dayZero = Date.parse(isSet('date1904') ? '1904-01-01' : '1899-12-30');
  const workbook = {
    sharedText: await readSharedTexts(linked('sharedStrings')),
    numberWriters: (await readFormats(linked('styles'))).map((format) => numberWriter(format, dayZero)),
    isUncalculated: isSet('fullCalcOnLoad'),
  };

  const sheets: Sheet[] = [];
  for (const { attributes } of about.filter(({ name }) => name === 'sheet')) {
    const { name = '', state = 'visible' } = attributes;
    const [, linkId] = Object.entries(attributes).find(([attribute]) => attribute.endsWith(':id')) ?? [];
    const part = links.find(({ id }) => id === linkId)?.name ?? '';
    const merges = await readMerges(parts(part));
    const table = { lines: () => linesOf(parts(part), workbook, mergeFiller(merges)) };
    sheets.push({ name, tables: state === 'visible' ? [table] : [] });
  }
  if (!sheets.length) throw notATable();
  return sheets;
}
