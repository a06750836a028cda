import { lastMove, liveReanalysis } from '@dental/domain/rules/requestActions';
import { standingOf } from '@dental/domain/rules/requestStatus';
import { toldHistory } from '@dental/domain/text/history';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import FileClock from 'lucide-react-native/icons/file-clock';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership } from '@/hooks/members';
import { LANGUAGE } from '@/locales/language';
import { TRACKING_WORDS as WORDS } from '@/locales/requests/tracking';
import { lookOfStatus } from '../statusLooks';
import { Deadline } from './Deadline';
import { Denial } from './Denial';

type RequestProps = { request: ReimbursementRequest };

export const MissingDocuments = ({ request }: RequestProps) => (
  <Bullets items={request.pendingDocuments} icon={FileClock} tone="warning" variant="body" />
);

/** The note that came with the present status. */
export function AgentNote({ request }: RequestProps) {
  const move = lastMove(request);
  return move?.status === request.status && <ValueRow label={WORDS.agentNote} value={move.note} />;
}

const latest = (request: ReimbursementRequest, wanted: 'corrected' | 'payment_returned') =>
  toldHistory(request, LANGUAGE)
    .filter(({ kind }) => kind === wanted)
    .at(-1);

export const BankReason = ({ request }: RequestProps) =>
  request.paymentState === 'returned' && (
    <ValueRow label={WORDS.bankReason} value={latest(request, 'payment_returned')?.note} />
  );

function sentenceOf(request: ReimbursementRequest, viewer: string) {
  const { status, approvedBRL, paymentState, filedBy, linkedRefundId } = request;
  if (paymentState === 'returned' && filedBy !== viewer) return WORDS.returnedToFiler;
  if (status === 'approved' && approvedBRL && !paymentState)
    return linkedRefundId ? WORDS.priorUsed : WORDS.priorApproved;
  return WORDS.standing[standingOf(request)];
}

/** Where a request stands, who must act next and by when. */
export function StandingCard({ request }: RequestProps) {
  const viewer = useMembership().member.id;
  const correction = latest(request, 'corrected');
  return (
    <Card>
      <LiveRegion className="gap-12">
        <StatusChip {...lookOfStatus(standingOf(request))} />
        <Text>{sentenceOf(request, viewer)}</Text>
        {liveReanalysis(request) && <Text>{WORDS.inReanalysis}</Text>}
      </LiveRegion>
      {request.status === 'pending_docs' && <MissingDocuments request={request} />}
      <BankReason request={request} />
      {correction && <ValueRow label={correction.title} value={`${correction.change} ${correction.note}`} />}
      <AgentNote request={request} />
      {request.status === 'denied' && <Denial reason={request.reason} />}
      <Deadline request={request} />
    </Card>
  );
}
