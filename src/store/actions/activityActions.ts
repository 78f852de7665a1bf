import { archiveActivity, deleteActivity, updateActivity } from '../../domain/activities/activities';
import { type ActivityForm, saveActivityForm } from '../../domain/activities/activityForm';
import { deleteCategory, findOrAddCategory, updateCategory } from '../../domain/activities/categories';
import { addNamedActivities } from '../../domain/activities/pastedList';
import { deleteTag, findOrAddTag, renameTag } from '../../domain/activities/tags';
import type { Category } from '../../domain/schema/activity';
import type { StoreContext } from '../storeContext';

export type ActivityActions = {
  saveActivity: (activityId: string | undefined, form: ActivityForm) => void;
  addNamedActivities: (names: readonly string[]) => void;
  archiveActivity: (activityId: string) => void;
  unarchiveActivity: (activityId: string) => void;
  deleteActivity: (activityId: string) => void;
  addCategory: (fields: Omit<Category, 'id'>) => void;
  updateCategory: (categoryId: string, changes: Omit<Category, 'id'>) => void;
  deleteCategory: (categoryId: string) => void;
  addTag: (name: string) => void;
  renameTag: (tagId: string, name: string) => void;
  deleteTag: (tagId: string) => void;
};

export function createActivityActions({ applyChange }: StoreContext): ActivityActions {
  return {
    saveActivity: (activityId, form) =>
      applyChange((document, context) => saveActivityForm(document, activityId, form, context)),
    addNamedActivities: (names) =>
      applyChange((document, context) => addNamedActivities(document, names, context)),
    archiveActivity: (activityId) =>
      applyChange((document, context) => archiveActivity(document, activityId, context)),
    unarchiveActivity: (activityId) =>
      applyChange((document, context) => updateActivity(document, activityId, { archived: false }, context)),
    deleteActivity: (activityId) => applyChange((document) => deleteActivity(document, activityId)),
    addCategory: (fields) =>
      applyChange((document, context) => findOrAddCategory(document, fields, context).document),
    updateCategory: (categoryId, changes) =>
      applyChange((document) => updateCategory(document, categoryId, changes)),
    deleteCategory: (categoryId) => applyChange((document) => deleteCategory(document, categoryId)),
    addTag: (name) => applyChange((document, context) => findOrAddTag(document, name, context).document),
    renameTag: (tagId, name) => applyChange((document) => renameTag(document, tagId, name)),
    deleteTag: (tagId) => applyChange((document) => deleteTag(document, tagId)),
  };
}
