import { blobAt } from './blobAt';

export async function checksumOf(uri: string) {
  const digest = await crypto.subtle.digest('SHA-256', await (await blobAt(uri)).arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}
