/** Sorts ascending by the first key, then by the second, and so on. Items with equal keys keep their order. */
export function sortByKeys<Item>(items: readonly Item[], getKeys: (item: Item) => readonly number[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((left, right) => left.keys.map((key, index) => key - (right.keys[index] ?? 0)).find(Boolean) ?? 0)
    .map(({ item }) => item);
}
