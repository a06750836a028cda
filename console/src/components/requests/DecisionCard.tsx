import { formatInstant } from '@dental/domain/input/dates';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import type { RequestEvent } from '@dental/domain/wire/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { hasStatus } from '@/api/client';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextArea } from '@/components/ui/Field';
import { decisionsFor, useMove, type Move } from '@/hooks/review';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import { DecisionForm } from './DecisionForm';
import { EstimateSummary } from './EstimateSummary';
import { Standing } from './Standing';

const STATUS_NAMES = REQUEST_STATUS_NAMES[LANGUAGE];

const Overtaken = ({ events }: { events: RequestEvent[] }) => (
  <Banner tone="alert" title={WORDS.changed}>
    <p>{WORDS.notSaved}</p>
    {events.map(({ status, actorName, at }, index) => (
      <p key={index}>
        <b>{STATUS_NAMES[status]}</b> · {actorName} · {formatInstant(at)}
      </p>
    ))}
  </Banner>
);

function UnsentWords({ move: { reason, pendingDocuments = [], note } }: { move: Move }) {
  const typed = [reason, ...pendingDocuments, note].filter(Boolean).join('\n');
  return typed && <TextArea label={WORDS.typed} value={typed} rows={3} readOnly />;
}

export function DecisionCard({ review, next }: { review: Review; next: ButtonProps }) {
  const { mutation: statusChange, overtakenBy } = useMove(review.request);
  const canDecide = decisionsFor(review.request).length > 0;
  const isAtField = hasStatus(statusChange.error, 422) && canDecide && statusChange.error.body.fields;

  return (
    <Card title={WORDS.decision}>
      {overtakenBy.length > 0 ? (
        <Overtaken events={overtakenBy} />
      ) : (
        !isAtField && <FailureBanner error={statusChange.error} />
      )}
      {statusChange.isSuccess && (
        <Banner tone="success">{WORDS.saved(STATUS_NAMES[statusChange.variables.status])}</Banner>
      )}
      {canDecide ? (
        <>
          <EstimateSummary estimate={review.estimate} />
          <DecisionForm review={review} statusChange={statusChange} />
        </>
      ) : (
        <>
          {statusChange.isError && <UnsentWords move={statusChange.variables} />}
          <Standing review={review} statusChange={statusChange} />
          {statusChange.isSuccess && <Button {...next} autoFocus />}
        </>
      )}
    </Card>
  );
}
