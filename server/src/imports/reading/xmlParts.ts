import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { SaxesParser } from 'saxes';
import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';
import { Refusal } from '../../platform/refusal';
import { notATable, workbookTooBig } from '../refusals';

const MB = 1024 * 1024;
const MAX_PARTS = 2000;
const MAX_SHEET_BYTES = 300 * MB;
/** Every part but a sheet is held in memory. */
export const MAX_HELD_BYTES = 64 * MB;
/** Real sheets pack about 10 to 1. */
const MAX_PACKING_RATIO = 100;
const MAX_BYTES_BETWEEN_TAGS = MB;
const MAX_DEPTH = 50;
const HOLD_TEXT = ['t', 'v'];

/** An element as it closes, with its own text. Names carry no namespace prefix. */
export type Element = { name: string; parent?: string; attributes: Record<string, string>; text: string };

const openZip = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer);

const asRefusal = (error: unknown) => (error instanceof Refusal ? error : notATable());

/** yauzl stops a part that unpacks past its declared size, so that size can be trusted. */
function isTooBig({ fileName, uncompressedSize: size, compressedSize }: Entry) {
  const limit = fileName.includes('worksheets/') ? MAX_SHEET_BYTES : MAX_HELD_BYTES;
  return size > limit || size > 10 * MB + compressedSize * MAX_PACKING_RATIO;
}

async function* textOf(zip: ZipFile, entry: Entry | undefined): AsyncGenerator<string> {
  if (!entry) throw notATable();
  try {
    yield* (await promisify(zip.openReadStream.bind(zip))(entry)).setEncoding('utf8');
  } catch {
    throw notATable();
  }
}

/** Gives a few elements at a time, and holds no more of the part than those. */
export async function* elementsOf(part: AsyncIterable<string>) {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const open: Element[] = [];
  const closed: Element[] = [];
  parser.on('opentag', ({ name, attributes }) => {
    const element = {
      name: name.slice(name.indexOf(':') + 1),
      parent: open.at(-1)?.name,
      attributes,
      text: '',
    };
    if (open.push(element) > MAX_DEPTH) throw notATable();
  });
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element && HOLD_TEXT.includes(element.name)) element.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => closed.push(...open.splice(-1)));

  try {
    let unbroken = 0;
    for await (const text of part) {
      parser.write(text);
      unbroken = closed.length ? 0 : unbroken + text.length;
      if (unbroken > MAX_BYTES_BETWEEN_TAGS) throw workbookTooBig();
      yield closed.splice(0);
    }
    parser.close();
  } catch (error) {
    throw asRefusal(error);
  }
}

/** Gives a reader of the text of a zip's parts, by name. */
export async function openXmlParts(file: string) {
  const packed = await readFile(file);
  const entries = new Map<string, Entry>();
  try {
    const zip = await openZip(packed, { lazyEntries: true });
    if (zip.entryCount > MAX_PARTS) throw workbookTooBig();
    await new Promise((resolve, reject) => {
      zip.on('entry', (entry: Entry) => entries.set(entry.fileName.toLowerCase(), entry) && zip.readEntry());
      zip.on('end', resolve).on('error', reject).readEntry();
    });
    if ([...entries.values()].some(isTooBig)) throw workbookTooBig();
    return (name: string) => textOf(zip, entries.get(name.toLowerCase()));
  } catch (error) {
    throw asRefusal(error);
  }
}

export type XmlParts = Awaited<ReturnType<typeof openXmlParts>>;
