import { useQuery, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { getFile } from '@/api/client';
import { KEYS } from '@/api/keys';
import { serverData } from '@/services/serverData';

const KEPT_MS = 60_000;

function freeDroppedFile({ type, query }: QueryCacheNotifyEvent) {
  if (type === 'removed' && query.meta?.isFile && query.state.data) URL.revokeObjectURL(query.state.data);
}
serverData.getQueryCache().subscribe(freeDroppedFile);

/** An upload as an address that an image or a frame can load, which they cannot do with a token. */
export const useFileAddress = (url: string) =>
  useQuery({
    queryKey: KEYS.file(url),
    queryFn: async () => URL.createObjectURL(await getFile(url)),
    staleTime: Infinity,
    gcTime: KEPT_MS,
    meta: { isFile: true },
  });
