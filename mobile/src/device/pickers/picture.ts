import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { fitWithin, type Size } from '@/utils/fitWithin';
import { discardCopy } from './copies';
import type { PickedFile, Picture } from './types';

const CAMERA_TYPES = /jpe?g|hei[cf]/i;
const PROBE_SIZE = { width: 64, height: 64 };

async function render(source: string | ImageRef, size?: Size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function save(original: ImageRef, size: Size, options: SaveOptions) {
  const resized = await render(original, size);
  return resized.saveAsync(options).finally(() => resized.release());
}

/** The library shows no pixels, but a lossy WebP gets an `ALPH` chunk only when one of them is clear. */
async function hasClearPixels(original: ImageRef) {
  const probe = await save(original, PROBE_SIZE, { format: SaveFormat.WEBP, compress: 0.5, base64: true });
  discardCopy(probe.uri);
  return atob(probe.base64 ?? '').includes('ALPH');
}

/** Rejects when the platform cannot read the picture. */
export async function openPicture({ uri, mediaType }: PickedFile): Promise<Picture> {
  const original = await render(uri);
  // Android paints a JPEG's clear pixels black, which would hide black print, and the library cannot add a ground.
  const isClear = !CAMERA_TYPES.test(mediaType ?? '') && (await hasClearPixels(original).catch(() => true));
  return {
    async encode(maxPixels, compress) {
      const format = isClear ? SaveFormat.PNG : SaveFormat.JPEG;
      const saved = await save(original, fitWithin(original, maxPixels), { format, compress });
      return { uri: saved.uri, bytes: new File(saved.uri).size, extension: isClear ? 'png' : 'jpg' };
    },
    release: () => original.release(),
  };
}
