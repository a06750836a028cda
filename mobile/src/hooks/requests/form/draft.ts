import { saveDraft } from '@/stores/drafts/actions';
import { blankDraft, type Step } from '@/stores/drafts/format';
import { savePayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { ALL_FIELDS, splitValues, stepOf, type RequestValues } from './values';

// Between the form and its stored draft.

export function storeForm(account: string, id: string, values: RequestValues, step: Step) {
  const { answers, payout } = splitValues(structuredClone(values));
  const draft = getDraft(id) ?? blankDraft(id);
  if (draft.stage !== 'editing') return;
  void saveDraft({ ...draft, kind: 'request', answers, step, updatedAt: Date.now() });
  void savePayout(account, id, payout);
}

/** The server's complaints, in the form's order. One about `teeth.1` stands at `teeth`. */
export function refusedFields(id: string) {
  const complaints = Object.entries(getDraft(id)?.refusal?.fields ?? {});
  return ALL_FIELDS.flatMap((field) => {
    const [, message] = complaints.find(([path]) => path.replace(/\.\d+$/, '') === field) ?? [];
    return message ? { field, message } : [];
  });
}

/** Where a draft reopens: at the first thing that the server refused, or where it was left. */
export function stepToResume(id: string): Step {
  const draft = getDraft(id);
  if (draft?.kind !== 'request') return 'start';
  if (draft.files.some((file) => file.refusal)) return 'documents';
  return stepOf(refusedFields(id)[0]?.field) ?? draft.step;
}
