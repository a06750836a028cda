import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Page } from '@/components/app/Page';
import { goBack } from '@/components/app/PageFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Opening } from '@/hooks/requests/form/useOpening';
import { useRequestForm, type Filing } from '@/hooks/requests/form/useRequestForm';
import { useBackSwipe } from '@/hooks/useBackSwipe';
import { SpotsContext, useScrollToSpot } from '@/hooks/useScrollToSpot';
import { useStepChange } from '@/hooks/useStepChange';
import { FILING_WORDS as words } from '@/locales/requests/filing';
import { STEPS } from '@/stores/drafts/format';
import { useDraft } from '@/stores/drafts/store';
import { showRequestsOf } from '@/stores/requestHub';
import { DiscardButton } from '../sending/DiscardButton';
import { DraftNotices } from '../sending/DraftNotices';
import { DetailsStep } from './DetailsStep';
import { EstimateTotal } from './EstimateCard';
import { ReceiptStep } from './ReceiptStep';
import { ReviewStep } from './ReviewStep';

const PAGES = { receipt: ReceiptStep, details: DetailsStep, review: ReviewStep };

function Footer({ filing: { step, attachments, goTo, review, submit } }: { filing: Filing }) {
  const { files, isPreparing } = attachments;
  if (step === 'review') return <Button key={step} label={words.submit} onPress={submit} />;
  if (step === 'details') {
    return (
      <>
        <EstimateTotal files={files} />
        <Button label={words.next} isBusy={isPreparing} onPress={review} />
      </>
    );
  }
  const look = files.length ? { label: words.next } : ({ label: words.byHand, variant: 'ghost' } as const);
  return <Button key={step} {...look} isBusy={isPreparing} onPress={() => goTo('details')} />;
}

export function RequestForm({ id, opening }: { id: string; opening: Opening }) {
  const filing = useRequestForm(id, opening);
  const { form, step, goTo } = filing;
  const draft = useDraft(id);
  const type = useWatch({ control: form.control, name: 'type' });
  useEffect(() => showRequestsOf(type), [type]);

  const position = STEPS.indexOf(step);
  const previous = STEPS[position - 1];
  const back = previous && (() => goTo(previous));
  useBackSwipe(back);

  const progress = words.progress(position + 1, STEPS.length);
  const stepName = `${progress}: ${words.steps[step]}`;
  const { scrollRef, contentRef } = useStepChange(stepName);
  const spots = useScrollToSpot(filing.sought, scrollRef, (spot) => {
    if (spot !== 'receipt' && spot !== 'documents') form.setFocus(spot);
  });
  const StepPage = PAGES[step];

  return (
    <FormProvider {...form}>
      <Page
        scrollRef={scrollRef}
        eyebrow={progress}
        title={words.steps[step]}
        onBack={back}
        barContent={
          <View className="flex-1 flex-row items-center">
            <View className="flex-1 pr-12">
              <ProgressBar label={progress} share={(position + 1) / STEPS.length} />
            </View>
            <DiscardButton draft={draft} />
            <IconButton icon={X} label={words.leave} onPress={goBack} />
          </View>
        }
        footer={<Footer filing={filing} />}
      >
        <View
          ref={contentRef}
          role="group"
          aria-label={stepName}
          tabIndex={-1}
          className="gap-24 web:outline-none"
        >
          <DraftNotices draft={draft} />
          <SpotsContext value={spots}>
            <StepPage filing={filing} />
          </SpotsContext>
        </View>
      </Page>
    </FormProvider>
  );
}
