import { displayName } from '@dental/domain/rules/card';
import type { Member } from '@dental/domain/wire/members';

type Named = Pick<Member, 'name' | 'socialName'>;

export const firstName = (person: Named) => displayName(person).split(' ')[0] ?? '';

/** The first name, or the whole name where a relative has the same first name. */
export const shortName = (person: Named, family: Named[]) =>
  family.filter((other) => firstName(other) === firstName(person)).length > 1
    ? displayName(person)
    : firstName(person);
