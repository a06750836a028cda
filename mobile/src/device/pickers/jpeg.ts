import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin } from '@/utils/fitWithin';

/** The picture, upright, as a JPEG of at most `maxPixels`. Rejects when the platform cannot read it. */
export async function toJpeg(uri: string, maxPixels: number, quality: number) {
  const context = ImageManipulator.manipulate(uri);
  // A camera's bitmap takes 50 MB or more, so none is left to the garbage collector.
  const held: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const resized = await context.resize(fitWithin(original, maxPixels)).renderAsync();
    held.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri: saved.uri, bytes: new File(saved.uri).size };
  } finally {
    held.forEach((resource) => resource.release());
  }
}
