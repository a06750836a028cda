import { formatMoney, formatReais } from '@dental/domain/input/money';
import type { Review } from '@dental/domain/wire/staffRequests';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chips';
import { Field, TextArea } from '@/components/ui/Field';
import { fieldOf } from '@/hooks/forms';
import { decisionsFor, needsOpening, type StatusChange } from '@/hooks/review';
import { useDecisionForm } from '@/hooks/useDecisionForm';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { COMMON_DOCUMENTS } from '@/locales/stockPhrases';
import { DECISION_TONES, DecisionChoice } from './DecisionChoice';

export function DecisionForm({ review, statusChange }: { review: Review; statusChange: StatusChange }) {
  const { form, status, approvedBRL, submit, ...decision } = useDecisionForm(review, statusChange);
  const isOpening = statusChange.variables?.status === 'in_review';

  return (
    <form
      noValidate
      className="flex flex-col gap-12"
      onSubmit={submit}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' || event.target instanceof HTMLButtonElement) return;
        // A decision cannot be undone, so a bare Enter in a field does not send it.
        if (event.ctrlKey || event.metaKey) void submit(event);
        else if (event.target instanceof HTMLInputElement) event.preventDefault();
      }}
    >
      <DecisionChoice choices={decisionsFor(review.request)} field={form.register('status')} />
      {status === 'approved' && (
        <Field
          label={WORDS.amount}
          hint={WORDS.upTo(formatMoney(decision.mostCentavos))}
          inputMode="decimal"
          autoComplete="off"
          {...fieldOf(form, 'amount')}
          onInput={decision.dropStockReason}
        />
      )}
      {status === 'approved' && !decision.isInFull && (
        <TextArea label={WORDS.reason} hint={WORDS.reasonHint.approved} {...fieldOf(form, 'shortfall')} />
      )}
      {status === 'denied' && (
        <TextArea label={WORDS.reason} hint={WORDS.reasonHint.denied} rows={4} {...fieldOf(form, 'denial')} />
      )}
      {status === 'pending_docs' && (
        <>
          <Chips label={WORDS.commonDocuments}>
            {COMMON_DOCUMENTS.map(({ name, text }) => (
              <Chip
                key={name}
                isOn={decision.documents.includes(text)}
                onClick={() => decision.toggleDocument(text)}
              >
                {name}
              </Chip>
            ))}
          </Chips>
          <TextArea
            label={WORDS.documents}
            hint={WORDS.documentsHint}
            rows={4}
            {...fieldOf(form, 'documents')}
          />
        </>
      )}
      <TextArea label={WORDS.note} rows={1} {...fieldOf(form, 'note')} />
      <Button
        type="submit"
        tone={DECISION_TONES[status]}
        label={
          status === 'approved' && approvedBRL
            ? `${WORDS.send.approved} ${formatReais(approvedBRL)}`
            : WORDS.send[status]
        }
        isBusy={statusChange.isPending && !isOpening}
      />
      {needsOpening(review.request) && (
        <Button
          label={WORDS.startReview}
          variant="ghost"
          className="-my-4"
          disabled={statusChange.isPending}
          onClick={() => statusChange.mutate({ status: 'in_review' })}
        />
      )}
    </form>
  );
}
