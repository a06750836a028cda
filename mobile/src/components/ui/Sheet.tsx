import { TOUCH_TARGET_PT } from '@dental/domain/look/scales';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON_WORDS } from '@/locales/common';
import { IconButton } from './IconButton';
import { DraggablePanel } from './motion';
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

const TOP_GAP_PT = 24;

function SheetPanel({ title, onClose, header, footer, isTall, children }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [heights, setHeights] = useState({ handle: TOUCH_TARGET_PT, header: 0, content: 0, footer: 0 });
  const note = (part: keyof typeof heights, height: number) =>
    setHeights((known) => ({ ...known, [part]: height }));
  const measure = (part: keyof typeof heights) => (event: LayoutChangeEvent) =>
    note(part, event.nativeEvent.layout.height);
  const fittingHeight = Object.values(heights).reduce((sum, height) => sum + height, insets.bottom);

  return (
    <DraggablePanel
      height={isTall ? windowHeight : fittingHeight}
      topInset={insets.top + TOP_GAP_PT}
      onClose={onClose}
      handle={
        <View className="py-8" onLayout={measure('handle')}>
          <View className="h-4 w-40 self-center rounded-pill bg-field-line" />
          <View className="flex-row items-center gap-8 pl-16 pr-4">
            <Text variant="heading" className="min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={COMMON_WORDS.close} onPress={onClose} />
          </View>
        </View>
      }
    >
      <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
        <View onLayout={measure('header')}>
          {header && <View className="gap-12 px-16 pb-12">{header}</View>}
        </View>
        <ScrollView
          contentContainerClassName="gap-12 px-16 pb-16"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => note('content', height)}
        >
          {children}
        </ScrollView>
        <View onLayout={measure('footer')}>
          {footer && <View className="gap-8 border-t border-line px-16 py-12">{footer}</View>}
        </View>
      </View>
    </DraggablePanel>
  );
}
