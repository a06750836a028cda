import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import type { FileExtension } from '@dental/domain/rules/attachments';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type FailOnOptions, type Metadata } from 'sharp';
import { brokenFile, emptyFile, imageTooLarge, imageTooLong, wrongKind } from './refusals';

/** A phone's largest photo, and an A4 scan at 600 dpi. A JPEG shrinks as it is decoded, where a PNG cannot. */
const MAX_MEGAPIXELS = { jpeg: 110, png: 40 };
/** Decoding holds hundreds of whole rows, so a strip a million pixels wide would take gigabytes. */
const MAX_SIDE_PIXELS = 20_000;
/** A progressive JPEG or interlaced PNG must be decoded whole, where others stream. */
const MAX_WHOLE_DECODE_MB = 80;
/** Ample for small print, and it bounds the memory that turning a photo upright takes. */
const STORED_MEGAPIXELS = 16;
/** Choosing a palette holds the whole picture several times over. */
const MAX_PALETTE_MEGAPIXELS = 4;
const JPEG_QUALITY = 85;
const JPEG_END_MARK = Buffer.from([0xff, 0xd9]);

/** The format lets other bytes come before a PDF's header. */
const PDF_HEADER_WINDOW = 1024;

// Each upload is read once, so libvips' cache would only hold memory.
sharp.cache(false);

type AcceptedFile = { extension: FileExtension; bytes: Buffer };

function maxMegapixelsOf({ isProgressive, format, channels, depth, chromaSubsampling }: Metadata) {
  if (!isProgressive) return format === 'jpeg' ? MAX_MEGAPIXELS.jpeg : MAX_MEGAPIXELS.png;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return Math.floor(MAX_WHOLE_DECODE_MB / (samplesPerPixel * bytesPerSample));
}

/**
 * Upright, and with no metadata: sharp writes none unless asked, so the location goes with the rest. Some phones write
 * JPEGs that decode with a warning, so by default only errors and truncation count as broken.
 */
async function cleanImage(
  bytes: Buffer,
  extension: 'jpg' | 'png',
  failOn: FailOnOptions = 'error',
): Promise<AcceptedFile> {
  const image = sharp(bytes, { failOn, limitInputPixels: false, autoOrient: true });
  const unreadable = (): never => {
    throw brokenFile();
  };
  const metadata = await image.metadata().catch(unreadable);
  const { autoOrient: size, isPalette } = metadata;
  const megapixels = (size.width * size.height) / 1e6;
  const limit = maxMegapixelsOf(metadata);
  if (megapixels > limit) throw imageTooLarge(limit);
  if (Math.max(size.width, size.height) > MAX_SIDE_PIXELS) throw imageTooLong(MAX_SIDE_PIXELS);
  if (megapixels > STORED_MEGAPIXELS)
    image.resize(Math.ceil(size.width * Math.sqrt(STORED_MEGAPIXELS / megapixels)));
  // Optimised coding would hold the whole picture a second time, to save a few percent.
  const encoded =
    extension === 'jpg'
      ? image.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      : image.png({ palette: isPalette && megapixels <= MAX_PALETTE_MEGAPIXELS });
  return { extension, bytes: await encoded.toBuffer().catch(unreadable) };
}

/** Given its end mark, a JPEG that lacked nothing else decodes cleanly, and one that lacks part of its picture warns. */
const cleanJpeg = (bytes: Buffer) =>
  cleanImage(bytes, 'jpg').catch(() => cleanImage(Buffer.concat([bytes, JPEG_END_MARK]), 'jpg', 'warning'));

let pdfium: Promise<PDFiumLibrary> | undefined;

async function opensAsPdf(bytes: Buffer) {
  const library = await (pdfium ??= PDFiumLibrary.init());
  try {
    const document = await library.loadDocument(bytes);
    const pages = document.getPageCount();
    document.destroy();
    return pages > 0;
  } catch (error) {
    // A trap leaves the decoder's memory in no state to judge the next file.
    if (error instanceof Error && error.name === 'RuntimeError') pdfium = undefined;
    // Whoever has its password or certificate can open it.
    return /password|security/i.test(String(error));
  }
}

/** Kept byte for byte, as a signature needs. */
async function wholePdf(bytes: Buffer): Promise<AcceptedFile> {
  // A signed or linearized PDF has several indexes, and opens without the objects that follow the last one left.
  const lastIndex = Math.max(bytes.lastIndexOf('startxref'), bytes.lastIndexOf('trailer'), 0);
  const isCutShort = /\d\s+\d{1,5}\s+obj\b/.test(bytes.toString('latin1', lastIndex));
  if (isCutShort || !(await opensAsPdf(bytes))) throw brokenFile();
  return { extension: 'pdf', bytes };
}

/** Judges a file by its content; its name and declared type count for nothing. */
async function judge(bytes: Buffer): Promise<AcceptedFile> {
  if (!bytes.length) throw emptyFile();
  const kind = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (kind === 'jpg') return cleanJpeg(bytes);
  if (kind === 'png' || kind === 'apng') return cleanImage(bytes, 'png');
  if (kind === 'pdf' || (!kind && bytes.subarray(0, PDF_HEADER_WINDOW).includes('%PDF-')))
    return wholePdf(bytes);
  throw wrongKind(kind);
}

const digestOf = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

export async function acceptFile(file: string) {
  const received = await fs.readFile(file);
  const { extension, bytes } = await judge(received);
  if (bytes !== received) await fs.writeFile(file, bytes);
  return { extension, size: bytes.length, sha256: digestOf(received), storedSha256: digestOf(bytes) };
}
