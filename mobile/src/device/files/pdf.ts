import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Opens the system's sheet, where a PDF can be saved, printed or sent. It goes by the file's own name. */
export const sharePdf = (uri: string, name: string) =>
  shareAsync(uri, { mimeType: MEDIA_TYPES.pdf, UTI: 'com.adobe.pdf', dialogTitle: name });

/** Android's sheet lists the apps that receive a file, not those that show it, so it is for a phone with no reader. */
export async function showPdf(uri: string, name: string) {
  if (Platform.OS !== 'android') return sharePdf(uri, name);
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: MEDIA_TYPES.pdf,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => sharePdf(uri, name));
}
