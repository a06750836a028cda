import { formatDate } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import { displayName } from '@dental/domain/rules/card';
import { useMembership } from '@/hooks/members';
import { useProcedures, type ChosenProcedure } from '@/hooks/requests/form/lines';
import { PROCEDURE_WORDS } from '@/locales/requests/procedures';
import type { PayoutFacts, ServiceFacts } from '@/stores/drafts/facts';
import { describeDentist, describePayout } from './Facts';

function describeProcedure({ title, count, teeth }: ChosenProcedure) {
  const name = count > 1 ? `${count} × ${title}` : title;
  return teeth.length ? `${name}\n${PROCEDURE_WORDS.teeth(teeth)}` : name;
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
