import { MEDIA_TYPES, type FileExtension } from '@dental/domain/rules/attachments';
import { MAX_UPLOAD_BYTES } from '@dental/domain/rules/limits';
import { toJpeg } from './jpeg';
import type { PickedFile } from './pick';

/** A file that is fit to upload. */
export type ReadyFile = { uri: string; label: string | null; extension: FileExtension };

export type FileFault = 'empty' | 'tooLarge' | 'wrongKind' | 'unreadable';

const PHOTO_BYTES = 1_200_000;
// A PNG is mostly a screenshot or a scan, whose small print and transparency a JPEG would spoil.
const UNTOUCHED_BYTES = { jpg: PHOTO_BYTES, png: 4_000_000 };

const SHRINK_ATTEMPTS = [
  { maxPixels: 5_000_000, quality: 0.75 },
  { maxPixels: 3_500_000, quality: 0.65 },
  { maxPixels: 2_000_000, quality: 0.6 },
];

async function shrink(uri: string) {
  let jpeg = { uri, bytes: Infinity };
  for (const { maxPixels, quality } of SHRINK_ATTEMPTS) {
    if (jpeg.bytes > PHOTO_BYTES) jpeg = await toJpeg(uri, maxPixels, quality);
  }
  return jpeg.uri;
}

/** Goes by what the picker says a file is. The server then judges it by its content. */
export async function prepareFile({
  uri,
  label,
  mediaType,
  bytes,
}: PickedFile): Promise<ReadyFile | FileFault> {
  if (bytes === 0) return 'empty';
  if (mediaType === MEDIA_TYPES.pdf) {
    return bytes && bytes > MAX_UPLOAD_BYTES ? 'tooLarge' : { uri, label, extension: 'pdf' };
  }
  // Some systems know no media type for HEIC.
  if (!mediaType?.startsWith('image/') && !/\.hei[cf]$/i.test(label ?? '')) return 'wrongKind';

  const extension = (['jpg', 'png'] as const).find((kind) => MEDIA_TYPES[kind] === mediaType);
  if (extension && bytes && bytes <= UNTOUCHED_BYTES[extension]) return { uri, label, extension };
  try {
    return { uri: await shrink(uri), label, extension: 'jpg' };
  } catch {
    return 'unreadable';
  }
}
