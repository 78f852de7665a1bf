import { removeById, updateById } from '../collections';
import type { ChangeContext } from '../context';
import { findByName } from '../names';
import { getLeastUsedColor } from '../palette';
import type { Category } from '../schema/activity';
import type { AppDocument } from '../schema/document';

export const NO_CATEGORY_NAME = 'No category';

export function findOrAddCategory(
  document: AppDocument,
  { name, color = getLeastUsedColor(document.categories) }: { name: string; color?: string },
  context: ChangeContext,
): { document: AppDocument; id: string } {
  const existingCategory = findByName(document.categories, name);
  if (existingCategory) return { document, id: existingCategory.id };
  const category = { id: context.generateId(), name, color };
  return { document: { ...document, categories: [...document.categories, category] }, id: category.id };
}

export function updateCategory(
  document: AppDocument,
  categoryId: string,
  changes: Partial<Omit<Category, 'id'>>,
): AppDocument {
  return { ...document, categories: updateById(document.categories, categoryId, changes) };
}

export function deleteCategory(document: AppDocument, categoryId: string): AppDocument {
  return {
    ...document,
    categories: removeById(document.categories, categoryId),
    activities: document.activities.map((activity) =>
      activity.categoryId === categoryId ? { ...activity, categoryId: null } : activity,
    ),
  };
}
