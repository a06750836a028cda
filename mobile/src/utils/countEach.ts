/** Each distinct item with the times that it occurs, in order of first appearance. */
export const countEach = <Item>(items: Item[]) =>
  [...new Set(items)].map((item) => ({ item, count: items.filter((other) => other === item).length }));
