import { ScrollView } from 'react-native';
import { SignOutButton } from '@/components/session/SignOutButton';
import { ErrorState } from '@/components/ui/States';
import { COMMON_WORDS } from '@/locales/common';
import { useSession } from '@/stores/session';

/** Signing out is offered too: it clears stored data that a screen cannot draw. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { status } = useSession();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-16 py-64">
      <ErrorState title={COMMON_WORDS.crashed} error={null} onRetry={onRetry} />
      {status === 'signedIn' && <SignOutButton onSignedOut={onRetry} />}
    </ScrollView>
  );
}
