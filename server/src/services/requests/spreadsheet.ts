import { dayOf, formatDate } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { isLivePayment } from '@dental/domain/rules/requestStatus';
import type { Language } from '@dental/domain/text/language';
import { ACCOUNT_TYPE_NAMES, PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import type { Batch, Payment } from '@dental/domain/wire/staffRequests';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { findBatch, listPayments } from '../../db/requests/batches';
import { renderWorkbook, type Table } from '../../platform/files/documents';
import { found } from '../../platform/refusal';
import { SPREADSHEET_WORDS } from './spreadsheetText';

type Column = Table['columns'][number] & { cellOf: (payment: Payment) => Table['rows'][number][number] };

function columnsOf({ paidAt }: Batch, language: Language): Column[] {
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
      cellOf: ({ amountBRL }) => amountBRL,
    },
    {
      title: words.accountType,
      width: 18,
      cellOf: ({ bank }) => bank?.accountType && ACCOUNT_TYPE_NAMES[language][bank.accountType],
    },
    {
      title: words.standing,
      width: 22,
      cellOf: () => (paidAt ? words.paidOn(formatDate(dayOf(paidAt))) : words.due),
    },
    {
      title: words.caution,
      width: 50,
      cellOf: ({ marks }) => marks.map((mark) => words.marks[mark]).join('; ') || null,
    },
  ];
}

/** One row for each payment that stands and nothing else, so that a bank's importer can take the sheet whole. */
export async function batchSpreadsheet(
  { db, now }: Context,
  staff: Staff,
  number: number,
  language: Language,
) {
  const batch = found(await findBatch(db, number));
  await recordAudit(db, staff, now(), { action: 'batch.download', target: String(number) });
  const words = SPREADSHEET_WORDS[language];
  const columns = columnsOf(batch, language);
  const payments = (await listPayments(db, number)).filter(({ state }) => isLivePayment(state));
  const bytes = await renderWorkbook(staff.id, {
    name: batch.paidAt ? words.paidBatch(number) : words.batch(number),
    columns: columns.map(({ cellOf, ...column }) => column),
    rows: payments.map((payment) => columns.map(({ cellOf }) => cellOf(payment))),
  });
  return { name: `lote-${number}${batch.paidAt ? '-pago' : ''}.xlsx`, bytes };
}
