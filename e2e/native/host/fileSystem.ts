import { hash } from 'node:crypto';
import type { Phone } from './phone';

export const CACHE_FOLDER = 'file:///cache/';

export function contentOf({ files }: Phone, uri: string) {
  const content = files.get(uri);
  if (!content) throw new Error(`There is no file at ${uri}`);
  return content;
}

/** The native half of expo-file-system. A folder exists while it holds a file. */
export function fileSystem(phone: Phone) {
  const { files } = phone;

  class Entry {
    constructor(readonly uri: string) {}
    validatePath() {}
    create() {}
    get exists() {
      return this.addresses().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`There is nothing to delete at ${this.uri}`);
      for (const uri of this.addresses()) files.delete(uri);
    }
    private addresses() {
      const folder = this.uri.replace(/\/?$/, '/');
      return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(folder));
    }
  }

  class File extends Entry {
    get size() {
      return files.get(this.uri)?.length ?? 0;
    }
    get md5() {
      return this.exists ? hash('md5', contentOf(phone, this.uri)) : null;
    }
    write(bytes: Uint8Array) {
      files.set(this.uri, Buffer.from(bytes));
    }
    async copy(destination: File) {
      if (destination.exists) throw new Error(`There is already a file at ${destination.uri}`);
      destination.write(contentOf(phone, this.uri));
    }
  }

  return {
    FileSystemFile: File,
    FileSystemDirectory: Entry,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    documentDirectory: 'file:///documents/',
    cacheDirectory: CACHE_FOLDER,
  };
}
