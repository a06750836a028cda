import { standingOf, type Standing } from '@dental/domain/rules/requestStatus';
import { REQUEST_STATUS_NAMES, REQUEST_STATUS_TONES } from '@dental/domain/text/requests';
import {
  Ban,
  Banknote,
  Check,
  FileWarning,
  Pencil,
  ScanSearch,
  Send,
  Undo2,
  X,
  type LucideIcon,
} from 'lucide-react';
import { StatusChip } from '@/components/ui/StatusChip';
import { LANGUAGE } from '@/locales/language';

const ICONS: Record<Standing, LucideIcon> = {
  draft: Pencil,
  submitted: Send,
  in_review: ScanSearch,
  pending_docs: FileWarning,
  approved: Check,
  denied: X,
  paid: Banknote,
  cancelled: Ban,
  partly_approved: Check,
  nothing_due: Ban,
  payment_returned: Undo2,
};

export function RequestStatusChip({ request }: { request: Parameters<typeof standingOf>[0] }) {
  const standing = standingOf(request);
  return (
    <StatusChip
      label={REQUEST_STATUS_NAMES[LANGUAGE][standing]}
      tone={REQUEST_STATUS_TONES[standing]}
      icon={ICONS[standing]}
    />
  );
}
