import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The view as a PNG. It comes as text, so that the library leaves no file that a sign-out would miss. */
export async function pictureOf(view: View) {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}

export const sharePicture = (uri: string, name: string) =>
  shareAsync(uri, { mimeType: MEDIA_TYPES.png, UTI: 'public.png', dialogTitle: name });
