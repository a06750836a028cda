import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { inkOf, tint, type AnyTone } from '@/theme/palette';
import { LineIcon, type Glyph } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

const ICONS: Partial<Record<AnyTone, Glyph>> = {
  alert: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

type BannerProps = { tone?: AnyTone; icon?: Glyph; title?: string; message?: string; children?: ReactNode };

export function Banner({ tone = 'accent', icon, title, message, children }: BannerProps) {
  useAnnouncement((tone === 'alert' || tone === 'success') && [title, message].filter(Boolean).join('. '));
  return (
    <LiveRegion
      role={tone === 'alert' ? 'alert' : 'status'}
      className={tint({ tone, className: 'flex-row gap-12 rounded-card p-12' })}
    >
      <LineIcon beside={title ? 'body' : 'label'} icon={icon ?? ICONS[tone] ?? Info} tone={inkOf(tone)} />
      <View className="flex-1 gap-4">
        {title ? (
          <Text variant="strong" tone={inkOf(tone)}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="note">{message}</Text> : null}
        {children}
      </View>
    </LiveRegion>
  );
}
