import ScanText from 'lucide-react-native/icons/scan-text';
import { useFormContext } from 'react-hook-form';
import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import type { Prefill } from '@/hooks/requests/form/usePrefill';
import type { RequestField, RequestValues } from '@/hooks/requests/form/values';
import { FILING_WORDS } from '@/locales/requests/filing';
import { Spot } from './Spot';

type AnswerFieldProps = Omit<FieldProps, 'ref'> & {
  name: RequestField;
  /** The field that Enter leads to. */
  next?: RequestField;
  prefill: Prefill;
};

/** A text field that the receipt may fill, and that then says so. */
export function AnswerField({ name, next, prefill, hint, ...props }: AnswerFieldProps) {
  const { control, setFocus } = useFormContext<RequestValues>();
  const isRead = prefill.readFields.includes(name);
  return (
    <Spot name={name}>
      <FormField
        control={control}
        name={name}
        hint={isRead ? [`${FILING_WORDS.readMark}.`, hint].join(' ').trim() : hint}
        leading={isRead && <Icon icon={ScanText} tone="brand" />}
        autoCorrect={false}
        onFocus={() => prefill.hold(name)}
        onBlur={() => prefill.hold((held) => (held === name ? null : held))}
        {...(next && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(next),
        })}
        {...props}
      />
    </Spot>
  );
}
