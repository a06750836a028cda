import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { SignInScreen } from '@/components/session/SignInScreen';
import { handBackToOpener } from '@/device/loginBrowser';
import { finishSignIn } from '@/services/signIn';

/** Where the login page returns to. */
export default function SignedInRoute() {
  const { code, state } = useLocalSearchParams<{ code?: string; state?: string }>();
  useEffect(() => {
    if (!handBackToOpener()) void finishSignIn({ code, state });
  }, [code, state]);
  return <SignInScreen />;
}
