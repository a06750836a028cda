import { firstInSection, hasHeading, isContested, isTownHalls } from './issuerSection';
import { sentenceAround } from './labels';
import { anyOf, shareColumn, type Sheet, type Span } from './layout';
import { DENTAL, isCompanys, isCustomer, NEAR_ROWS, rowsApart, type PrintedId } from './parties';
import { relativesNamedIn, relativesOn, type Relative } from './patient';
import { clearWinner, evidenceOf } from './weighing';

const COUNCIL = /\b(?:c\.?r\.?o|crm|crp|crn|crfa|crefito|conselho regional)/;
const CLINIC = anyOf([DENTAL, /\boral\b|sorri|implant|bucomaxilo|radiolog/]);
const IS_SPOKEN_OF = /\b(?:junto a|perante|apresentacao a|[dn]o (?:laboratorio|hospital))\b/;
const PAYEE = /^(?:recebedor|emitente|quem recebeu)/;
/** Insurers, banks and franchisors are such companies, and clinics seldom. */
const CORPORATION = /\bs[./]a\b/;
const ACKNOWLEDGES = /^[^.]{0,30}\b(?:recebeu|declar[ao]|confirm[ao])/;

// Those who neither gave the care nor paid for it.
const OTHER_PERSON =
  /testemunha|solicita|\bindica|(?:secretari|recepcionista|tesoureir|contador)(?![^]*\b(?:dra?|doutora?|dentista)\b)/;
export const OTHER_COMPANY = anyOf([
  /operadora|seguradora|convenio:(?! ?particular)|\bplanos\b|plano (?:odonto|dental|de saude)|assistencia odonto/,
  /processad|plataforma|intermedia|instituicao|\bbanco\b|pagamentos|administra|contab/,
  /software|informatica|sistemas|tecnologia|desenvolvid|\bgrafica|tipografia|internet|(?:gerado|feito|criado) (?:\w+ )?(?:por|com)\b/,
  /franqueadora|franchising|licenciad|terceiriz|locacao|coworking|solicita|\bindica|empregador|adquirente/,
]);

/** More letters than this before a number are a sentence of its own, and fewer only its label. */
const LONGEST_ID_LABEL = 25;
const LETTERHEAD_ROWS = 5;
const BODY = /\breais|recebi\b|paciente:/;

/** A number's own words start where the number before it ends. */
const ownStartOf = (id: PrintedId, ids: PrintedId[]) => ids[ids.indexOf(id) - 1]?.end ?? 0;
const ownLeadOf = (sheet: Sheet, id: PrintedId, ids: PrintedId[]) =>
  sentenceAround(sheet, id).lead.slice(ownStartOf(id, ids) - id.start);

/** Whether a customer's heading speaks for a number. A relative's would be known, and none comes after the sum. */
function isCustomers(sheet: Sheet, id: PrintedId, family: Relative[]) {
  const { under } = id;
  if (!under || !isCustomer(under) || (under.role === 'patient' && isCompanys(id))) return false;
  const between = sheet.plain.slice(under.end, id.start);
  const isAfterRelative = rowsApart(id, under) > 0 && relativesNamedIn(between, family).length > 0;
  return under.cell.left < id.cell.right && !isAfterRelative && !/r\$|reais|\bacima|\bcro\b/.test(between);
}

/** A plain receipt gives its issuer in the letterhead or at the signature, often with no word for it. */
function likeliest(sheet: Sheet, ids: PrintedId[], strangers: PrintedId[], family: Relative[]) {
  const knowsCustomer =
    relativesOn(sheet, ids, family).length > 0 ||
    ids.some((id) => id.under && isCustomer(id.under) && rowsApart(id, id.under) <= 1);

  function evidenceAt(id: PrintedId) {
    const { cell, under } = id;
    const around = sheet.rows.slice(Math.max(0, cell.row - 1), cell.row + 2).flat();
    const ownLead = ownLeadOf(sheet, id, ids);
    const isInSentence = ownLead.length > LONGEST_ID_LABEL;
    const nearStart = Math.max(ownStartOf(id, ids), sheet.rows[cell.row - NEAR_ROWS]?.[0]?.start ?? 0);
    const ownWords = isInSentence ? ownLead : sheet.plain.slice(nearStart, id.start);
    const below = around.filter((other) => other.row >= cell.row && shareColumn(cell, other));
    const mayBeClinics = isCompanys(id) && !IS_SPOKEN_OF.test(ownWords);
    const isInLetterhead =
      cell.row <= LETTERHEAD_ROWS &&
      id === ids.find(isCompanys) &&
      !BODY.test(sheet.plain.slice(0, id.start));
    const isNearItsRole = under && rowsApart(id, under) <= NEAR_ROWS;
    return evidenceOf([
      [mayBeClinics && !isInSentence, 2],
      [mayBeClinics && (CLINIC.test(ownWords) || isInLetterhead), 7],
      [under?.role === 'issuer' || ACKNOWLEDGES.test(sentenceAround(sheet, id).rest), 3],
      [isNearItsRole && PAYEE.test(under.text), 5],
      [around.some(({ plain }) => COUNCIL.test(plain)), isCompanys(id) ? 1 : 3],
      [knowsCustomer && (cell.row <= NEAR_ROWS + 1 || !isInSentence), 2],
      [CLINIC.test(ownWords) || below.some(({ plain }) => CLINIC.test(plain)), 1],
      [CORPORATION.test(ownWords) || (isCompanys(id) && !mayBeClinics), -6],
      [(isCompanys(id) ? OTHER_COMPANY : OTHER_PERSON).test(ownWords), -14],
      [isCustomers(sheet, id, family), isNearItsRole ? -Infinity : -2],
    ]);
  }

  const placesOf = (taxId: string | null) =>
    strangers.filter((id) => id.taxId === taxId && !id.text.includes('*'));
  const candidates = [...new Set(strangers.map(({ taxId }) => taxId))].map(placesOf);
  const places = clearWinner(candidates, (each) => {
    const evidence = each.map(evidenceAt);
    return evidence.includes(-Infinity) ? -Infinity : Math.max(...evidence);
  });
  return places?.[0];
}

/** The issuer's CPF or CNPJ. Only an invoice has a `section` for it. */
export function issuerIdOf(sheet: Sheet, ids: PrintedId[], family: Relative[], section?: Span) {
  const isDental = DENTAL.test(sheet.plain);
  const isFamilys = ({ taxId }: PrintedId) => family.some(({ cpf }) => cpf === taxId);
  // A software house issues invoices too, but none for dental care.
  const isBystanders = (id: PrintedId) => isDental && OTHER_COMPANY.test(ownLeadOf(sheet, id, ids));
  const strangers = ids.filter((id) => !isFamilys(id) && !isTownHalls(sheet, id) && !isBystanders(id));
  if (section && isContested(sheet, section, strangers)) return undefined;
  // Under unknown headings, the issuer can be told from the customer only if that is a relative.
  const canWeigh = !section || (!hasHeading(sheet, section) && sheet.isExact && ids.some(isFamilys));
  return (
    (section && firstInSection(sheet, section, strangers)) ??
    (canWeigh ? likeliest(sheet, ids, strangers, family) : undefined)
  );
}
