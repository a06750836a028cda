import { shortName } from '@/utils/names';
import { useMembership } from '../members';

/** Who a request is for. Undefined for a member on their own, to whom it says nothing. */
export function useBeneficiaryName(memberId: string | undefined) {
  const { beneficiaries } = useMembership();
  const person = beneficiaries.find(({ id }) => id === memberId);
  return person && beneficiaries.length > 1 ? shortName(person, beneficiaries) : undefined;
}
