import { Directory, File, Paths } from 'expo-file-system';
import { deleted } from '../files/fileStore';
import type { PickedFile } from './types';

// The libraries leave a copy of all that they touch in these folders of the app's cache.
const PHOTO_FOLDER = 'ImagePicker';
const FOLDERS = [PHOTO_FOLDER, 'DocumentPicker', 'ImageManipulator'];

export const discardCopy = (uri: string) => void deleted(new File(uri));

export const discardAllCopies = async () =>
  FOLDERS.forEach((name) => deleted(new Directory(Paths.cache, name)));

/** What the camera or the photo picker has written since an instant, and nobody has discarded. */
export function photosLeftSince(since: number): PickedFile[] {
  const folder = new Directory(Paths.cache, PHOTO_FOLDER);
  return (folder.exists ? folder.list() : []).flatMap((file) =>
    file instanceof File && file.size > 0 && (file.lastModified ?? 0) >= since
      ? { uri: file.uri, label: null, mediaType: file.type || 'image/*', bytes: file.size }
      : [],
  );
}
