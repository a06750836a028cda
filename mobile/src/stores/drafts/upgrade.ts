import { DRAFT_VERSION, type Answers, type DocumentsDraft, type Draft, type RequestDraft } from './format';

type Lists = NonNullable<RequestDraft['lists']>;

type FirstRound = Omit<DocumentsDraft, 'version' | 'statement'> & { version: 1 };
type FirstRequest = Omit<RequestDraft, 'version' | 'step' | 'answers' | 'copied' | 'typedFields'> & {
  version: 1;
  step: string;
  answers: Omit<Answers, 'lines'> & Lists;
};

function upgradedRequest({ answers: { procedureCodes, teeth, ...others }, ...draft }: FirstRequest): Draft {
  // The form pairs the teeth as it opens: that takes the table of procedures, which a start must not load.
  const answers = {
    ...others,
    lines: procedureCodes.map((procedureCode) => ({ procedureCode, tooth: null })),
  };
  return {
    ...draft,
    version: DRAFT_VERSION,
    step: draft.step === 'review' ? 'review' : 'details',
    files: draft.files.map((file, index) => ({ ...file, isReceipt: index === 0 })),
    answers,
    copied: {},
    typedFields: Object.entries(answers).flatMap(([field, value]) => (value?.length ? field : [])),
    lists: { procedureCodes, teeth },
  };
}

/** A stored draft in today's format. Null for one of a later release. */
export function upgraded(stored: Draft | FirstRequest | FirstRound): Draft | null {
  if (stored.version !== 1) return stored.version === DRAFT_VERSION ? stored : null;
  return stored.kind === 'request'
    ? upgradedRequest(stored)
    : { ...stored, version: DRAFT_VERSION, statement: '' };
}
