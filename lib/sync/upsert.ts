/** Replaces the item that `isMatch` finds with the result of `update`, or appends that result. */
export function upsertItem<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  update: (existing: Item | undefined) => Item,
): Item[] {
  if (!items.some(isMatch)) return [...items, update(undefined)];
  return items.map((item) => (isMatch(item) ? update(item) : item));
}
