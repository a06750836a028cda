import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { AfterFirstPaint } from '@/components/app/AfterFirstPaint';
import { CrashNotice } from '@/components/app/CrashNotice';
import { PageFrame } from '@/components/app/PageFrame';
import { PushBanner } from '@/components/notifications/PushBanner';
import { MemberProvider } from '@/providers/MemberProvider';
import { useSession } from '@/stores/session';
import { STACK_OPTIONS } from '@/theme/navigation';

/** One screen's crash leaves the tabs and the back arrow, and so the way to the card. */
function CrashedScreen(props: ErrorBoundaryProps) {
  return (
    <PageFrame>
      <CrashNotice {...props} />
    </PageFrame>
  );
}

// No `anchor` setting: the router would load the platform's collation data before the first screen.
export default function MemberLayout() {
  const session = useSession();
  if (session.status !== 'signedIn') return null;
  return (
    <MemberProvider key={session.accountId} accountId={session.accountId}>
      <Stack screenOptions={STACK_OPTIONS} unstable_screenErrorBoundary={CrashedScreen}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <AfterFirstPaint>
        <PushBanner />
      </AfterFirstPaint>
    </MemberProvider>
  );
}
