import { formatReais } from '@dental/domain/input/money';
import { canCorrect } from '@dental/domain/rules/requestActions';
import { isLivePayment } from '@dental/domain/rules/requestStatus';
import { requiredWords, type Review } from '@dental/domain/wire/staffRequests';
import { Link } from 'react-router';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import type { Acting } from '@/hooks/review';
import { useIsAdmin } from '@/hooks/session';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { REVIEW_WORDS } from '@/locales/review';
import { batchPath, requestPath } from '@/utils/paths';
import { CorrectionButton } from './CorrectionButton';
import { Figure } from './EstimateSummary';
import { DocumentList } from './History';
import { ReturnButton } from './ReturnButton';

type StandingProps = { review: Review; acting: Acting };

function Returned({ amountBRL, acting }: { amountBRL: number; acting: Acting }) {
  const isAdmin = useIsAdmin();
  return (
    <>
      <p className="text-muted">{WORDS.awaitsPayout}</p>
      {isAdmin && (
        <ConfirmButton
          label={WORDS.arrived}
          confirmLabel={WORDS.pay}
          variant="outline"
          question={WORDS.payQuestion(formatReais(amountBRL))}
          consequence={WORDS.arrivedConsequence}
          prompt={{ label: WORDS.justification, schema: requiredWords }}
          onConfirm={(justification) =>
            acting.mutateAsync({ route: 'status', body: { status: 'paid', justification } })
          }
        />
      )}
    </>
  );
}

function Payment({ review: { request, filer, batchNumber }, acting }: StandingProps) {
  const { approvedBRL, paymentState, linkedRefundId } = request;
  if (!approvedBRL) return <p className="text-muted">{WORDS.closed}</p>;
  if (paymentState === 'returned') return <Returned amountBRL={approvedBRL} acting={acting} />;
  if (isLivePayment(paymentState)) {
    return (
      <>
        {batchNumber !== null && (
          <Link to={batchPath(batchNumber)} className="link">
            {(paymentState === 'paid' ? WORDS.paidWithBatch : WORDS.inBatch)(batchNumber)}
          </Link>
        )}
        <ReturnButton
          variant="outline"
          amountBRL={approvedBRL}
          payee={filer.name}
          onConfirm={(reason) => acting.mutateAsync({ route: 'returned', body: { reason } })}
        />
      </>
    );
  }
  if (linkedRefundId) {
    return (
      <>
        <p className="text-muted">{WORDS.priorLinked}</p>
        <Link to={requestPath(linkedRefundId)} className="link">
          {REVIEW_WORDS.linkedRefund}
        </Link>
      </>
    );
  }
  return (
    <>
      <p className="text-muted">{paymentState ? WORDS.awaitsBatch : WORDS.priorOpen}</p>
      <ConfirmButton
        label={WORDS.pay}
        variant="outline"
        question={WORDS.payQuestion(formatReais(approvedBRL))}
        consequence={WORDS.payConsequence}
        onConfirm={() => acting.mutateAsync({ route: 'status', body: { status: 'paid' } })}
      />
    </>
  );
}

/** Where a request stands once there is nothing to decide, and what can still be put right. */
export function Standing({ review, acting }: StandingProps) {
  const isAdmin = useIsAdmin();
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
      <Payment review={review} acting={acting} />
      {isAdmin && canCorrect(review.request) && <CorrectionButton review={review} acting={acting} />}
    </>
  );
}
