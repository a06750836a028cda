import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { ReactNode } from 'react';
import { Page } from '@/components/app/Page';
import { Loaded } from '@/components/ui/States';
import { useRequest } from '@/hooks/requests/queries';
import { TRACKING_WORDS } from '@/locales/requests/tracking';

export type RequestQuery = ReturnType<typeof useRequest>;

type WithRequestProps = {
  id: string;
  children: (request: ReimbursementRequest, query: RequestQuery) => ReactNode;
};

/** A request's screen once it is known; until then, a page with its spinner or its error. */
export function WithRequest({ id, children }: WithRequestProps) {
  const query = useRequest(id);
  if (query.data) return children(query.data, query);
  return (
    <Page title={TRACKING_WORDS.title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
