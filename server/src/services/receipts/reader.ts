import type { Sender } from '@dental/domain/receipts/read';
import { isPdf } from '@dental/domain/rules/attachments';
import { defineWorker } from '../../platform/worker';

// Apart, so that a PDF's text never waits behind photos.
const inTextWorker = defineWorker<typeof import('./receiptText.worker')>(
  'services/receipts/receiptText.worker',
  {
    seconds: 20,
    megabytes: 600,
    idleSeconds: 300,
  },
);
const inPictureWorker = defineWorker<typeof import('./receiptPicture.worker')>(
  'services/receipts/receiptPicture.worker',
  {
    seconds: 60,
    megabytes: 1400,
    idleSeconds: 120,
  },
);

/** What a stored file says: from its text if it has any, and otherwise by OCR. */
export async function readFile(memberId: string, file: string, sender: Sender) {
  const text = isPdf(file) ? await inTextWorker(memberId, 'readText', { file, sender }) : 'needsOcr';
  if (text === 'needsPassword') return { needsPassword: true };
  return text === 'needsOcr' ? inPictureWorker(memberId, 'readPicture', { file, sender }) : text;
}
