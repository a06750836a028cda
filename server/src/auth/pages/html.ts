/** Markup that is safe to write into a page as it stands. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | Markup[] | string | number | false | undefined;

const render = (part: Part): string => {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return String(part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
};

/** A template whose values stay text, unless they are markup themselves. */
export const html = (template: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: template }, ...parts.map(render)));
