import type { FileExtension } from '@dental/domain/rules/attachments';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { brokenFile, emptyFile, imageTooLarge, wrongKind } from '../../text/uploads';

const MAX_MEGAPIXELS = 110;
/** A progressive JPEG or interlaced PNG must be decoded whole, where others stream. */
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
/** Ample for small print, and it bounds the memory that turning a photo upright takes. */
const STORED_MEGAPIXELS = 16;
const JPEG_QUALITY = 85;

/** The format lets other bytes come before a PDF's header. */
const PDF_HEADER_WINDOW = 1024;

// Each upload is read once, so libvips' cache would only hold memory.
sharp.cache(false);

export type AcceptedFile = { extension: FileExtension; bytes: Buffer };

/** Upright, and with no metadata: sharp writes none unless asked, so the location goes with the rest. */
async function cleanImage(bytes: Buffer, extension: 'jpg' | 'png'): Promise<AcceptedFile> {
  // Some phones write JPEGs that decode with a warning; only errors and truncation count as broken.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const unreadable = (): never => {
    throw brokenFile();
  };
  const { autoOrient: size, isProgressive, isPalette } = await image.metadata().catch(unreadable);
  const megapixels = (size.width * size.height) / 1e6;
  const limit = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (megapixels > limit) throw imageTooLarge(limit);
  if (megapixels > STORED_MEGAPIXELS)
    image.resize(Math.ceil(size.width * Math.sqrt(STORED_MEGAPIXELS / megapixels)));
  const encoded =
    extension === 'jpg' ? image.jpeg({ quality: JPEG_QUALITY }) : image.png({ palette: isPalette });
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
