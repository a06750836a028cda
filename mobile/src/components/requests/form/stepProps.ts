import type { UseFormReturn } from 'react-hook-form';
import type { RequestValues } from '@/hooks/requests/form/values';

export type StepProps = {
  form: Pick<UseFormReturn<RequestValues>, 'control' | 'setValue' | 'setValues' | 'setFocus'>;
  /** What Enter does in the step's last field. */
  onNext: () => void;
};
