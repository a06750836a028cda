/** What sets the amount of a line. `amount` is no cut: the line gets its share of all that was asked. */
// prettier-ignore
export const CAUSES = [
  'amount', 'reference', 'cap', 'prior', 'same_care', 'receipt', 'unassessed', 'decision',
  'waiting', 'yearly_limit', 'before_cover', 'after_cover', 'prior_paid',
] as const;
export type Cause = (typeof CAUSES)[number];
