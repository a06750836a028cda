// Contacts, chats and web pages add direction marks, soft hyphens and joiners that nobody sees. An emoji keeps its own.
const INVISIBLE =
  /\0|\p{Default_Ignorable_Code_Point}(?<![\p{Extended_Pictographic}\p{Emoji_Modifier}]\ufe0f?.)/gu;
const DASHES = /[\p{Dash}\u02d7\u2043\u2500]/gu;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

/** Most text has none of this, and an import cleans millions of cells. */
const UNUSUAL = /[^ -~À-ÿ]|^ | $| {2}/;

/** The text as it looks: no invisible marks, no padding, and one plain space for any gap. */
export const visibleText = (text: string) =>
  UNUSUAL.test(text) ? text.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim() : text;

/** Pasted text as a keyboard would have typed it. */
export function asTyped(pasted: string) {
  if (!UNUSUAL.test(pasted)) return pasted;
  return visibleText(pasted.replace(/\p{Cc}/gu, ' '))
    .replace(DASHES, '-')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
}

/** A value copied from a sentence brings its quotes or its stop. */
const QUOTES_AND_STOP = /^["“]|["”]?[.,;]?$/g;

/**
 * A parser gives the stored form of what was typed or pasted, or null. `parse` sees it as typed, and without a `label`
 * that was copied along, as in `CPF nº: 000.000.101-54`.
 */
export function parser<Value>(parse: (typed: string) => Value | null | undefined, label?: RegExp) {
  const lead = label && new RegExp(`^(?:${label.source})[. ]*(?:n\\.?[º°o]?\\.?)?[: ]*`, 'i');
  return (text: string) => {
    const typed = asTyped(text).replace(QUOTES_AND_STOP, '');
    return parse(lead ? typed.replace(lead, '') : typed) ?? null;
  };
}
