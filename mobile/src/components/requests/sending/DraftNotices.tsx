import { Banner } from '@/components/ui/Banner';
import { FILING_WORDS } from '@/locales/requests/filing';
import { HUB_WORDS } from '@/locales/requests/hub';
import { SENDING_WORDS } from '@/locales/requests/sending';
import type { Draft } from '@/stores/drafts/format';
import { useHasUnsavedWork } from '@/stores/drafts/store';
import { useDraftState } from '@/stores/transfers';

/** What went wrong with a draft: it left the queue, the server refused it, or the phone could not store it. */
export function DraftNotices({ draft }: { draft: Draft | undefined }) {
  const isUnsaved = useHasUnsavedWork();
  const isUnqueued = useDraftState(draft) === 'unqueued';
  return (
    <>
      {draft?.refusal && (
        <Banner tone="alert" title={HUB_WORDS.couldNotSend} message={draft.refusal.message} />
      )}
      {isUnqueued && (
        <Banner tone="warning" title={SENDING_WORDS.state.unqueued} message={SENDING_WORDS.unqueuedHint} />
      )}
      {isUnsaved && <Banner tone="alert" message={FILING_WORDS.notSaved} />}
    </>
  );
}
