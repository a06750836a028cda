import { formatInstant } from '@dental/domain/input/dates';
import { standingOf } from '@dental/domain/rules/requestStatus';
import { eventName, REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import type { RequestEvent } from '@dental/domain/wire/requests';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Banner, FailureBanner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextArea } from '@/components/ui/Field';
import { decisionsFor, useActing } from '@/hooks/review';
import { refusedFields } from '@/hooks/useAwardForm';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import { DecisionForm, wordsOf } from './DecisionForm';
import { EstimateSummary } from './EstimateSummary';
import { MailStatus } from './MailStatus';
import { Standing } from './Standing';

const Overtaken = ({ events }: { events: RequestEvent[] }) => (
  <Banner tone="alert" title={WORDS.changed}>
    <p>{WORDS.notSaved}</p>
    {events.map((event, index) => (
      <p key={index}>
        <b>{eventName(event, LANGUAGE)}</b> · {event.actorName} · {formatInstant(event.at)}
      </p>
    ))}
  </Banner>
);

/** A long form's button may be far from the answer to it. */
const bringIntoView = (answer: HTMLElement | null) => void answer?.scrollIntoView({ block: 'nearest' });

export function DecisionCard({ review, next }: { review: Review; next: ButtonProps }) {
  const acting = useActing(review.request);
  const { error, isSuccess, variables: action, overtakenBy } = acting;
  const canDecide = decisionsFor(review.request).length > 0;
  const isReferred = isSuccess && action?.route === 'referral';
  const unsent = error && action?.route === 'status' && wordsOf(action.body);

  return (
    <Card title={WORDS.decision}>
      <div key={acting.status} ref={bringIntoView} className="scroll-my-16 empty:hidden">
        {overtakenBy.length > 0 ? (
          <Overtaken events={overtakenBy} />
        ) : (
          !refusedFields(error) && <FailureBanner error={error} />
        )}
        {isSuccess && (
          <Banner tone="success">
            {isReferred
              ? WORDS.referred
              : WORDS.saved(REQUEST_STATUS_NAMES[LANGUAGE][standingOf(review.request)])}
          </Banner>
        )}
      </div>
      <MailStatus review={review} />
      {canDecide && !isReferred && (
        <>
          <EstimateSummary review={review} />
          <DecisionForm review={review} acting={acting} />
        </>
      )}
      {!canDecide && (
        <>
          {unsent && <TextArea label={WORDS.typed} value={unsent} rows={3} readOnly />}
          <Standing review={review} acting={acting} />
        </>
      )}
      {isSuccess && (isReferred || !canDecide) && <Button {...next} autoFocus />}
    </Card>
  );
}
