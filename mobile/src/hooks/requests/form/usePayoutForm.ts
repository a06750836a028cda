import { useForm } from 'react-hook-form';
import type { Payout } from '@/stores/drafts/format';
import { payoutSchema, resolverOf } from './schema';
import { useKnownPayouts } from './useKnownPayouts';
import { payoutOf } from './values';

/** A blank form of payout data alone. */
export function usePayoutForm() {
  const { wasReturned } = useKnownPayouts();
  return useForm<Payout>({
    defaultValues: payoutOf(),
    resolver: resolverOf((payout: Payout) => payoutSchema(payout, wasReturned)),
  });
}
