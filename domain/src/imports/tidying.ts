import { visibleText } from '../input/pasted';
import type { ImportProblem } from './problems';

// What holds for a cell of any column.

/** `="000451"` and `'000451` keep a spreadsheet from dropping zeros. */
const GUARDED = /^= ?"([^"]*)"$|^['‘’]([\d(+-][^']*)'?$/;

const MARKS_FOR_EMPTY = [
  // Dashes, and a mask with nothing typed in it.
  /^[ ()*./?_\u2010-\u2015\u2212-]*$|^(?:""|'')$/,
  /^(?:NA|ND|NaN|nan|NaT|\\N|0000-00-00(?: 00:00:00)?|00\/00\/0000)$/,
  /^[(<[]?(?:null|nulo|none|undefined|vazio|em branco|blank|empty|n[./] ?[adi]\.?|nenhuma?)[)>\]]?$|^<NA>$/i,
  /^(?:n[ãa]o (?:informad[oa]|possui|tem|consta|se aplica)|sem (?:informação|e-?mail|telefone|celular|complemento))$/i,
];

/** A cell's text without padding or guards, or null for a blank and for what people write in place of one. */
export function tidyCell(raw: string) {
  const text = visibleText(raw);
  const cell = GUARDED.test(text) ? text.replace(GUARDED, '$1$2').trim() : text;
  return MARKS_FOR_EMPTY.some((mark) => mark.test(cell)) ? null : cell;
}

const DAMAGE: [RegExp, ImportProblem][] = [
  [/^\d(?:[.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i, 'cell.scientific'],
  [/^#(?:N\/[AD]|[A-ZÚ/0]+[!?]|#+)$|^Err:\d+$/, 'cell.formulaError'],
  [/^=[A-Z$+(]/i, 'cell.noResult'],
  // The last two are UTF-8 that was once read as Windows-1252 and saved so: `SÃ£o`, `nÂº`.
  [/[\ufffd\p{Cc}]|Ã[¡¢£§©ª³´µº‡‰]|Â[ª°º]/u, 'cell.garbled'],
  // DOS and old Mac accents, read as Windows-1252, are signs inside words or letters out of place: `Jos‚`, `SÆo`.
  [/[a-z][‚ƒ„†‡ˆ‰‹›¡¢£¤¦¶€]|[ƒ‡¶€][a-z]|[a-z][“™§][a-z]|µ[a-z]{3}|[a-z]äes\b/i, 'cell.garbled'],
  [/[a-z][ŽÆ]|[A-Z]Æ[a-z]|[A-Z]ÌO|[A-Z]{2}[àâå][A-Z]|(?:[BDGHMSTV]|JO)ÇO/, 'cell.garbled'],
];

/** DOS's `á` turns into a no-break space, which tidying would hide: `M rcia`. */
const LOST_ACCENT = /^[B-DF-HJ-NP-TV-Z][lr]?\u00a0[a-z]{3}/;

/** What a spreadsheet or an old code page did to a cell, which no column can undo. */
export const damageTo = (cell: string, raw = cell) =>
  LOST_ACCENT.test(raw) ? 'cell.garbled' : DAMAGE.find(([sign]) => sign.test(cell))?.[1];
