/** Returns a copy of `list` with `element` at `index`, or at the nearest end when `index` is out of range. */
export function insertAt<Element>(list: readonly Element[], element: Element, index: number): Element[] {
  const startIndex = Math.max(0, index);
  return [...list.slice(0, startIndex), element, ...list.slice(startIndex)];
}

export function removeById<Element extends { id: string }>(list: readonly Element[], id: string): Element[] {
  return list.filter((element) => element.id !== id);
}

export function moveById<Element extends { id: string }>(
  list: readonly Element[],
  id: string,
  toIndex: number,
): readonly Element[] {
  const movedElement = list.find((element) => element.id === id);
  return movedElement ? insertAt(removeById(list, id), movedElement, toIndex) : list;
}
