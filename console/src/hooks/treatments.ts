import { treatmentChange, type Treatment, type TreatmentChange } from '@dental/domain/wire/treatments';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { TREATMENT_STATUSES } from '@dental/domain/rules/treatmentStatus';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hasStatus } from '@/api/client';
import { KEYS } from '@/api/keys';
import { changeTreatment, readTreatments } from '@/api/members';
import { serverData } from '@/services/serverData';
import { usePages } from './usePages';

export const useTreatments = (memberId: string) =>
  usePages(KEYS.treatments(memberId), (cursor) => readTreatments(memberId, cursor));

const typedChange = treatmentChange.extend({ status: z.string().pipe(treatmentChange.shape.status) });

/** A change answers the version on screen. Once overtaken, it keeps its note and needs its status chosen again. */
export function useTreatmentForm({ id, memberId, status, version }: Treatment, onSaved: () => void) {
  const choices = TREATMENT_STATUSES.filter((other) => other !== status);
  const form = useForm({ resolver: zodResolver(typedChange), defaultValues: { status: '', note: '' } });
  const readAgain = () => serverData.invalidateQueries({ queryKey: KEYS.treatments(memberId) });
  const action = useMutation({
    mutationFn: (change: TreatmentChange) => changeTreatment(id, { ...change, version }),
    onSuccess: () => readAgain().then(onSaved),
    onError: (error) => hasStatus(error, 409) && readAgain().then(() => form.resetField('status')),
  });
  return {
    form,
    choices,
    action,
    isOvertaken: hasStatus(action.error, 409),
    submit: form.handleSubmit((change) => action.mutate(change)),
  };
}
