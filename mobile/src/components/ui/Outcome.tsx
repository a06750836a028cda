import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme/palette';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { CentredOverlay } from './Overlay';
import { Spinner } from './Spinner';
import { Text } from './Text';

const LOOKS = {
  working: { fill: 'brand', icon: null },
  waiting: { fill: 'warning', icon: Clock },
  done: { fill: 'success', icon: Check },
  failed: { fill: 'alert', icon: X },
} as const;

type OutcomeProps = {
  state: keyof typeof LOOKS;
  title: string;
  message?: string;
  onClose?: () => void;
  /** Details and buttons. */
  children?: ReactNode;
};

export function Outcome({ state, title, message, onClose, children }: OutcomeProps) {
  const palette = usePalette();
  const { fill, icon } = LOOKS[state];
  useAnnouncement(title);
  return (
    <CentredOverlay label={title} onClose={onClose}>
      <View
        className="z-10 size-80 items-center justify-center self-center rounded-pill border-4 border-card"
        style={{ backgroundColor: palette[fill] }}
      >
        {icon ? (
          <Icon icon={icon} size={36} tone="on-fill" />
        ) : (
          <Spinner size="large" color={palette['on-fill']} />
        )}
      </View>
      <View className="-mt-40 gap-16 rounded-overlay bg-card px-24 pb-24 pt-48">
        <LiveRegion className="gap-8">
          <Text variant="heading" className="text-center">
            {title}
          </Text>
          {message ? (
            <Text tone="muted" className="text-center">
              {message}
            </Text>
          ) : null}
        </LiveRegion>
        {children}
      </View>
    </CentredOverlay>
  );
}
