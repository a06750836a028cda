import { problemText } from '@dental/domain/text/problems';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { LANGUAGE } from '@/locales/language';
import { Field, type FieldProps } from './Field';

type FormFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'value' | 'error' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A field of a react-hook-form form. Its error is a problem's key, or the server's own words. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error?.message && problemText(error.message, LANGUAGE)}
      {...props}
    />
  );
}
