import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import type { SentFile } from './api';

type PhotoOptions = { width?: number; height?: number; grain?: number; quality?: number };

/** A receipt on grainy paper, never the same twice. The grain is what makes a camera's files large. */
export async function receiptPhoto(name: string, options: PhotoOptions = {}): Promise<SentFile> {
  // The server reads each photo, in a time that grows with its breadth and its words: a small one is a blank slip.
  const { width = 100, height = 400, grain = 4, quality = 80 } = options;
  const lines = Array.from(
    { length: Math.min(14, Math.floor(height / 500) * 2) },
    (_, line) =>
      `<text x="24" y="${48 + line * 24}" font-size="11">RECIBO FICTICIO ${randomInt(1e9)} ${line}</text>`,
  );
  const print = `<svg width="${width}" height="${height}" viewBox="0 0 300 400">${lines.join('')}</svg>`;
  const noise = { type: 'gaussian', mean: 200, sigma: grain } as const;
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'white', noise } })
    .composite([{ input: Buffer.from(print) }])
    .jpeg({ quality })
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** As a 12-megapixel camera saves it: about 5 MB. */
export const cameraPhoto = (name: string) =>
  receiptPhoto(name, { width: 3000, height: 4000, grain: 12, quality: 92 });

export const smallPdf = (name: string): SentFile => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(
    [
      '%PDF-1.4',
      '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
      '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
      '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200]>> endobj',
      `% ${name}`,
      'trailer <</Root 1 0 R>>',
      '%%EOF\n',
    ].join('\n'),
  ),
});
