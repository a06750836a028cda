import { clsx } from 'clsx';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { TABS } from '@/constants/tabs';
import { HOME_WORDS } from '@/locales/home';
import { PAGE_COLUMN } from '@/theme/layout';
import { choiceProps } from '@/utils/choiceProps';

export function WebTabBar({ current, onOpen }: { current?: string; onOpen: (name: string) => void }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" className="border-t border-line bg-recessed" style={{ paddingBottom: bottom }}>
      <View role="tablist" className={`${PAGE_COLUMN} flex-row`}>
        {TABS.map(({ name, web }) => {
          const isSelected = current === name;
          const tone = isSelected ? 'brand' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              {...choiceProps(() => onOpen(name))}
              className="min-w-fit flex-1 items-center gap-2 px-2 py-8 active:opacity-70"
            >
              <View className={clsx('rounded-pill px-12 py-4', isSelected && 'bg-brand-tint')}>
                <Icon icon={web} size={22} tone={tone} />
              </View>
              {/* Like a phone's tab bar, it does not grow with the text size. */}
              <Text
                variant="caption"
                tone={tone}
                className="font-medium"
                style={{ fontSize: 12, lineHeight: 16 }}
              >
                {HOME_WORDS.tabs[name]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
