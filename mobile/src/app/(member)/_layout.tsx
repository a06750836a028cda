import { Stack } from 'expo-router';
import { AfterFirstPaint } from '@/components/app/AfterFirstPaint';
import { PushBanner } from '@/components/notifications/PushBanner';
import { MemberProvider } from '@/providers/MemberProvider';
import { useSession } from '@/stores/session';
import { useStackOptions } from '@/theme/useStackOptions';

// No `anchor` setting: the router would load the platform's collation data before the first screen.
export default function MemberLayout() {
  const session = useSession();
  const screenOptions = useStackOptions();
  if (session.status !== 'signedIn') return null;
  return (
    <MemberProvider key={session.accountId} accountId={session.accountId}>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <AfterFirstPaint>
        <PushBanner />
      </AfterFirstPaint>
    </MemberProvider>
  );
}
