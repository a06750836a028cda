import { formatReais } from '@dental/domain/input/money';
import { standingOf } from '@dental/domain/rules/requestStatus';
import { requestKindName } from '@dental/domain/text/requests';
import type { LatestNotification } from '@dental/domain/wire/notifications';
import { View } from 'react-native';
import { lookOfStatus } from '@/components/requests/statusLooks';
import { statusLook } from '@/components/treatments/statusLook';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { LANGUAGE } from '@/locales/language';
import { NOTIFICATION_WORDS as WORDS } from '@/locales/notifications';
import { TREATMENT_WORDS } from '@/locales/treatments';
import { openNotification } from '@/services/notifications/inbox';
import { formatInstant } from '@/utils/instants';

/** A push may be read by anyone, so its words say little. Here there is room for whose it is, and how much. */
function summaryOf({ title, body, person, providerName, request, treatmentStatus }: LatestNotification) {
  const detail = `${person} · ${providerName}`;
  if (treatmentStatus) return { title: TREATMENT_WORDS.treatment, detail, look: statusLook(treatmentStatus) };
  if (!request) return { title, detail: body };
  const amount = formatReais(request.approvedBRL ?? request.amountBRL);
  return {
    title: `${requestKindName(request, LANGUAGE)} · ${amount}`,
    detail,
    look: lookOfStatus(standingOf(request)),
  };
}

export function NotificationRow({ notification }: { notification: LatestNotification }) {
  const { read, needsYou, createdAt } = notification;
  const { title, detail, look } = summaryOf(notification);
  const marks = [needsYou && WORDS.needsYou, !read && WORDS.unread].filter(Boolean);
  return (
    <RowGroup>
      <ListRow
        title={title}
        detail={detail}
        trailing={!read && <View className="size-12 rounded-pill bg-brand" />}
        onPress={() => openNotification(notification)}
      >
        {look && (
          <View className="py-4">
            <StatusChip {...look} />
          </View>
        )}
        <Text variant="caption" tone="muted">
          {[...marks, formatInstant(createdAt)].join(' · ')}
        </Text>
      </ListRow>
    </RowGroup>
  );
}
