import type { Payout } from '../wire/payout';

type Destination = Partial<Pick<Payout, 'bank' | 'pixKey'>>;

const destinationOf = ({ bank, pixKey }: Destination) =>
  bank ? [bank.code, bank.branch, bank.account, bank.accountType].join() : pixKey;

/** The account's type counts, as a wrong one is a common cause of a returned transfer. */
export const isSamePayout = (one: Destination, other: Destination) =>
  destinationOf(one) === destinationOf(other);
