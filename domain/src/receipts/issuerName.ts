import { OTHER_COMPANY } from './issuerId';
import { FULL_LINE } from './labels';
import {
  anyOf,
  cellBelow,
  cellBeside,
  findAll,
  plainOf,
  shareColumn,
  type Cell,
  type Found,
  type Sheet,
  type Span,
} from './layout';
import { isTailOf, nameAlone, nameIn, properNamesOn } from './names';
import {
  DENTAL,
  isCompanys,
  isCustomer,
  LEGAL_FORM,
  NEAR_ROWS,
  PRACTITIONER,
  roleWordOver,
  rowsApart,
  type PrintedId,
  type RoleWord,
} from './parties';
import { relativesNamedIn, type Relative } from './patient';

/** `id` is the issuer's, and `section` theirs on an invoice. */
type Clues = {
  roleWords: RoleWord[];
  ids: PrintedId[];
  cros: Found[];
  family: Relative[];
  id?: PrintedId;
  section?: Span;
};

const NAME_LABEL =
  /(?:nome ?(?:\/|ou) ?)?(?:razao(?: social)?|nome empresarial)(?: ?\/ ?nome)?(?: do prestador)? ?:?|\bnome(?: d[oa] \w+| completo)?(?: ?:|(?=[\t\n]))/g;
const ROLE =
  'prestador(?:a|\\(a\\))?(?: d[eo]s? servicos?)?|emitente|emitido por|recebedora?|profissional|dentista';
const ROLE_AS_LABEL = anyOf(
  [
    new RegExp(`(?:${ROLE}|credora?|executante|contribuinte|empresa) ?:`),
    new RegExp(String.raw`(?<=[\t\n])(?:${ROLE})(?=[\t\n])`),
    /(?<=[\t\n])emitente(?= (?!d[aeo] ))|\beu,/,
  ],
  'g',
);

function labelOf(sheet: Sheet, { roleWords, ids, id, section }: Clues) {
  const othersIds = ids.filter(({ taxId }) => taxId !== id?.taxId);
  // OCR may lose the customer's heading, but their name still stands nearer their own number.
  const isAnothers = (label: Found) =>
    roleWords.some((word) => isCustomer(word) && !rowsApart(word, label)) ||
    isCustomer(roleWordOver(label, roleWords)) ||
    othersIds.some((other) => rowsApart(label, other) < (id ? rowsApart(label, id) : NEAR_ROWS));
  const namesIssuer = (word?: RoleWord) =>
    word?.role === 'issuer' &&
    !othersIds.some((other) => other.under === word && rowsApart(other, word) <= 1) &&
    // A clinic's number does not go with the name of a dentist who works there.
    !(
      id &&
      isCompanys(id) &&
      (id.under !== word || rowsApart(id, word) > NEAR_ROWS) &&
      PRACTITIONER.test(word.text)
    );

  function isIssuers(label: Found) {
    const word = roleWords.filter(({ start }) => start <= label.end).at(-1);
    if (!section) return namesIssuer(word);
    const isInSection = label.start >= section.start && label.start < section.end;
    return isInSection && !isAnothers(label) && (!PRACTITIONER.test(label.text) || namesIssuer(word));
  }
  return [NAME_LABEL, ROLE_AS_LABEL].flatMap((pattern) => findAll(sheet, pattern)).find(isIssuers);
}

function nameLabelledBy(sheet: Sheet, label: Found) {
  function wholeNameIn(cell: Cell | undefined) {
    const name = cell && nameIn(sheet, cell);
    const next = cell && cellBelow(sheet, cell);
    return name && next && isTailOf(sheet, cell, next)
      ? `${name} ${sheet.printed.slice(next.start, next.end)}`
      : name;
  }
  if (label.end < label.cell.end) return nameIn(sheet, { start: label.end, end: label.cell.end });
  const [beside, below] = [cellBeside(sheet, label.cell, 1), cellBelow(sheet, label.cell)].map(wholeNameIn);
  return label.text.endsWith(':') ? (beside ?? below) : (below ?? beside);
}

