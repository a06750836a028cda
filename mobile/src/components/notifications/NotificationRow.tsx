import type { Notification } from '@dental/domain/wire/notifications';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useRequests } from '@/hooks/requests/queries';
import { NOTIFICATION_WORDS } from '@/locales/notifications';
import { openNotification } from '@/services/notifications/inbox';
import { formatInstant } from '@/utils/instants';

const ICONS = { request: ReceiptText, treatment: Stethoscope, chat: MessageCircle };

export function NotificationRow({ notification }: { notification: Notification }) {
  const { kind, refId, title, body, read, createdAt } = notification;
  // A push may be read by anyone, so it gives only the protocol number. Here the dentist says more.
  const request = useRequests().data?.find(({ id }) => id === refId);
  return (
    <RowGroup>
      <ListRow
        icon={ICONS[kind]}
        tone={read ? 'neutral' : 'brand'}
        title={title}
        detail={request?.providerName ?? body}
        trailing={false}
        onPress={() => openNotification(notification)}
      >
        <View className="flex-row flex-wrap items-center gap-8 pt-4">
          {!read && <StatusChip label={NOTIFICATION_WORDS.unread} tone="brand" />}
          <Text variant="caption" tone="muted">
            {formatInstant(createdAt)}
          </Text>
        </View>
      </ListRow>
    </RowGroup>
  );
}
