import { vault } from '@/device/vault';
import { storageName } from '@/utils/storageName';
import { PAYOUT_VERSION, type Payout } from './format';
import { isUnsaved, writeInOrder } from './writes';

// One entry a draft: some versions of iOS refuse a keychain value of more than about 2 KB.

/** In place of a draft's id: the payout data of the account's last request. */
export const LAST_PAYOUT = 'last';

const keyOf = (account: string, id: string) => `payout.${storageName(account)}.${id}`;

// Keeps typing from rewriting the keychain, and lets a request leave even when the keychain refuses it.
const inMemory = new Map<string, string>();

export async function savePayout(account: string, id: string, payout: Payout) {
  const key = keyOf(account, id);
  const text = JSON.stringify({ version: PAYOUT_VERSION, payout });
  if (inMemory.get(key) === text && !isUnsaved(key)) return;
  inMemory.set(key, text);
  await writeInOrder(key, () => vault.set(key, text));
}

/** Null when there is none, or Android's keystore can no longer decrypt it: the member then types it again. */
export async function readPayout(account: string, id: string): Promise<Payout | null> {
  const key = keyOf(account, id);
  const text = inMemory.get(key) ?? (await vault.get(key).catch(() => null));
  return text ? JSON.parse(text).payout : null;
}

export function removePayout(account: string, id: string) {
  const key = keyOf(account, id);
  inMemory.delete(key);
  return writeInOrder(key, () => vault.remove(key));
}
