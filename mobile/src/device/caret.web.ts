const TYPED_CHARACTER = /[\p{L}\d]/gu;

/** A browser sends the caret to the end when a mask rewrites the text. This leaves the same characters after it. */
export function keepCaret({ target: input }: { target: HTMLInputElement }, shown: string) {
  if (input.value === shown) return;
  const following = input.value.slice(input.selectionStart ?? Infinity).match(TYPED_CHARACTER)?.length;
  if (!following) return;
  const caret = ([...shown.matchAll(TYPED_CHARACTER)].at(-following - 1)?.index ?? -1) + 1;
  input.value = shown;
  input.setSelectionRange(caret, caret);
}
