import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { COMMON_WORDS } from '@/locales/common';
import { PAGE_COLUMN } from '@/theme/layout';

type BackBarProps = { title?: string; onBack: () => unknown; children?: ReactNode };

/** The header of a screen outside the tabs. Android's back button does what its arrow does. */
export function BackBar({ title, onBack, children }: BackBarProps) {
  useHardwareBack(onBack);
  return (
    <View className={`${PAGE_COLUMN} flex-row items-center gap-4 px-4 pt-4`}>
      <IconButton icon={ArrowLeft} label={COMMON_WORDS.back} onPress={() => onBack()} />
      {title ? (
        <Text variant="heading" aria-level={1} className="flex-1">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
