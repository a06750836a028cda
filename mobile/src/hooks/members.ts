import { cardFault } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';
import type { Insurer, Membership } from '@dental/domain/wire/session';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { KEYS } from '@/api/keys';
import { getInsurer } from '@/api/session';
import { readKept } from '@/services/kept/changes';
import { useChosenBeneficiaryId } from '@/stores/beneficiary';
import { currentAccount } from '@/stores/session';
import { useToday } from './useToday';

export const membershipQuery = queryOptions({ queryKey: KEYS.membership, queryFn: readKept<Membership> });

export const MembershipContext = createContext<Membership | null>(null);

/** The member, contract, plan and beneficiaries. Every signed-in screen has them, offline too. */
export function useMembership() {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership is for screens under (member)');
  return membership;
}

/** When the server last confirmed the membership. */
export const useCheckedAt = () => useQuery({ ...membershipQuery, enabled: false }).dataUpdatedAt;

/** The beneficiary chosen in the switcher. */
export function useBeneficiary() {
  const { member, beneficiaries } = useMembership();
  const chosenId = useChosenBeneficiaryId();
  return beneficiaries.find(({ id }) => id === chosenId) ?? member;
}

/** Why a card is not valid today, or null. It is judged on the phone, so offline too. */
export const useCardFault = (person: Member) => cardFault(person, useMembership().contract, useToday());

export const useInsurer = () =>
  useQuery({
    queryKey: KEYS.insurer,
    queryFn: (query) => (currentAccount() ? readKept<Insurer>(query) : getInsurer()),
  });
