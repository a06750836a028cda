import { formatDate } from '@dental/domain/input/dates';
import { isOverdue, whoActsNext } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import FileClock from 'lucide-react-native/icons/file-clock';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { dueLineOf, lookOfStatus } from '../statusLooks';
import { SupportButton } from '../SupportButton';
import { Denial } from './Denial';

type RequestProps = { request: ReimbursementRequest };

export const MissingDocuments = ({ request }: RequestProps) => (
  <Bullets items={request.pendingDocuments} icon={FileClock} tone="warning" variant="strong" />
);

function sentenceOf({ type, status, linkedRefundId }: ReimbursementRequest) {
  if (type !== 'prior' || status !== 'approved') return TRACKING_WORDS.standing[status];
  return linkedRefundId ? TRACKING_WORDS.priorUsed : TRACKING_WORDS.priorApproved;
}

function Deadline({ request }: RequestProps) {
  if (isOverdue(request, useToday())) {
    return (
      <>
        <Banner
          tone="alert"
          title={TRACKING_WORDS.overdue}
          message={TRACKING_WORDS.late(formatDate(request.dueDate))}
        />
        <SupportButton />
      </>
    );
  }
  return whoActsNext(request) === 'agent' && <Text variant="strong">{dueLineOf(request)}</Text>;
}

/** Where a request stands, who must act next and by when. */
export function StandingCard({ request }: RequestProps) {
  return (
    <Card>
      <View role="status" aria-live="polite" className="gap-12">
        <StatusChip {...lookOfStatus(request.status)} />
        <Text>{sentenceOf(request)}</Text>
      </View>
      {request.status === 'pending_docs' && <MissingDocuments request={request} />}
      {request.status === 'denied' && <Denial reason={request.reason} />}
      <Deadline request={request} />
    </Card>
  );
}
