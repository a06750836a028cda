import type { Grant, Membership } from '@dental/domain/wire/session';
import { ServerFailure } from '@/api/failure';
import { KEYS } from '@/api/keys';
import { matchMember } from '@/api/session';
import { removeAccountKeys } from '@/device/keyValue';
import { chooseBeneficiary } from '@/stores/beneficiary';
import { useIsBehind } from '@/stores/connectivity';
import { currentAccount, setSession, useSession } from '@/stores/session';
import {
  readCredentials,
  readOwner,
  readStoredToken,
  removeCredentials,
  saveCredentials,
} from './credentials';
import { openStoredData, removeStoredData } from './kept/storage';
import { revokeWhenPossible } from './revocations';
import { serverData } from './serverData';

type Eraser = (accountId: string) => Promise<unknown>;

const erasers = new Set<Eraser>();
let storedData: ReturnType<typeof openStoredData> | undefined;
let closing: Promise<unknown> = Promise.resolve();

/** Runs at sign-out alone: unsent work survives a 401, and waits for the same member. */
export const onAccountErased = (eraser: Eraser) => void erasers.add(eraser);

async function eraseAccount(accountId: string) {
  await Promise.allSettled([...erasers].map(async (erase) => erase(accountId)));
  await removeAccountKeys();
}

function dropServerData() {
  storedData?.close();
  serverData.clear();
  chooseBeneficiary(null);
  useIsBehind.setState(false);
}

// However a sign-in ends, its token and its cache go with it.
useSession.subscribe((session, before) => {
  if (before.status !== 'signedIn' || session.status === 'signedIn') return;
  dropServerData();
  closing = Promise.allSettled([removeCredentials(), removeStoredData()]);
});

export const isUnmatched = (error: unknown) =>
  error instanceof ServerFailure && error.code === 'plan_not_found';

/** Opens the stored sign-in, with no call to the server. Whatever cannot be read leads to the sign-in screen. */
export async function restoreSession() {
  const credentials = await readCredentials();
  if (credentials) {
    storedData = openStoredData(credentials.accountId);
    await storedData.restore();
    if (serverData.getQueryData<Membership>(KEYS.membership)?.member?.id === credentials.accountId) {
      return setSession({ status: 'signedIn', ...credentials });
    }
    dropServerData();
  }
  setSession({ status: 'signedOut' });
}

export async function openSession({ token, cpf }: Grant) {
  try {
    const membership = await matchMember({ token, cpf });
    const credentials = { accountId: membership.member.id, cpf, token };
    await closing;
    const leftToken = await readStoredToken();
    if (leftToken) void revokeWhenPossible(leftToken);
    if ((await readOwner()) !== credentials.accountId) await removeAccountKeys();
    await saveCredentials(credentials);
    // A slow answer to the previous account may have landed since its sign-in ended.
    serverData.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== KEYS.insurer[0] });
    storedData = openStoredData(credentials.accountId);
    serverData.setQueryData(KEYS.membership, membership);
    setSession({ status: 'signedIn', ...credentials });
  } catch (error) {
    void revokeWhenPossible(token);
    if (!isUnmatched(error)) throw error;
    setSession({ status: 'unmatched' });
  }
}

/** Ends the sign-in as a 401 would: the cache goes, and unsent work stays. */
export function endSession(status: 'signedOut' | 'unmatched' = 'signedOut') {
  const account = currentAccount();
  setSession({ status });
  if (account) void revokeWhenPossible(account.token);
}

/** Works offline, and leaves nothing of the account on the phone. */
export async function signOut() {
  const account = currentAccount();
  endSession();
  if (!account) return;
  closing = Promise.allSettled([closing, eraseAccount(account.accountId)]);
  await closing;
}
