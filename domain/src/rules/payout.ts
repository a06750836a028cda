import type { Payout } from '../wire/payout';

type Destination = Partial<Pick<Payout, 'bank' | 'pixKey'>>;

const partsOf = ({ bank, pixKey }: Destination) => (bank ? [bank.code, bank.branch, bank.account] : [pixKey]);

/** As the bank is given them. A wrong type of account, or a misplaced dash, is enough to return a transfer. */
export const isSamePayout = (one: Destination, other: Destination) =>
  partsOf(one).join() === partsOf(other).join() && one.bank?.accountType === other.bank?.accountType;

const destinationOf = (payout: Destination) =>
  payout.bank
    ? partsOf(payout)
        .join()
        .toUpperCase()
        .replace(/[^\w,]/g, '')
        .replace(/\b0+/g, '')
    : payout.pixKey;

/** The same key or account, however the account was written. */
export const isSameDestination = (one: Destination, other: Destination) =>
  destinationOf(one) === destinationOf(other);
