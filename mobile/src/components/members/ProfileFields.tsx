import { Platform } from 'react-native';
import { Section } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { useCodeAddress, type ProfileForm } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';
import { CEP_MASK, PHONE_MASK } from '@/utils/contactMasks';
import { CodeAddressNotice } from './CodeAddressNotice';

type FieldName = keyof typeof WORDS.fields;

// React Native hands `address-line2` to Android as the city.
const COMPLEMENT_AUTOFILL = Platform.OS === 'android' ? 'postal-address-extended' : 'address-line2';

export function ProfileFields({ form: { control, setFocus, submit } }: { form: ProfileForm }) {
  const codeAddress = useCodeAddress();
  const field = (name: FieldName, next?: FieldName) =>
    ({
      control,
      name,
      label: WORDS.fields[name],
      autoCapitalize: 'words',
      autoCorrect: false,
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? setFocus(next) : void submit()),
    }) as const;

  return (
    <>
      <Section title={WORDS.address}>
        <FormField
          {...field('cep', 'street')}
          mask={CEP_MASK}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormField {...field('street', 'number')} />
        <FormField {...field('number', 'complement')} />
        <FormField {...field('complement', 'district')} autoComplete={COMPLEMENT_AUTOFILL} />
        <FormField {...field('district', 'city')} />
        <FormField {...field('city', 'uf')} textContentType="addressCity" />
        <FormField {...field('uf', 'email')} autoCapitalize="characters" />
      </Section>
      <Section title={WORDS.contact}>
        <FormField
          {...field('email', 'mobile')}
          hint={codeAddress.isConfirmed ? WORDS.emailHint : undefined}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
        />
        {codeAddress.isConfirmed === false && <CodeAddressNotice standing={codeAddress} />}
        <FormField {...field('mobile')} mask={PHONE_MASK} inputMode="tel" autoComplete="tel" />
      </Section>
    </>
  );
}
