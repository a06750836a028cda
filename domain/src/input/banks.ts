import { getBanks } from '@brazilian-utils/brazilian-utils/get-banks';
import { searchBy } from '../text/search';

// Apart from `payout`, since the central bank's list is 37 KB.

/** The banks that most people use. They lead a search. */
const COMMON_CODES = ['001', '033', '077', '104', '237', '260', '290', '336', '341', '748', '756'];

/** What people call those whose registered name says otherwise. */
const NICKNAMES: Partial<Record<string, string>> = {
  '001': 'BB',
  '104': 'CEF',
  '260': 'Nubank',
  '290': 'PagBank',
};

export const bankName = (code: string) => getBanks().find((bank) => bank.code === code)?.name;

export function searchBanks(query: string) {
  const rank = ({ code }: { code: string }) => Number(COMMON_CODES.includes(code));
  const found = searchBy(getBanks(), query, ({ code, name }) => `${code} ${name} ${NICKNAMES[code] ?? ''}`);
  return found.sort((a, b) => rank(b) - rank(a));
}
