import { parseDate } from '@dental/domain/input/dates';
import { parseCro, parseTaxId } from '@dental/domain/input/identifiers';
import { parseMoney, toReais } from '@dental/domain/input/money';
import { parseAccount, parseBankCode, parseBranch, parsePixKey } from '@dental/domain/input/payout';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Answers, Payout } from './format';

export type PayoutFacts = Pick<ReimbursementRequest, 'bank' | 'pixKey' | 'pixKeyType'>;

// prettier-ignore
export type ServiceFacts = Pick<
  ReimbursementRequest,
  | 'type' | 'memberId' | 'priorRequestId' | 'serviceDate' | 'providerName' | 'providerCro' | 'providerTaxId'
  | 'procedureCodes' | 'teeth' | 'amountBRL'
>;

/** `16, 27`, `16 27` and `16 e 27` are one list. */
export const splitTeeth = (typed: string) => typed.split(/[\s,;./]+|\b(?:e|and)\b/i).filter(Boolean);

// What was typed, in the form that the review shows and the server gets.

export function serviceFacts(answers: Answers): ServiceFacts {
  const isRefund = answers.type === 'refund';
  return {
    type: answers.type,
    memberId: answers.memberId,
    priorRequestId: answers.priorRequestId,
    serviceDate: isRefund ? parseDate(answers.serviceDate) : null,
    providerName: answers.providerName.trim(),
    providerCro: parseCro(answers.providerCro) ?? '',
    providerTaxId: parseTaxId(answers.providerTaxId),
    procedureCodes: answers.procedureCodes,
    teeth: splitTeeth(answers.teeth).map(Number),
    amountBRL: toReais(parseMoney(answers.amountBRL) ?? 0),
  };
}

export function payoutFacts({ method, pixKeyType, pixKey, bank }: Payout): PayoutFacts {
  if (method === 'pix')
    return { bank: null, pixKeyType, pixKey: pixKeyType && parsePixKey(pixKeyType, pixKey) };
  return {
    pixKeyType: null,
    pixKey: null,
    bank: {
      code: parseBankCode(bank.code) ?? '',
      branch: parseBranch(bank.branch) ?? '',
      account: parseAccount(bank.account) ?? '',
    },
  };
}
