import Bell from 'lucide-react-native/icons/bell';
import { ListPage } from '@/components/app/ListPage';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyState } from '@/components/ui/States';
import { useNotifications } from '@/hooks/notifications';
import { NOTIFICATION_WORDS } from '@/locales/notifications';

export default function NotificationsScreen() {
  const query = useNotifications();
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
    />
  );
}
