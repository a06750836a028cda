import type { PickedFile } from './types';

// A browser keeps a picked file in memory, and so none outlives the page.

export const makeCopy = async (uri: string) => uri;
export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);
export const discardAllCopies = async () => {};
export const photosLeftSince = (): PickedFile[] => [];
