import { Section } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import type { ProfileForm } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';
import { CEP_MASK, PHONE_MASK } from '@/utils/contactMasks';

type FieldName = keyof typeof WORDS.fields;

export function ProfileFields({ form: { control, setFocus, submit } }: { form: ProfileForm }) {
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
        <FormField {...field('complement', 'district')} autoComplete="address-line2" />
        <FormField {...field('district', 'city')} />
        <FormField {...field('city', 'uf')} textContentType="addressCity" />
        <FormField {...field('uf', 'email')} autoCapitalize="characters" />
      </Section>
      <Section title={WORDS.contact}>
        <FormField
          {...field('email', 'mobile')}
          hint={WORDS.emailHint}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
        />
        <FormField {...field('mobile')} mask={PHONE_MASK} inputMode="tel" autoComplete="tel" />
      </Section>
    </>
  );
}
