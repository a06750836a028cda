import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapShield, shieldPlaceOf } from './DoubleTapShield';

type OverlayProps = { label: string; onClose?: () => void; children: ReactNode };

/** A scrim over the whole screen. A tap on it, the back button and Escape call `onClose`. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose?.()}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onClose}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            shieldPlaceOf(event);
            onClose?.();
          }}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
        <DoubleTapShield />
      </View>
    </Modal>
  );
}

/** An overlay whose content is centred, and scrolls when the text is large. */
export function CentredOverlay({ children, ...props }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...props}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-16"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <ScrollView
          className="w-full max-w-[400px] grow-0"
          bounces={false}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
