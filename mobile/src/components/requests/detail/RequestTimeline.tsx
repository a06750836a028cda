import type { EventKind, RequestStatus } from '@dental/domain/rules/requestStatus';
import { toldHistory, type ToldEvent } from '@dental/domain/text/history';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { LANGUAGE } from '@/locales/language';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { formatInstant } from '@/utils/instants';
import { lookOfStatus } from '../statusLooks';

type Look = Pick<TimelineStep, 'tone' | 'icon'>;

const AT_BANK: Look = { tone: 'neutral', icon: Landmark };

const EVENT_LOOKS: Record<EventKind, Look> = {
  payout_changed: AT_BANK,
  corrected: { tone: 'accent', icon: Pencil },
  payment_returned: lookOfStatus('payment_returned'),
};

function pastStep(event: ToldEvent): TimelineStep {
  const { kind, status, cameBack, roundId, pendingDocuments = [], statement, change, note } = event;
  const { tone, icon } = kind ? EVENT_LOOKS[kind] : cameBack ? AT_BANK : lookOfStatus(status);
  const notes = [
    roundId && WORDS.documentsSent,
    ...pendingDocuments.map((name) => `• ${name}`),
    statement && `“${statement}”`,
    change,
    note,
  ];
  return {
    title: event.title,
    tone,
    icon,
    time: formatInstant(event.at),
    note: notes.filter(Boolean).join('\n'),
  };
}

function stepTo(status: RequestStatus, title: string): TimelineStep {
  const { tone, icon } = lookOfStatus(status);
  return { title, tone, icon };
}

function stepsAhead({ type, status, paymentState }: ReimbursementRequest): TimelineStep[] {
  const payment = stepTo('paid', WORDS.payment);
  if (paymentState === 'returned') return [{ ...AT_BANK, title: WORDS.newPayout }, payment];
  if (status === 'approved') return paymentState ? [payment] : [];
  const decision: TimelineStep = { title: WORDS.decision, tone: 'neutral', icon: Scale };
  const afterReview = type === 'refund' ? [decision, payment] : [decision];
  if (status === 'submitted' || status === 'pending_docs')
    return [stepTo('in_review', WORDS.review), ...afterReview];
  return status === 'in_review' ? afterReview : [];
}

export function RequestTimeline({ request }: { request: ReimbursementRequest }) {
  const ahead = stepsAhead(request).map((step) => ({ ...step, isAhead: true }));
  return <Timeline steps={[...toldHistory(request, LANGUAGE).map(pastStep), ...ahead]} />;
}
