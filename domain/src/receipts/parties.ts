import { parseTaxId } from '../input/identifiers';
import { findAll, labelsOf, type Found, type Sheet } from './layout';

const ROLE_WORDS = {
  issuer:
    /prestadora?\b|emitente|fornecedor|(?:emitido|recebido) por|recebedor|contratad[ao]\b|profissional|dentista|responsavel tecnic|\bdra?\b|\beu,/,
  patient:
    /paciente|\bpac(?:te)?[.:]|beneficiari[ao]|dependente|\b(?:[ms]eu|minha|sua|[dn]?[ao])\s(?:filh[ao]|espos[ao]|menor)\b/,
  payer:
    /tomador|adquirente|destinatario|intermediario|contratante|cliente|pagador|pago por|responsavel(?! pel)|receb(?:i|emos|ido)(?:\s?\(emos\))?\sd[aeo]\b/,
  authority: /prefeitura|secretaria|\bmunicipio de/,
};
type Role = keyof typeof ROLE_WORDS;

const ROLES = Object.keys(ROLE_WORDS) as Role[];
const ROLE_WORD = new RegExp(ROLES.map((role) => `(?<${role}>${ROLE_WORDS[role].source})`).join('|'), 'g');

/** A heading or phrase that says whose details follow. */
export type RoleWord = Found & { role: Role };

export const roleWordsOf = (sheet: Sheet) =>
  findAll(sheet, ROLE_WORD).flatMap((found) =>
    ROLES.filter((role) => found.groups[role]).map((role): RoleWord => ({ ...found, role })),
  );

export const CPF_LENGTH = 11;
/** A party's heading, name and number stand within so many rows of each other. */
export const NEAR_ROWS = 2;

// OCR garbles the punctuation, and the check digits tell whether it garbled more.
const CNPJ =
  /(?:\d\d[., ]{0,2}\d{3}[., ]{0,2}\d{3}[^\d\t\n]{0,3}\d{4}|\w\w\.\w{3}\.\w{3}\/\w{4})[- ]{0,3}\d\d/;
const CPF = /[\d*]{3}[., ]{0,2}[\d*]{3}[., ]{0,2}[\d*]{3}[-./ ]{0,3}[\d*]{2}/;
const TAX_ID = new RegExp(`(?<!\\d|\\d[.a-z])(?:${CNPJ.source}|${CPF.source})(?!\\d)`, 'g');

/** `taxId` is null where the check digits fail. `under` is the role word that it belongs to, if any. */
export type PrintedId = Found & { taxId: string | null; under?: RoleWord };

/** Headings may stand side by side, each over its own column. */
function roleWordOver(id: Found, roleWords: RoleWord[]) {
  const earlier = roleWords.filter(({ start }) => start < id.start);
  const sideBySide = earlier.filter(({ cell }) => cell.row === earlier.at(-1)?.cell.row);
  return sideBySide.filter(({ cell }) => cell.left < id.cell.right).at(-1) ?? sideBySide[0];
}

/** Every CPF and CNPJ. A role word speaks for the first one after it alone. */
export function printedIdsOf(sheet: Sheet, roleWords: RoleWord[]): PrintedId[] {
  const isId = (found: Found) => {
    const { before, above } = labelsOf(sheet, found);
    return (
      /[.,].*[.,].*-|\/.*-/.test(found.text) || /c\.?p\.?f|c\.?n\.?p\.?j/.test(`${before} ${above?.plain}`)
    );
  };
  const unclaimed = new Set<RoleWord | undefined>(roleWords);
  return findAll(sheet, TAX_ID)
    .filter(isId)
    .map((found) => {
      const roleWord = roleWordOver(found, roleWords);
      const taxId = parseTaxId(found.text.replace(/\W/g, ''));
      return { ...found, taxId, under: unclaimed.delete(roleWord) ? roleWord : undefined };
    });
}
