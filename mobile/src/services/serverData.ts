import { QueryClient } from '@tanstack/react-query';

const FRESH_MS = 30_000;
const UNSTORED_LIFETIME_MS = 5 * 60_000;

let isRefetchingOnMount = false;

/** Until the first screen is drawn, stored data is shown as it is and costs no request. */
export function startRefetchingOnMount() {
  isRefetchingOnMount = true;
}

// A call is always tried, and fails at once: screens show what is stored, and a reconnection catches up.
export const serverData = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: FRESH_MS,
      gcTime: Infinity,
      refetchOnWindowFocus: false,
      refetchOnMount: () => isRefetchingOnMount,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Reads again all that is on screen, for a pull to refresh. */
export const refreshServerData = () => serverData.invalidateQueries();

serverData.setQueryDefaults(['network'], { gcTime: UNSTORED_LIFETIME_MS });
