import { formatReais } from '@dental/domain/input/money';
import { referral, type Review } from '@dental/domain/wire/staffRequests';
import { FormProvider } from 'react-hook-form';
import type { Move } from '@/api/requests';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chips';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { TextArea } from '@/components/ui/Field';
import { readAward } from '@/hooks/awardDraft';
import { fieldOf } from '@/hooks/forms';
import { decisionsFor, needsOpening, type Acting } from '@/hooks/review';
import { useDecisionForm } from '@/hooks/useDecisionForm';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { COMMON_DOCUMENTS } from '@/locales/stockPhrases';
import { AwardFields } from './AwardFields';
import { DECISION_TONES, DecisionChoice } from './DecisionChoice';

/** All that a decision says in words. */
export const wordsOf = ({ reason, lines = [], justification, pendingDocuments = [], note }: Move) =>
  [reason, ...lines.map((line) => line.reason), justification, ...pendingDocuments, note]
    .filter(Boolean)
    .join('\n');

export function DecisionForm({ review, acting }: { review: Review; acting: Acting }) {
  const { form, draft, move, adminMatter, submit, ...decision } = useDecisionForm(review, acting);
  const { status } = draft;
  const { stockReason } = readAward(draft, review);
  const label = [WORDS.send[status], move.approvedBRL && formatReais(move.approvedBRL)]
    .filter(Boolean)
    .join(' ');

  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="flex flex-col gap-12"
        onSubmit={submit}
        onKeyDown={(event) => {
          if (event.key !== 'Enter' || event.target instanceof HTMLButtonElement) return;
          // The member is told of a decision at once, so a bare Enter in a field does not send it.
          if (event.ctrlKey || event.metaKey) void submit(event);
          else if (event.target instanceof HTMLInputElement) event.preventDefault();
        }}
      >
        <DecisionChoice choices={decisionsFor(review.request)} field={form.register('status')} />
        {status === 'approved' && (
          <AwardFields review={review} draft={draft}>
            {move.approvedBRL !== review.request.amountBRL && (
              <TextArea
                label={WORDS.reason}
                placeholder={stockReason}
                hint={WORDS.reasonHint[stockReason ? 'estimated' : 'approved']}
                {...fieldOf(form, 'reason')}
              />
            )}
          </AwardFields>
        )}
        {status === 'denied' && (
          <TextArea
            label={WORDS.reason}
            hint={WORDS.reasonHint.denied}
            rows={4}
            {...fieldOf(form, 'denial')}
          />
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
        {!adminMatter && (
          <Button type="submit" tone={DECISION_TONES[status]} label={label} isBusy={acting.isPending} />
        )}
      </form>
      {adminMatter && (
        <>
          <Banner>
            {adminMatter === 'reanalysis'
              ? WORDS.adminsReanalyse
              : WORDS.overLimit(formatReais(review.agentLimitBRL))}
          </Banner>
          <ConfirmButton
            label={WORDS.refer}
            variant={review.waitsForAdmin ? 'outline' : 'solid'}
            question={WORDS.referQuestion}
            consequence={WORDS.referConsequence}
            prompt={{
              label: WORDS.referNote,
              schema: referral.shape.note,
              initial: `${WORDS.proposal(label)}\n${wordsOf(move)}`,
              rows: 4,
            }}
            onConfirm={(note) => acting.mutateAsync({ route: 'referral', body: { note } })}
          />
        </>
      )}
      {needsOpening(review.request) && (
        <Button
          label={WORDS.startReview}
          variant="ghost"
          className="-my-4"
          disabled={acting.isPending}
          onClick={decision.startReview}
        />
      )}
    </FormProvider>
  );
}
