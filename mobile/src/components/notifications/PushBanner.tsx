import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { NOTIFICATION_WORDS } from '@/locales/notifications';
import { openNotification } from '@/services/notifications/inbox';
import { useIsChatOpen, usePushBanner } from '@/stores/notifications';

const SHOWN_MS = 8_000;
/** Above the tabs, or a screen's main button. */
const CLEARANCE_PT = 88;

const dismiss = () => usePushBanner.setState(null, true);

/** A push, where the system draws none. The notification stays in the list after the banner has gone. */
export function PushBanner() {
  const insets = useSafeAreaInsets();
  const notification = usePushBanner();
  const isChatOpen = usePathname() === '/chat';

  useEffect(() => useIsChatOpen.setState(isChatOpen), [isChatOpen]);
  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <LiveRegion
      role="alert"
      aria-label={NOTIFICATION_WORDS.title}
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-8"
      style={{ bottom: insets.bottom + CLEARANCE_PT }}
    >
      <View
        className="w-full max-w-[480px] flex-row items-center overflow-hidden rounded-overlay border border-brand bg-card"
        style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.2)' }}
      >
        <ListRow
          title={notification.title}
          detail={notification.body}
          trailing={false}
          className="flex-1 pr-0"
          onPress={() => {
            dismiss();
            openNotification(notification);
          }}
        />
        <IconButton icon={X} tone="muted" label={NOTIFICATION_WORDS.dismiss} onPress={dismiss} />
      </View>
    </LiveRegion>
  );
}
