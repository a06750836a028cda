import { grossAmountOf } from './amount';
import { amountPaidOf } from './amountPaid';
import { careOf, NO_CARE, type PlanProcedure } from './care';
import { crosOf } from './cro';
import { dateOf } from './date';
import { serialOf } from './figures';
import { issuerIdOf } from './issuerId';
import { issuerNameOf } from './issuerName';
import { issuerSection } from './issuerSection';
import { agreed, plainOf, sheetOf, type PrintedPage } from './layout';
import { DENTAL, printedIdsOf, roleWordsOf } from './parties';
import { patientOf, type Relative } from './patient';

/** What is known of whoever sent the file. */
export type Sender = { family: Relative[]; plan: PlanProcedure[] };

const INVOICE =
  /nfs-?e|danfe|(?:nota\sfiscal|prefeitura|municipio de)[^]*(?:tomador|aliquota|base de calculo)|^(?:.*\n){0,5}nota fiscal|tomador d[eo]s? servico/;
const PROOF_OF_PAYMENT =
  /r ?e ?c ?i ?b ?o|recebi|recebemos|recebeu|quitacao|nota\sfiscal|orcamento|receita saude/;
const PAYMENT =
  /\b(?:comprovante|pagamento|pag[oa]s?|pagou|quitad[oa]s?|honorarios|recolheu)\b|\btotal\W+(?:r\$\W+)?[\d.]+,\d\d/;
const CARE = /\bpac(?:iente)?\b|\bcro\b/;
const BANK = /\b(?:banco|instituicao|agencia|transacao|ouvidoria)\b/;

/** A bank's slip speaks of payment too, and may name a clinic, but no patient or dentist. */
const isReceipt = (text: string) =>
  PROOF_OF_PAYMENT.test(text) ||
  (PAYMENT.test(text) && (CARE.test(text) || (DENTAL.test(text) && !BANK.test(text))));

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
  const section = isInvoice ? issuerSection(sheet, roleWords, ids) : undefined;
  const id = issuerIdOf(sheet, ids, family, section);
  const cros = crosOf(sheet, isDental);
  return {
    providerName: issuerNameOf(sheet, { roleWords, ids, family, id, section, cros }),
    providerTaxId: id?.taxId ?? null,
    providerCro: agreed(cros.map(({ cro, end }) => (sheet.isDoubtful({ start: end - 3, end }) ? null : cro))),
    serial: serialOf(sheet),
    serviceDate: dateOf(sheet, isInvoice),
    amountCentavos: isInvoice ? grossAmountOf(sheet) : amountPaidOf(sheet),
    ...patientOf(sheet, roleWords, ids, family),
    ...(isDental ? careOf(sheet, plan) : NO_CARE),
    isCancelled:
      pages.some(({ stamps }) => VOID_STAMP.test(plainOf(stamps))) || VOID_NOTICE.test(sheet.plain),
  };
}

export type Receipt = ReturnType<typeof readReceipt>;
