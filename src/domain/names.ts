import { z } from 'zod';
import { compareStrings } from './collections';
import { MAX_NAME_LENGTH } from './limits';

type NamedEntity = { id: string; name: string };

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFKC').toLowerCase();
}

/** Like `getNameKey`, without Latin accents, so that "cafe" finds "Café". */
export function getSearchKey(text: string): string {
  return text
    .trim()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Counts code points, so that an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function findByName<T extends NamedEntity>(items: readonly T[], name: string): T | undefined {
  const nameKey = getNameKey(name);
  return items.find((item) => getNameKey(item.name) === nameKey);
}

export function sortByName<T extends NamedEntity>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, sortKey: getSearchKey(item.name) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}

/** The names of `items` in order, then the `extraNames` that none of them has. */
export function listNames(items: readonly NamedEntity[], extraNames: readonly string[]): string[] {
  return Array.from(new Set([...sortByName(items).map((item) => item.name), ...extraNames]));
}

/** Returns `baseName`, with the lowest numeric suffix that makes it unique among `items`. */
export function createUniqueName(items: readonly NamedEntity[], baseName: string): string {
  let name = baseName;
  for (let number = 2; findByName(items, name); number++) {
    const suffix = ` ${number}`;
    name =
      Array.from(baseName)
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('') + suffix;
  }
  return name;
}

export const nameInputSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Give it a name.')
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export function createUniqueNameSchema(otherItems: readonly NamedEntity[]): z.ZodType<string, string> {
  return nameInputSchema.refine((name) => !findByName(otherItems, name), 'That name is already in use.');
}
