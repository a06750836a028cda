import { formatDate } from '@dental/domain/input/dates';
import type { Standing } from '@dental/domain/rules/requestStatus';
import { REQUEST_STATUS_NAMES, REQUEST_STATUS_TONES } from '@dental/domain/text/requests';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '@/components/ui/Icon';
import { LANGUAGE } from '@/locales/language';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import type { DraftState } from '@/stores/transfers';
import type { AnyTone } from '@/theme/palette';

export type StatusLook = { label: string; tone: AnyTone; icon: Glyph };

const STATUS_ICONS: Record<Standing, Glyph> = {
  draft: Pencil,
  submitted: Send,
  in_review: Search,
  pending_docs: FileClock,
  approved: CircleCheck,
  denied: CircleX,
  paid: Banknote,
  cancelled: Ban,
  partly_approved: CircleCheck,
  nothing_due: Ban,
  payment_returned: Undo,
};

export const lookOfStatus = (status: Standing): StatusLook => ({
  label: REQUEST_STATUS_NAMES[LANGUAGE][status],
  tone: REQUEST_STATUS_TONES[status],
  icon: STATUS_ICONS[status],
});

export const dueLineOf = ({ status, dueDate }: ReimbursementRequest) =>
  (status === 'approved' ? TRACKING_WORDS.paymentBy : TRACKING_WORDS.answerBy)(formatDate(dueDate));

const DRAFT_LOOKS: Record<DraftState, Omit<StatusLook, 'label'>> = {
  draft: { tone: 'neutral', icon: Pencil },
  unqueued: { tone: 'warning', icon: Pencil },
  waiting: { tone: 'warning', icon: Clock },
  sending: { tone: 'accent', icon: CloudUpload },
  refused: { tone: 'alert', icon: TriangleAlert },
};

export const lookOfDraft = (state: DraftState): StatusLook => ({
  label: SENDING_WORDS.state[state],
  ...DRAFT_LOOKS[state],
});
