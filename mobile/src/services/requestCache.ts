import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { KEYS } from '@/api/keys';
import { getFamilyPage, type FamilyCursor, type FamilyPage } from '@/api/requests';
import { readKept } from './kept/changes';
import { serverData } from './serverData';

const newestFirst = (data: InfiniteData<FamilyPage>) =>
  data.pages.flatMap((page) => page.items).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** The whole family's requests in one list, so that one filed for a child is never out of sight. */
export function familyRequestsQuery(beneficiaries: { id: string }[]) {
  return infiniteQueryOptions({
    queryKey: KEYS.requests.list(...beneficiaries.map(({ id }) => id)),
    initialPageParam: null as FamilyCursor | null,
    queryFn: ({ queryKey, pageParam }) =>
      pageParam ? getFamilyPage(pageParam) : readKept<FamilyPage>({ queryKey }),
    getNextPageParam: (page) => (page.next.length ? page.next : null),
    select: newestFirst,
  });
}

/** Shows the server's answer at once, wherever the request appears. */
export function rememberRequest(request: ReimbursementRequest) {
  serverData.setQueryData<ReimbursementRequest>(KEYS.requests.detail(request.id), (known) =>
    known && known.version > request.version ? known : request,
  );
  serverData.setQueriesData<InfiniteData<FamilyPage>>(
    { queryKey: KEYS.requests.list() },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => {
          const others = page.items.filter(({ id }) => id !== request.id);
          return { ...page, items: index === 0 ? [request, ...others] : others };
        }),
      },
  );
  void serverData.invalidateQueries({ queryKey: KEYS.requests.all });
}
