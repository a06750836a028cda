import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS } from '@/locales/session';
import { endSession } from '@/services/session';
import { useIsOffline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';

/** Signing in again drops stored data that a screen cannot draw, and keeps unsent work. Offline it would cost the card. */
export function CrashNotice({ error, retry }: ErrorBoundaryProps) {
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  const isOffline = useIsOffline();
  // A browser that failed to fetch a screen tries again only on a reload.
  const wasNotFetched = error.name === 'AsyncRequireError';
  function signInAgain() {
    endSession();
    void retry();
  }
  return (
    <ScrollView contentContainerClassName="grow justify-center px-16 py-48">
      <EmptyState
        icon={TriangleAlert}
        tone="alert"
        level={1}
        title={COMMON_WORDS.crashed}
        message={wasNotFetched ? COMMON_WORDS.unreachable : COMMON_WORDS.crashedHint}
      >
        <Button label={COMMON_WORDS.retry} onPress={() => (wasNotFetched ? reloadAppAsync() : retry())} />
        {isSignedIn && !isOffline && (
          <Button label={SESSION_WORDS.signInAgain} variant="ghost" onPress={signInAgain} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
