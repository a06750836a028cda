import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useEffect, useState } from 'react';
import { newId } from '@/device/ids';
import { enqueue } from '@/services/outbox/queue';
import { removeDraft, saveDraft } from '@/stores/drafts/actions';
import { blankDraft } from '@/stores/drafts/format';
import { getDraft, useDraft, useDrafts } from '@/stores/drafts/store';
import { filesProblem, useAttachments } from './useAttachments';

/** The unsent documents of a request. It has one round at a time. */
export const useRoundOf = (requestId: string) =>
  useDrafts().find((draft) => draft.kind === 'documents' && draft.requestId === requestId);

export function useDocumentRound({ id: requestId, providerName }: ReimbursementRequest) {
  const stored = useRoundOf(requestId);
  const [id] = useState(() => stored?.id ?? newId());
  const draft = useDraft(id);
  const [isChecked, setIsChecked] = useState(false);

  const attachments = useAttachments(id, async () => {
    if (!getDraft(id)) await saveDraft({ ...blankDraft(id), kind: 'documents', requestId, providerName });
  });
  const problem = filesProblem(attachments.files);

  function submit() {
    setIsChecked(Boolean(problem));
    if (!problem) void enqueue(id);
  }

  // A round with no file is no unsent work.
  useEffect(() => () => void (getDraft(id)?.files.length === 0 && removeDraft(id)), [id]);

  return { id, draft, attachments, error: isChecked ? problem : undefined, submit };
}
