import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThumbnailGrid } from '@/components/attachments/ThumbnailGrid';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useValues } from '@/hooks/requests/form/useValues';
import { FILING_WORDS } from '@/locales/requests/filing';
import { payoutFacts, serviceFacts } from '@/stores/drafts/facts';
import type { DraftFile, Step } from '@/stores/drafts/format';
import { AmountFact, DentistFacts, PayoutFact, ProcedureFacts, StartFacts } from '../Facts';
import { EstimateCard } from './EstimateCard';
import type { StepProps } from './stepProps';

type PartProps = { step: Step; onEdit: (step: Step) => void; children: ReactNode };

function Part({ step, onEdit, children }: PartProps) {
  return (
    <View className="flex-row items-start pl-16 pr-4">
      <View className="flex-1 gap-12 py-12">{children}</View>
      <IconButton
        icon={Pencil}
        tone="brand"
        className="mt-8"
        label={FILING_WORDS.edit(FILING_WORDS.steps[step].title)}
        onPress={() => onEdit(step)}
      />
    </View>
  );
}

type ReviewStepProps = Pick<StepProps, 'form'> & Pick<PartProps, 'onEdit'> & { files: DraftFile[] };

export function ReviewStep({ form, files, onEdit }: ReviewStepProps) {
  const values = useValues(form.control);
  const facts = serviceFacts(values);
  return (
    <View className="gap-16">
      <EstimateCard facts={facts} />
      <RowGroup>
        <Part step="start" onEdit={onEdit}>
          <StartFacts facts={facts} />
        </Part>
        <Part step="dentist" onEdit={onEdit}>
          <DentistFacts facts={facts} />
        </Part>
        <Part step="procedures" onEdit={onEdit}>
          <ProcedureFacts facts={facts} />
          <AmountFact facts={facts} />
        </Part>
        <Part step="documents" onEdit={onEdit}>
          <Text variant="note" tone="muted" className="-mb-8">
            {FILING_WORDS.steps.documents.title}
          </Text>
          <ThumbnailGrid files={files.map(({ name }) => ({ draftFile: name }))} />
        </Part>
        <Part step="payout" onEdit={onEdit}>
          <PayoutFact facts={payoutFacts(values)} />
        </Part>
      </RowGroup>
    </View>
  );
}
