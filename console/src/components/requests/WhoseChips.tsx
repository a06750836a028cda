import type { QueueItem } from '@dental/domain/wire/staffRequests';
import { Eye, ShieldCheck } from 'lucide-react';
import { StatusChip } from '@/components/ui/StatusChip';
import { QUEUE_WORDS as WORDS } from '@/locales/queue';

/** Marks a request that is someone else's to decide. */
export const WhoseChips = ({ waitsForAdmin, openBy }: Pick<QueueItem, 'waitsForAdmin' | 'openBy'>) => (
  <>
    {waitsForAdmin && <StatusChip label={WORDS.waitsForAdmin} tone="neutral" icon={ShieldCheck} />}
    {openBy && <StatusChip label={WORDS.openBy(openBy)} tone="warning" icon={Eye} />}
  </>
);
