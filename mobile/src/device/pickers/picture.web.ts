import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { fitWithin } from '@/utils/fitWithin';
import { blobAt } from '../files/blobAt';
import type { PickedFile, Picture } from './types';

// expo-image-manipulator's web build encodes every step as a PNG, which takes seconds for a camera's photo.
export async function openPicture({ uri }: PickedFile): Promise<Picture> {
  const bitmap = await createImageBitmap(await blobAt(uri));
  return {
    async encode(maxPixels, quality) {
      const { width, height } = fitWithin(bitmap, maxPixels);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: MEDIA_TYPES.jpg, quality });
      return { uri: URL.createObjectURL(blob), bytes: blob.size, extension: 'jpg' };
    },
    release: () => bitmap.close(),
  };
}
