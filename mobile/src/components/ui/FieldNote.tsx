import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { LineIcon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

type FieldNoteProps = { id?: string; hint?: string; error?: string };

/** The line under an input: its hint, or its error in the hint's place. */
export function FieldNote({ id, hint, error }: FieldNoteProps) {
  useAnnouncement(error);
  if (error) {
    return (
      <LiveRegion id={id} role="alert" className="flex-row gap-4">
        <LineIcon beside="label" icon={CircleAlert} size={16} tone="alert" />
        <Text variant="note" tone="alert" className="flex-1">
          {error}
        </Text>
      </LiveRegion>
    );
  }
  return hint ? (
    <Text id={id} variant="note" tone="muted">
      {hint}
    </Text>
  ) : null;
}
