/** The index of the first item whose key is at least `key`, or `items.length`. Keys must be ascending. */
export function findLowerBound<Item>(
  items: ArrayLike<Item>,
  key: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}
