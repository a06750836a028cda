import { countEach } from '@dental/domain/text/countEach';
import { usePlanCoverage } from '@/hooks/coverage';
import { shortName } from '@/utils/names';
import { useMembership } from '../members';

/** Who a request is for. Undefined for a member on their own, to whom it says nothing. */
export function useBeneficiaryName(memberId: string | undefined) {
  const { beneficiaries } = useMembership();
  const person = beneficiaries.find(({ id }) => id === memberId);
  return person && beneficiaries.length > 1 ? shortName(person, beneficiaries) : undefined;
}

/** Each procedure once, with its count where it repeats. One that has left the plan goes by its code. */
export function useProcedureNames(codes: string[]) {
  const coverage = usePlanCoverage().data;
  return countEach(codes).map(({ item: code, count }) => {
    const name = coverage?.find((item) => item.procedureCode === code)?.name ?? code;
    return count > 1 ? `${count} × ${name}` : name;
  });
}
