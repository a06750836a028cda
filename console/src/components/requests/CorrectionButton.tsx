import { formatReais } from '@dental/domain/input/money';
import type { Review } from '@dental/domain/wire/staffRequests';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Dialog, DialogActions } from '@/components/ui/Dialog';
import { TextArea } from '@/components/ui/Field';
import { readAward } from '@/hooks/awardDraft';
import { fieldOf } from '@/hooks/forms';
import type { Acting } from '@/hooks/review';
import { refusedFields } from '@/hooks/useAwardForm';
import { useCorrectionForm } from '@/hooks/useCorrectionForm';
import { DECISION_WORDS as WORDS } from '@/locales/decision';
import { AwardFields } from './AwardFields';

type CorrectionProps = { review: Review; acting: Acting };

function CorrectionDialog({ review, acting, onClose }: CorrectionProps & { onClose: () => void }) {
  const { form, draft, submit } = useCorrectionForm(review, acting, onClose);
  const { approvedBRL } = readAward(draft, review).award;
  return (
    <Dialog title={WORDS.correct} onClose={onClose}>
      <p className="-mt-12 text-muted">{WORDS.correctHint(formatReais(review.request.approvedBRL ?? 0))}</p>
      <form noValidate className="contents" onSubmit={submit}>
        <FormProvider {...form}>
          <AwardFields review={review} draft={draft}>
            <TextArea label={WORDS.reason} hint={WORDS.reasonHint.corrected} {...fieldOf(form, 'reason')} />
          </AwardFields>
        </FormProvider>
        <DialogActions
          label={Number.isNaN(approvedBRL) ? WORDS.correct : WORDS.correctTo(formatReais(approvedBRL))}
          action={{ isPending: acting.isPending, error: refusedFields(acting.error) ? null : acting.error }}
          onClose={onClose}
        />
      </form>
    </Dialog>
  );
}

export function CorrectionButton(props: CorrectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={WORDS.correct} variant="outline" onClick={() => setIsOpen(true)} />
      {isOpen && <CorrectionDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
