/** The content behind a browser's `blob:` URL. */
export const blobAt = async (uri: string) => (await fetch(uri)).blob();
