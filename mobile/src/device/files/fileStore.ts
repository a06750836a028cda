import { Directory, File, Paths } from 'expo-file-system';
import { storageName } from '@/utils/storageName';
import type { FileStore, FileStoreName } from './types';

export function fileStoreOf(account: string, storeName: FileStoreName): FileStore {
  const folder = new Directory(
    storeName === 'drafts' ? Paths.document : Paths.cache,
    storeName,
    storageName(account),
  );

  function emptyPlaceFor(name: string) {
    folder.create({ intermediates: true, idempotent: true });
    return deleted(new File(folder, name));
  }

  return {
    copyIn: async (name, sourceUri) => new File(sourceUri).copy(emptyPlaceFor(name)),
    write: async (name, bytes) => emptyPlaceFor(name).write(new Uint8Array(bytes)),
    uriOf: async (name) => {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    remove: async (name) => void deleted(new File(folder, name)),
    clear: async () => void deleted(folder),
  };
}

export function deleted<Entry extends File | Directory>(entry: Entry) {
  if (entry.exists) entry.delete();
  return entry;
}
