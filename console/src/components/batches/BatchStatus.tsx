import { dayOf, formatDate } from '@dental/domain/input/dates';
import type { Batch, Payment } from '@dental/domain/wire/staffRequests';
import { Banknote, Clock, ListX, Undo2, type LucideIcon } from 'lucide-react';
import { StatusChip } from '@/components/ui/StatusChip';
import { BATCH_WORDS as WORDS } from '@/locales/batches';
import type { AnyTone } from '@/theme/tones';

const LOOKS: Record<Payment['state'], { tone: AnyTone; icon: LucideIcon }> = {
  batched: { tone: 'accent', icon: Clock },
  paid: { tone: 'success', icon: Banknote },
  left_out: { tone: 'neutral', icon: ListX },
  returned: { tone: 'warning', icon: Undo2 },
};

type PaymentChipProps = { state: Payment['state']; label?: string };

export const PaymentChip = ({ state, label = WORDS.states[state] }: PaymentChipProps) => (
  <StatusChip label={label} {...LOOKS[state]} />
);

export const BatchStatus = ({ batch: { paidAt, count, returnedCount } }: { batch: Batch }) => (
  <span className="inline-flex flex-wrap gap-4">
    {count > 0 && paidAt && <PaymentChip state="paid" label={WORDS.paidOn(formatDate(dayOf(paidAt)))} />}
    {count > 0 && !paidAt && <PaymentChip state="batched" />}
    {count === 0 && <PaymentChip state="left_out" label={WORDS.emptied} />}
    {returnedCount > 0 && <PaymentChip state="returned" label={WORDS.returnedCount(returnedCount)} />}
  </span>
);
