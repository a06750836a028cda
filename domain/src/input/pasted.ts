// Contacts, chats and web pages add direction marks, soft hyphens and joiners that nobody sees. An emoji keeps its own.
const INVISIBLE =
  /[\0\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]|(?<![^ -~])(?:\u200d|\ufe0f)/g;
const DASHES = /[\u2010-\u2015\u2043\u2212\ufe58\ufe63]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

/** Most text has none of this, and an import cleans millions of cells. */
const UNUSUAL = /[^ -~À-ÿ]|^ | $| {2}/;

/** The text as it looks: no invisible marks, no padding, and one plain space for any gap. */
export const visibleText = (text: string) =>
  UNUSUAL.test(text) ? text.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim() : text;

/** Pasted text as a keyboard would have typed it. */
export function asTyped(pasted: string) {
  if (!UNUSUAL.test(pasted)) return pasted;
  return visibleText(pasted)
    .replace(DASHES, '-')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
}

/** A parser gives the stored form of what was typed or pasted, or null. `parse` sees it as typed. */
export const parser =
  <Value>(parse: (typed: string) => Value | null | undefined) =>
  (text: string) =>
    parse(asTyped(text)) ?? null;
