import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { COMMON_WORDS } from '@/locales/common';
import { Button } from './Button';

export const LoadingState = () => (
  <p role="status" className="flex items-center justify-center gap-8 p-48 text-muted">
    <LoaderCircle className="text-brand motion-safe:animate-spin" />
    {COMMON_WORDS.loading}
  </p>
);

type EmptyStateProps = { icon: LucideIcon; title: string; message?: string; children?: ReactNode };

export const EmptyState = ({ icon: Icon, title, message, children }: EmptyStateProps) => (
  <div role="status" className="flex flex-col items-center gap-8 px-16 py-48 text-center">
    <span className="rounded-pill bg-brand-tint p-12 text-heading text-brand">
      <Icon />
    </span>
    <p className="text-body font-semibold">{title}</p>
    {message && <p className="max-w-[28rem] text-muted">{message}</p>}
    {children}
  </div>
);

export const ErrorState = ({ message, onRetry }: { message: string; onRetry: () => void }) => (
  <div className="flex flex-col items-center gap-12 px-16 py-32 text-center">
    <span className="rounded-pill bg-alert-tint p-12 text-heading text-alert">
      <CircleAlert />
    </span>
    <p role="alert">{message}</p>
    <Button label={COMMON_WORDS.retry} variant="soft" onClick={onRetry} />
  </div>
);

type LoadedProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** A query's data, or why it is not here yet. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState message={query.error.message} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}
