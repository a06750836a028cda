import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { goBack } from '@/components/app/PageFrame';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { SENDING_WORDS } from '@/locales/requests/sending';
import { removeDraft } from '@/stores/drafts/actions';
import type { Draft } from '@/stores/drafts/format';

export function DiscardButton({ draft }: { draft: Draft | undefined }) {
  const [isAsking, setIsAsking] = useState(false);
  function discard() {
    setIsAsking(false);
    goBack();
    if (draft) void removeDraft(draft.id);
  }
  return (
    <>
      <IconButton
        icon={Trash}
        tone="muted"
        className="ml-auto"
        disabled={!draft}
        label={SENDING_WORDS.discard}
        onPress={() => setIsAsking(true)}
      />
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
