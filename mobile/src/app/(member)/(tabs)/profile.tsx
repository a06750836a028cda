import { Page } from '@/components/app/Page';
import { whenOpened } from '@/components/app/whenOpened';
import { IdentityCard } from '@/components/members/IdentityCard';
import { Preferences } from '@/components/members/Preferences';
import { ProfileFields } from '@/components/members/ProfileFields';
import { SaveBar } from '@/components/members/SaveBar';
import { SignOutButton } from '@/components/session/SignOutButton';
import { useProfileForm } from '@/hooks/profile';
import { PROFILE_WORDS as WORDS } from '@/locales/profile';

function ProfileScreen() {
  const form = useProfileForm();
  return (
    <Page
      eyebrow={WORDS.eyebrow}
      title={WORDS.title}
      footer={(form.isEdited || form.saving.isSuccess) && <SaveBar form={form} />}
    >
      <IdentityCard />
      <ProfileFields form={form} />
      <Preferences />
      <SignOutButton />
    </Page>
  );
}

export default whenOpened(ProfileScreen);
