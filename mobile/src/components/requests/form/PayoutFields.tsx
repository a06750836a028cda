import { formatCpf } from '@dental/domain/input/display';
import { ACCOUNT_TYPES, possiblePixKeyTypes } from '@dental/domain/input/payout';
import { ACCOUNT_TYPE_NAMES, PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import { FormProvider, useFormContext, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Choices';
import { FormField } from '@/components/ui/FormField';
import { useMembership } from '@/hooks/members';
import { useKnownPayouts } from '@/hooks/requests/form/useKnownPayouts';
import { useAnswer } from '@/hooks/requests/form/useValues';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { PAYOUT_WORDS as words } from '@/locales/requests/payout';
import type { Payout } from '@/stores/drafts/format';
import { BankField } from './BankField';
import { Spot } from './Spot';

const WAYS = ['ownCpf', 'pix', 'bank'] as const;

type Events = {
  onFocus?: () => void;
  /** What Enter does in the last field. */
  onSubmit?: () => void;
};

function KeyFields({ onFocus, onSubmit }: Events) {
  const { control, setValue } = useFormContext<Payout>();
  const keyType = useAnswer('pixKeyType');
  const types = possiblePixKeyTypes(useAnswer('pixKey').value);
  const options = types.map((value) => ({ value, label: PIX_KEY_TYPE_NAMES[LANGUAGE][value] }));
  const [only] = options.length === 1 ? options : [];
  return (
    <>
      <FormField
        control={control}
        name="pixKey"
        label={words.pixKey}
        hint={only ? `${words.pixKeyType}: ${only.label}` : words.pixKeyHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        onFocus={onFocus}
        onChangeText={() => setValue('pixKeyType', null)}
        onSubmitEditing={onSubmit}
      />
      {options.length > 1 && (
        <Spot name="pixKeyType">
          <ChoiceChips {...keyType} isLabelShown label={words.pixKeyType} options={options} />
        </Spot>
      )}
    </>
  );
}

function AccountFields({ onFocus, onSubmit }: Events) {
  const { control, setFocus } = useFormContext<Payout>();
  // The full keyboard, since a check digit may be a letter. The lengths keep the data small enough for a keychain.
  const digits = {
    control,
    onFocus,
    autoCapitalize: 'characters',
    autoCorrect: false,
    maxLength: 30,
  } as const;
  return (
    <>
      <Spot name="bank.accountType">
        <ChoiceChips
          {...useAnswer('bank.accountType')}
          isLabelShown
          label={words.accountType}
          options={ACCOUNT_TYPES.map((value) => ({ value, label: ACCOUNT_TYPE_NAMES[LANGUAGE][value] }))}
        />
      </Spot>
      <Spot name="bank.code">
        <BankField onFocus={onFocus} />
      </Spot>
      <Spot name="bank.branch">
        <FormField
          {...digits}
          name="bank.branch"
          label={words.branch}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('bank.account')}
        />
      </Spot>
      <Spot name="bank.account">
        <FormField
          {...digits}
          name="bank.account"
          label={words.account}
          hint={words.accountHint}
          onSubmitEditing={onSubmit}
        />
      </Spot>
    </>
  );
}

function Fields(events: Events) {
  const { setValues, clearErrors } = useFormContext<Payout>();
  const ownKey = { pixKeyType: 'cpf', pixKey: useMembership().member.cpf } as const;
  const isOwnKeyBad = useKnownPayouts().wasReturned({ ...ownKey, bank: null });
  const [method, key, keyType] = [useAnswer('method'), useAnswer('pixKey'), useAnswer('pixKeyType')];
  const hasOwnKey = keyType.value === ownKey.pixKeyType && key.value === ownKey.pixKey;
  const way = method.value === 'pix' && hasOwnKey ? 'ownCpf' : method.value;

  function choose(next: (typeof WAYS)[number]) {
    clearErrors('pixKey');
    method.onChange(next === 'bank' ? 'bank' : 'pix');
    if (next === 'ownCpf') setValues(ownKey);
    else if (hasOwnKey) setValues({ pixKeyType: null, pixKey: '' });
  }

  return (
    <View className="gap-16">
      <Spot name="pixKey">
        <ChoiceChips
          isLabelShown
          label={FILING_WORDS.parts.payout}
          hint={way === 'ownCpf' ? words.ownCpfHint(formatCpf(ownKey.pixKey)) : undefined}
          error={way === 'pix' || way === 'bank' ? undefined : key.error}
          options={WAYS.filter((value) => value !== 'ownCpf' || !isOwnKeyBad).map((value) => ({
            value,
            label: words.methods[value],
          }))}
          value={way}
          onChange={choose}
        />
        {way === 'pix' && <KeyFields {...events} />}
      </Spot>
      {way === 'bank' && <AccountFields {...events} />}
    </View>
  );
}

/** Where the money goes, in any form that holds the payout's fields. */
export function PayoutFields<Values extends Payout>({
  form,
  ...events
}: Events & { form: UseFormReturn<Values> }) {
  return (
    <FormProvider {...form}>
      <Fields {...events} />
    </FormProvider>
  );
}
