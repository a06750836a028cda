import { QueryClient } from '@tanstack/react-query';
import { useSession } from '@/stores/session';

// Each read of a member's data is written to the audit log, so nothing is read again on a timer or on focus.
export const serverData = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false, refetchOnReconnect: false },
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe(({ grant }, before) => {
  if (grant?.token !== before.grant?.token) serverData.removeQueries();
});
