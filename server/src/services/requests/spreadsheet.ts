import { formatCpf } from '@dental/domain/input/display';
import { toReais } from '@dental/domain/input/money';
import type { Language } from '@dental/domain/text/language';
import { PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import writeExcelFile, { type Column } from 'write-excel-file/node';
import type { Staff } from '../../platform/callers';
import type { Context } from '../context';
import { recordAudit } from '../../db/audit';
import { findBatch, listPayments, type Payment } from '../../db/requests/batches';
import { found } from '../../platform/refusal';
import { SPREADSHEET_WORDS } from './spreadsheetText';

/** An xlsx text cell keeps its leading zeros and is never a formula, in any locale; a CSV promises neither. */
const textColumn = (
  title: string,
  width: number,
  textOf: (payment: Payment) => string | null | undefined,
): Column<Payment> => ({
  header: { value: title, fontWeight: 'bold' },
  width,
  cell: (payment) => ({ value: textOf(payment) ?? undefined, type: String, format: '@' }),
});

function columnsIn(language: Language): Column<Payment>[] {
  const words = SPREADSHEET_WORDS[language];
  return [
    textColumn(words.protocol, 24, ({ protocol }) => protocol),
    textColumn(words.beneficiary, 40, ({ beneficiary }) => beneficiary),
    textColumn(words.payee, 40, ({ payee }) => payee),
    textColumn('CPF', 16, ({ payeeCpf }) => formatCpf(payeeCpf)),
    textColumn(
      words.pixKeyType,
      18,
      ({ pixKeyType }) => pixKeyType && PIX_KEY_TYPE_NAMES[language][pixKeyType],
    ),
    textColumn(words.pixKey, 40, ({ pixKey }) => pixKey),
    textColumn(words.bank, 8, ({ bank }) => bank?.code),
    textColumn(words.branch, 10, ({ bank }) => bank?.branch),
    textColumn(words.account, 26, ({ bank }) => bank?.account),
    {
      header: { value: words.amount, fontWeight: 'bold', align: 'right' },
      width: 14,
      cell: ({ approvedCentavos }) => ({
        value: toReais(approvedCentavos ?? 0),
        type: Number,
        format: '#,##0.00',
      }),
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
  return writeExcelFile(await listPayments(db, number), {
    sheet: `${SPREADSHEET_WORDS[language].batch} ${number}`,
    columns: columnsIn(language),
    orientation: 'landscape',
    stickyRowsCount: 1,
  }).toBuffer();
}
