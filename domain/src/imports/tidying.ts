import { visibleText } from '../input/pasted';
import type { ImportProblem } from './problems';

// What holds for a cell of any column.

/** `="000451"` and `'000451` keep a spreadsheet from dropping zeros. */
const GUARDED = /^= ?["“]([^"”]*)["”]$|^['‘’`´]([\d(+-][^']*)'?$/;

const MARKS_FOR_EMPTY = [
  // Dashes, and a mask with nothing typed in it.
  /^[ ()*,./?_•\p{Dash}]*$|^(?:""|'')$/u,
  // A CEP, a phone or a date of zeros, and a row of crosses.
  /^(?:[ ()/:T-]*0){8,}$|^[xX]{3,}$/,
  /^(?:N[ADI]|NaN|nan|NaT|nil|\\N|&nbsp;|<NA>)$/,
  /^[(<[]?(?:null|nulo|none|undefined|vazio|em branco|blank|empty|n[./] ?[acdi]|nenhuma?|inexistente|ignorad[oa]|desconhecid[oa])[.)>\]]?$/i,
  /^n[ãa]o (?:(?:inform|cadastr|declar)ad[oa]|possui|tem|h[áa]|consta|se aplica|aplic[áa]vel)(?: e-?mail)?\.?$/i,
  /^sem (?:informa[çc][ãa]o|dados|nome social|e-?mail|telefone|celular|complemento)\.?$/i,
];

/** A cell's text without padding or guards, or null for a blank and for what people write in place of one. */
export function tidyCell(raw: string) {
  const text = visibleText(raw);
  const cell = GUARDED.test(text) ? text.replace(GUARDED, '$1$2').trim() : text;
  return MARKS_FOR_EMPTY.some((mark) => mark.test(cell)) ? null : cell;
}

/** What accents become when another encoding is read as Windows-1252. */
const GARBLED = [
  /[\ufffd\p{Cc}](?<![\s\0])/u,
  // UTF-8's are pairs: `SÃ£o`, `nÂº`.
  /Ã[¡-º¼‚ƒ‡‰Ššœ]|Ã[“”•][A-Z]|Â[ª°º\u00a0]|â€/,
  // DOS's and old Macs' are signs in words: `Jos‚`, `GOIµS`, `n§`.
  /[a-z][‚ƒ„†‡ˆ‰‹›¡¢£¤¦¶€µ]|[ƒ†‡‰¶€][a-z]|[a-z][“”™§][a-z]|µ[a-z]{3}|(?:\bn|\d)[§¦]/i,
  // Or letters that Portuguese lacks, of the wrong case: `SÆo`, `MšLLER`.
  /[a-z][ŽÆ]|[A-Z][ŽÆŸ][a-z]|[A-Z][åæîïòš][A-Z]|[A-Z]{2}[àâ][A-Z]/,
  // Or letters where no word has them: `Simäes`, `SÇO`, `INÒS`, `LUÖS`.
  /[a-z]äes\b|[A-Z][ÌŽ]O\b|[ÇÌŽÍ]ES\b|(?:[BDGHMSTV]|JO)ÇO|Ò[A-Za-z]|[AU]Ö|Ö[CL]I[AOU]/,
  // DOS's `á` is a no-break space: `M rcia`, `Ot vio`, `Goi s`.
  /^[B-DF-HJ-NP-TV-Z][lr]?\u00a0[a-z]{3}|[A-Z][a-z]{0,4}\u00a0(?:s|[b-df-hj-np-tv-z]{1,2}i[ao])(?: |$)/,
];

const DAMAGE: [RegExp, ImportProblem][] = [
  [/^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i, 'cell.scientific'],
  [/^#(?:N\/[AD]|[A-ZÚ/0]+[!?]|#+)$|^Err:\d+$/, 'cell.formulaError'],
  [/^=(?:[A-Z$+('"[_]|\d+$)/i, 'cell.noResult'],
];

/** Takes text before tidying, which would hide some of the signs. */
export const isGarbled = (raw: string) => /[^ -~]/.test(raw) && GARBLED.some((sign) => sign.test(raw));

/** What a spreadsheet or an old code page did to a cell, which no column can undo. */
export const damageTo = (cell: string, raw: string) =>
  isGarbled(raw) ? 'cell.garbled' : DAMAGE.find(([sign]) => sign.test(cell))?.[1];
