import { problemText } from '@dental/domain/text/problems';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { LANGUAGE } from '@/locales/language';

/** What a `Field` needs from a form: its registration, and its problem in words. */
export function fieldOf<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: Path<Values>,
) {
  const problem = form.getFieldState(name, form.formState).error?.message;
  return { ...form.register(name), error: problem && problemText(problem, LANGUAGE) };
}
