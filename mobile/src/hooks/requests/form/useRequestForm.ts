import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePlanCoverage } from '@/hooks/coverage';
import { useMembership } from '@/hooks/members';
import { useToday } from '@/hooks/useToday';
import { enqueue } from '@/services/outbox/queue';
import { removeIfEmpty, saveDraft } from '@/stores/drafts/actions';
import type { Step } from '@/stores/drafts/format';
import { LAST_PAYOUT, savePayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { useAttachments } from '../useAttachments';
import { draftOf, refusedFields, stepToResume } from './draft';
import { requestSchema, resolverOf, type FilingContext } from './schema';
import { useKnownPayouts } from './useKnownPayouts';
import type { Opening } from './useOpening';
import { ALL_FIELDS, PART_FIELDS, splitValues, type SpotName, type Part, type RequestValues } from './values';

export function useFilingContext(): FilingContext {
  const coverage = usePlanCoverage().data;
  return {
    today: useToday(),
    memberIds: useMembership().beneficiaries.map(({ id }) => id),
    reimbursableCodes: coverage?.flatMap((item) => (item.reimbursable ? item.procedureCode : [])) ?? null,
    wasReturned: useKnownPayouts().wasReturned,
  };
}

type Change = { step?: Step; typedField?: string };

function fileFaults(id: string): SpotName[] {
  const files = getDraft(id)?.files ?? [];
  if (!files.length) return ['receipt'];
  return files.filter((file) => file.refusal).map((file) => (file.isReceipt ? 'receipt' : 'documents'));
}

/** The steps of a new request. Once the member has put something in, every change is written to its draft. */
export function useRequestForm(id: string, { values: defaultValues, copied }: Opening) {
  const account = useMembership().member.id;
  const context = useFilingContext();
  const resolver = resolverOf((values: RequestValues) => requestSchema(values, context));
  const form = useForm<RequestValues>({ defaultValues, resolver });
  const [step, setStep] = useState(() => stepToResume(id));
  /** What the last check failed at. */
  const [faults, setFaults] = useState<SpotName[]>(() => refusedFields(id).map(({ field }) => field));
  /** What the page should open and scroll to: those faults, or the part whose pencil was pressed. */
  const [sought, setSought] = useState(faults);

  async function store(change?: Change) {
    const values = form.getValues();
    const draft = draftOf(id, { values, step, copied, ...change });
    if (draft.stage !== 'editing') return;
    const saving = saveDraft(draft);
    void savePayout(account, id, splitValues(values).payout);
    await saving;
  }

  function storeIfBegun(change: Change) {
    if (change.typedField || getDraft(id)) void store(change);
  }

  const noteChange = useEffectEvent((typedField?: string) => {
    storeIfBegun({ typedField });
    // An error leaves as it is mended, and none appears while a field is still being typed.
    const faulty = ALL_FIELDS.filter((field) => form.getFieldState(field).invalid);
    if (faulty.length) void form.trigger(faulty);
  });

  useEffect(() => {
    for (const { field, message } of refusedFields(id)) form.setError(field, { message });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ name, type }) => noteChange(type === 'change' ? name : undefined),
    });
    return () => {
      unsubscribe();
      removeIfEmpty(id);
    };
  }, [form, id]);

  function goTo(next: Step) {
    setStep(next);
    setSought([]);
    storeIfBegun({ step: next });
  }

  function edit(part: Part | 'documents') {
    if (step !== 'details') goTo('details');
    setSought(part === 'documents' ? [part] : [...PART_FIELDS[part]]);
  }

  const attachments = useAttachments(id, {
    beforePick: () => store(),
    onAttached: () => step === 'receipt' && goTo('details'),
  });

  /** Shows what is wrong, if anything is. */
  async function isSound() {
    await form.trigger();
    const found = [...fileFaults(id), ...ALL_FIELDS.filter((field) => form.getFieldState(field).invalid)];
    if (found.length && step !== 'details') goTo('details');
    setFaults(found);
    setSought(found);
    return !found.length;
  }

  async function review() {
    if (await isSound()) goTo('review');
  }

  /** Checks all again, since a draft may be days old. */
  async function submit() {
    if (!(await isSound())) return;
    void store();
    void savePayout(account, LAST_PAYOUT, splitValues(form.getValues()).payout);
    await enqueue(id);
  }

  return { id, copied, form, attachments, step, faults, sought, goTo, edit, review, submit };
}

export type Filing = ReturnType<typeof useRequestForm>;
