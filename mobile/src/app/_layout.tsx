import '../../global.css';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { CrashNotice } from '@/components/app/CrashNotice';
import { LinkAfterSignIn } from '@/components/session/LinkAfterSignIn';
import { AppProviders } from '@/providers/AppProviders';
import { restoreFromStorage, startAppServices } from '@/providers/startUp';
import { useSession } from '@/stores/session';
import { STACK_OPTIONS } from '@/theme/navigation';
import { afterPaint } from '@/utils/afterPaint';

void restoreFromStorage();

function Screens() {
  const { status } = useSession();
  useEffect(() => afterPaint(startAppServices), []);
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="signed-in" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'unmatched'}>
          <Stack.Screen name="plan-not-found" />
        </Stack.Protected>
      </Stack>
      <LinkAfterSignIn />
    </>
  );
}

export default function RootLayout() {
  const isRestoring = useSession(({ status }) => status === 'restoring');
  return <AppProviders>{!isRestoring && <Screens />}</AppProviders>;
}

export function ErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <View role="main" className="flex-1">
        <CrashNotice {...props} />
      </View>
    </AppProviders>
  );
}
