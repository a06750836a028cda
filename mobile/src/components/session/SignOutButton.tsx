import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SESSION_WORDS as words } from '@/locales/session';
import { signOut } from '@/services/session';
import { useUnsentCount } from '@/stores/drafts/store';

export function SignOutButton() {
  const [isAsking, setIsAsking] = useState(false);
  const unsentCount = useUnsentCount();
  return (
    <>
      <Button
        label={words.signOut}
        icon={LogOut}
        variant="outline"
        tone="alert"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isOpen={isAsking}
        title={words.signOutTitle}
        message={words.signOutHint}
        confirmLabel={words.signOut}
        tone="alert"
        onConfirm={signOut}
        onCancel={() => setIsAsking(false)}
      >
        {unsentCount > 0 && <Banner tone="warning" message={words.unsent(unsentCount)} />}
      </ConfirmDialog>
    </>
  );
}
