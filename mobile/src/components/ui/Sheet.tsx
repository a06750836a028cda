import { DURATIONS_MS } from '@dental/domain/look/scales';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '@/hooks/useEntrance';
import { COMMON_WORDS } from '@/locales/common';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

type SheetProps = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Takes the screen's height, so that it does not jump while a list is filtered. */
  isTall?: boolean;
  children: ReactNode;
};

export function Sheet({ isOpen, ...props }: SheetProps) {
  if (!isOpen) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, header, footer, isTall, children }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const translateY = useEntrance(DURATIONS_MS.enter).interpolate({
    inputRange: [0, 1],
    outputRange: [80, 0],
  });
  return (
    <Animated.View
      pointerEvents="box-none"
      style={{
        flex: 1,
        justifyContent: 'flex-end',
        paddingTop: insets.top + 24,
        transform: [{ translateY }],
      }}
    >
      <View
        className="w-full max-w-[640px] shrink self-center rounded-t-sheet bg-card"
        style={{ flexGrow: isTall ? 1 : 0, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-8 py-8 pl-16 pr-4">
          <Text variant="heading" className="min-w-0 flex-1">
            {title}
          </Text>
          <IconButton icon={X} label={COMMON_WORDS.close} onPress={onClose} />
        </View>
        {header && <View className="gap-12 px-16 pb-12">{header}</View>}
        <ScrollView contentContainerClassName="gap-12 px-16 pb-16" keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && <View className="gap-8 border-t border-line px-16 py-12">{footer}</View>}
      </View>
    </Animated.View>
  );
}
