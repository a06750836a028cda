import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PageFrame } from '@/components/app/PageFrame';
import type { Draft } from '@/stores/drafts/format';
import { useDraft } from '@/stores/drafts/store';
import { useTransfers } from '@/stores/transfers';
import { QueuedDraft } from './QueuedDraft';
import { SendOutcome } from './SendOutcome';

type DraftScreenProps = { id: string; kind: Draft['kind']; onFollow: () => void; children: ReactNode };

/** A draft through its life: its editor (the children), the queue, and the outcome. A refusal reopens the editor. */
export function DraftScreen({ id, kind, onFollow, children }: DraftScreenProps) {
  const draft = useDraft(id);
  const arrival = useTransfers((state) => state.arrivals[id]);
  // A modal would also cover the screen that a tapped notification opens above this one.
  const isFocused = useIsFocused();
  const isEditing = !arrival && (!draft || draft.stage === 'editing');
  // Only who has just pressed "send" waits under the outcome card. Who opens a queued item sees the item.
  const [wasEditedHere, setWasEditedHere] = useState(isEditing);
  if (isEditing && !wasEditedHere) setWasEditedHere(true);

  if (isEditing) return children;
  return (
    <>
      {draft && !wasEditedHere ? <QueuedDraft draft={draft} /> : <PageFrame />}
      {isFocused && (arrival || wasEditedHere) && (
        <SendOutcome kind={kind} draft={draft} arrival={arrival} onFollow={onFollow} />
      )}
    </>
  );
}
