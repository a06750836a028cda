import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { goBack } from '@/components/app/PageFrame';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { removeDraft } from '@/stores/drafts/actions';

export function DiscardButton({ draftId }: { draftId: string }) {
  const [isAsking, setIsAsking] = useState(false);
  function discard() {
    setIsAsking(false);
    goBack();
    void removeDraft(draftId);
  }
  return (
    <>
      <IconButton icon={Trash} tone="muted" label={SENDING_WORDS.discard} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title={SENDING_WORDS.discardTitle}
        message={SENDING_WORDS.discardHint}
        confirmLabel={SENDING_WORDS.discardConfirm}
        cancelLabel={SENDING_WORDS.keep}
        tone="alert"
        onConfirm={discard}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
