import fs from 'node:fs/promises';
import os from 'node:os';
import type { PrintedPage } from '@dental/domain/receipts/layout';
import { readReceipt, type Sender } from '@dental/domain/receipts/read';
import { isPdf } from '@dental/domain/rules/attachments';
import { recognizePages } from '../../platform/files/text/ocr';

const MAX_PAGES = 2;

// Uploads and the API come first on a busy machine. Only root may raise a priority.
os.setPriority(Math.max(os.getPriority(), 5));

export async function readPicture({ file, sender }: { file: string; sender: Sender }) {
  const pages: PrintedPage[] = [];
  for await (const page of recognizePages(await fs.readFile(file), isPdf(file), MAX_PAGES)) {
    pages.push(page);
    if (readReceipt(pages, sender).amountCentavos) break;
  }
  return readReceipt(pages, sender);
}
