import { toCentavos } from '@dental/domain/input/money';
import { typedAmountBRL } from '@dental/domain/wire/fields';
import type { Review } from '@dental/domain/wire/staffRequests';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { hasStatus } from '@/api/client';
import { decisionDrafts } from '@/stores/work';
import { fieldFor, linesOf, prefilled, resolverFor, STOCK_REASONS } from './decisionDraft';
import type { StatusChange } from './review';

export function useDecisionForm(review: Review, statusChange: StatusChange) {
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
      if (!statusChange.isPending) statusChange.mutate(move, { onError: showAtFields });
    }),
  };
}
