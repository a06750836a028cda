import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { keyValue } from '@/device/keyValue';
import { serverData } from '../serverData';
import { setStamp, stampOf } from './stamps';
import { upgradeQueries } from './upgrade';

/** Raise it only with a way to read the earlier format: what is stored must outlive an app update. */
const FORMAT_VERSION = 2;

/** The subjects kept offline, by storage row. Android reads no row above 2 MB, so a long list never shares the card's. */
const ROWS = {
  card: ['membership', 'insurer'],
  plan: ['coverage', 'usage'],
  requests: ['requests', 'notifications'],
  treatments: ['treatments'],
  glossary: ['glossary'],
};

const rowKey = (row: string) => `cache.${row}`;

/** Bank details never rest in the cache. */
const withoutPayout = (key: string, value: unknown) => (key === 'bank' || key === 'pixKey' ? null : value);

/** A failed refresh says nothing against the data that it left in place. */
function serialize(client: PersistedClient) {
  const queries = client.clientState.queries.map(({ promise, ...query }) => ({
    ...query,
    stamp: stampOf(query.state.data),
    state: { ...query.state, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } }, withoutPayout);
}

const readQueries = (row: string) =>
  keyValue
    .getItem(rowKey(row))
    .then((text) => JSON.parse(text ?? '').clientState.queries)
    .catch(() => []);

async function deserialize(text: string): Promise<PersistedClient> {
  const client = JSON.parse(text);
  const { buster, clientState } = client;
  if (buster.startsWith('1:')) {
    client.buster = buster.replace('1', FORMAT_VERSION);
    clientState.queries = upgradeQueries(clientState.queries, await readQueries('plan'));
  }
  for (const { state, stamp } of clientState.queries) setStamp(state.data, stamp);
  return client;
}

/** One account's copy of the query cache on the phone. */
export function openStoredData(accountId: string) {
  let isOpen = true;
  const storage = {
    getItem: keyValue.getItem,
    removeItem: keyValue.removeItem,
    // A delayed write must not bring back what sign-out has just removed.
    setItem: async (key: string, value: string) => isOpen && keyValue.setItem(key, value),
  };

  const rows = Object.entries(ROWS).map(([row, subjects]) => {
    const holds = (query: Query) => subjects.includes(String(query.queryKey[0]));
    return {
      holds,
      queryClient: serverData,
      persister: createAsyncStoragePersister({
        storage,
        key: rowKey(row),
        serialize,
        deserialize,
        throttleTime: 100,
      }),
      buster: `${FORMAT_VERSION}:${accountId}`,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query: Query) => holds(query) && query.state.data !== undefined,
      },
    };
  });

  const unsubscribe = serverData.getQueryCache().subscribe((event) => {
    const hasChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    const row = hasChanged && rows.find(({ holds }) => holds(event.query));
    // Once the whole answer is in the cache, with its stamps.
    if (row) void Promise.resolve(row).then(persistQueryClientSave);
  });

  return {
    /** A row that cannot be read is dropped, and the others still load. */
    restore: () => Promise.allSettled(rows.map(persistQueryClientRestore)),
    close() {
      isOpen = false;
      unsubscribe();
    },
  };
}

export const removeStoredData = () => keyValue.multiRemove(Object.keys(ROWS).map(rowKey));
