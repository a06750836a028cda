import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { useValues } from '@/hooks/requests/form/useValues';
import { FILING_WORDS } from '@/locales/requests/filing';
import { serviceFacts } from '@/stores/drafts/facts';
import { EstimateCard } from './EstimateCard';
import { ProceduresField } from './ProceduresField';
import type { StepProps } from './stepProps';

export function ProceduresStep({ form: { control }, onNext }: StepProps) {
  const facts = serviceFacts(useValues(control));
  return (
    <View className="gap-16">
      <ProceduresField control={control} />
      <FormField
        control={control}
        name="amountBRL"
        label={FILING_WORDS.amount[facts.type]}
        placeholder="0,00"
        inputMode="decimal"
        onSubmitEditing={onNext}
      />
      <EstimateCard facts={facts} />
      <FormField
        control={control}
        name="teeth"
        label={FILING_WORDS.teeth}
        hint={FILING_WORDS.teethHint}
        inputMode="decimal"
        onSubmitEditing={onNext}
      />
    </View>
  );
}
