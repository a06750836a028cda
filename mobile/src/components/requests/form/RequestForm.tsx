import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { goBack } from '@/components/app/PageFrame';
import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useRequestForm } from '@/hooks/requests/form/useRequestForm';
import type { RequestValues } from '@/hooks/requests/form/values';
import { filesProblem, useAttachments } from '@/hooks/requests/useAttachments';
import { useStepChange } from '@/hooks/useStepChange';
import { FILING_WORDS } from '@/locales/requests/filing';
import { STEPS } from '@/stores/drafts/format';
import { useDraft } from '@/stores/drafts/store';
import { showRequestsOf } from '@/stores/requestHub';
import { DiscardButton } from '../sending/DiscardButton';
import { DraftNotices } from '../sending/DraftNotices';
import { Checklist } from './Checklist';
import { DentistStep } from './DentistStep';
import { PayoutStep } from './PayoutStep';
import { ProceduresStep } from './ProceduresStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';

export function RequestForm({ id, openingValues }: { id: string; openingValues: RequestValues }) {
  const { form, step, wasReviewed, areFilesChecked, goTo, next, back, submit } = useRequestForm(
    id,
    openingValues,
  );
  const draft = useDraft(id);
  const attachments = useAttachments(id);
  const type = useWatch({ control: form.control, name: 'type' });
  const { title, hint } = FILING_WORDS.steps[step];
  const position = STEPS.indexOf(step) + 1;
  const progress = FILING_WORDS.progress(position, STEPS.length);

  const stepName = `${progress}: ${title}`;
  const { scrollRef, contentRef } = useStepChange(stepName);

  useEffect(() => showRequestsOf(type), [type]);

  function pressNext() {
    // The files' error stands above a list that may be long.
    if (step === 'documents') scrollRef.current?.scrollTo({ y: 0 });
    void next();
  }

  return (
    <Page
      scrollRef={scrollRef}
      eyebrow={progress}
      title={title}
      hint={hint}
      onBack={() => back() || goBack()}
      barContent={
        <View className="flex-1 flex-row items-center">
          <View className="flex-1 pr-12">
            <ProgressBar label={progress} share={position / STEPS.length} />
          </View>
          <DiscardButton draft={draft} />
          <IconButton icon={X} label={FILING_WORDS.leave} onPress={goBack} />
        </View>
      }
      footer={
        step === 'review' ? (
          <Button key="submit" label={FILING_WORDS.submit} onPress={submit} />
        ) : (
          <Button
            label={wasReviewed ? FILING_WORDS.toReview : FILING_WORDS.next}
            isBusy={attachments.isPreparing}
            onPress={pressNext}
          />
        )
      }
    >
      <View
        ref={contentRef}
        role="group"
        aria-label={stepName}
        tabIndex={-1}
        className="gap-24 web:outline-none"
      >
        <DraftNotices draft={draft} />
        {step === 'start' && <StartStep form={form} onNext={next} />}
        {step === 'dentist' && <DentistStep form={form} onNext={next} />}
        {step === 'procedures' && <ProceduresStep form={form} onNext={next} />}
        {step === 'documents' && (
          <>
            <AttachmentsField
              attachments={attachments}
              error={areFilesChecked ? filesProblem(attachments.files) : undefined}
            />
            <Checklist type={type} />
          </>
        )}
        {step === 'payout' && <PayoutStep form={form} onNext={next} />}
        {step === 'review' && <ReviewStep form={form} files={attachments.files} onEdit={goTo} />}
      </View>
    </Page>
  );
}
