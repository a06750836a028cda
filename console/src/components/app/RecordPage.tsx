import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/States';
import { Page } from './Page';

type RecordPageProps<Data> = {
  query: UseQueryResult<Data>;
  eyebrow: ReactNode;
  title: string;
  children: (data: Data) => ReactNode;
};

/** Stands in for a record's page, with the way back, until the record is here. */
export const RecordPage = <Data,>({ query, children, ...heading }: RecordPageProps<Data>) =>
  query.data === undefined ? (
    <Page {...heading}>
      <Loaded query={query}>{children}</Loaded>
    </Page>
  ) : (
    children(query.data)
  );
