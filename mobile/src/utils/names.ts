import { displayName } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';

type Named = Pick<Member, 'name' | 'socialName'>;
type Relative = Named & Pick<Member, 'id' | 'birthDate'>;

const PARTICLE = /^(?:d[aeo]s?|e)$/i;

const wordsOf = (person: Named) => displayName(person).split(' ');
const isSameWord = (one: string, other: string) => one.toLowerCase() === other.toLowerCase();

export const firstName = (person: Named) => wordsOf(person)[0] ?? '';

/** The first name. Where relatives share it, the next name that none of them has follows, or else the year of birth. */
export function shortName(person: Relative, family: Relative[]) {
  const first = firstName(person);
  const namesakes = family.filter((other) => other.id !== person.id && isSameWord(firstName(other), first));
  if (!namesakes.length) return first;
  const theirs = namesakes.flatMap(wordsOf);
  const own = wordsOf(person).find(
    (word) => !PARTICLE.test(word) && !theirs.some((taken) => isSameWord(taken, word)),
  );
  return `${first} ${own ?? `(${person.birthDate.slice(0, 4)})`}`;
}
