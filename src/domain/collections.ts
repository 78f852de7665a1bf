type Entity = { id: string };

export function findById<T extends Entity>(
  items: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return items.find((item) => item.id === id);
}

export function indexById<T extends Entity>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

export function updateById<T extends Entity>(
  items: readonly T[],
  id: string,
  changes: Partial<NoInfer<T>>,
): T[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<T extends Entity>(items: readonly T[], id: string | undefined): T[] {
  return items.filter((item) => item.id !== id);
}

export function removeValue<T>(values: readonly T[], value: T): T[] {
  return values.filter((otherValue) => otherValue !== value);
}

export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? removeValue(values, value) : [...values, value];
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function incrementCount<Key>(counts: Map<Key, number>, key: Key, amount = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Compares by code unit, which orders ISO dates and HH:MM times chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function getItemAt<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined)
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  return item;
}
