import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/States';
import { COMMON_WORDS } from '@/locales/common';
import { SESSION_WORDS } from '@/locales/session';
import { endSession } from '@/services/session';
import { useSession } from '@/stores/session';

/** Signing in again drops stored data that a screen cannot draw, and keeps unsent work. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { status } = useSession();
  function signInAgain() {
    endSession();
    onRetry();
  }
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-16 py-64">
      <ErrorState title={COMMON_WORDS.crashed} error={null} onRetry={onRetry} />
      {status === 'signedIn' && (
        <Button label={SESSION_WORDS.signInAgain} variant="ghost" onPress={signInAgain} />
      )}
    </ScrollView>
  );
}
