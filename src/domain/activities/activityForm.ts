import { z } from 'zod';
import { findById, sumBy } from '../collections';
import type { ChangeContext } from '../context';
import { MAX_TAGS_PER_ACTIVITY } from '../limits';
import { findByName, getNameKey, nameInputSchema } from '../names';
import { addActivity, createDefaultFields, updateActivity } from './activities';
import { findOrAddCategory } from './categories';
import { findOrAddTag } from './tags';
import { type Activity, editableFieldsSchema } from '../schema/activity';
import type { AppDocument } from '../schema/document';
import { getActiveSetup, getWheelActivities } from '../setups/setups';

export const TAG_LIMIT_MESSAGE = `An activity can have up to ${MAX_TAGS_PER_ACTIVITY} tags.`;

/** The form holds its category and tags by name, so that new ones are stored only with the activity. */
const activityFormSchema = editableFieldsSchema.omit({ categoryId: true, tagIds: true }).extend({
  name: nameInputSchema,
  // A new category or tag name is validated where it is typed.
  categoryName: z.string().nullable(),
  tagNames: z.array(z.string()).max(MAX_TAGS_PER_ACTIVITY, TAG_LIMIT_MESSAGE),
  oneTime: z.boolean(),
});

export type ActivityForm = z.infer<typeof activityFormSchema>;

function findDuplicateActivity(
  document: AppDocument,
  form: ActivityForm,
  editedActivity: Activity | undefined,
): Activity | undefined {
  const categoryId =
    form.categoryName === null ? null : findByName(document.categories, form.categoryName)?.id;
  // Deleting a category can leave equal names; such an activity must stay editable.
  const isUnchanged =
    editedActivity &&
    editedActivity.categoryId === categoryId &&
    getNameKey(editedActivity.name) === getNameKey(form.name);
  if (isUnchanged) return undefined;
  return findByName(
    document.activities.filter((activity) => activity.categoryId === categoryId),
    form.name,
  );
}

export function createActivityFormSchema(
  document: AppDocument,
  editedActivity: Activity | undefined,
): z.ZodType<ActivityForm, ActivityForm> {
  return activityFormSchema.superRefine((form, refinement) => {
    const duplicate = findDuplicateActivity(document, form, editedActivity);
    if (!duplicate) return;
    const location = form.categoryName === null ? '' : ` in ${form.categoryName}`;
    const message = `You already have “${duplicate.name}”${location}${duplicate.archived ? ' (archived)' : ''}.`;
    refinement.addIssue({ code: 'custom', path: ['name'], message });
  });
}

export function createActivityForm(document: AppDocument, activity: Activity | undefined): ActivityForm {
  const { categoryId, tagIds, ...fields } = activity
    ? editableFieldsSchema.parse(activity)
    : createDefaultFields(document);
  const categoryName = findById(document.categories, categoryId)?.name ?? null;
  const tagNames = tagIds.flatMap((tagId) => findById(document.tags, tagId)?.name ?? []);
  return { ...fields, categoryName, tagNames };
}

/** Adds an activity when `activityId` is `undefined`, and updates it otherwise. */
export function saveActivityForm(
  document: AppDocument,
  activityId: string | undefined,
  form: ActivityForm,
  context: ChangeContext,
): AppDocument {
  const { categoryName, tagNames, ...otherFields } = form;
  const category =
    categoryName === null
      ? { document, id: null }
      : findOrAddCategory(document, { name: categoryName }, context);
  let updatedDocument = category.document;
  const tagIds = new Set<string>();
  for (const tagName of tagNames) {
    const tag = findOrAddTag(updatedDocument, tagName, context);
    updatedDocument = tag.document;
    tagIds.add(tag.id);
  }

  const fields = { ...otherFields, categoryId: category.id, tagIds: Array.from(tagIds) };
  return activityId === undefined
    ? addActivity(updatedDocument, fields, context)
    : updateActivity(updatedDocument, activityId, fields, context);
}

/** The share of the active wheel that `weight` gives, before any of today's limits. */
export function getWeightChance(
  document: AppDocument,
  activityId: string | undefined,
  weight: number,
): number {
  const otherActivities = getWheelActivities(document.activities, getActiveSetup(document)).filter(
    (activity) => activity.id !== activityId,
  );
  return weight / (weight + sumBy(otherActivities, (activity) => activity.weight));
}
