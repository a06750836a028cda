import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { ListPage } from '@/components/app/ListPage';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useNotifications, useUnreadCount } from '@/hooks/notifications';
import { NOTIFICATION_WORDS } from '@/locales/notifications';
import { markAllRead } from '@/services/notifications/inbox';

export default function NotificationsScreen() {
  const query = useNotifications();
  const hasUnread = useUnreadCount() > 0;
  return (
    <ListPage
      eyebrow={NOTIFICATION_WORDS.eyebrow}
      title={NOTIFICATION_WORDS.title}
      hint={NOTIFICATION_WORDS.hint}
      query={query}
      updatedAt={query.dataUpdatedAt}
      items={query.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      empty={
        <EmptyState
          icon={Bell}
          title={NOTIFICATION_WORDS.emptyTitle}
          message={NOTIFICATION_WORDS.emptyHint}
        />
      }
    >
      {hasUnread && (
        <Button
          label={NOTIFICATION_WORDS.markAllRead}
          icon={CheckCheck}
          variant="soft"
          onPress={markAllRead}
        />
      )}
    </ListPage>
  );
}
