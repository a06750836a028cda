import { dayOf } from '@dental/domain/input/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useCoverage } from '@/hooks/coverage';
import { useMembership } from '@/hooks/members';
import { enqueue } from '@/services/outbox/queue';
import { saveDraft } from '@/stores/drafts/actions';
import { blankDraft, STEPS, type Step } from '@/stores/drafts/format';
import { LAST_PAYOUT, savePayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { filesProblem } from '../useAttachments';
import { requestSchema } from './schema';
import { ALL_FIELDS, splitValues, STEP_FIELDS, stepOf, type RequestValues } from './values';

type Codes = { reimbursableCodes: string[] | null };

// The form keeps what was typed. The outbox makes the stored forms, from the draft.
const resolver: Resolver<RequestValues, Codes> = (values, context, options) => {
  const filing = { today: dayOf(Date.now()), reimbursableCodes: context?.reimbursableCodes ?? null };
  const check = zodResolver(requestSchema(values, filing), undefined, { raw: true });
  return (check as unknown as Resolver<RequestValues, Codes>)(values, context, options);
};

async function store(account: string, id: string, values: RequestValues, step: Step) {
  const { answers, payout } = splitValues(values);
  const draft = getDraft(id) ?? blankDraft(id);
  if (draft.stage !== 'editing') return;
  await Promise.all([
    saveDraft({ ...draft, kind: 'request', answers, step, updatedAt: Date.now() }),
    savePayout(account, id, payout),
  ]);
}

/** The steps of a new request. Every change is written to its draft. */
export function useRequestForm(id: string, defaultValues: RequestValues) {
  const account = useMembership().member.id;
  const coverage = useCoverage(account).data;
  const reimbursableCodes =
    coverage?.flatMap((item) => (item.reimbursable ? item.procedureCode : [])) ?? null;
  const form = useForm<RequestValues, Codes>({ defaultValues, resolver, context: { reimbursableCodes } });
  const [step, setStep] = useState(() => stepToResume(id));
  const [wasReviewed, setWasReviewed] = useState(() => step === 'review' || Boolean(getDraft(id)?.refusal));
  const [areFilesChecked, setAreFilesChecked] = useState(false);

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        void store(account, id, structuredClone(values), step);
        // An error leaves as it is mended, and none appears while a field is still being typed.
        const faulty = ALL_FIELDS.filter((field) => form.getFieldState(field).invalid);
        if (faulty.length) void form.trigger(faulty);
      },
    });
  }, [form, account, id, step]);

  useEffect(() => {
    for (const [path, message] of Object.entries(getDraft(id)?.refusal?.fields ?? {})) {
      const field = ALL_FIELDS.find((name) => name === path.replace(/\.\d+$/, ''));
      if (field) form.setError(field, { message });
    }
  }, [form, id]);

  function goTo(next: Step) {
    setStep(next);
    if (next === 'review') setWasReviewed(true);
    void store(account, id, form.getValues(), next);
  }

  async function isSound(checked: Step) {
    if (checked === 'documents') {
      const isFine = !filesProblem(getDraft(id)?.files ?? []);
      setAreFilesChecked(!isFine);
      return isFine;
    }
    return checked === 'review' || form.trigger(STEP_FIELDS[checked], { shouldFocus: true });
  }

  async function next() {
    if (await isSound(step)) goTo(wasReviewed ? 'review' : (STEPS[STEPS.indexOf(step) + 1] ?? step));
  }

  /** False on the first step, which has nothing behind it. */
  function back() {
    const previous = STEPS[STEPS.indexOf(step) - 1];
    if (previous) goTo(previous);
    return Boolean(previous);
  }

  /** Checks all again, since a draft may be days old. The first faulty step opens; otherwise the request is queued. */
  async function submit() {
    for (const checked of STEPS) {
      if (!(await isSound(checked))) return goTo(checked);
    }
    void store(account, id, form.getValues(), 'review');
    void savePayout(account, LAST_PAYOUT, splitValues(form.getValues()).payout);
    await enqueue(id);
  }

  return { form, step, wasReviewed, areFilesChecked, goTo, next, back, submit };
}

/** Where a draft reopens: at the first field that the server refused, or where it was left. */
function stepToResume(id: string): Step {
  const draft = getDraft(id);
  if (draft?.kind !== 'request') return 'start';
  if (draft.files.some((file) => file.refusal)) return 'documents';
  const refused = Object.keys(draft.refusal?.fields ?? {});
  return stepOf(ALL_FIELDS.find((field) => refused.some((path) => path.startsWith(field)))) ?? draft.step;
}
