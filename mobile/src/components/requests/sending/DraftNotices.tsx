import { Banner } from '@/components/ui/Banner';
import { FILING_WORDS } from '@/locales/requests/filing';
import { HUB_WORDS } from '@/locales/requests/hub';
import type { Draft } from '@/stores/drafts/format';
import { useHasUnsavedWork } from '@/stores/drafts/store';

/** What went wrong with a draft: the server refused it, or the phone could not store it. */
export function DraftNotices({ draft }: { draft: Draft | undefined }) {
  const isUnsaved = useHasUnsavedWork();
  return (
    <>
      {draft?.refusal && (
        <Banner tone="alert" title={HUB_WORDS.couldNotSend} message={draft.refusal.message} />
      )}
      {isUnsaved && <Banner tone="alert" message={FILING_WORDS.notSaved} />}
    </>
  );
}
