import { parseCro } from '../input/identifiers';
import {
  agreed,
  cellAbove,
  cellBelow,
  cellBeside,
  findAll,
  type Cell,
  type Found,
  type Sheet,
  type Span,
} from './layout';
import { CPF_LENGTH, NEAR_ROWS, type PrintedId, type RoleWord } from './parties';

const COUNCIL = /\b(?:cro|crm|crp|crn|crfa|crefito)/;

const isCustomer = (word?: RoleWord) => word?.role === 'payer' || word?.role === 'patient';
const rowsApart = (one: Found, other: Found) => Math.abs(one.cell.row - other.cell.row);
const isTownHalls = (id: PrintedId) => id.under?.role === 'authority' && rowsApart(id, id.under) <= NEAR_ROWS;

/** Where an invoice gives its issuer: from that heading, or from the top where it has none, to the customer's. */
function issuerSection(sheet: Sheet, roleWords: RoleWord[], ids: PrintedId[]): Span {
  const heading = ids.find(({ under }) => under?.role === 'issuer')?.under;
  const firstCustomer = ids.find(({ under }) => isCustomer(under))?.under ?? roleWords.find(isCustomer);
  const end = firstCustomer?.start ?? sheet.plain.length;
  const headingAbove = roleWords.find(({ role, start }) => role === 'issuer' && start < end);
  if (headingAbove || !heading || ids.some(({ start }) => start < end))
    return { start: headingAbove?.start ?? 0, end };
  return { start: heading.start, end: sheet.plain.length };
}

function invoiceIssuerId(sheet: Sheet, section: Span, ids: PrintedId[]) {
  const id = ids.find((each) => each.start >= section.start && !isTownHalls(each) && !isCustomer(each.under));
  if (!id || (id.under?.start ?? id.start) >= section.end) return undefined;
  // A second label means that the issuer's own number was illegible, and that this is the next party's.
  const labelledRows = sheet.plain.slice(id.under?.start ?? section.start, id.start).match(/(?:cpf|cnpj).*/g);
  return (labelledRows?.length ?? 0) > 1 ? undefined : id;
}

/** A plain receipt gives its issuer in the letterhead or at the signature, often with no word for it. */
function receiptIssuerId(sheet: Sheet, ids: PrintedId[], familyCpfs: string[]) {
  const isSigned = (id: PrintedId) =>
    sheet.rows
      .slice(Math.max(0, id.cell.row - 1), id.cell.row + 2)
      .some((row) => row.some(({ plain }) => COUNCIL.test(plain)));
  const isCustomers = (id: PrintedId) =>
    familyCpfs.includes(id.taxId ?? '') ||
    (id.under &&
      isCustomer(id.under) &&
      (rowsApart(id, id.under) <= NEAR_ROWS || !(isSigned(id) || id.text.includes('/'))));
  const customers = ids.filter(isCustomers);
  return ids.find(
    (id) =>
      !isTownHalls(id) &&
      !customers.some((customer) => customer === id || (id.taxId && customer.taxId === id.taxId)) &&
      (id.under?.role === 'issuer' || id.taxId?.length !== CPF_LENGTH || isSigned(id)),
  );
}

const CRO_NUMBER = String.raw`(?:n[o°º.]* ?|cd[ -]?)?(?:\d{1,3}\.\d{3}|\d{3,6})`;
const CRO = new RegExp(
  String.raw`(?:\bc\.?r\.?o(?:/uf)?|registro(?: profissional| no conselho)?)[\s:./(-]{0,3}` +
    String.raw`(?<registration>(?!n[or])[a-z]{2}[\s:.)/-]{0,3}(?:sob o )?${CRO_NUMBER}|${CRO_NUMBER}[ /(-]{1,3}[a-z]{2})(?!\w|[.,]\d)`,
  'g',
);

/** The dentist who sent the patient did not give the care. */
const REFERRER = /solicitante|requisitante|(?:solicitad|indicad|encaminhad)[ao] p|indicacao d/;

/** A bare "registro" may be any council's, so it counts only on a dentist's receipt. */
const crosOf = (sheet: Sheet, isDental: boolean) =>
  findAll(sheet, CRO)
    .filter((found) => isDental || !found.text.startsWith('registro'))
    .filter(({ cell, start }) => !REFERRER.test(sheet.plain.slice(cell.start, start)))
    .map((found) => ({
      ...found,
      cro: parseCro(found.groups.registration?.replace(/sob o|[\s:()]/g, ' ') ?? ''),
    }))
    .filter(({ cro }) => cro);

const NAME_LABEL =
  /(?:nome ?(?:\/|ou) ?)?(?:razao(?: social)?|nome empresarial)(?: ?\/ ?nome)?(?: do prestador)? ?:?|\bnome(?: d[oa] \w+| completo)?(?: ?:|(?=[\t\n]))/g;
const NAME_AFTER_ROLE =
  /(?:prestadora?(?: d[eo]s? servicos?)?|emitente|emitido por|recebedor|profissional|dentista|empresa) ?:|\beu,/g;
const PRACTITIONER = /^(?:profissional|dentista|responsavel|dr)/;
const NOT_A_NAME =
  /[@:$]|\d{3}|^(?:rua|r\.|av\b|avenida|alameda|praca|rodovia|travessa|dados)|\b(?:recibo|quitacao|declaracao|comprovante|nota fiscal|nfs|prefeitura|secretaria|inscricao|endereco|e-?mail|telefone|municipio|nome|razao|assinatura|cirurgia|cirurgiao|prestador|tomador|cpf|cnpj)\b|\b(?:d[aeo]s?|e|em)$/;
