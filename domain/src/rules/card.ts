import type { PlainDate } from '../input/dates';
import type { Contract, Member } from '../wire/members';

type CardFault = 'suspended' | 'cancelled' | 'expired';

/** Why a card is not valid, or null. It is valid through its last day. */
export function cardFault(
  member: Pick<Member, 'validUntil'>,
  contract: Pick<Contract, 'status'>,
  today: PlainDate,
): CardFault | null {
  if (contract.status !== 'active') return contract.status;
  return member.validUntil < today ? 'expired' : null;
}

export const displayName = (member: Pick<Member, 'name' | 'socialName'>) => member.socialName ?? member.name;

/** The regulator's own service line, which every card carries. */
export const DISQUE_ANS_PHONE = '08007019656';
