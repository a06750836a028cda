import { isRefusal } from '@/api/failure';
import { postPayout } from '@/api/requests';
import { payoutFacts, type PayoutFacts } from '@/stores/drafts/facts';
import { usePayoutForm } from './form/usePayoutForm';
import { useRequestChange } from './queries';

export function usePayoutChange(id: string, onSaved: () => void) {
  const form = usePayoutForm();
  const { mutate, isPending, error } = useRequestChange((payout: PayoutFacts) => postPayout(id, payout));
  const causeOf = (failure: unknown) => (isRefusal(failure) ? Object.values(failure.fields)[0] : undefined);

  const submit = form.handleSubmit((payout) =>
    mutate(payoutFacts(payout), {
      onSuccess: onSaved,
      onError(failure) {
        const message = causeOf(failure);
        if (message) form.setError(payout.method === 'bank' ? 'bank.account' : 'pixKey', { message });
      },
    }),
  );
  return { form, save: () => void submit(), isSaving: isPending, error: causeOf(error) ? null : error };
}
