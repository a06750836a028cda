import { formatDate } from '@dental/domain/input/dates';
import { formatTaxId } from '@dental/domain/input/display';
import { formatAmount, toCentavos } from '@dental/domain/input/money';
import type { RequestType } from '@dental/domain/rules/requestStatus';
import type { ReceiptReading } from '@dental/domain/wire/receipts';
import type { FieldPath } from 'react-hook-form';
import type { PayoutFacts } from '@/stores/drafts/facts';
import type { Answers, Payout } from '@/stores/drafts/format';

export type RequestValues = Answers & Payout;
export type RequestField = FieldPath<RequestValues>;

/** A place on the page of details: a field, or one of the two lists of files. */
export type SpotName = RequestField | 'receipt' | 'documents';

export const DENTIST_FIELDS = ['providerName', 'providerCro', 'providerTaxId'] as const;

/** The fields that a receipt or an earlier request can supply. */
export const SUPPLIED_FIELDS = ['memberId', 'serviceDate', ...DENTIST_FIELDS, 'lines', 'amountBRL'] as const;
export type SuppliedField = (typeof SUPPLIED_FIELDS)[number];

export const PARTS = ['beneficiary', 'date', 'dentist', 'procedures', 'amount', 'payout'] as const;
export type Part = (typeof PARTS)[number];

export const PART_FIELDS: Record<Part, RequestField[]> = {
  beneficiary: ['memberId'],
  date: ['serviceDate'],
  dentist: [...DENTIST_FIELDS],
  procedures: ['lines'],
  amount: ['amountBRL'],
  payout: ['method', 'pixKey', 'pixKeyType', 'bank.code', 'bank.branch', 'bank.account', 'bank.accountType'],
};

export const ALL_FIELDS: RequestField[] = ['priorRequestId', ...PARTS.flatMap((part) => PART_FIELDS[part])];

export const partsOf = (type: RequestType) => PARTS.filter((part) => type === 'refund' || part !== 'date');

export const blankAnswers = (type: RequestType, memberId: string): Answers => ({
  type,
  memberId,
  priorRequestId: null,
  serviceDate: '',
  providerName: '',
  providerCro: '',
  providerTaxId: '',
  lines: [],
  amountBRL: '',
});

/** Some fields of a request or a reading, as the form holds them. Those that it lacks are left out. */
export function answersOf(
  source: Pick<ReceiptReading, SuppliedField>,
  fields: readonly SuppliedField[] = SUPPLIED_FIELDS,
): Partial<Answers> {
  const all = {
    ...source,
    serviceDate: source.serviceDate && formatDate(source.serviceDate),
    providerTaxId: source.providerTaxId && formatTaxId(source.providerTaxId),
    lines: source.lines.map(({ procedureCode, tooth }) => ({ procedureCode, tooth })),
    amountBRL: source.amountBRL ? formatAmount(toCentavos(source.amountBRL)) : null,
  };
  return Object.fromEntries(fields.flatMap((field) => (all[field]?.length ? [[field, all[field]]] : [])));
}

export const payoutOf = (facts?: PayoutFacts): Payout => ({
  method: facts ? (facts.bank ? 'bank' : 'pix') : null,
  pixKeyType: facts?.pixKeyType ?? null,
  pixKey: facts?.pixKey ?? '',
  bank: facts?.bank ?? { code: '', branch: '', account: '' },
});

export function splitValues({ method, pixKeyType, pixKey, bank, ...answers }: RequestValues) {
  return { answers, payout: { method, pixKeyType, pixKey, bank } };
}
