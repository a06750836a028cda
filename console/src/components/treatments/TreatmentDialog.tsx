import { TREATMENT_STATUS_NAMES } from '@dental/domain/text/treatments';
import type { Treatment } from '@dental/domain/wire/treatments';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { Select, TextArea } from '@/components/ui/Field';
import { fieldOf } from '@/hooks/forms';
import { useTreatmentForm } from '@/hooks/treatments';
import { DECISION_WORDS } from '@/locales/decision';
import { LANGUAGE } from '@/locales/language';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';

const STATUS_NAMES = TREATMENT_STATUS_NAMES[LANGUAGE];

export function TreatmentDialog({ treatment, onClose }: { treatment: Treatment; onClose: () => void }) {
  const { form, choices, action, submit } = useTreatmentForm(treatment, onClose);
  return (
    <Dialog title={WORDS.change} onClose={onClose}>
      <p className="-mt-12 text-muted">
        {treatment.providerName} · {STATUS_NAMES[treatment.status]}
      </p>
      <form noValidate className="contents" onSubmit={submit}>
        <Select label={WORDS.newStatus} hint={WORDS.notified} {...fieldOf(form, 'status')}>
          {choices.map((status) => (
            <option key={status} value={status}>
              {STATUS_NAMES[status]}
            </option>
          ))}
        </Select>
        <TextArea label={DECISION_WORDS.note} {...fieldOf(form, 'note')} />
        <DialogActions label={WORDS.save} action={action} onClose={onClose} />
      </form>
    </Dialog>
  );
}
