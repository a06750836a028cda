import { formatCpf } from '@dental/domain/input/display';
import { toReais } from '@dental/domain/input/money';
import { localized, type Language } from '@dental/domain/text/language';
import { PIX_KEY_TYPE_NAMES } from '@dental/domain/text/requests';
import writeExcelFile, { type Row } from 'write-excel-file/node';
import type { Staff } from '../../callers';
import type { Context } from '../../context';
import { recordAudit } from '../../db/audit';
import {
  findBatch,
  gatherBatch,
  inBatch,
  listPayments,
  markBatchPaid,
  type Payment,
} from '../../db/requests/batches';
import { moveRequests } from '../../db/requests/move';
import { found } from '../../refusal';
import { nothingToBatch } from '../../text/requests';
import { announceRequests } from './announce';
import { agentEvent } from './deciding';

export async function createBatch(context: Context, staff: Staff) {
  const at = context.now();
  const batch = await context.db.transaction(async (tx) => {
    const gathered = await gatherBatch(tx, at.toISOString());
    if (!gathered) throw nothingToBatch();
    await recordAudit(tx, staff, at, { action: 'batch.create', target: String(gathered.number) });
    return gathered;
  });
  announceRequests(context, []);
  return batch;
}

/** Saying so twice pays once. */
export async function payBatch(context: Context, staff: Staff, number: number) {
  const at = context.now();
  const readers = await context.db.transaction(async (tx) => {
    if (!(await markBatchPaid(tx, number, at.toISOString()))) return [];
    await recordAudit(tx, staff, at, { action: 'batch.pay', target: String(number) });
    return (await moveRequests(tx, inBatch(number), { event: agentEvent(staff, 'paid', at) })).readers;
  });
  announceRequests(context, readers);
  return found(await findBatch(context.db, number));
}

const HEADINGS = localized(
  [
    'Protocolo',
    'Beneficiário',
    'Favorecido',
    'CPF',
    'Tipo de chave Pix',
    'Chave Pix',
    'Banco',
    'Agência',
    'Conta',
    'Valor (R$)',
  ],
  [
    'Protocol',
    'Beneficiary',
    'Payee',
    'CPF',
    'Pix key type',
    'Pix key',
    'Bank',
    'Branch',
    'Account',
    'Amount (R$)',
  ],
);
const COLUMN_WIDTHS = [23, 32, 32, 16, 17, 38, 8, 10, 16, 14];

// An xlsx text cell keeps its leading zeros and is never a formula, in any locale; a CSV promises neither.
function rowOf({ bank, pixKeyType, ...payment }: Payment, language: Language): Row {
  const texts = [
    payment.protocol,
    payment.beneficiary,
    payment.payee,
    formatCpf(payment.payeeCpf),
    pixKeyType && PIX_KEY_TYPE_NAMES[language][pixKeyType],
    payment.pixKey,
    bank?.code,
    bank?.branch,
    bank?.account,
  ];
  return [
    ...texts.map((value) => (value ? { value, type: String, format: '@' } : null)),
    { value: toReais(payment.approvedCentavos ?? 0), type: Number, format: '#,##0.00' },
  ];
}

export async function batchSpreadsheet(
  { db, now }: Context,
  staff: Staff,
  number: number,
  language: Language,
) {
  found(await findBatch(db, number));
  await recordAudit(db, staff, now(), { action: 'batch.download', target: String(number) });
  const headings: Row = HEADINGS[language].map((value) => ({ value, fontWeight: 'bold' }));
  const rows = (await listPayments(db, number)).map((payment) => rowOf(payment, language));
  const layout = { columns: COLUMN_WIDTHS.map((width) => ({ width })), stickyRowsCount: 1 };
  return writeExcelFile([headings, ...rows], layout).toBuffer();
}
