import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { shareAsync } from 'expo-sharing';

/** Opens the system's sheet, where a PDF can be read, saved, printed or sent. It goes by the file's own name. */
export const handOverPdf = (uri: string, name: string) =>
  shareAsync(uri, { mimeType: MEDIA_TYPES.pdf, UTI: 'com.adobe.pdf', dialogTitle: name });
