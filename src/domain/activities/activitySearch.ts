import { findById, groupBy, indexById } from '../collections';
import { getSearchKey, sortByName } from '../names';
import { NO_CATEGORY_NAME } from './categories';
import type { Activity, Category, Tag } from '../schema/activity';

export type SearchEntry = { activity: Activity; tagNames: string[]; searchKey: string };

export type ActivitySection = { key: string; title: string; entries: SearchEntry[] };

/** Sorts by name and normalizes the name, category and tags once, so that a keystroke only scans. */
export function createSearchIndex(
  activities: readonly Activity[],
  categories: readonly Category[],
  tags: readonly Tag[],
): SearchEntry[] {
  const tagsById = indexById(tags);
  return sortByName(activities).map((activity) => {
    const tagNames = activity.tagIds.flatMap((tagId) => tagsById.get(tagId)?.name ?? []);
    const categoryName = findById(categories, activity.categoryId)?.name ?? '';
    return {
      activity,
      tagNames,
      searchKey: getSearchKey(`${activity.name} ${categoryName} ${tagNames.join(' ')}`),
    };
  });
}

/** An entry matches when it has `tagId`, if given, and contains every word of `query`. */
export function searchActivities(
  index: readonly SearchEntry[],
  query: string,
  tagId?: string,
): SearchEntry[] {
  const words = getSearchKey(query).split(/\s+/);
  return index.filter(
    ({ activity, searchKey }) =>
      (tagId === undefined || activity.tagIds.includes(tagId)) &&
      words.every((word) => searchKey.includes(word)),
  );
}

/** Sections follow the category names, with uncategorized activities last. Empty ones are omitted. */
export function groupByCategory(
  entries: readonly SearchEntry[],
  categories: readonly Category[],
): ActivitySection[] {
  const categoryIds = new Set<string | null>(categories.map((category) => category.id));
  const groups = groupBy(entries, ({ activity }) =>
    categoryIds.has(activity.categoryId) ? activity.categoryId : null,
  );
  return [...sortByName(categories), { id: null, name: NO_CATEGORY_NAME }]
    .map(({ id, name }) => ({ key: id ?? 'uncategorized', title: name, entries: groups.get(id) ?? [] }))
    .filter((section) => section.entries.length > 0);
}
