import { clsx } from 'clsx';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { IsTabContext } from './PageFrame';

export type HeadingProps = {
  eyebrow?: string;
  title: string;
  hint?: string;
  /** At the title's right. */
  action?: ReactNode;
};

export function PageHeading({ eyebrow, title, hint, action }: HeadingProps) {
  const isTab = use(IsTabContext);
  return (
    <View className={clsx('gap-4', isTab ? 'pt-24' : 'pt-4')}>
      <View className="flex-row items-center gap-8">
        <View className="flex-1 gap-4">
          {eyebrow ? (
            <Text variant="label" tone="brand">
              {eyebrow}
            </Text>
          ) : null}
          <Text variant="title">{title}</Text>
        </View>
        {action}
      </View>
      {hint ? <Text tone="muted">{hint}</Text> : null}
    </View>
  );
}
