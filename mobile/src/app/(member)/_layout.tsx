import { Stack } from 'expo-router';
import { PushBanner } from '@/components/notifications/PushBanner';
import { MemberProvider } from '@/providers/MemberProvider';
import { useSession } from '@/stores/session';
import { useStackOptions } from '@/theme/useStackOptions';

/** A detail opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  const session = useSession();
  const screenOptions = useStackOptions();
  if (session.status !== 'signedIn') return null;
  return (
    <MemberProvider key={session.accountId} accountId={session.accountId}>
      <Stack screenOptions={screenOptions} />
      <PushBanner />
    </MemberProvider>
  );
}
