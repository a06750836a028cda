import type { RequestStatus } from '@dental/domain/rules/requestStatus';
import { REQUEST_STATUS_NAMES, REQUEST_STATUS_TONES } from '@dental/domain/text/requests';
import {
  Ban,
  Banknote,
  Check,
  FileWarning,
  Pencil,
  ScanSearch,
  Send,
  X,
  type LucideIcon,
} from 'lucide-react';
import { StatusChip } from '@/components/ui/StatusChip';
import { LANGUAGE } from '@/locales/language';

const ICONS: Record<RequestStatus, LucideIcon> = {
  draft: Pencil,
  submitted: Send,
  in_review: ScanSearch,
  pending_docs: FileWarning,
  approved: Check,
  denied: X,
  paid: Banknote,
  cancelled: Ban,
};

export const RequestStatusChip = ({ status }: { status: RequestStatus }) => (
  <StatusChip
    label={REQUEST_STATUS_NAMES[LANGUAGE][status]}
    tone={REQUEST_STATUS_TONES[status]}
    icon={ICONS[status]}
  />
);
