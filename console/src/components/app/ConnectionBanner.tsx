import { Banner } from '@/components/ui/Banner';
import { COMMON_WORDS } from '@/locales/common';
import { useConnection } from '@/services/socket';

export const ConnectionBanner = () =>
  useConnection() === 'lost' && (
    <Banner tone="warning" title={COMMON_WORDS.noConnection}>
      {COMMON_WORDS.reconnecting}
    </Banner>
  );
