import type { PixKeyType } from '@dental/domain/input/payout';
import type { RequestType } from '@dental/domain/rules/requestStatus';

// What is stored on the phone. A change that an older record would not fit needs a new version, and a migration.
export const DRAFT_VERSION = 1;

export const STEPS = ['start', 'dentist', 'procedures', 'documents', 'payout', 'review'] as const;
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
  procedureCodes: string[];
  teeth: string;
  amountBRL: string;
};

/** The rest of the form, which goes to secure storage. */
export type Payout = {
  method: 'pix' | 'bank';
  /** It has no default: `11987654374` is one person's CPF and another's phone. */
  pixKeyType: PixKeyType | null;
  pixKey: string;
  bank: { code: string; branch: string; account: string };
};

export type DraftFile = {
  /** Its name on the account's `drafts` file store. */
  name: string;
  label: string | null;
  /** Set once it is uploaded. */
  url: string | null;
  /** Why it can never be uploaded. */
  refusal: string | null;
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
};

export type RequestDraft = Common & { kind: 'request'; step: Step; answers: Answers };
export type DocumentsDraft = Common & { kind: 'documents'; requestId: string; providerName: string };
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
