import { useEffect, useState } from 'react';
import { useIsOffline } from '@/stores/connectivity';
import { useDraft } from '@/stores/drafts/store';
import { useTransfers } from '@/stores/transfers';
import { isSame } from '@/utils/isSame';
import { sharedReceiptIn, suppliedAnswers, unplacedCare } from './supplied';
import { useKnownPayouts } from './useKnownPayouts';
import type { Filing } from './useRequestForm';
import { useValues } from './useValues';
import { blankAnswers, SUPPLIED_FIELDS, type RequestField, type RequestValues } from './values';

type ReadingState = 'running' | 'done' | 'nothing' | 'offline';

function useReadingState({ attachments: { files } }: Filing, hasRead: boolean): ReadingState | null {
  const { readings, uploads } = useTransfers();
  const isOffline = useIsOffline();
  const receipts = files.filter((file) => file.isReceipt && !file.isShared && !file.refusal);
  const unread = receipts.filter((file) => !file.reading);
  if (unread.length && isOffline) return 'offline';
  if (unread.some(({ name }) => readings[name] !== 'over' && uploads[name] !== 'failed')) return 'running';
  if (hasRead) return 'done';
  // A file that failed, or has a warning, says more at its own row.
  return receipts.some((file) => file.url && !file.reading?.warnings.length) ? 'nothing' : null;
}

/**
 * Keeps each field that the member has not set equal to what the receipt or an earlier request says, so a removed
 * receipt takes its values with it. It runs on the page of details alone: nothing changes under the review.
 */
export function usePrefill(filing: Filing) {
  const { id, form, copied, attachments } = filing;
  const stored = useDraft(id);
  const draft = stored?.kind === 'request' ? stored : undefined;
  const typedFields = draft?.typedFields ?? [];
  const current = useValues(form.control);
  const { usual } = useKnownPayouts();
  /** The field that has the cursor. It is filled once the member leaves it untouched. */
  const [heldField, hold] = useState<RequestField | null>(null);

  const supplied = suppliedAnswers(attachments.files, copied);
  const wanted = { ...blankAnswers(current.type, current.memberId), ...supplied.answers };
  const isStale = (field: (typeof SUPPLIED_FIELDS)[number]) => !isSame(current[field], wanted[field]);
  const untyped = SUPPLIED_FIELDS.filter((field) => !typedFields.includes(field));
  const due = untyped.filter((field) => field !== heldField && isStale(field));
  const changes: Partial<RequestValues> = {
    ...Object.fromEntries(due.map((field) => [field, wanted[field]])),
    ...(!current.method && usual),
  };

  useEffect(() => {
    if (Object.keys(changes).length) form.setValues(changes);
  });

  const values = { ...current, ...changes };
  return {
    values,
    state: useReadingState(filing, supplied.hasRead),
    typedFields,
    suppliedFields: untyped.filter((field) => field in supplied.answers) as RequestField[],
    readFields: untyped.filter(
      (field) => supplied.readFields.includes(field) && !(field === heldField && isStale(field)),
    ) as RequestField[],
    unplaced: unplacedCare(attachments.files, values.lines, draft?.lists?.teeth),
    sharedTotalBRL: sharedReceiptIn(attachments.files)?.reading?.amountBRL,
    heldField,
    hold,
  };
}

export type Prefill = ReturnType<typeof usePrefill>;
