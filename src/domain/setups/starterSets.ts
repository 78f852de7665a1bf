import { addActivity, createDefaultFields } from '../activities/activities';
import { findOrAddCategory } from '../activities/categories';
import type { ChangeContext } from '../context';
import { findByName } from '../names';
import { activateSetup, createSetup, updateSetup } from './setups';
import type { ActivityFields } from '../schema/activity';
import type { AppDocument } from '../schema/document';

export type StarterSet = {
  name: string;
  icon: string;
  activities: (Pick<ActivityFields, 'name' | 'icon'> & Partial<ActivityFields>)[];
};

export const STARTER_SETS: readonly StarterSet[] = [
  {
    name: 'Morning routine',
    icon: 'weather-sunset-up',
    activities: [
      { name: 'Stretch', icon: 'yoga' },
      { name: 'Meditate', icon: 'meditation', dailyMax: 1 },
      { name: 'Journal', icon: 'notebook', dailyMax: 1 },
      { name: 'Plan the day', icon: 'clipboard-check', dailyMax: 1 },
      { name: 'Walk', icon: 'walk' },
    ],
  },
  {
    name: 'Workout',
    icon: 'dumbbell',
    activities: [
      { name: 'Run', icon: 'run', blockMinutes: 30 },
      { name: 'Strength', icon: 'dumbbell', blockMinutes: 30 },
      { name: 'Core', icon: 'arm-flex' },
      { name: 'Jump rope', icon: 'jump-rope' },
      { name: 'Stretch', icon: 'yoga' },
      { name: 'Walk', icon: 'walk' },
    ],
  },
  {
    name: 'Study',
    icon: 'school',
    activities: [
      { name: 'Read', icon: 'book-open-page-variant', blockMinutes: 30 },
      { name: 'Flashcards', icon: 'cards' },
      { name: 'Exercises', icon: 'calculator-variant', blockMinutes: 30 },
      { name: 'Review notes', icon: 'notebook' },
      { name: 'Write', icon: 'pencil', blockMinutes: 30 },
    ],
  },
  {
    name: 'Chores',
    icon: 'broom',
    activities: [
      { name: 'Dishes', icon: 'silverware-fork-knife' },
      { name: 'Laundry', icon: 'washing-machine' },
      { name: 'Vacuum', icon: 'vacuum' },
      { name: 'Tidy up', icon: 'broom' },
      { name: 'Water plants', icon: 'sprout', dailyMax: 1 },
    ],
  },
];

/** Adds the set's activities and its setup, and activates the setup. Existing names are reused. */
export function addStarterSet(
  document: AppDocument,
  starterSet: StarterSet,
  context: ChangeContext,
): AppDocument {
  const { name, activities: templates } = starterSet;
  const dailyLimit = document.settings.defaultDailyLimit;
  const existingSetup = findByName(document.setups, name);
  const setup = existingSetup ?? createSetup({ name, activityIds: [], requiredIds: [], dailyLimit }, context);
  const setups = existingSetup ? document.setups : [...document.setups, setup];
  // Activating first keeps the new activities out of the setup that was active before.
  let updatedDocument = activateSetup({ ...document, setups }, setup.id, context);

  for (const template of templates) {
    if (findByName(updatedDocument.activities, template.name)) continue;
    const { document: categorizedDocument, id: categoryId } = findOrAddCategory(
      updatedDocument,
      { name },
      context,
    );
    const fields = { ...createDefaultFields(categorizedDocument), ...template, categoryId };
    updatedDocument = addActivity(categorizedDocument, fields, context);
  }

  const memberIds = templates.flatMap(
    (template) => findByName(updatedDocument.activities, template.name)?.id ?? [],
  );
  const activities = updatedDocument.activities.map((activity) =>
    activity.archived && memberIds.includes(activity.id) ? { ...activity, archived: false } : activity,
  );
  const activityIds = Array.from(new Set([...setup.activityIds, ...memberIds]));
  return updateSetup({ ...updatedDocument, activities }, setup.id, { activityIds });
}
