import { createStore, del, get, set, update } from 'idb-keyval';

// A browser has no keychain. The nearest thing is a key that scripts may use and cannot read.

type Sealed = { version: 1; iv: BufferSource; data: BufferSource };

const CIPHER = 'AES-GCM';
const IV_BYTES = 12;
const KEY_NAME = 'key';

const store = createStore('vault', 'entries');

async function cipherKey() {
  const known = await get<CryptoKey>(KEY_NAME, store);
  if (known) return known;
  let key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, ['encrypt', 'decrypt']);
  // Another tab may have made one meanwhile.
  await update<CryptoKey>(KEY_NAME, (other) => (key = other ?? key), store);
  return key;
}

async function seal(name: string, value: string) {
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const bytes = new TextEncoder().encode(value);
  const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, await cipherKey(), bytes);
  await set(name, { version: 1, iv, data } satisfies Sealed, store);
}

async function unseal(name: string) {
  const sealed = await get<Sealed>(name, store);
  if (!sealed) return null;
  const bytes = await crypto.subtle.decrypt({ name: CIPHER, iv: sealed.iv }, await cipherKey(), sealed.data);
  return new TextDecoder().decode(bytes);
}

export const vault = { get: unseal, set: seal, remove: (name: string) => del(name, store) };
