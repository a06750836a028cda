import { keyValue } from '@/device/keyValue';
import { secrets } from '@/device/secrets';

type Credentials = { accountId: string; cpf: string; token: string };

const SECRET_KEY = 'credentials.v1';
const OWNER_KEY = 'owner.v1';

/** The member whose data is on this phone. It outlasts a 401, as their unsent work does. */
export const readOwner = () => keyValue.getItem(OWNER_KEY).catch(() => null);

const readSecret = (): Promise<Credentials | null> =>
  secrets
    .get(SECRET_KEY)
    .then((secret) => JSON.parse(secret ?? 'null'))
    .catch(() => null);

/** Trusted or not: an earlier install, or damaged storage, may have left one. */
export const readStoredToken = async () => (await readSecret())?.token;

export async function saveCredentials(credentials: Credentials) {
  await keyValue.setItem(OWNER_KEY, credentials.accountId);
  await secrets.set(SECRET_KEY, JSON.stringify(credentials));
}

/** Null when there are none to trust. iOS keeps its keychain after an uninstall, but not the owner's key. */
export async function readCredentials() {
  const [credentials, owner] = await Promise.all([readSecret(), readOwner()]);
  return credentials?.token && credentials.accountId === owner ? credentials : null;
}

export const removeCredentials = () => secrets.remove(SECRET_KEY);
