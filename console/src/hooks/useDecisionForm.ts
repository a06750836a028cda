import { formatAmount, toCentavos } from '@dental/domain/input/money';
import { decisionProblems } from '@dental/domain/rules/decision';
import { MAX_PENDING_DOCUMENTS } from '@dental/domain/rules/limits';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import { typedAmountBRL } from '@dental/domain/wire/fields';
import { decision, type Review } from '@dental/domain/wire/staffRequests';
import { useEffect } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { hasStatus } from '@/api/client';
import { DECISION_WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import { decisionDrafts, type DecisionDraft } from '@/stores/work';
import type { Move, Mover } from './review';

const STOCK_REASONS = ESTIMATE_WORDS[LANGUAGE].limitedBy;

const linesOf = (text: string) => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

/** An approval of the estimate, explained by what limited it. */
function prefilled({ estimate: { figure } }: Review): DecisionDraft {
  const isShort = figure && figure.limitedBy !== 'amount';
  return {
    status: 'approved',
    amount: figure ? formatAmount(figure.centavos) : '',
    shortfall: isShort ? STOCK_REASONS[figure.limitedBy] : '',
    denial: '',
    documents: '',
    note: '',
  };
}

/** The form's field that holds a decision's field. */
function fieldFor(name: PropertyKey | undefined, { status }: DecisionDraft) {
  if (name === 'approvedBRL') return 'amount';
  if (name === 'pendingDocuments') return 'documents';
  if (name === 'reason') return status === 'denied' ? 'denial' : 'shortfall';
  return 'note';
}

/** Only the fields of the chosen decision are sent. */
function moveOf(draft: DecisionDraft, approvedBRL: number | undefined, askedBRL: number) {
  const { status, note } = draft;
  if (status === 'denied') return { status, note, reason: draft.denial };
  if (status === 'pending_docs') return { status, note, pendingDocuments: linesOf(draft.documents) };
  return { status, note, approvedBRL, reason: approvedBRL === askedBRL ? undefined : draft.shortfall };
}

const moveSchema = decision.omit({ version: true });

const resolverFor =
  (askedBRL: number): Resolver<DecisionDraft, unknown, Move> =>
  (draft) => {
    const refuse = (name: PropertyKey | undefined, message?: string) => ({
      values: {},
      errors: { [fieldFor(name, draft)]: { type: 'value', message } },
    });
    const amount = typedAmountBRL.safeParse(draft.amount);
    if (draft.status === 'approved' && amount.error)
      return refuse('approvedBRL', amount.error.issues[0]?.message);

    const move = moveSchema.safeParse(moveOf(draft, amount.data, askedBRL));
    if (move.error) {
      const [issue] = move.error.issues;
      const isLongList = issue?.path.join() === 'pendingDocuments';
      return refuse(
        issue?.path[0],
        isLongList ? DECISION_WORDS.tooManyDocuments(MAX_PENDING_DOCUMENTS) : issue?.message,
      );
    }
    const [problem] = Object.entries(decisionProblems(move.data, askedBRL));
    return problem ? refuse(...problem) : { values: move.data, errors: {} };
  };

export function useDecisionForm(review: Review, mover: Mover) {
  const { id, amountBRL } = review.request;
  const form = useForm({
    defaultValues: decisionDrafts.get(id) ?? prefilled(review),
    resolver: resolverFor(amountBRL),
  });
  const [status, amount, documents] = useWatch({
    control: form.control,
    name: ['status', 'amount', 'documents'],
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => decisionDrafts.set(id, values),
      }),
    [form, id],
  );

  const showAtFields = (error: Error) => {
    for (const [name, message] of Object.entries((hasStatus(error, 422) && error.body.fields) || {})) {
      form.setError(fieldFor(name, form.getValues()), { message }, { shouldFocus: true });
    }
  };

  function toggleDocument(text: string) {
    const lines = linesOf(documents);
    const toggled = lines.includes(text) ? lines.filter((line) => line !== text) : [...lines, text];
    form.setValue('documents', toggled.join('\n'), { shouldValidate: form.formState.isSubmitted });
  }

  /** The estimate's explanation would be untrue of any other amount. */
  function dropStockReason() {
    if (Object.values(STOCK_REASONS).includes(form.getValues('shortfall'))) form.setValue('shortfall', '');
  }

  const approvedBRL = typedAmountBRL.safeParse(amount).data;
  return {
    form,
    status,
    approvedBRL,
    isInFull: approvedBRL === amountBRL,
    mostCentavos: Math.min(toCentavos(amountBRL), review.estimate.capLeftCentavos ?? Infinity),
    documents: linesOf(documents),
    toggleDocument,
    dropStockReason,
    submit: form.handleSubmit((move) => {
      if (!mover.isPending) mover.mutate(move, { onError: showAtFields });
    }),
  };
}
