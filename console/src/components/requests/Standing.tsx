import { formatReais } from '@dental/domain/input/money';
import { canMove } from '@dental/domain/rules/requestStatus';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Link } from 'react-router';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import type { StatusChange } from '@/hooks/review';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { REVIEW_WORDS } from '@/locales/review';
import { requestPath } from '@/utils/paths';
import { Figure } from './EstimateSummary';
import { DocumentList } from './History';

type StandingProps = { review: Review; statusChange: StatusChange };

function Payment({ review: { request, batchNumber }, statusChange }: StandingProps) {
  if (batchNumber !== null)
    return (
      <Link to="/batches" className="link">
        {WORDS.inBatch(batchNumber)}
      </Link>
    );
  if (request.linkedRefundId) {
    return (
      <>
        <p className="text-muted">{WORDS.priorLinked}</p>
        <Link to={requestPath(request.linkedRefundId)} className="link">
          {REVIEW_WORDS.linkedRefund}
        </Link>
      </>
    );
  }
  return (
    <>
      <p className="text-muted">{request.type === 'refund' ? WORDS.awaitsBatch : WORDS.priorOpen}</p>
      <ConfirmButton
        label={WORDS.pay}
        variant="outline"
        question={WORDS.payQuestion(formatReais(request.approvedBRL ?? 0))}
        consequence={WORDS.payConsequence}
        onConfirm={() => statusChange.mutateAsync({ status: 'paid' })}
      />
    </>
  );
}

/** Where a request stands once there is nothing to decide. */
export function Standing({ review, statusChange }: StandingProps) {
  const { status, approvedBRL, reason, pendingDocuments } = review.request;
  if (status === 'pending_docs') {
    return (
      <div className="flex flex-col gap-4">
        <p className="text-muted">{WORDS.waitsForMember}</p>
        <DocumentList documents={pendingDocuments} />
      </div>
    );
  }
  return (
    <>
      {approvedBRL !== null && <Figure label={REVIEW_WORDS.approved} value={formatReais(approvedBRL)} />}
      {reason && <p className="whitespace-pre-line">{reason}</p>}
      {canMove(status, 'paid', 'agent') ? (
        <Payment review={review} statusChange={statusChange} />
      ) : (
        <p className="text-muted">{WORDS.closed}</p>
      )}
    </>
  );
}
