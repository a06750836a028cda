import { bankName } from '@dental/domain/input/banks';
import { formatDate } from '@dental/domain/input/dates';
import { formatTaxId } from '@dental/domain/input/display';
import { formatReais } from '@dental/domain/input/money';
import { formatPixKey } from '@dental/domain/input/payout';
import { displayName } from '@dental/domain/rules/card';
import { ACCOUNT_TYPE_NAMES, PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import { useMembership } from '@/hooks/members';
import { useProcedures, type ChosenProcedure } from '@/hooks/requests/form/lines';
import { LANGUAGE } from '@/locales/language';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import { PROCEDURE_WORDS } from '@/locales/requests/procedures';
import type { PayoutFacts, ServiceFacts } from '@/stores/drafts/facts';

function describeDentist({ providerName, providerCro, providerTaxId }: ServiceFacts) {
  const registration = [providerCro, providerTaxId && formatTaxId(providerTaxId)].filter(Boolean).join(' · ');
  return `${providerName}\n${registration}`;
}

export function describePayout({ bank, pixKey, pixKeyType }: PayoutFacts) {
  if (bank) {
    const name = bankName(bank.code) ?? PAYOUT_WORDS.bank;
    const type = bank.accountType ? ` · ${ACCOUNT_TYPE_NAMES[LANGUAGE][bank.accountType]}` : '';
    return `${name} (${bank.code})${type}\n${PAYOUT_WORDS.describeAccount(bank.branch, bank.account)}`;
  }
  if (!pixKey || !pixKeyType) return undefined;
  return `Pix (${PIX_KEY_TYPE_NAMES[LANGUAGE][pixKeyType]})\n${formatPixKey(pixKeyType, pixKey)}`;
}

export const countedName = ({ title, count }: ChosenProcedure) => (count > 1 ? `${count} × ${title}` : title);

function describeProcedure(procedure: ChosenProcedure) {
  const name = countedName(procedure);
  return procedure.teeth.length ? `${name}\n${PROCEDURE_WORDS.teeth(procedure.teeth)}` : name;
}

/** A request's parts, in words. */
export function useDescription(facts: ServiceFacts, payout?: PayoutFacts | null) {
  const person = useMembership().beneficiaries.find(({ id }) => id === facts.memberId);
  const procedures = useProcedures(facts.lines).map(describeProcedure);
  return {
    beneficiary: person && displayName(person),
    date: facts.serviceDate && formatDate(facts.serviceDate),
    dentist: describeDentist(facts),
    procedures: procedures.map((line) => (procedures.length > 1 ? `• ${line}` : line)).join('\n'),
    amount: formatReais(facts.amountBRL),
    payout: payout && describePayout(payout),
  };
}