const NAME_END = /\s?[,|(]|[\s-]*\b(?:cpf|cnpj|cro|crm|crp|inscr|cirurgia|e-?mail|telefone)|$/;
/** What marks a line as a name, the surest first. */
const NAME_MARKS = [
  /\b(?:ltda|eireli|epp|me|s[/.][as])\b/,
  /^dra?\b/,
  /^(?:clinica|consultorio|instituto|centro (?:odonto|medico|clinico))/,
];
const LETTERS_ALONE = /^[\p{L} .'&]+$/u;
const SPECIALTY = /dontia|^(?:odontologia|dentista|especialista|clinica geral|responsavel)/;

/** The name that a stretch of a cell starts with, if it is one and was read without doubt. */
function nameIn(sheet: Sheet, { start, end }: Span) {
  const plain = sheet.plain.slice(start, end);
  const length = plain.search(NAME_END);
  const name = sheet.printed.slice(start, start + length).replace(/^[\s:_-]+| - \p{Ll}.*|[\s_-]+$/gu, '');
  const isName =
    /^[\p{Lu}\d].*\s.*\p{L}/u.test(name) &&
    name.length <= 120 &&
    !NOT_A_NAME.test(plain.slice(0, length).trim());
  return isName && !sheet.isDoubtful({ start: start + 1, end: start + length }) ? name : null;
}

function nameLabelledBy(sheet: Sheet, { end, cell, text }: Found) {
  if (end < cell.end) return nameIn(sheet, { start: end, end: cell.end });
  const [beside, below] = [cellBeside(sheet, cell, 1), cellBelow(sheet, cell)].map(
    (next) => next && nameIn(sheet, next),
  );
  return (text.endsWith(':') ? (beside ?? below) : (below ?? beside)) ?? null;
}

const LETTERHEAD_ROWS = 10;

/** A short line under a longer name is the rest of that name. */
function isSecondLine(sheet: Sheet, cell: Cell) {
  const above = cellAbove(sheet, cell)?.plain ?? '';
  return (
    above.length > cell.plain.length && /[a-z-]$/.test(above) && !NOT_A_NAME.test(`${above} ${cell.plain}`)
  );
}

/** The name over or before a number, as a letterhead or a signature has it. */
function nameNear(sheet: Sheet, { cell }: Found) {
  const inColumn = (rows: number) =>
    sheet.rows
      .slice(Math.max(0, cell.row - rows), cell.row + 1)
      .flatMap((row) => row.filter(({ left, right }) => left < cell.right && cell.left < right))
      .reverse();
  const namesIn = (cells: Cell[]) =>
    cells.filter(({ plain }) => !SPECIALTY.test(plain)).flatMap((each) => nameIn(sheet, each) ?? []);
  const unmarked = (rows: number) => namesIn(inColumn(rows)).filter((name) => LETTERS_ALONE.test(name));
  const marked = NAME_MARKS.flatMap((mark) =>
    namesIn(inColumn(LETTERHEAD_ROWS).filter((each) => mark.test(each.plain) && !isSecondLine(sheet, each))),
  );
  const isCapitalised = (name: string) => !/(?:^|\s)\p{Ll}{4}/u.test(name);
  return [...unmarked(0), ...marked, ...unmarked(1)].find(isCapitalised) ?? null;
}

type Clues = {
  roleWords: RoleWord[];
  ids: PrintedId[];
  familyCpfs: string[];
  isInvoice: boolean;
  isDental: boolean;
};

/** Who issued the document: their name, their CPF or CNPJ, and the dentist's CRO. */
export function issuerOf(sheet: Sheet, { roleWords, ids, familyCpfs, isInvoice, isDental }: Clues) {
  const section = issuerSection(sheet, roleWords, ids);
  const strangersIds = ids.filter(({ taxId }) => !familyCpfs.includes(taxId ?? ''));
  const id = isInvoice
    ? invoiceIssuerId(sheet, section, strangersIds)
    : receiptIssuerId(sheet, ids, familyCpfs);
  const cros = crosOf(sheet, isDental);

  // OCR may lose the customer's heading, but their name still stands nearer their own number.
  const isAnothers = (label: Found) =>
    roleWords.some((word) => isCustomer(word) && !rowsApart(word, label)) ||
    ids.some(
      (other) =>
        other.taxId !== id?.taxId && rowsApart(label, other) < (id ? rowsApart(label, id) : NEAR_ROWS),
    );
  // A clinic's number does not go with the name of a dentist who works there.
  const namesIssuer = (word?: RoleWord) =>
    word?.role === 'issuer' && !(id?.text.includes('/') && id.under !== word && PRACTITIONER.test(word.text));
  const isIssuers = (label: Found) =>
    isInvoice
      ? label.start >= section.start && label.start < section.end && !isAnothers(label)
      : namesIssuer(roleWords.filter(({ start }) => start <= label.start).at(-1));
  const [label] = [NAME_LABEL, NAME_AFTER_ROLE].flatMap((pattern) =>
    findAll(sheet, pattern).filter(isIssuers),
  );
  const nearNumber = [id, ...(isInvoice ? [] : cros)]
    .map((number) => number && nameNear(sheet, number))
    .find(Boolean);
  return {
    providerName: label ? nameLabelledBy(sheet, label) : (nearNumber ?? null),
    providerTaxId: id?.taxId ?? null,
    providerCro: agreed(
      cros.map((found) => (sheet.isDoubtful({ start: found.end - 3, end: found.end }) ? null : found.cro)),
    ),
  };
}
