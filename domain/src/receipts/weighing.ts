import { sumOf } from '../input/money';

/** The sum of the weights of the signs that hold. */
export const evidenceOf = (signs: [holds: unknown, weight: number][]) =>
  sumOf(signs.map(([holds, weight]) => (holds ? weight : 0)));

const CLEAR_LEAD = 2;

/** The candidate that is clearly ahead of every other, and of having no evidence at all. */
export function clearWinner<Candidate>(
  candidates: Candidate[],
  evidenceFor: (candidate: Candidate) => number,
) {
  const [best, next] = candidates
    .map((candidate) => ({ candidate, evidence: evidenceFor(candidate) }))
    .sort((one, other) => other.evidence - one.evidence);
  return best && best.evidence - Math.max(0, next?.evidence ?? 0) >= CLEAR_LEAD ? best.candidate : null;
}
