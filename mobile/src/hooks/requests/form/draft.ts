import { linesOf } from '@dental/domain/rules/lines';
import { teethIn } from '@/stores/drafts/facts';
import { blankDraft, type RequestDraft, type Step } from '@/stores/drafts/format';
import { getDraft } from '@/stores/drafts/store';
import { ALL_FIELDS, splitValues, type RequestValues } from './values';

// Between the form and its stored draft.

type FormState = Pick<RequestDraft, 'step' | 'copied'> & { values: RequestValues; typedField?: string };

export function draftOf(id: string, { values, step, copied, typedField }: FormState): RequestDraft {
  const stored = getDraft(id);
  const draft = stored?.kind === 'request' ? stored : { ...blankDraft(id), typedFields: [] };
  const { answers } = splitValues(structuredClone(values));
  const typedFields = typedField ? [...new Set([...draft.typedFields, typedField])] : draft.typedFields;
  const lists = typedField !== 'lines' && 'lists' in draft ? draft.lists : undefined;
  return { ...draft, kind: 'request', answers, step, copied, typedFields, lists, updatedAt: Date.now() };
}

export const answersIn = ({ answers, lists }: RequestDraft) =>
  lists ? { ...answers, lines: linesOf(lists.procedureCodes, teethIn(lists.teeth)) } : answers;

/** The server's complaints, in the form's order. One about `lines.1.tooth`, or about version 1's lists, stands at `lines`. */
export function refusedFields(id: string) {
  const complaints = Object.entries(getDraft(id)?.refusal?.fields ?? {});
  const fieldOf = (path: string) => path.replace(/^(?:lines|procedureCodes|teeth)\b.*/, 'lines');
  return ALL_FIELDS.flatMap((field) => {
    const [, message] = complaints.find(([path]) => fieldOf(path) === field) ?? [];
    return message ? { field, message } : [];
  });
}

/** Where a draft reopens: at what the server refused, or where it was left. */
export function stepToResume(id: string): Step {
  const draft = getDraft(id);
  if (draft?.kind !== 'request') return 'receipt';
  const isRefused = refusedFields(id).length > 0 || draft.files.some((file) => file.refusal);
  return isRefused ? 'details' : draft.step;
}