const LEADS_TO_NUMBER = /^,?\s(?:[(-]\s?|(?:inscrit|portador)\S* [nd]o\s)?c\.?[np][^\d\n]{0,25}$/;

/** The name that a sentence or a row joins to a number: "Helena Lins (CPF …", "… - HELENA LINS". */
function nameJoinedTo(sheet: Sheet, id: Found) {
  if (sheet.plain.startsWith(' - ', id.end) && !/c\.?[np]\.?[pf]/.test(id.cell.plain))
    return nameIn(sheet, { start: id.end + 3, end: id.cell.end });
  const beside = cellBeside(sheet, id.cell, -1);
  if (beside && LEGAL_FORM.test(beside.plain)) return nameAlone(sheet, beside);
  return properNamesOn(sheet).find(
    ({ cell, end }) => cell === id.cell && LEADS_TO_NUMBER.test(sheet.plain.slice(end, id.start)),
  )?.name;
}

const TITLE = /^dra?\b/;
const CLINICS_NAME = /^(?:clinica|consultorio|instituto|centro (?:odonto|medico|clinico))/;
const DENTAL_NAME = anyOf([DENTAL, CLINICS_NAME]);
const LETTERHEAD_ROWS = 10;

const markedAs = (mark: RegExp, names: (string | null | undefined)[]) =>
  names.filter((name) => name && mark.test(plainOf(name)));

/** The names over or before a number, as a letterhead or a signature has them, the likeliest first. */
function namesOver(sheet: Sheet, { cell }: Found, isSignature: boolean) {
  const namesWithin = (rows: number) =>
    sheet.rows
      .slice(Math.max(0, cell.row - rows), cell.row + 1)
      .flat()
      .filter(
        (other) => other === cell || (shareColumn(cell, other) && !/\bc(?:pf|npj)\W+\d/.test(other.plain)),
      )
      .reverse()
      .flatMap((other) => nameAlone(sheet, other) ?? []);
  const unmarked = (rows: number) => namesWithin(rows).filter((name) => /^[\p{L} .'&]+$/u.test(name));
  const letterhead = namesWithin(LETTERHEAD_ROWS);
  const marked = [LEGAL_FORM, TITLE, CLINICS_NAME].flatMap((mark) => markedAs(mark, letterhead));
  const reach = sheet.isExact ? NEAR_ROWS : 1;
  return [...unmarked(isSignature ? reach : 0), ...marked, ...unmarked(reach)];
}

/** A company that is named anywhere, unless another CNPJ stands nearer to it. A number mostly follows its name. */
function companyOf(sheet: Sheet, id: PrintedId, { ids, roleWords }: Clues) {
  const isCustomers = (name: Span & { cell: Cell }) => {
    const word = roleWordOver(name, roleWords);
    return (
      word?.role === 'payer' &&
      name.cell.row - word.cell.row <= 1 &&
      shareColumn(name.cell, word.cell) &&
      name.start - word.end < FULL_LINE
    );
  };
  const distance = (name: Span, { start }: Span) =>
    Math.abs(name.start - start) * (start < name.start ? 2 : 1);
  const others = ids.filter((other) => isCompanys(other) && other.taxId !== id.taxId);
  return properNamesOn(sheet)
    .filter(
      ({ name, cell, end }) =>
        LEGAL_FORM.test(plainOf(name)) && !OTHER_COMPANY.test(sheet.plain.slice(cell.start, end)),
    )
    .filter(
      (name) => !isCustomers(name) && others.every((other) => distance(name, other) >= distance(name, id)),
    )
    .sort((one, other) => distance(one, id) - distance(other, id))[0]?.name;
}

const DOCUMENTS_TITLE =
  /^(?:\w+ )?(?:orcamento|atestado|relatorio|tratamento|servicos?|plano|rede)\b|^(?:consultorio|clinica) (?:dentari|odontologic)[ao]$/;

/** A receipt's first line, where that is a clinic's name or a dentist's. */
function letterheadOf(sheet: Sheet, mark: RegExp) {
  const [first] = sheet.rows[0] ?? [];
  const name = first && !DOCUMENTS_TITLE.test(first.plain) && nameAlone(sheet, first);
  return name && mark.test(plainOf(name)) ? name : null;
}

/** Where no label names the issuer, the likeliest first. Far from their number, only a PDF's own text is trusted. */
function unlabelledNames(sheet: Sheet, clues: Clues) {
  const { id, cros, section } = clues;
  const isClinic = id !== undefined && isCompanys(id);
  const joined = id && nameJoinedTo(sheet, id);
  const company = isClinic && sheet.isExact ? companyOf(sheet, id, clues) : null;
  if (section) return [joined, ...(id ? namesOver(sheet, id, false) : []), company];
  const letterhead = sheet.isExact ? letterheadOf(sheet, id && !isClinic ? TITLE : DENTAL_NAME) : null;
  if (!isClinic) {
    const signed = [id, ...cros].flatMap((number) => (number ? namesOver(sheet, number, true) : []));
    return id ? [joined, ...signed, letterhead] : [letterhead, ...signed];
  }
  const over = namesOver(sheet, id, false);
  const legalNames = markedAs(LEGAL_FORM, [joined, ...over, company]);
  return [...legalNames, joined, ...markedAs(DENTAL_NAME, over), letterhead];
}

export function issuerNameOf(sheet: Sheet, clues: Clues) {
  const label = labelOf(sheet, clues);
  const names = [
    label && nameLabelledBy(sheet, label),
    ...(label && !sheet.isExact ? [] : unlabelledNames(sheet, clues)),
  ];
  return names.find((name) => name && !relativesNamedIn(name, clues.family).length) ?? null;
}
