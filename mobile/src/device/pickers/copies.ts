import { Directory, File, Paths } from 'expo-file-system';
import { deleted } from '../files/fileStore';
import { newId } from '../ids';
import type { PickedFile } from './types';

// The libraries leave a copy of all that they touch in these folders of the app's cache.
const PHOTO_FOLDER = 'ImagePicker';
const DOCUMENT_FOLDER = 'DocumentPicker';
const FOLDERS = [PHOTO_FOLDER, DOCUMENT_FOLDER, 'ImageManipulator'];

/** Copies a document that another app lends, by a `content:` address, into our cache. */
export async function makeCopy(uri: string) {
  const folder = new Directory(Paths.cache, DOCUMENT_FOLDER);
  folder.create({ idempotent: true });
  const copy = new File(folder, newId());
  await new File(uri).copy(copy);
  return copy.uri;
}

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
