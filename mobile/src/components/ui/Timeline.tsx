import { clsx } from 'clsx';
import { View } from 'react-native';
import { COMMON_WORDS } from '@/locales/common';
import { inkOf, tint, type AnyTone } from '@/theme/palette';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export type TimelineStep = {
  title: string;
  time?: string;
  note?: string | null;
  tone: AnyTone;
  icon: Glyph;
  /** Still to come: drawn hollow. */
  isAhead?: boolean;
};

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map(({ title, time, note, tone, icon, isAhead }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View
            key={index}
            role="listitem"
            accessible
            aria-label={
              isAhead ? [COMMON_WORDS.ahead(title), time, note].filter(Boolean).join('. ') : undefined
            }
            className="flex-row gap-12"
          >
            <View className="items-center">
              <View
                className={clsx(
                  'size-32 items-center justify-center rounded-pill',
                  isAhead ? 'border border-dashed border-field-line' : tint({ tone }),
                )}
              >
                <Icon icon={icon} size={16} tone={isAhead ? 'muted' : inkOf(tone)} />
              </View>
              {!isLast && <View className="my-4 min-h-8 w-2 flex-1 rounded-pill bg-line" />}
            </View>
            <View className={clsx('flex-1 pt-4', !isLast && 'pb-16')}>
              <Text variant={isAhead ? 'body' : 'strong'} tone={isAhead ? 'muted' : 'ink'}>
                {title}
              </Text>
              {time ? (
                <Text variant="note" tone="muted">
                  {time}
                </Text>
              ) : null}
              {note ? (
                <Text variant="note" className="pt-4">
                  {note}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
