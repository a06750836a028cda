import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMMON_WORDS } from '@/locales/common';
import type { AnyTone } from '@/theme/palette';
import { Button } from './Button';
import { CentredOverlay } from './Overlay';
import { Text } from './Text';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: AnyTone;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  if (!isOpen) return null;
  return (
    <CentredOverlay label={title} onClose={onCancel}>
      <View className="gap-12 rounded-overlay border border-line bg-card p-24">
        <Text variant="heading">{title}</Text>
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
        {/* The safe choice comes first, so that it takes the keyboard's focus. */}
        <View className="flex-col-reverse gap-8 pt-12">
          <Button
            label={cancelLabel ?? COMMON_WORDS.cancel}
            variant="ghost"
            tone="neutral"
            onPress={onCancel}
          />
          <Button label={confirmLabel} tone={tone} isBusy={isBusy} onPress={onConfirm} />
        </View>
      </View>
    </CentredOverlay>
  );
}
