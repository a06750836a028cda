import { careOf, NO_CARE, type PlanProcedure } from './care';
import { amountOf, dateOf, serialOf } from './figures';
import { issuerOf } from './issuer';
import { plainOf, sheetOf, type PrintedPage } from './layout';
import { printedIdsOf, roleWordsOf } from './parties';
import { patientOf, type Relative } from './patient';

/** What is known of whoever sent the file. */
export type Sender = { family: Relative[]; plan: PlanProcedure[] };

const INVOICE = /nfs-?e|danfe|(?:nota\sfiscal|prefeitura|municipio de)[^]*tomador|tomador d[eo]s? servico/;
const PROOF_OF_PAYMENT = /recibo|recebi|recebemos|nota\sfiscal|orcamento|receita saude/;
const PAYMENT = /comprovante de pagamento|(?:valor|total) pago/;
const DENTAL = /odont|\bdent(?:es?|al|ari[ao]s?|ista)\b|\bcro\b|bucal/;

/** A bank's slip speaks of payment too, but names no patient. */
const isReceipt = (text: string) =>
  PROOF_OF_PAYMENT.test(text) || (PAYMENT.test(text) && text.includes('paciente'));

// "NFS-e substituída" is also a label that valid invoices leave empty, so that word counts only as a stamp or a status.
const VOID_STAMP = /cancelad|substituid/;
const VOID_NOTICE =
  /(?:^|\t)\W*(?:(?:nota(?: fiscal)?|nfs-?e|recibo|documento) )?cancelad[ao](?: em\b|[^\w:?\t\n]*(?:\t|$))|(?:situacao|status)[^\n:]{0,20}:\s(?:cancelad|substituid)/m;

/** What a receipt or invoice says, from its words and where they stand. Whatever is unsure is null or empty. */
export function readReceipt(pages: PrintedPage[], { family, plan }: Sender) {
  const whole = sheetOf(pages);
  const isInvoice = INVOICE.test(whole.plain);
  // A report, an X-ray or a bank slip has names and dates too, but not the ones that a request needs.
  const sheet = isInvoice || isReceipt(whole.plain) ? whole : sheetOf([]);
  const isDental = DENTAL.test(sheet.plain);
  const roleWords = roleWordsOf(sheet);
  const ids = printedIdsOf(sheet, roleWords);
  return {
    ...issuerOf(sheet, { roleWords, ids, familyCpfs: family.map(({ cpf }) => cpf), isInvoice, isDental }),
    serial: serialOf(sheet),
    serviceDate: dateOf(sheet, isInvoice),
    amountCentavos: amountOf(sheet, isInvoice),
    ...patientOf(sheet, roleWords, ids, family),
    ...(isDental ? careOf(sheet, plan) : NO_CARE),
    isCancelled:
      pages.some(({ stamps }) => VOID_STAMP.test(plainOf(stamps))) || VOID_NOTICE.test(sheet.plain),
  };
}

export type Receipt = ReturnType<typeof readReceipt>;
