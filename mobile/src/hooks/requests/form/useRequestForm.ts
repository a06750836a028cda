import { dayOf } from '@dental/domain/input/dates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useMembership } from '@/hooks/members';
import { enqueue } from '@/services/outbox/queue';
import { STEPS, type Step } from '@/stores/drafts/format';
import { LAST_PAYOUT, savePayout } from '@/stores/drafts/payouts';
import { getDraft } from '@/stores/drafts/store';
import { usePlanCoverage } from '../queries';
import { filesProblem } from '../useAttachments';
import { refusedFields, stepToResume, storeForm } from './draft';
import { requestSchema } from './schema';
import { ALL_FIELDS, splitValues, STEP_FIELDS, type RequestValues } from './values';

type Codes = { reimbursableCodes: string[] | null };

// The form keeps what was typed. The outbox makes the stored forms, from the draft.
const resolver: Resolver<RequestValues, Codes> = (values, context, options) => {
  const filing = { today: dayOf(Date.now()), reimbursableCodes: context?.reimbursableCodes ?? null };
  const check = zodResolver(requestSchema(values, filing), undefined, { raw: true });
  return (check as unknown as Resolver<RequestValues, Codes>)(values, context, options);
};

/** The steps of a new request. Every change is written to its draft. */
export function useRequestForm(id: string, defaultValues: RequestValues) {
  const account = useMembership().member.id;
  const coverage = usePlanCoverage().data;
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
        storeForm(account, id, values, step);
        // An error leaves as it is mended, and none appears while a field is still being typed.
        const faulty = ALL_FIELDS.filter((field) => form.getFieldState(field).invalid);
        if (faulty.length) void form.trigger(faulty);
      },
    });
  }, [form, account, id, step]);

  useEffect(() => {
    for (const { field, message } of refusedFields(id)) form.setError(field, { message });
  }, [form, id]);

  function goTo(next: Step) {
    setStep(next);
    if (next === 'review') setWasReviewed(true);
    storeForm(account, id, form.getValues(), next);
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
    storeForm(account, id, form.getValues(), 'review');
    void savePayout(account, LAST_PAYOUT, splitValues(form.getValues()).payout);
    await enqueue(id);
  }

  return { form, step, wasReviewed, areFilesChecked, goTo, next, back, submit };
}
