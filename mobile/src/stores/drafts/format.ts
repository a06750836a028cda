import type { AccountType, PixKeyType } from '@dental/domain/input/payout';
import type { Line } from '@dental/domain/rules/lines';
import type { RequestType } from '@dental/domain/rules/requestStatus';
import type { ReceiptReading } from '@dental/domain/wire/receipts';

// What is stored on the phone. A change that an older record would not fit needs a new version, and a step in `upgrade`.
export const DRAFT_VERSION = 2;
export const PAYOUT_VERSION = 1;

export const STEPS = ['receipt', 'details', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** The form, as typed. Fields have their wire names, so that the server's complaints find them. */
export type Answers = {
  type: RequestType;
  memberId: string;
  priorRequestId: string | null;
  serviceDate: string;
  providerName: string;
  providerCro: string;
  providerTaxId: string;
  lines: Line[];
  amountBRL: string;
};

/** The rest of the form, which goes to secure storage. */
export type Payout = {
  method: 'pix' | 'bank' | null;
  /** It counts only for a key that fits two types: `11987654374` is one person's CPF and another's phone. */
  pixKeyType: PixKeyType | null;
  pixKey: string;
  bank: { code: string; branch: string; account: string; accountType?: AccountType };
};

export type DraftFile = {
  /** Its name on the account's `drafts` file store. */
  name: string;
  label: string | null;
  /** Set once it is uploaded. */
  url: string | null;
  /** Why it can never be uploaded. */
  refusal: string | null;
  checksum?: string | null;
  /** The receipt or the quote, or a page of it. Only these fill the form in. */
  isReceipt?: boolean;
  reading?: ReceiptReading;
  /** It came from a request for another person. */
  isShared?: boolean;
};

export type Refusal = { message: string; fields: Record<string, string> };

type Common = {
  version: typeof DRAFT_VERSION;
  /** Becomes the id of the request or of the round of documents, so the server knows a resend. */
  id: string;
  updatedAt: number;
  /** `in_doubt`: it was posted, and no answer has come. */
  stage: 'editing' | 'queued' | 'in_doubt';
  files: DraftFile[];
  refusal: Refusal | null;
  /** True from the opening of a picker until its files are attached. At a start, it means a kill in between. */
  isPicking: boolean;
  /** It has left the queue to be edited, so an earlier version of it may have reached the server. */
  wasUnqueued?: boolean;
};

export type RequestDraft = Common & {
  kind: 'request';
  step: Step;
  answers: Answers;
  /** What an earlier request supplied. */
  copied: Partial<Answers>;
  /** The fields that the member has set, which nothing else may change. */
  typedFields: string[];
  /** Version 1's two lists. They are sent in place of the lines until those are changed. */
  lists?: { procedureCodes: string[]; teeth: string };
};
export type DocumentsDraft = Common & {
  kind: 'documents' | 'reanalysis';
  requestId: string;
  providerName: string;
  statement: string;
};
export type Draft = RequestDraft | DocumentsDraft;

export const blankDraft = (id: string): Common => ({
  version: DRAFT_VERSION,
  id,
  updatedAt: Date.now(),
  stage: 'editing',
  files: [],
  refusal: null,
  isPicking: false,
});

/** Choices that take one tap to make again. */
const QUICK_CHOICES = ['type', 'memberId', 'method'];

/** Whether the member has put nothing of their own into it. */
export function isEmpty(draft: Draft) {
  if (draft.stage !== 'editing' || draft.wasUnqueued) return false;
  if (draft.files.some((file) => !file.isShared)) return false;
  if (draft.kind !== 'request') return !draft.statement.trim();
  const cleared = Object.entries(draft.answers).flatMap(([field, value]) => (value?.length ? [] : field));
  return draft.typedFields.every((field) => [...QUICK_CHOICES, ...cleared].includes(field));
}
