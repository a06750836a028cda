import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { failureMessage } from '@/api/failure';
import { COMMON_WORDS } from '@/locales/common';
import { inkOf, tint, type AnyTone } from '@/theme/palette';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Spinner } from './Spinner';
import { Text } from './Text';

export const LoadingState = () => <Spinner label={COMMON_WORDS.loading} size="large" className="py-48" />;

type EmptyStateProps = {
  icon: Glyph;
  tone?: AnyTone;
  title: string;
  /** 1 where it is the whole screen. */
  level?: 1 | 2;
  message?: string;
  children?: ReactNode;
};

export function EmptyState({ icon, tone = 'brand', title, level = 2, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-8 px-16 py-32">
      <View className={tint({ tone, className: 'mb-8 size-64 items-center justify-center rounded-pill' })}>
        <Icon icon={icon} size={28} tone={inkOf(tone)} />
      </View>
      <Text variant="heading" aria-level={level} className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {children && <View className="max-w-full gap-8 pt-12">{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <LiveRegion role="alert">
      <EmptyState
        icon={CloudAlert}
        tone="alert"
        title={COMMON_WORDS.loadFailed}
        message={failureMessage(error)}
      >
        <Button label={COMMON_WORDS.retry} variant="soft" onPress={() => onRetry()} />
      </EmptyState>
    </LiveRegion>
  );
}

export type Loadable<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

/** A query's data when there is any, stored or fresh; otherwise its spinner, or its error with a retry. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
