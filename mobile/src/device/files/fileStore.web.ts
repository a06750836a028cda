import { del, get, keys, set } from 'idb-keyval';
import { storageName } from '@/utils/storageName';
import { blobAt } from './blobAt';
import type { FileStore, FileStoreName } from './types';

const objectUrls = new Map<string, string>();

async function forget(key: string) {
  URL.revokeObjectURL(objectUrls.get(key) ?? '');
  objectUrls.delete(key);
  await del(key);
}

async function store(key: string, blob: Blob) {
  await forget(key);
  await set(key, blob);
}

export function fileStoreOf(account: string, storeName: FileStoreName): FileStore {
  const prefix = `${storeName}/${storageName(account)}/`;
  return {
    copyIn: async (name, sourceUri) => store(prefix + name, await blobAt(sourceUri)),
    write: (name, bytes, type) => store(prefix + name, new Blob([bytes], { type })),
    uriOf: async (name) => {
      const key = prefix + name;
      const blob = await get<Blob>(key);
      if (!blob) return null;
      const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
      objectUrls.set(key, url);
      return url;
    },
    remove: (name) => forget(prefix + name),
    clear: async () => {
      await Promise.all((await keys<string>()).filter((key) => key.startsWith(prefix)).map(forget));
    },
  };
}
