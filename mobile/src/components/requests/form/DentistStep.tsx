import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { useLastUsed } from '@/hooks/requests/form/useLastUsed';
import { dentistOf } from '@/hooks/requests/form/values';
import { FILING_WORDS } from '@/locales/requests/filing';
import { Offer } from './Offer';
import type { StepProps } from './stepProps';

export function DentistStep({ form: { control, setValues, setFocus }, onNext }: StepProps) {
  const last = useLastUsed().dentist;
  const cro = useWatch({ control, name: 'providerCro' });
  return (
    <View className="gap-16">
      {last && last.providerCro !== cro && (
        <Offer
          title={FILING_WORDS.lastDentist}
          detail={`${last.providerName} · ${last.providerCro}`}
          onPress={() => setValues((values) => ({ ...values, ...dentistOf(last) }))}
        />
      )}
      <FormField
        control={control}
        name="providerName"
        label={FILING_WORDS.providerName}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('providerCro')}
      />
      <FormField
        control={control}
        name="providerCro"
        label={FILING_WORDS.providerCro}
        hint={FILING_WORDS.providerCroHint}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('providerTaxId')}
      />
      {/* The full keyboard, since a CNPJ may hold letters. */}
      <FormField
        control={control}
        name="providerTaxId"
        label={FILING_WORDS.providerTaxId}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onNext}
      />
    </View>
  );
}
