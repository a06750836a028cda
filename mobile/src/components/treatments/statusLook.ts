import type { TreatmentStatus } from '@dental/domain/rules/treatmentStatus';
import { TREATMENT_STATUS_NAMES, TREATMENT_STATUS_TONES } from '@dental/domain/text/treatments';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Glyph } from '@/components/ui/Icon';
import { inDeviceLanguage } from '@/locales/language';

const ICONS: Record<TreatmentStatus, Glyph> = {
  authorized: ClipboardCheck,
  in_progress: Hourglass,
  completed: CircleCheck,
  cancelled: Ban,
};

export const statusLook = (status: TreatmentStatus) => ({
  label: inDeviceLanguage(TREATMENT_STATUS_NAMES)[status],
  tone: TREATMENT_STATUS_TONES[status],
  icon: ICONS[status],
});
