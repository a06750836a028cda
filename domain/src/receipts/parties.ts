import { parseTaxId } from '../input/identifiers';
import { labelsOf } from './labels';
import { anyKindOf, anyOf, cellBelow, findAll, type Found, type Sheet } from './layout';

const ROLE_WORDS = {
  issuer: anyOf([
    /prestadora?\b|emitente|emissora?\b(?<!orgao emissor)|fornecedor|contratad[ao]\b/,
    /(?:emitid[ao]|recebido)(?: em [\d/]+)? por|recebedor|quem (?:recebeu|prestou)|credor|cedente|favorecid/,
    /profissional|executante|dentista|responsavel tecnic|\bdra?\b|\beu,|\bmeu cpf|nosso cnpj/,
  ]),
  patient: anyOf([
    /paciente|\bpac(?:te)?[.:]|beneficiari[ao]|dependente|(?:pessoa|crianca|foi) atendid[ao]/,
    /\b(?:[ms]eu|minha|sua|[dn]?[ao])\s(?:filh[ao]|espos[ao]|menor)\b/,
  ]),
  payer: anyOf([
    /tomador|adquirente|destinatario|intermediario|contratante|cliente|comprador/,
    /pagador|pagante|sacado|quem pagou|pag[oa]s? por|\bresp\b(?!.{0,2}tec)|responsavel(?! pel[ao] (?!pagamento))/,
    /receb(?:i|emos|ido)(?:\s?\(emos\))?(?:\sr\$\s?[\d.,]+(?:\s\([a-z,\s]+\))?)?\sd[aeo]\b/,
  ]),
  authority: /prefeitura|secretaria\s(?:municipal|mun\b|especial|d[aeo]s?\b)|\bmunicipio de/,
};
type Role = keyof typeof ROLE_WORDS;

const ROLES = Object.keys(ROLE_WORDS) as Role[];
const ROLE_WORD = anyKindOf(ROLE_WORDS);

/** A heading or phrase that says whose details follow. */
export type RoleWord = Found & { role: Role };

/** "1ª via - cliente" says who keeps the copy. */
const COPY_FOR = /\bvia[ :(-]+(?:d[ao] )?$/;

export const roleWordsOf = (sheet: Sheet) =>
  findAll(sheet, ROLE_WORD)
    .filter(({ start }) => !COPY_FOR.test(sheet.plain.slice(Math.max(0, start - 10), start)))
    .flatMap((found) =>
      ROLES.filter((role) => found.groups[role]).map((role): RoleWord => ({ ...found, role })),
    );

export const DENTAL = /odont|dontia|\bdent(?:es?|al|ari[ao]s?|ista)\b|\bc\.?r\.?o\b|bucal/;

export const LEGAL_FORM = /\b(?:ltda|eireli|epp|me|slu|s[/.][as])\b/;
export const PRACTITIONER = /^(?:profissional|dentista|executante|responsavel|dr)/;

export const CPF_LENGTH = 11;
/** A party's heading, name and number stand within so many rows of each other. */
export const NEAR_ROWS = 2;

export const rowsApart = (one: Found, other: Found) => Math.abs(one.cell.row - other.cell.row);
export const isCustomer = (word?: RoleWord) => word?.role === 'payer' || word?.role === 'patient';

// OCR garbles the punctuation, and the check digits tell whether it garbled more.
const CNPJ =
  /(?:\d\d[., ]{0,2}\d{3}[., ]{0,2}\d{3}[^\d\t\n]{0,3}\d{4}|\w\w\.\w{3}\.\w{3}\/\w{4})[- ]{0,3}\d\d/;
const CPF = /[\d*]{3}[., ]{0,2}[\d*]{3}[., ]{0,2}[\d*]{3}[-./ ]{0,3}[\d*]{2}/;
const TAX_ID = new RegExp(`(?<!\\d|\\d[.a-z])(?:${CNPJ.source}|${CPF.source})(?!\\d)`, 'g');

/** `taxId` is null where the check digits fail. `under` is the role word that it belongs to, if any. */
export type PrintedId = Found & { taxId: string | null; under?: RoleWord };

export const isCompanys = ({ text }: PrintedId) => text.replace(/[^\w*]/g, '').length > CPF_LENGTH;

/** Headings may stand side by side, each over its own column. */
export function roleWordOver(id: Pick<Found, 'start' | 'cell'>, roleWords: RoleWord[]) {
  const earlier = roleWords.filter(({ start }) => start <= id.start);
  const sideBySide = earlier.filter(({ cell }) => cell.row === earlier.at(-1)?.cell.row);
  return sideBySide.filter(({ cell }) => cell.left < id.cell.right).at(-1) ?? sideBySide[0];
}

/** Every CPF and CNPJ. A role word speaks for the first one after it alone. */
export function printedIdsOf(sheet: Sheet, roleWords: RoleWord[]): PrintedId[] {
  const isId = (found: Found) => {
    const { before, above } = labelsOf(sheet, found);
    const isOverCouncils =
      found.text === found.cell.plain && /^cro\b/.test(cellBelow(sheet, found.cell)?.plain ?? '');
    return (
      isOverCouncils ||
      /[.,].*[.,].*-|\/.*-|^\d{8}000\d{3}$/.test(found.text) ||
      /c\.?p\.?f|c\.?n\.?p\.?j|ltda|documento/.test(`${before} ${above?.plain}`)
    );
  };
  const unclaimed = new Set<RoleWord | undefined>(roleWords);
  return findAll(sheet, TAX_ID)
    .filter((found) => /\d/.test(found.text) && isId(found))
    .map((found) => {
      const roleWord = roleWordOver(found, roleWords);
      const taxId = parseTaxId(found.text.replace(/\W/g, ''));
      return { ...found, taxId, under: unclaimed.delete(roleWord) ? roleWord : undefined };
    });
}
