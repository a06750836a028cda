import { revokeToken } from '@/api/session';
import { digestOf } from '@/device/digest';
import { keyValue } from '@/device/keyValue';

/** Followed by a token's hash, which can end that token and cannot sign anyone in. */
const WAITING = 'device.revocation.v1.';

async function send(tokenHash: string) {
  await revokeToken({ tokenHash });
  await keyValue.removeItem(WAITING + tokenHash);
}

/** Offline, the hash waits in storage, through any number of restarts. */
export async function revokeWhenPossible(token: string) {
  const tokenHash = await digestOf(token);
  await keyValue.setItem(WAITING + tokenHash, 'waiting').catch(() => undefined);
  await send(tokenHash).catch(() => undefined);
}

export async function revokeWaitingTokens() {
  const keys = await keyValue.getAllKeys().catch(() => []);
  const hashes = keys.filter((key) => key.startsWith(WAITING)).map((key) => key.slice(WAITING.length));
  await Promise.allSettled(hashes.map(send));
}
