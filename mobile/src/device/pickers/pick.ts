import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { makeCopy, photosLeftSince } from './copies';
import type { FileSource, PickedFile } from './types';

const fromPhotos = (result: ImagePicker.ImagePickerResult): PickedFile[] =>
  (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    label: asset.fileName ?? null,
    mediaType: asset.mimeType ?? 'image/*',
    bytes: asset.fileSize ?? null,
  }));

/** What a system calls a file that it does not know, such as a PDF saved with no extension. */
const UNKNOWN_TYPE = 'application/octet-stream';

async function pickDocuments(limit: number): Promise<PickedFile[]> {
  // On Android the library copies into the host app's cache, which a project in Expo Go may not read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const type = [MEDIA_TYPES.pdf, 'image/*', UNKNOWN_TYPE];
  const result = await getDocumentAsync({ type, multiple: limit > 1, base64: false, copyToCacheDirectory });
  return Promise.all(
    (result.assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
      uri: copyToCacheDirectory ? uri : await makeCopy(uri),
      label: name,
      mediaType: mimeType && mimeType !== UNKNOWN_TYPE ? mimeType : null,
      bytes: size ?? null,
    })),
  );
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'unavailable';
  // A camera's own file names mean nothing to anyone.
  return fromPhotos(await ImagePicker.launchCameraAsync()).map((photo) => ({ ...photo, label: null }));
}

// The system's photo picker runs outside the app, and so asks for no permission.
const pickPhotos = async (limit: number) =>
  fromPhotos(
    await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }),
  );

/** The chosen files; none when cancelled; `unavailable` when the source is denied or missing. */
export async function pickFiles(source: FileSource, limit: number): Promise<PickedFile[] | 'unavailable'> {
  try {
    return await { camera: takePhoto, photos: pickPhotos, files: pickDocuments }[source](limit);
  } catch {
    return 'unavailable';
  }
}

/**
 * Android may kill the app behind the camera. The library hands the photos to the next start only when the system
 * destroyed the activity first. When it ended the process at once, the camera's file is all that there is.
 */
export async function photosPickedWhileDead(since: number) {
  const result = await ImagePicker.getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? fromPhotos(result) : photosLeftSince(since);
}
