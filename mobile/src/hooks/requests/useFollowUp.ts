import { problemText } from '@dental/domain/text/problems';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { useEffect, useState } from 'react';
import { newId } from '@/device/ids';
import { LANGUAGE } from '@/locales/language';
import { enqueue } from '@/services/outbox/queue';
import { changeDraft, removeIfEmpty, saveDraft } from '@/stores/drafts/actions';
import { blankDraft, type DocumentsDraft } from '@/stores/drafts/format';
import { getDraft, useDraft, useDrafts } from '@/stores/drafts/store';
import { filesProblem, useAttachments } from './useAttachments';

export type FollowUpKind = DocumentsDraft['kind'];

/** A request has one unsent round of documents at a time, and one unsent reanalysis. */
export const useUnsentFollowUp = (requestId: string, kind: FollowUpKind) =>
  useDrafts().find((draft) => draft.kind === kind && draft.requestId === requestId);

/** Words and files about a filed request. Documents need one or the other, and a reanalysis needs the words. */
export function useFollowUp({ id: requestId, providerName }: ReimbursementRequest, kind: FollowUpKind) {
  const stored = useUnsentFollowUp(requestId, kind);
  const [id] = useState(() => stored?.id ?? newId());
  const draft = useDraft(id);
  const statement = draft?.kind === kind ? draft.statement : '';
  const [isChecked, setIsChecked] = useState(false);

  const write = (text: string) =>
    getDraft(id)
      ? changeDraft(id, { statement: text, updatedAt: Date.now() })
      : saveDraft({ ...blankDraft(id), kind, requestId, providerName, statement: text });
  const attachments = useAttachments(id, { beforePick: () => write(statement) });
  useEffect(() => () => removeIfEmpty(id), [id]);

  const { files } = attachments;
  const isBlank = !statement.trim();
  const problems = {
    statement: kind === 'reanalysis' && isBlank ? problemText('required', LANGUAGE) : undefined,
    files: files.length
      ? filesProblem(files)
      : kind === 'documents' && isBlank
        ? problemText('answer.required', LANGUAGE)
        : undefined,
  };
  const problem = problems.statement ?? problems.files;

  function submit() {
    setIsChecked(Boolean(problem));
    if (!problem) void enqueue(id);
    return !problem;
  }

  return { id, draft, statement, write, attachments, errors: isChecked ? problems : undefined, submit };
}
