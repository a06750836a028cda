import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FILING_WORDS } from '@/locales/requests/filing';

type LabelProps = { label: string; isRead?: boolean };

/** A label, with the mark of what was read from the receipt. */
export function MarkedLabel({ label, isRead, isMuted }: LabelProps & { isMuted?: boolean }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-8">
      <Text variant={isMuted ? 'note' : 'label'} tone={isMuted ? 'muted' : 'ink'}>
        {label}
      </Text>
      {isRead && (
        <View className="flex-row items-center gap-4">
          <Icon icon={ScanText} size={12} tone="brand" />
          <Text variant="caption" tone="brand">
            {FILING_WORDS.readMark}
          </Text>
        </View>
      )}
    </View>
  );
}

/** One part of the request, closed, with the pencil that opens it. */
export function PartRow({
  label,
  isRead,
  onEdit,
  children,
}: LabelProps & { onEdit: () => void; children: ReactNode }) {
  const isText = typeof children === 'string';
  return (
    <View className="flex-row items-start pl-16 pr-4">
      <View accessible={isText} className="flex-1 py-12">
        <MarkedLabel isMuted label={label} isRead={isRead} />
        {isText ? <Text>{children}</Text> : children}
      </View>
      <IconButton
        icon={Pencil}
        tone="brand"
        className="mt-8"
        label={FILING_WORDS.edit(label)}
        onPress={onEdit}
      />
    </View>
  );
}
