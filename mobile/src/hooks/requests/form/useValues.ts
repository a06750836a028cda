import { problemText } from '@dental/domain/text/problems';
import { useController, useWatch, type Control } from 'react-hook-form';
import { LANGUAGE } from '@/locales/language';
import type { RequestField, RequestValues } from './values';

/** The whole form, as it is typed. Every field has a default, so none is missing. */
export const useValues = (control?: Control<RequestValues>) =>
  useWatch({ control, compute: (values: RequestValues) => values });

/** One field of the surrounding form, for a control that is no text input. */
export function useAnswer<Name extends RequestField>(name: Name) {
  const { field, fieldState } = useController<RequestValues, Name>({ name });
  const problem = fieldState.error?.message;
  return { value: field.value, onChange: field.onChange, error: problem && problemText(problem, LANGUAGE) };
}
