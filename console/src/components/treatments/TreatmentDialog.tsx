import { formatInstant } from '@dental/domain/input/dates';
import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type { Treatment } from '@dental/domain/wire/treatments';
import { Banner } from '@/components/ui/Banner';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Select, TextArea } from '@/components/ui/Field';
import { fieldOf } from '@/hooks/forms';
import { useTreatmentForm } from '@/hooks/treatments';
import { DECISION_WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';

const STATUS_NAMES = TREATMENT_STATUS_NAMES[LANGUAGE];

export function TreatmentDialog({ treatment, onClose }: { treatment: Treatment; onClose: () => void }) {
  const { form, choices, action, isOvertaken, submit } = useTreatmentForm(treatment, onClose);
  const lastStep = treatment.history.at(-1);
  return (
    <Dialog title={WORDS.change} onClose={onClose}>
      <p className="-mt-12 text-muted">
        {treatment.providerName} · {STATUS_NAMES[treatment.status]}
      </p>
      <form noValidate className="contents" onSubmit={submit}>
        <Select label={WORDS.newStatus} hint={WORDS.notified} {...fieldOf(form, 'status')}>
          <option value="" disabled>
            {WORDS.choose}
          </option>
          {choices.map((status) => (
            <option key={status} value={status}>
              {STATUS_NAMES[status]}
            </option>
          ))}
        </Select>
        <TextArea label={DECISION_WORDS.note} {...fieldOf(form, 'note')} />
        {isOvertaken && lastStep && (
          <Banner
            tone="warning"
            title={WORDS.since(STATUS_NAMES[lastStep.status], formatInstant(lastStep.at))}
          >
            {lastStep.note}
          </Banner>
        )}
        <DialogActions label={WORDS.save} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}
