export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the mean rounded to one decimal place, or null when `values` is empty. */
export function computeAverage(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const sum = values.reduce((total, value) => total + value, 0);
  return Math.round((10 * sum) / values.length) / 10;
}

/** Returns `count ÷ total` as an integer percentage, or null when `total` is 0. */
export function computePercent(count: number, total: number): number | null {
  return total === 0 ? null : Math.round((100 * count) / total);
}
