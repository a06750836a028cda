import { administratorMatter, decisionProblems } from '@dental/domain/rules/decision';
import { MAX_PENDING_DOCUMENTS } from '@dental/domain/rules/limits';
import { decision, type Review } from '@dental/domain/wire/staffRequests';
import { useEffect } from 'react';
import { z } from 'zod';
import type { Move } from '@/api/requests';
import { DECISION_WORDS } from '@/locales/decision';
import { decisionDrafts, type DecisionDraft } from '@/stores/work';
import { awardDraftOf, awardField, readAward } from './awardDraft';
import type { Acting } from './review';
import { useIsAdmin } from './session';
import { useAwardForm } from './useAwardForm';

const listed = (text: string) => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

/** An approval of the estimate, or a denial where it comes to nothing. */
const prefilled = ({ estimate: { figure, lines } }: Review): DecisionDraft => ({
  ...awardDraftOf(
    figure?.centavos ?? null,
    lines.map((line) => line.centavos),
  ),
  status: figure?.centavos === 0 ? 'denied' : 'approved',
  denial: '',
  documents: '',
  note: '',
});

/** Only the fields of the chosen decision are sent. */
function moveOf(draft: DecisionDraft, review: Review): Move {
  const { status, note } = draft;
  if (status === 'denied') return { status, note, reason: draft.denial };
  if (status === 'pending_docs') return { status, note, pendingDocuments: listed(draft.documents) };
  const { award, stockReason } = readAward(draft, review);
  const isInFull = award.approvedBRL === review.request.amountBRL;
  return { status, note, ...award, reason: isInFull ? undefined : draft.reason.trim() || stockReason };
}

function fieldFor(name: string, draft: DecisionDraft) {
  if (name.startsWith('pendingDocuments')) return 'documents';
  return name === 'reason' && draft.status === 'denied' ? 'denial' : awardField(name, draft);
}

const wireMove = decision.omit({ version: true });

const schema = z
  .custom<z.input<typeof wireMove>>()
  .refine(({ pendingDocuments }) => (pendingDocuments?.length ?? 0) <= MAX_PENDING_DOCUMENTS, {
    path: ['pendingDocuments'],
    message: DECISION_WORDS.tooManyDocuments(MAX_PENDING_DOCUMENTS),
  })
  .pipe(wireMove);

export function useDecisionForm(review: Review, acting: Acting) {
  const { id } = review.request;
  const isAdmin = useIsAdmin();
  const adminMatterOf = (move: Move) => (isAdmin ? null : administratorMatter(move, review));
  const send = (body: Move) => acting.mutateAsync({ route: 'status', body });

  const { form, draft, submit, showAtFields } = useAwardForm<DecisionDraft, Move>(
    decisionDrafts.get(id) ?? prefilled(review),
    {
      bodyOf: (values) => moveOf(values, review),
      schema,
      problemsOf: (move) => decisionProblems(move, review),
      fieldFor,
    },
    async (move) => acting.isPending || adminMatterOf(move) || send(move),
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => decisionDrafts.set(id, values),
      }),
    [form, id],
  );

  const documents = listed(draft.documents);
  function toggleDocument(text: string) {
    const toggled = documents.includes(text)
      ? documents.filter((line) => line !== text)
      : [...documents, text];
    form.setValue('documents', toggled.join('\n'), { shouldValidate: form.formState.isSubmitted });
  }

  const startReview = () =>
    send({ status: 'in_review', note: draft.note }).then(() => form.setValue('note', ''), showAtFields);

  const move = moveOf(draft, review);
  return {
    form,
    draft,
    move,
    adminMatter: adminMatterOf(move),
    documents,
    toggleDocument,
    startReview,
    submit,
  };
}
