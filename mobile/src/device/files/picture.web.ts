import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { toPng } from 'html-to-image';
import type { View } from 'react-native';
import { blobAt } from './blobAt';
import { download } from './download.web';

/** As sharp as a phone's own picture, whatever this screen. */
const PIXEL_RATIO = 3;

export async function pictureOf(view: View) {
  const uri = await toPng(view as unknown as HTMLElement, { pixelRatio: PIXEL_RATIO, skipFonts: true });
  return (await blobAt(uri)).arrayBuffer();
}

/** A browser that has no share sheet, or refuses to open it, saves the picture. */
export async function sharePicture(uri: string, name: string) {
  const files = [new File([await blobAt(uri)], name, { type: MEDIA_TYPES.png })];
  try {
    await navigator.share({ files });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) await download(uri, name);
  }
}
