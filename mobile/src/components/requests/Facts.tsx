import { bankName } from '@dental/domain/input/banks';
import { formatDate } from '@dental/domain/input/dates';
import { formatTaxId } from '@dental/domain/input/display';
import { formatPixKey } from '@dental/domain/input/payout';
import { formatReais } from '@dental/domain/input/money';
import { displayName } from '@dental/domain/rules/card';
import { ACCOUNT_TYPE_NAMES, PIX_KEY_TYPE_NAMES, REQUEST_TYPE_NAMES } from '@dental/domain/text/requests';
import { ValueRow } from '@/components/ui/ValueRow';
import { useMembership } from '@/hooks/members';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import { TRACKING_WORDS } from '@/locales/requests/tracking';
import type { PayoutFacts, ServiceFacts } from '@/stores/drafts/facts';

// A request's data in rows, the same before it is sent and after.

type FactsProps = { facts: ServiceFacts };

export function StartFacts({ facts }: FactsProps) {
  const person = useMembership().beneficiaries.find(({ id }) => id === facts.memberId);
  return (
    <>
      <ValueRow label={FILING_WORDS.type} value={REQUEST_TYPE_NAMES[LANGUAGE][facts.type]} />
      <ValueRow label={FILING_WORDS.parts.beneficiary} value={person && displayName(person)} />
      <ValueRow label={FILING_WORDS.parts.date} value={facts.serviceDate && formatDate(facts.serviceDate)} />
    </>
  );
}

export function describeDentist({ providerName, providerCro, providerTaxId }: ServiceFacts) {
  const registration = [providerCro, providerTaxId && formatTaxId(providerTaxId)].filter(Boolean).join(' · ');
  return `${providerName}\n${registration}`;
}

export const DentistFacts = ({ facts }: FactsProps) => (
  <ValueRow label={FILING_WORDS.parts.dentist} value={describeDentist(facts)} />
);

export const AmountFact = ({ facts }: FactsProps) => (
  <ValueRow label={TRACKING_WORDS.asked} value={formatReais(facts.amountBRL)} />
);

export function describePayout({ bank, pixKey, pixKeyType }: PayoutFacts) {
  if (bank) {
    const name = bankName(bank.code) ?? PAYOUT_WORDS.bank;
    const type = bank.accountType ? ` · ${ACCOUNT_TYPE_NAMES[LANGUAGE][bank.accountType]}` : '';
    return `${name} (${bank.code})${type}\n${PAYOUT_WORDS.describeAccount(bank.branch, bank.account)}`;
  }
  if (!pixKey || !pixKeyType) return undefined;
  return `Pix (${PIX_KEY_TYPE_NAMES[LANGUAGE][pixKeyType]})\n${formatPixKey(pixKeyType, pixKey)}`;
}

export const PayoutFact = ({ facts }: { facts: PayoutFacts }) => (
  <ValueRow label={FILING_WORDS.parts.payout} value={describePayout(facts)} />
);
