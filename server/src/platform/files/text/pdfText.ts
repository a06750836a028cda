import type { PrintedPage, Word } from '@dental/domain/receipts/layout';
import { lettersOf, type Letter } from './pdfium';

const MAX_SLANT_DEGREES = 10;

/** The letter as it lies once the page is turned back by so many degrees. */
function turned({ text, left, top, right, bottom }: Letter, degrees: number): Word {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const xs = [left * cos + top * sin, right * cos + bottom * sin];
  const ys = [top * cos - left * sin, bottom * cos - right * sin];
  return {
    text,
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

function continues(word: Word, letter: Word) {
  const height = word.bottom - word.top;
  const gap = letter.left - word.right;
  return Math.abs(letter.bottom - word.bottom) < height / 2 && gap < height / 4 && gap > -height;
}

/** The direction of most letters is the page's. Letters at another angle are a stamp across it. */
export function pageOf(letters: Letter[]): PrintedPage {
  const directions = letters.filter(({ text }) => text.trim()).map(({ degrees }) => degrees);
  const direction = directions.sort((one, other) => one - other)[directions.length >> 1] ?? 0;
  const page: PrintedPage = { words: [], stamps: '' };
  let word: Word | undefined;
  let previous: Word | undefined;
  for (const drawn of letters) {
    const letter = turned(drawn, direction);
    // Each letter of a ligature, as in "fiscal", has its own width but the ligature's left edge.
    if (word && letter.left === previous?.left && letter.top === previous.top)
      letter.right += word.right - letter.left;
    previous = letter;
    if (!drawn.text.trim()) word = undefined;
    else if (Math.abs(drawn.degrees - direction) % 360 > MAX_SLANT_DEGREES) page.stamps += drawn.text;
    else if (word && continues(word, letter))
      Object.assign(word, { text: word.text + letter.text, right: letter.right });
    else page.words.push((word = letter));
  }
  return page;
}

export async function readPdfText(pdf: Uint8Array, maxPages: number) {
  const pages = await lettersOf(pdf, maxPages);
  return pages === 'needsPassword' ? pages : pages.map(pageOf);
}
