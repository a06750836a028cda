import { PIX_KEY_TYPES, type PixKeyType } from '@dental/domain/input/payout';
import { PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import { useController } from 'react-hook-form';
import { View, type InputModeOptions } from 'react-native';
import { ChoiceChips, Segments } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { useLastUsed } from '@/hooks/requests/form/useLastUsed';
import { useValues } from '@/hooks/requests/form/useValues';
import { payoutOf } from '@/hooks/requests/form/values';
import { LANGUAGE } from '@/locales/language';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import { payoutFacts } from '@/stores/drafts/facts';
import { describePayout } from '../Facts';
import { BankField } from './BankField';
import { Offer } from './Offer';
import type { StepProps } from './stepProps';

const METHODS = ['pix', 'bank'] as const;

const KEYPADS: Record<PixKeyType, InputModeOptions> = {
  cpf: 'numeric',
  cnpj: 'text',
  phone: 'tel',
  email: 'email',
  random: 'text',
};

export function PayoutStep({ form, onNext }: StepProps) {
  const { control, setValue, setValues, setFocus } = form;
  const values = useValues(control);
  const keyType = useController({ control, name: 'pixKeyType' });
  const last = useLastUsed().payout;
  // The full keyboard, since a check digit may be X. The lengths keep the data small enough for a keychain.
  const accountField = { control, autoCapitalize: 'characters', autoCorrect: false, maxLength: 30 } as const;

  return (
    <View className="gap-16">
      {last && describePayout(last) !== describePayout(payoutFacts(values)) && (
        <Offer
          title={PAYOUT_WORDS.last}
          detail={describePayout(last)}
          onPress={() => setValues((typed) => ({ ...typed, ...payoutOf(last) }))}
        />
      )}
      <Segments
        label={PAYOUT_WORDS.method}
        options={METHODS.map((value) => ({ value, label: PAYOUT_WORDS.methods[value] }))}
        value={values.method}
        onChange={(method) => setValue('method', method)}
      />
      {values.method === 'pix' ? (
        <>
          <ChoiceChips
            isLabelShown
            label={PAYOUT_WORDS.pixKeyType}
            options={PIX_KEY_TYPES.map((value) => ({ value, label: PIX_KEY_TYPE_NAMES[LANGUAGE][value] }))}
            value={values.pixKeyType}
            error={keyType.fieldState.error?.message}
            onChange={keyType.field.onChange}
          />
          <FormField
            control={control}
            name="pixKey"
            label={PAYOUT_WORDS.pixKey}
            inputMode={KEYPADS[values.pixKeyType ?? 'random']}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={100}
            onSubmitEditing={onNext}
          />
        </>
      ) : (
        <>
          <BankField form={form} />
          <FormField
            {...accountField}
            name="bank.branch"
            label={PAYOUT_WORDS.branch}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('bank.account')}
          />
          <FormField
            {...accountField}
            name="bank.account"
            label={PAYOUT_WORDS.account}
            hint={PAYOUT_WORDS.accountHint}
            onSubmitEditing={onNext}
          />
        </>
      )}
    </View>
  );
}
