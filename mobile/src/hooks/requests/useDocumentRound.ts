import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useEffect, useState } from 'react';
import { newId } from '@/device/ids';
import { enqueue } from '@/services/outbox/queue';
import { removeIfEmpty, saveDraft } from '@/stores/drafts/actions';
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

  const attachments = useAttachments(id, {
    async beforePick() {
      if (!getDraft(id))
        await saveDraft({ ...blankDraft(id), kind: 'documents', requestId, providerName, statement: '' });
    },
  });
  const problem = filesProblem(attachments.files);

  function submit() {
    setIsChecked(Boolean(problem));
    if (!problem) void enqueue(id);
  }

  useEffect(() => () => removeIfEmpty(id), [id]);

  return { id, draft, attachments, error: isChecked ? problem : undefined, submit };
}
