/** Text as it is compared, here and by the database's `fold`: `Olho-d’Água` is `olho dagua`. */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`´‘’]/g, '')
    .toLowerCase()
    .replace(/[\s\u2010-\u2015-]+/g, ' ')
    .trim();

export const hasWordStarting = (text: string, start: string) => ` ${text}`.includes(` ${start}`);

/** The items whose text holds every word of the query, in any order. */
export function searchBy<Item>(items: Item[], query: string, textOf: (item: Item) => string): Item[] {
  const words = fold(query).split(' ');
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
