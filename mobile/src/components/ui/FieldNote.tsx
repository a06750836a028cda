import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

type FieldNoteProps = { id?: string; hint?: string; error?: string };

/** The line under an input: its hint, or its error in the hint's place. */
export function FieldNote({ id, hint, error }: FieldNoteProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <View id={id} role="alert" aria-live="assertive" className="flex-row gap-4">
        <View className="pt-2">
          <Icon icon={CircleAlert} size={16} tone="alert" />
        </View>
        <Text variant="note" tone="alert" className="flex-1">
          {error}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text id={id} variant="note" tone="muted">
      {hint}
    </Text>
  ) : null;
}
