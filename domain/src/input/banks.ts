import { getBanks } from '@brazilian-utils/brazilian-utils/get-banks';
import { fold, hasWordStarting, searchBy } from '../text/search';

// Apart from `payout`, since the central bank's list is 37 KB.

/** The banks that most people use, by the names that people call them. They lead a search. */
const EVERYDAY_NAMES: Partial<Record<string, [shown: string, initials?: string]>> = {
  '001': ['Banco do Brasil', 'BB'],
  '033': ['Santander'],
  '041': ['Banrisul'],
  '077': ['Inter'],
  '104': ['Caixa Econômica Federal', 'CEF'],
  '237': ['Bradesco'],
  '260': ['Nubank'],
  '290': ['PagBank'],
  '323': ['Mercado Pago'],
  '336': ['C6 Bank'],
  '341': ['Itaú'],
  '380': ['PicPay'],
  '748': ['Sicredi'],
  '756': ['Sicoob'],
};

const banks = () =>
  getBanks().map(({ code, name: registered }) => {
    const everyday = EVERYDAY_NAMES[code] ?? [];
    return { code, name: everyday[0] ?? registered, known: [code, registered, ...everyday].join(' ') };
  });

export const bankName = (code: string) => banks().find((bank) => bank.code === code)?.name;

/** The query must start a word, or "ita" would bring every "Capital" along with Itaú. */
export function searchBanks(query: string) {
  const [firstWord = ''] = fold(query).split(' ');
  const rank = ({ code }: { code: string }) => Number(code in EVERYDAY_NAMES);
  return searchBy(banks(), query, ({ known }) => known)
    .filter(({ known }) => hasWordStarting(fold(known), firstWord))
    .sort((a, b) => rank(b) - rank(a));
}
