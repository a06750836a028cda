import { createRequire } from 'node:module';
import path from 'node:path';
import type { PrintedPage, Word } from '@dental/domain/receipts/layout';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { cleanPicture, imageOf, isBlank, PICTURE_SIDE_PIXELS } from './cleanPicture';
import { drawPages } from './pdfium';

/** Tesseract's confidence in a word, from 0 to 100. */
const SURE_FROM = 85;
/** The share of words read without doubt. */
const UPSIDE_DOWN_BELOW = 0.25;
/** Tesseract's boxes hug the ink, where a PDF's hold the whole line. */
const LINE_MARGIN = 0.12;

/** Tesseract is sure of what remains when it drops a digit. */
const CLIPPED_DATE = /^\d\/\d\d\//;

// Dust, and what is left of rules and logos.
const SPECK = /^[|_.'“”]+$/;
const DOUBTFUL_SPECK = /^\W*\w?\W*$/;

async function startTesseract() {
  // Left to itself, the library downloads its language and caches it in the working folder.
  const languagePackage = path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/por'));
  const langPath = path.join(languagePackage, '4.0.0_best_int');
  const tesseract = await createWorker('por', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return tesseract;
}

let started: Promise<Worker> | undefined;

async function wordsOn(image: Sharp) {
  const png = await image.toColourspace('b-w').png({ compressionLevel: 0 }).toBuffer();
  const { data } = await (
    await (started ??= startTesseract())
  ).recognize(png, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  return lines.flatMap(({ words, bbox: { y0, y1 } }) => {
    const margin = (y1 - y0) * LINE_MARGIN;
    return words
      .map(({ text, confidence, bbox }) => ({
        text,
        isDoubtful: confidence < SURE_FROM || CLIPPED_DATE.test(text),
        left: bbox.x0,
        top: y0 - margin,
        right: bbox.x1,
        bottom: y1 + margin,
      }))
      .filter(({ text, isDoubtful }) => !(isDoubtful ? DOUBTFUL_SPECK : SPECK).test(text));
  });
}

function legibleShareOf(words: Word[]) {
  const long = words.filter(({ text }) => text.length > 3);
  return long.filter(({ isDoubtful }) => !isDoubtful).length / (long.length || 1);
}

async function recognize(image: Sharp): Promise<PrintedPage> {
  const picture = await cleanPicture(image);
  if (isBlank(picture)) return { words: [], stamps: '' };
  const asItLies = await wordsOn(imageOf(picture));
  const turned =
    legibleShareOf(asItLies) < UPSIDE_DOWN_BELOW ? await wordsOn(imageOf(picture).rotate(180)) : [];
  return { words: legibleShareOf(turned) > legibleShareOf(asItLies) ? turned : asItLies, stamps: '' };
}

/** The words on a photo, or on a scanned PDF's first pages one by one. */
export async function* recognizePages(
  bytes: Uint8Array,
  isPdf: boolean,
  maxPages: number,
): AsyncGenerator<PrintedPage> {
  if (!isPdf) return yield recognize(sharp(bytes));
  for await (const { data, width, height } of drawPages(bytes, maxPages, PICTURE_SIDE_PIXELS))
    yield recognize(sharp(data, { raw: { width, height, channels: 4 } }));
}
