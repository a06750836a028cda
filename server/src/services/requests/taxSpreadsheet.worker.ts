import { formatCpf, formatTaxId } from '@dental/domain/input/display';
import { toReais } from '@dental/domain/input/money';
import type { Language } from '@dental/domain/text/language';
import type { YearTotal } from '../../db/requests/taxStatement';
import { writeWorkbook } from '../../platform/files/workbook.worker';
import { TAX_STATEMENT_WORDS } from './taxStatementText';

const AMOUNTS = ['paid', 'refunded', 'refundedForEarlier'] as const;

export function writeTotals({ json, year, language }: { json: string; year: number; language: Language }) {
  const words = TAX_STATEMENT_WORDS[language];
  const totals: YearTotal[] = JSON.parse(json);
  return writeWorkbook({
    name: String(year),
    columns: [
      { title: words.beneficiary, width: 40 },
      { title: 'CPF', width: 16 },
      { title: words.dentist, width: 40 },
      { title: 'CRO', width: 18 },
      { title: words.taxId, width: 20 },
      ...AMOUNTS.map((amount) => ({ title: words[amount], width: 26, numberFormat: '#,##0.00' })),
    ],
    rows: totals.map((total) => [
      total.name,
      formatCpf(total.cpf),
      total.providerName,
      total.providerCro,
      total.providerTaxId && formatTaxId(total.providerTaxId),
      ...AMOUNTS.map((amount) => toReais(total[amount])),
    ]),
  });
}
