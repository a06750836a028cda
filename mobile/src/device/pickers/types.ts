import type { FileExtension } from '@dental/domain/rules/attachments';

export type FileSource = 'camera' | 'photos' | 'files';

/** A picker's copy of a file, in a cache that the system may clear. */
export type PickedFile = {
  uri: string;
  label: string | null;
  mediaType: string | null;
  bytes: number | null;
};

export type EncodedPicture = { uri: string; bytes: number; extension: FileExtension };

/** A picture, decoded and upright. Its bitmap takes 50 MB or more, so it must be released. */
export type Picture = {
  encode: (maxPixels: number, quality: number) => Promise<EncodedPicture>;
  release: () => void;
};
