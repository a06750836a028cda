import { formatCep } from '@dental/domain/input/display';
import { parseCep, parseState } from '@dental/domain/input/identifiers';
import { fold } from '@dental/domain/text/search';
import type { Address } from '@dental/domain/wire/members';
import type { ProviderQuery } from '@dental/domain/wire/network';

type Place = Pick<ProviderQuery, 'city' | 'uf' | 'cep'>;

type City = Pick<Address, 'city' | 'uf'>;

const joined = (parts: (string | null)[], separator: string) => parts.filter(Boolean).join(separator);

export const cityLine = ({ city, uf }: City) => joined([city, uf], ', ');

export const areaLine = (address: Address) => joined([address.district, cityLine(address)], ' · ');

export const addressLines = (address: Address) =>
  joined(
    [
      joined([address.street, address.number, address.complement], ', '),
      areaLine(address),
      address.cep && `CEP ${formatCep(address.cep)}`,
    ],
    '\n',
  );

/**
 * Reads `Campinas, SP`, `campinas sp`, `Campinas/SP`, a state alone or a CEP. The member's own city needs
 * no state. Null is a CEP with the wrong number of digits.
 */
export function parsePlace(typed: string, home: City): Place | null {
  if (/\d/.test(typed)) {
    const cep = parseCep(typed);
    return cep ? { cep } : null;
  }
  const text = typed.replace(/[\s,/().–-]+$/, '').trim();
  const [, before, lastWord = ''] = /^(?:(.*?)[\s,/(–-]+)?([a-z]{2})$/i.exec(text) ?? [];
  const uf = parseState(lastWord);
  if (uf) return { city: before, uf };
  if (!text) return {};
  return { city: text, uf: (fold(text) === fold(home.city ?? '') && parseState(home.uf ?? '')) || undefined };
}
