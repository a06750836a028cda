import { formatCpf } from '@dental/domain/input/display';
import { toReais } from '@dental/domain/input/money';
import type { Language } from '@dental/domain/text/language';
import { PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { findBatch, listPayments, type Payment } from '../../db/requests/batches';
import { renderWorkbook, type Table } from '../../platform/files/documents';
import { found } from '../../platform/refusal';
import { SPREADSHEET_WORDS } from './spreadsheetText';

type Column = Table['columns'][number] & { cellOf: (payment: Payment) => Table['rows'][number][number] };

function columnsIn(language: Language): Column[] {
  const words = SPREADSHEET_WORDS[language];
  return [
    { title: words.protocol, width: 24, cellOf: ({ protocol }) => protocol },
    { title: words.beneficiary, width: 40, cellOf: ({ beneficiary }) => beneficiary },
    { title: words.payee, width: 40, cellOf: ({ payee }) => payee },
    { title: 'CPF', width: 16, cellOf: ({ payeeCpf }) => formatCpf(payeeCpf) },
    {
      title: words.pixKeyType,
      width: 18,
      cellOf: ({ pixKeyType }) => pixKeyType && PIX_KEY_TYPE_NAMES[language][pixKeyType],
    },
    { title: words.pixKey, width: 40, cellOf: ({ pixKey }) => pixKey },
    { title: words.bank, width: 8, cellOf: ({ bank }) => bank?.code },
    { title: words.branch, width: 10, cellOf: ({ bank }) => bank?.branch },
    { title: words.account, width: 26, cellOf: ({ bank }) => bank?.account },
    {
      title: words.amount,
      width: 14,
      numberFormat: '#,##0.00',
      cellOf: ({ approvedCentavos }) => toReais(approvedCentavos ?? 0),
    },
  ];
}

/** One row a payment and nothing else, so that a bank's importer can take the sheet whole. */
export async function batchSpreadsheet(
  { db, now }: Context,
  staff: Staff,
  number: number,
  language: Language,
) {
  found(await findBatch(db, number));
  await recordAudit(db, staff, now(), { action: 'batch.download', target: String(number) });
  const columns = columnsIn(language);
  return renderWorkbook(staff.id, {
    name: `${SPREADSHEET_WORDS[language].batch} ${number}`,
    columns: columns.map(({ cellOf, ...column }) => column),
    rows: (await listPayments(db, number)).map((payment) => columns.map(({ cellOf }) => cellOf(payment))),
  });
}
