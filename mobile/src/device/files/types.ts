/** `drafts` holds the only copy of a file, and must last. `viewed` holds copies of the server's. */
export type FileStoreName = 'drafts' | 'viewed';

/** One account's files, by bare name: iOS moves the app's folders on an upgrade, so no path is stored. */
export type FileStore = {
  copyIn: (name: string, sourceUri: string) => Promise<void>;
  write: (name: string, bytes: ArrayBuffer, mediaType: string) => Promise<void>;
  /** Null when there is no such file. */
  uriOf: (name: string) => Promise<string | null>;
  remove: (name: string) => Promise<void>;
  clear: () => Promise<void>;
};
