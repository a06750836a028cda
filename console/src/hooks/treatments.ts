import { treatmentChange, type Treatment, type TreatmentChange } from '@dental/domain/wire/treatments';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { TREATMENT_STATUSES } from '@dental/domain/rules/treatmentStatus';
import { useForm } from 'react-hook-form';
import { KEYS } from '@/api/keys';
import { changeTreatment, readTreatments } from '@/api/members';
import { serverData } from '@/services/serverData';
import { usePages } from './usePages';

export const useTreatments = (memberId: string) =>
  usePages(KEYS.treatments(memberId), (cursor) => readTreatments(memberId, cursor));

export function useTreatmentForm({ id, memberId, status }: Treatment, onSaved: () => void) {
  const choices = TREATMENT_STATUSES.filter((other) => other !== status);
  const following = TREATMENT_STATUSES[TREATMENT_STATUSES.indexOf(status) + 1];
  const form = useForm({
    resolver: zodResolver(treatmentChange),
    defaultValues: { status: following ?? choices[0], note: '' },
  });
  const action = useMutation({
    mutationFn: (change: TreatmentChange) => changeTreatment(id, change),
    onSuccess: () => serverData.invalidateQueries({ queryKey: KEYS.treatments(memberId) }).then(onSaved),
  });
  return { form, choices, action, submit: form.handleSubmit((change) => action.mutate(change)) };
}
