import { fold } from '@dental/domain/text/search';

export const ADDRESS_PARTS = ['cep', 'street', 'number', 'complement', 'district', 'city', 'uf'] as const;

type Address = { [Part in (typeof ADDRESS_PARTS)[number]]?: string | null };

/** With a street to go by, another CEP or district is a correction. */
function isElsewhere(given: Address, stored: Address) {
  const telling = given.street ? (['street', 'number', 'city'] as const) : ADDRESS_PARTS;
  return telling.some((part) => {
    const [now, before] = [given[part], stored[part]];
    return part !== 'complement' && now && before && now !== before && fold(now) !== fold(before);
  });
}

const whole = (address: Address): Address =>
  Object.fromEntries(ADDRESS_PARTS.map((part) => [part, address[part] ?? null]));

/**
 * An address is one value, and parts of two are never mixed. Another one replaces the stored one whole. A mere
 * piece of another, such as a city alone, would erase more than it gives, so it counts as a blank.
 */
export function settleAddress(given: Address, stored: Address | undefined, clearBlanks: boolean) {
  if (!stored || !isElsewhere(given, stored)) return { address: {}, hasMoved: false };
  const standsAlone = Boolean(given.street && (given.city ?? given.cep));
  const hasMoved = clearBlanks || standsAlone || ADDRESS_PARTS.every((part) => given[part] || !stored[part]);
  return { address: whole(hasMoved ? given : stored), hasMoved };
}
