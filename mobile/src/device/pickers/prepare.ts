import { MEDIA_TYPES, type FileExtension } from '@dental/domain/rules/attachments';
import { MAX_UPLOAD_BYTES } from '@dental/domain/rules/limits';
import { discardCopy } from './copies';
import { openPicture } from './picture';
import type { EncodedPicture, PickedFile } from './types';

/** A file that is fit to upload. */
export type ReadyFile = { uri: string; label: string | null; extension: FileExtension };

type FileFault = 'empty' | 'tooLarge' | 'wrongKind' | 'unreadable';

const PHOTO_BYTES = 1_200_000;

// 4 megapixels are an A4 page at 200 dpi, which keeps a nota fiscal's smallest print.
const SHRINK_ATTEMPTS = [
  { maxPixels: 4_000_000, quality: 0.7 },
  { maxPixels: 3_000_000, quality: 0.6 },
  { maxPixels: 2_000_000, quality: 0.6 },
];

/** The first attempt that is light enough, or else the last. */
async function shrink(file: PickedFile) {
  const picture = await openPicture(file);
  let encoded: EncodedPicture | undefined;
  try {
    for (const { maxPixels, quality } of SHRINK_ATTEMPTS) {
      if (encoded) discardCopy(encoded.uri);
      encoded = await picture.encode(maxPixels, quality);
      if (encoded.bytes <= PHOTO_BYTES) break;
    }
    return encoded;
  } finally {
    picture.release();
  }
}

/** Goes by what the picker says a file is. The server then judges it by its content. */
export async function prepareFile(file: PickedFile): Promise<ReadyFile | FileFault> {
  const { uri, label, mediaType, bytes } = file;
  if (bytes === 0) return 'empty';
  const fits = (bytes ?? 0) <= MAX_UPLOAD_BYTES;
  const asPdf = fits ? ({ uri, label, extension: 'pdf' } as const) : 'tooLarge';
  if (mediaType === MEDIA_TYPES.pdf) return asPdf;
  if (mediaType && !mediaType.startsWith('image/')) return 'wrongKind';

  const extension = (['jpg', 'png'] as const).find((kind) => MEDIA_TYPES[kind] === mediaType);
  if (extension && bytes && bytes <= PHOTO_BYTES) return { uri, label, extension };
  const shrunk = await shrink(file).catch(() => undefined);
  if (shrunk) return { uri: shrunk.uri, label, extension: shrunk.extension };
  // What has no type and is no picture may be a PDF. Some systems know no type for HEIC either.
  if (!mediaType && !/\.hei[cf]$/i.test(label ?? '')) return asPdf;
  // A phone may lack the memory to decode a picture that the server reads.
  return extension && fits ? { uri, label, extension } : 'unreadable';
}
