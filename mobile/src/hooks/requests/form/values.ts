import { formatTaxId } from '@dental/domain/input/display';
import { formatAmount, toCentavos } from '@dental/domain/input/money';
import type { RequestType } from '@dental/domain/rules/requestStatus';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { FieldPath } from 'react-hook-form';
import type { PayoutFacts } from '@/stores/drafts/facts';
import { STEPS, type Answers, type Payout, type Step } from '@/stores/drafts/format';

export type RequestValues = Answers & Payout;
type RequestField = FieldPath<RequestValues>;

export const STEP_FIELDS: Record<Step, RequestField[]> = {
  start: ['priorRequestId', 'type', 'memberId', 'serviceDate'],
  dentist: ['providerName', 'providerCro', 'providerTaxId'],
  procedures: ['procedureCodes', 'amountBRL', 'teeth'],
  documents: [],
  payout: ['pixKeyType', 'pixKey', 'bank.code', 'bank.branch', 'bank.account'],
  review: [],
};

export const ALL_FIELDS = STEPS.flatMap((step) => STEP_FIELDS[step]);

export const stepOf = (field: RequestField | undefined) =>
  STEPS.find((step) => field && STEP_FIELDS[step].includes(field));

export const blankAnswers = (type: RequestType, memberId: string): Answers => ({
  type,
  memberId,
  priorRequestId: null,
  serviceDate: '',
  providerName: '',
  providerCro: '',
  providerTaxId: '',
  procedureCodes: [],
  teeth: '',
  amountBRL: '',
});

export const dentistOf = ({ providerName, providerCro, providerTaxId }: ReimbursementRequest) => ({
  providerName,
  providerCro,
  providerTaxId: formatTaxId(providerTaxId ?? ''),
});

export const payoutOf = (facts?: PayoutFacts): Payout => ({
  method: facts?.bank ? 'bank' : 'pix',
  pixKeyType: facts?.pixKeyType ?? null,
  pixKey: facts?.pixKey ?? '',
  bank: facts?.bank ?? { code: '', branch: '', account: '' },
});

export const answersFromPrior = (prior: ReimbursementRequest): Answers => ({
  ...blankAnswers('refund', prior.memberId),
  ...dentistOf(prior),
  priorRequestId: prior.id,
  procedureCodes: prior.procedureCodes,
  teeth: prior.teeth.join(', '),
  amountBRL: formatAmount(toCentavos(prior.amountBRL)),
});

export function splitValues({ method, pixKeyType, pixKey, bank, ...answers }: RequestValues) {
  return { answers, payout: { method, pixKeyType, pixKey, bank } };
}
