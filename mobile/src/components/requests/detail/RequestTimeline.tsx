import { formatInstant } from '@dental/domain/input/dates';
import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest, RequestEvent } from '@dental/domain/wire/requests';
import Scale from 'lucide-react-native/icons/scale';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import { lookOfStatus } from '../statusLooks';

function stepOf(status: RequestStatus): TimelineStep {
  const { label, ...look } = lookOfStatus(status);
  return { title: label, ...look };
}

const pastStep = ({ status, at, note, pendingDocuments = [], roundId }: RequestEvent): TimelineStep => ({
  ...stepOf(status),
  time: formatInstant(at),
  note: [roundId && TRACKING_WORDS.documentsSent, ...pendingDocuments.map((name) => `• ${name}`), note]
    .filter(Boolean)
    .join('\n'),
});

function stepsAhead({ type, status }: ReimbursementRequest): TimelineStep[] {
  const decision: TimelineStep = { title: TRACKING_WORDS.decision, tone: 'neutral', icon: Scale };
  const payment = type === 'refund' ? [{ ...stepOf('paid'), title: TRACKING_WORDS.payment }] : [];
  const review = { ...stepOf('in_review'), title: TRACKING_WORDS.review };
  if (status === 'submitted' || status === 'pending_docs') return [review, decision, ...payment];
  if (status === 'in_review') return [decision, ...payment];
  return status === 'approved' ? payment : [];
}

export function RequestTimeline({ request }: { request: ReimbursementRequest }) {
  const ahead = stepsAhead(request).map((step) => ({ ...step, isAhead: true }));
  return <Timeline steps={[...request.history.map(pastStep), ...ahead]} />;
}
