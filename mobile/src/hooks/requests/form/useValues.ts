import { useWatch, type Control } from 'react-hook-form';
import type { RequestValues } from './values';

/** The whole form, as it is typed. Every field has a default, so none is missing. */
export const useValues = (control: Control<RequestValues>) =>
  useWatch({ control, compute: (values: RequestValues) => values });
