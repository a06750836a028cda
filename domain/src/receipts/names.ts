import { FULL_LINE, hasWords } from './labels';
import {
  anyOf,
  cellAbove,
  cellBelow,
  cellBeside,
  heightOf,
  type Cell,
  type Sheet,
  type Span,
} from './layout';
import { LEGAL_FORM } from './parties';

const NOT_A_NAME = anyOf([
  /[@:$]|\d{3}|^\d+[.)] |\b(?:d[aeo]s?|e|em|por)$/,
  /^(?:rua|r\.|av\b|avenida|alameda|praca|rodovia|travessa|dados|discrimina|descricao)/,
  /\b(?:recibo|quitacao|declaracao|comprovante|nota fiscal|nfs|prefeitura|secretaria|municipio|operadora)\b/,
  /\b(?:inscricao|endereco|e-?mail|telefone|nome|razao|assinatura|conselho|chave|tax id|cpf|cnpj)\b/,
  /\b(?:cirurgiao?.dentista|prestador|tomador|contratante|optante|resp|responsavel|rt|recebi|recebemos|\w+[ai]d[ao] (?:por|pel[ao]))\b/,
]);
const NAME_END = anyOf([
  /\s?[,|(·•]| - (?:\w*donti|\d)|$/,
  /[\s-]*\b(?:cpf|cnpj|cro|crm|crp|inscr|cirurgiao?(?:\(a\))?.dent|e-?mail|telefone)/,
  /(?<=\b(?:ltda|eireli|s[/.][as]|me|epp)\.?) [/-] (?!me\b|epp\b)/,
]);
const AROUND_NAME =
  /^(?:[\s:_-]+|E[Uu] |Ass\. |(?:Consultório|CONSULTÓRIO)(?: \p{L}+)? (?=D[Rr][Aa]?\.)|[AO] (?=\p{Lu}\p{Ll}))| - \p{Ll}.*|[\s_-]+$/gu;
const LONGEST_NAME = 120;

/** The name that a stretch of a cell starts with, if it is one and was read without doubt. */
export function nameIn(sheet: Sheet, { start, end }: Span) {
  const plain = sheet.plain.slice(start, Math.min(end, start + 2 * LONGEST_NAME));
  const length = plain.search(NAME_END);
  const name = sheet.printed.slice(start, start + length).replace(AROUND_NAME, '');
  const isName =
    name.length <= LONGEST_NAME &&
    /^[\p{Lu}\d].*\s.*\p{L}/u.test(name) &&
    !NOT_A_NAME.test(plain.slice(0, length).trim());
  return isName && !sheet.isDoubtful({ start: start + 1, end: start + length }) ? name : null;
}

/** An addressee, the place and day, or a specialty. */
const OTHER_LINE =
  /^a |^[^,]+, (?:aos |(?:em )?\d)|^(?:\w*dontia|odonto[lp]|cir\b|cirurgia|\w+ista\b|bucomaxilo|clinica geral)/;

/** A narrow column leaves a name's last word, or its legal form, on a line of its own. */
export const isTailOf = (sheet: Sheet, line: Cell, next: Cell) =>
  /^[a-z .&']+$/.test(line.plain) &&
  !/ltda|eireli/.test(line.plain) &&
  !hasWords(cellBeside(sheet, next, -1)?.plain ?? '') &&
  !NOT_A_NAME.test(`${line.plain} ${next.plain}`) &&
  Math.abs(heightOf(line) - heightOf(next)) < heightOf(line) / 20 &&
  (/^(?:[a-z]+ )?(?:ltda|eireli|s\/s)/.test(next.plain) ||
    (/^[a-z]+$/.test(next.plain) && !OTHER_LINE.test(next.plain) && (sheet.rows[line.row]?.length ?? 0) > 1));

/** Whether a name may have started on the line above, or ends on the next. */
export function isPartOfName(sheet: Sheet, cell: Cell) {
  const [above, below] = [cellAbove(sheet, cell), cellBelow(sheet, cell)];
  if (below && isTailOf(sheet, cell, below)) return true;
  if (!above) return false;
  if (isTailOf(sheet, above, cell)) return true;
  const printed = sheet.printed.slice(above.start, above.end);
  if (printed.length > FULL_LINE && /\p{Ll}{4}/u.test(printed) && !LEGAL_FORM.test(above.plain.slice(-5)))
    return /\p{Lu}\p{Ll}+(?: d[aeo]s?)?$/u.test(printed);
  const isCutShort =
    (printed.length > cell.plain.length && /[a-z-]$/.test(above.plain)) || / d[aeo]s?$/.test(above.plain);
  return isCutShort && !NOT_A_NAME.test(`${above.plain} ${cell.plain.split(NAME_END)[0]}`);
}

/** The name that a line starts with, where no label says that it is one. */
export function nameAlone(sheet: Sheet, cell: Cell) {
  const name = OTHER_LINE.test(cell.plain) || isPartOfName(sheet, cell) ? null : nameIn(sheet, cell);
  return name && !/ (?!(?:d[aeo]s?|e|em|por) )\p{Ll}/u.test(name) ? name : null;
}

/** Capitalised words, taken whole: from the start of a cell, or after a colon or a word of the prose. */
const PROPER_NAME =
  /(?=\p{Lu})(?<=^|[\t\n]|: |(?:^|\s)\p{Ll}+(?<!\p{Lu}\p{L}+ (?:d[aeo]s?|e|por))[/,]? )\p{Lu}[\p{L}'./-]*(?: (?:(?:d[aeo]s?|e|por|&|\d{1,2}|-(?= (?:ME|EPP)\b)) )?\p{Lu}[\p{L}'./-]*){1,9}/gu;

const MOST_NAMES = 200;

/** Every name on the paper, those within a sentence too. */
export const properNamesOn = (sheet: Sheet) =>
  [...sheet.printed.matchAll(PROPER_NAME)].slice(0, MOST_NAMES).flatMap(({ 0: text, index: start }) => {
    const cell = sheet.cellAt(start);
    const name =
      !(start === cell.start && isPartOfName(sheet, cell)) &&
      nameIn(sheet, { start, end: start + text.length });
    return name ? [{ name, cell, start, end: start + name.length }] : [];
  });
