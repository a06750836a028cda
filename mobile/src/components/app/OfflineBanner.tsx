import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Icon } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useCheckedAt } from '@/hooks/members';
import { COMMON_WORDS } from '@/locales/common';
import { formatInstant } from '@/utils/instants';

export function OfflineBanner({ updatedAt }: { updatedAt?: number }) {
  const checkedAt = useCheckedAt();
  const time = updatedAt || checkedAt;
  return (
    <LiveRegion className="flex-row items-center justify-center gap-8 bg-warning-tint px-16 py-8">
      <Icon icon={CloudOff} size={16} tone="warning" />
      {/* It never scrolls away, so it grows less than other text. */}
      <Text variant="caption" tone="warning" maxFontSizeMultiplier={1.4} className="shrink font-semibold">
        {time ? COMMON_WORDS.offlineSince(formatInstant(time)) : COMMON_WORDS.offline}
      </Text>
    </LiveRegion>
  );
}
