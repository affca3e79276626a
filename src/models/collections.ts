interface Identified {
  readonly id: string;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

export function updateById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  updateItem: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? updateItem(item) : item));
}

/** Replaces the item that has `newItem.id`, or appends `newItem` when there is none. */
export function upsertById<Item extends Identified>(items: readonly Item[], newItem: Item): Item[] {
  return findById(items, newItem.id)
    ? updateById(items, newItem.id, () => newItem)
    : [...items, newItem];
}

export function removeById<Item extends Identified>(
  items: readonly Item[],
  id: string | undefined,
): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Removes `value` from `values` when present, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
