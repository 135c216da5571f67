/** Merges items into a sorted list, in comparisons that grow with the items and not with the list. */
export function withInserted<Item>(
  sorted: readonly Item[],
  items: Item[],
  compare: (a: Item, b: Item) => number
): Item[] {
  const merged: Item[] = [];
  let taken = 0;
  for (const item of items.sort(compare)) {
    let [low, high] = [taken, sorted.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compare(sorted[middle]!, item) <= 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(sorted[taken++]!);
    merged.push(item);
  }
  return merged.concat(sorted.slice(taken));
}
