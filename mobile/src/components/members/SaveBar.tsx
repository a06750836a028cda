import { View } from 'react-native';
import { failureMessage } from '@/api/failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { ProfileForm } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';

export function SaveBar({ form: { isEdited, saving, submit, discard } }: { form: ProfileForm }) {
  if (!isEdited) return <Banner tone="success" message={WORDS.saved} />;
  return (
    <>
      {saving.error && <Banner tone="alert" message={failureMessage(saving.error)} />}
      <View className="flex-row flex-wrap gap-8">
        <Button
          label={WORDS.discard}
          variant="ghost"
          tone="neutral"
          className="grow"
          disabled={saving.isPending}
          onPress={discard}
        />
        <Button
          label={WORDS.save}
          className="grow-[6]"
          isBusy={saving.isPending}
          onPress={() => void submit()}
        />
      </View>
    </>
  );
}
