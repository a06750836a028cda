import { parseDate } from '@dental/domain/input/dates';
import { parseCro, parseTaxId, parseTooth, splitTeeth } from '@dental/domain/input/identifiers';
import { parseMoney, toReais } from '@dental/domain/input/money';
import * as input from '@dental/domain/input/payout';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import type { Answers, Payout } from './format';

export type PayoutFacts = Pick<ReimbursementRequest, 'bank' | 'pixKey' | 'pixKeyType'>;

// prettier-ignore
export type ServiceFacts = Pick<Answers, 'lines'> & Pick<
  ReimbursementRequest,
  'type' | 'memberId' | 'priorRequestId' | 'serviceDate' | 'providerName' | 'providerCro' | 'providerTaxId' | 'amountBRL'
>;

// What was typed, in the form that the review shows and the server gets.

export const teethIn = (typed: string) => splitTeeth(typed).flatMap((item) => parseTooth(item) ?? []);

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
    lines: answers.lines,
    amountBRL: toReais(parseMoney(answers.amountBRL) ?? 0),
  };
}

/** The one type that a key can be, or else the one that the member chose. */
export function keyTypeOf({ pixKey, pixKeyType }: Payout) {
  const types = input.possiblePixKeyTypes(pixKey);
  return types.find((type) => types.length === 1 || type === pixKeyType) ?? null;
}

export function payoutFacts(payout: Payout): PayoutFacts {
  const { method, pixKey, bank } = payout;
  if (method !== 'bank') {
    const pixKeyType = keyTypeOf(payout);
    return { bank: null, pixKeyType, pixKey: pixKeyType && input.parsePixKey(pixKeyType, pixKey) };
  }
  return {
    pixKeyType: null,
    pixKey: null,
    bank: {
      code: input.parseBankCode(bank.code) ?? '',
      branch: input.parseBranch(bank.branch) ?? '',
      account: input.parseAccount(bank.account) ?? '',
      accountType: bank.accountType,
    },
  };
}
