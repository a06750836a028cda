import { MAX_COMMENT_LENGTH } from '@dental/domain/rules/limits';
import { problemText } from '@dental/domain/text/problems';
import type { ProviderDetail } from '@dental/domain/wire/network';
import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';
import { failureMessage } from '@/api/failure';
import { Page } from '@/components/app/Page';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useRatingForm } from '@/hooks/network/useRatingForm';
import { LANGUAGE } from '@/locales/language';
import { RATING_WORDS as WORDS } from '@/locales/network';
import { StarsInput } from './StarsInput';

export function RatingForm({ provider }: { provider: ProviderDetail }) {
  const showProvider = () => router.dismissTo({ pathname: '/providers/[id]', params: { id: provider.id } });
  const { control, keepComment, submit, isSaving, error } = useRatingForm(provider, showProvider);
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const comment = useWatch({ control, name: 'comment' });

  return (
    <Page
      eyebrow={WORDS.title}
      title={WORDS.question}
      hint={provider.name}
      footer={
        <>
          {error && <Banner tone="alert" message={failureMessage(error)} />}
          <Button label={WORDS.send} isBusy={isSaving} onPress={() => void submit()} />
        </>
      }
    >
      <StarsInput
        value={stars.value}
        onChange={stars.onChange}
        error={fieldState.error && problemText('stars.invalid', LANGUAGE)}
      />
      <FormField
        control={control}
        name="comment"
        label={WORDS.comment}
        hint={WORDS.length(comment?.length ?? 0, MAX_COMMENT_LENGTH)}
        multiline
        numberOfLines={5}
        maxLength={MAX_COMMENT_LENGTH}
        onChangeText={keepComment}
      />
    </Page>
  );
}
