// Contacts, chats and web pages add direction marks, soft hyphens and joiners that nobody sees. An emoji keeps its own.
const INVISIBLE =
  /[\0\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]|(?<![^ -~])(?:\u200d|\ufe0f)/g;
const DASHES = /[\u2010-\u2015\u2043\u2212\ufe58\ufe63]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

/** The text as it looks: no invisible marks, no padding, and one plain space for any gap. */
export const visibleText = (text: string) => text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

/** Pasted text as a keyboard would have typed it. */
export const asTyped = (pasted: string) =>
  visibleText(pasted)
    .replace(DASHES, '-')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'));

/** A parser gives the stored form of what was typed or pasted, or null. `parse` sees it as typed. */
export const parser =
  <Value>(parse: (typed: string) => Value | null | undefined) =>
  (text: string) =>
    parse(asTyped(text)) ?? null;
