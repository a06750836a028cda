import type { PlainDate } from '../input/dates';
import type { Contract, Member } from '../wire/members';
import { hasEnded } from './leaving';

type CardFault = 'suspended' | 'cancelled' | 'ended' | 'expired' | 'notStarted';

/** Why a card is not valid, or null. It is valid from its first day through its last. */
export function cardFault(
  member: Pick<Member, 'coverageStart' | 'validUntil' | 'endedOn'>,
  contract: Pick<Contract, 'status'>,
  today: PlainDate,
): CardFault | null {
  if (contract.status !== 'active') return contract.status;
  if (hasEnded(member, today)) return 'ended';
  if (member.validUntil < today) return 'expired';
  return member.coverageStart && member.coverageStart > today ? 'notStarted' : null;
}

/** A card's number as it is compared. A clinic types it without punctuation, and a spreadsheet drops its first zeros. */
export const cardKey = (cardNumber: string) => cardNumber.toUpperCase().replace(/^[0 ./-]+|[ ./-]/g, '');

export const displayName = (member: Pick<Member, 'name' | 'socialName'>) => member.socialName ?? member.name;

/** The regulator's own service line, which every card carries. */
export const DISQUE_ANS_PHONE = '08007019656';
