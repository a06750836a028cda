import { problemText } from '@dental/domain/text/problems';
import { useEffect, useState } from 'react';
import { pickFiles } from '@/device/pickers/pick';
import type { FileSource } from '@/device/pickers/types';
import { ATTACHMENT_WORDS } from '@/locales/attachments';
import { LANGUAGE } from '@/locales/language';
import { attachFiles, detachFile, roomLeftIn } from '@/services/outbox/attachments';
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

/** A draft's files. `beforePick` makes the draft, where the screen has none yet. */
export function useAttachments(draftId: string, beforePick?: () => Promise<void>) {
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
      setProblems(await attachFiles(draftId, picked));
      setIsPreparing(false);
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
