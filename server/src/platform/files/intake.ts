import type { FileExtension } from '@dental/domain/rules/attachments';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Metadata } from 'sharp';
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

/** Upright, and with no metadata: sharp writes none unless asked, so the location goes with the rest. */
async function cleanImage(bytes: Buffer, extension: 'jpg' | 'png'): Promise<AcceptedFile> {
  // Some phones write JPEGs that decode with a warning; only errors and truncation count as broken.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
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

/** Kept byte for byte, as a signature needs. One that was cut short has no end mark after its last object. */
function wholePdf(bytes: Buffer): AcceptedFile {
  const end = bytes.lastIndexOf('%%EOF');
  if (end < 0 || bytes.includes(' obj', end)) throw brokenFile();
  return { extension: 'pdf', bytes };
}

/** Judges a file by its content; its name and declared type count for nothing. */
export async function acceptFile(bytes: Buffer): Promise<AcceptedFile> {
  if (!bytes.length) throw emptyFile();
  const kind = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (kind === 'jpg') return cleanImage(bytes, 'jpg');
  if (kind === 'png' || kind === 'apng') return cleanImage(bytes, 'png');
  if (kind === 'pdf' || (!kind && bytes.subarray(0, PDF_HEADER_WINDOW).includes('%PDF-')))
    return wholePdf(bytes);
  throw wrongKind(kind);
}
