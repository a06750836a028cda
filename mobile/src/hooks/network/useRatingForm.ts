import { newRating, type ProviderDetail } from '@dental/domain/wire/network';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { KEYS } from '@/api/keys';
import { rateProvider } from '@/api/network';
import { keepUnsentText, useUnsentTexts } from '@/stores/unsentText';

export function useRatingForm({ id: providerId, myRating }: ProviderDetail, onSaved: () => void) {
  const queryClient = useQueryClient();
  const commentField = `rating.${providerId}`;
  const unsentComment = useUnsentTexts((texts) => texts[commentField]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newRating),
    defaultValues: { providerId, stars: myRating?.stars ?? 0, comment: unsentComment ?? myRating?.comment },
  });
  const saving = useMutation({
    mutationFn: rateProvider,
    onSuccess() {
      keepUnsentText(commentField, undefined);
      return queryClient.invalidateQueries({ queryKey: KEYS.network.all });
    },
  });

  return {
    control,
    keepComment: (text: string) => keepUnsentText(commentField, text),
    submit: handleSubmit((rating) => saving.mutate(rating, { onSuccess: onSaved })),
    isSaving: saving.isPending,
    error: saving.error,
  };
}
