/** Each distinct item with the times that it occurs, in order of first appearance: two fillings read "2 ×". */
export const countEach = <Item>(items: Item[], keyOf: (item: Item) => unknown = (item) => item) =>
  [...new Map(items.map((item) => [keyOf(item), item]))].map(([key, item]) => ({
    item,
    count: items.filter((other) => keyOf(other) === key).length,
  }));
