import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import FileClock from 'lucide-react-native/icons/file-clock';
import { View } from 'react-native';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { lookOfStatus } from '../statusLooks';
import { Deadline } from './Deadline';
import { Denial } from './Denial';

type RequestProps = { request: ReimbursementRequest };

export const MissingDocuments = ({ request }: RequestProps) => (
  <Bullets items={request.pendingDocuments} icon={FileClock} tone="warning" variant="body" />
);

function sentenceOf({ type, status, linkedRefundId }: ReimbursementRequest) {
  if (type !== 'prior' || status !== 'approved') return TRACKING_WORDS.standing[status];
  return linkedRefundId ? TRACKING_WORDS.priorUsed : TRACKING_WORDS.priorApproved;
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
