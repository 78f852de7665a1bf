import { removeById, removeValue, updateById } from '../collections';
import type { ChangeContext } from '../context';
import { findByName } from '../names';
import type { AppDocument } from '../schema/document';
import { updateSettings } from '../settings';

export function findOrAddTag(
  document: AppDocument,
  name: string,
  context: ChangeContext,
): { document: AppDocument; id: string } {
  const existingTag = findByName(document.tags, name);
  if (existingTag) return { document, id: existingTag.id };
  const tag = { id: context.generateId(), name };
  return { document: { ...document, tags: [...document.tags, tag] }, id: tag.id };
}

export function renameTag(document: AppDocument, tagId: string, name: string): AppDocument {
  return { ...document, tags: updateById(document.tags, tagId, { name }) };
}

export function deleteTag(document: AppDocument, tagId: string): AppDocument {
  const { wheelFilter } = document.settings;
  return {
    ...updateSettings(document, {
      wheelFilter: wheelFilter && { ...wheelFilter, tagIds: removeValue(wheelFilter.tagIds, tagId) },
    }),
    tags: removeById(document.tags, tagId),
    activities: document.activities.map((activity) =>
      activity.tagIds.includes(tagId)
        ? { ...activity, tagIds: removeValue(activity.tagIds, tagId) }
        : activity,
    ),
  };
}
