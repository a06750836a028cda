import { formatCpf, formatTaxId } from '@dental/domain/input/display';
import { formatMoney } from '@dental/domain/input/money';
import type { Language } from '@dental/domain/text/language';
import { recordAudit } from '../../db/audit';
import { yearTotalsAsJson, type YearTotal } from '../../db/requests/taxStatement';
import { EVERYONE } from '../../db/visibility';
import type { Staff } from '../../platform/callers';
import { renderPdf, WORKBOOK_LIMITS, type Section } from '../../platform/files/documents';
import { defineWorker } from '../../platform/worker';
import type { Context } from '../context';
import { letterheadOf } from './letterhead';
import { TAX_STATEMENT_WORDS } from './taxStatementText';

const inWorker = defineWorker<typeof import('./taxSpreadsheet.worker')>(
  'services/requests/taxSpreadsheet.worker',
  WORKBOOK_LIMITS,
);

function sectionOf(total: YearTotal, language: Language): Section {
  const words = TAX_STATEMENT_WORDS[language];
  return {
    heading: `${total.name} · CPF ${formatCpf(total.cpf)}`,
    rows: [
      [words.dentist, `${total.providerName} · ${total.providerCro}`],
      [words.taxId, total.providerTaxId ? formatTaxId(total.providerTaxId) : words.noTaxId],
      [words.paid, total.paid > 0 && formatMoney(total.paid)],
      [words.refunded, total.paid > 0 && formatMoney(total.refunded)],
      [words.refundedForEarlier, total.refundedForEarlier > 0 && formatMoney(total.refundedForEarlier)],
    ],
  };
}

/** The year's refunds of everyone whose requests the member sees. */
export async function printTaxStatement(context: Context, viewer: string, year: number, language: Language) {
  const words = TAX_STATEMENT_WORDS[language];
  const totals: YearTotal[] = JSON.parse(await yearTotalsAsJson(context.db, viewer, year));
  const bytes = await renderPdf(viewer, {
    ...letterheadOf(context, words.title(year), language),
    title: words.title(year),
    subtitle: words.subtitle,
    sections: [
      ...totals.map((total) => sectionOf(total, language)),
      { heading: words.notes, rows: [[String(year), totals.length ? words.scope : words.none]] },
    ],
  });
  return { name: `informe-${year}.pdf`, bytes };
}

/** The same rows, for every member. */
export async function taxSpreadsheet(context: Context, staff: Staff, year: number, language: Language) {
  await recordAudit(context.db, staff, context.now(), {
    action: 'tax_statement.download',
    target: String(year),
  });
  const json = await context.database.runLong((db) => yearTotalsAsJson(db, EVERYONE, year));
  const bytes = await inWorker(staff.id, 'writeTotals', { json, year, language });
  return { name: `reembolsos-${year}.xlsx`, bytes };
}
