import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { copyText } from '@/device/clipboard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TRACKING_WORDS } from '@/locales/requests/tracking';

export function ProtocolRow({ protocol }: { protocol: string }) {
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied && TRACKING_WORDS.copied);
  return (
    <ValueRow
      label={isCopied ? TRACKING_WORDS.copied : TRACKING_WORDS.protocol}
      value={protocol}
      trailing={
        <IconButton
          icon={isCopied ? Check : Copy}
          tone="brand"
          className="-mr-12"
          label={TRACKING_WORDS.copy}
          onPress={() => void copyText(protocol).then(setIsCopied)}
        />
      }
    />
  );
}
