import { problemText } from '@dental/domain/text/problems';
import { useEffect, useState } from 'react';
import { pickFiles } from '@/device/pickers/pick';
import type { FileSource } from '@/device/pickers/types';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { LANGUAGE } from '@/locales/language';
import { attachFiles, detachFile, roomLeftIn } from '@/services/outbox/attachments';
import { readAhead } from '@/services/outbox/readings';
import { uploadAhead } from '@/services/outbox/uploads';
import { useIsOffline } from '@/stores/connectivity';
import { changeDraft } from '@/stores/drafts/actions';
import type { DraftFile } from '@/stores/drafts/format';
import { useDraft } from '@/stores/drafts/store';

/** Why a draft's files cannot be sent as they are. */
export function filesProblem(files: DraftFile[]) {
  if (!files.length) return problemText('attachments.required', LANGUAGE);
  return files.some((file) => file.refusal) ? ATTACHMENT_WORDS.refused : undefined;
}

type AttachmentEvents = {
  /** Makes the draft, where the screen has none yet. */
  beforePick: () => Promise<void>;
  /** All that was picked has been attached. */
  onAttached?: () => void;
};

/** A draft's files. */
export function useAttachments(draftId: string, { beforePick, onAttached }: AttachmentEvents) {
  const files = useDraft(draftId)?.files ?? [];
  const isOffline = useIsOffline();
  const [isPreparing, setIsPreparing] = useState(false);
  const [unavailable, setUnavailable] = useState<FileSource | null>(null);
  const [problems, setProblems] = useState<string[]>([]);
  const names = files.map((file) => file.name).join();

  // A file goes up as soon as it is attached, and again when the connection returns.
  useEffect(() => {
    if (names && !isOffline) uploadAhead(draftId);
  }, [draftId, names, isOffline]);

  const urls = files.map((file) => file.url).join();
  useEffect(() => {
    if (urls && !isOffline) readAhead(draftId);
  }, [draftId, urls, isOffline]);

  async function pick(source: FileSource) {
    setUnavailable(null);
    setProblems([]);
    await beforePick?.();
    // Written before the picker opens, since Android may kill the app behind it.
    await changeDraft(draftId, { isPicking: true, updatedAt: Date.now() });
    const picked = await pickFiles(source, roomLeftIn(draftId));
    setUnavailable(picked === 'unavailable' ? source : null);
    if (picked !== 'unavailable') {
      setIsPreparing(true);
      const leftOut = await attachFiles(draftId, picked);
      setProblems(leftOut);
      setIsPreparing(false);
      if (picked.length && !leftOut.length) onAttached?.();
    }
    await changeDraft(draftId, { isPicking: false });
  }

  return {
    files,
    isPreparing,
    unavailable,
    problems,
    pick,
    remove: (name: string) => void detachFile(draftId, name),
    retry: () => uploadAhead(draftId),
  };
}

export type Attachments = ReturnType<typeof useAttachments>;
