/** The first item with each key, in order, leaving out the keys that are `taken`. */
export function firstOfEach<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  taken: readonly string[] = [],
): Item[] {
  const seen = new Set(taken);
  return items.filter((item) => {
    const key = keyOf(item);
    return !seen.has(key) && seen.add(key);
  });
}
