/** The insurer's ids may hold any character, and a keychain key or a folder's name may not. */
export const storageName = (id: string) => id.replace(/[^A-Za-z0-9-]/g, (char) => `_${char.charCodeAt(0)}_`);
