import fs from 'node:fs/promises';
import { readReceipt, type Sender } from '@dental/domain/receipts/read';
import { readPdfText } from '../../platform/files/text/pdfText';

const MAX_PAGES = 3;

/** A scan has no text, or only the scanner's mark, and a PDF with scrambled fonts has text that is no language. */
const COMMON_WORD = /^(?:d[aeo]s?|cpf|cnpj|valor|data)\b/i;
const FEWEST_COMMON_WORDS = 3;

export async function readText({ file, sender }: { file: string; sender: Sender }) {
  const pages = await readPdfText(await fs.readFile(file), MAX_PAGES);
  if (pages === 'needsPassword') return pages;
  const commonWords = pages.flatMap(({ words }) => words).filter(({ text }) => COMMON_WORD.test(text));
  return pages.length && commonWords.length < FEWEST_COMMON_WORDS ? 'needsOcr' : readReceipt(pages, sender);
}
