import { addGeneratedHistory } from './generatedData';
import {
  type ActivityForm,
  createActivityForm,
  saveActivityForm,
} from '../src/domain/activities/activityForm';
import { addNamedActivities } from '../src/domain/activities/pastedList';
import { createRange } from '../src/domain/collections';
import type { ChangeContext } from '../src/domain/context';
import { getWeekStart } from '../src/domain/dates/calendarDate';
import { toTimestamp } from '../src/domain/dates/localTime';
import { addWindows } from '../src/domain/planning/availability';
import { generateDraft } from '../src/domain/planning/drafts';
import { saveDraft } from '../src/domain/planning/weekPlans';
import { type AppDocument, createEmptyDocument } from '../src/domain/schema/document';
import { getToday, updateSettings } from '../src/domain/settings';
import { activateSetup, addSetupFromWheel, createSetup } from '../src/domain/setups/setups';

const SAMPLE_ACTIVITIES: Partial<ActivityForm>[] = [
  {
    name: 'Read',
    icon: 'book-open-page-variant',
    categoryName: 'Learning',
    blockMinutes: 30,
    blocksPerSession: 2,
    tagNames: ['indoors', 'low energy'],
  },
  { name: 'Stretch', icon: 'yoga', categoryName: 'Body', weight: 2, tagNames: ['quick', 'indoors'] },
  {
    name: 'Guitar',
    icon: 'guitar-acoustic',
    categoryName: 'Learning',
    blockMinutes: 30,
    weight: 2,
    tagNames: ['indoors'],
  },
  { name: 'Dishes', icon: 'silverware-fork-knife', categoryName: 'Home', weight: 2, tagNames: ['quick'] },
  { name: 'Spanish', icon: 'translate', categoryName: 'Learning', blockMinutes: 30 },
  { name: 'Walk', icon: 'walk', categoryName: 'Body', blockMinutes: 30, weight: 2, tagNames: ['outside'] },
  { name: 'Sketch', icon: 'draw', categoryName: 'Learning', weight: 2, tagNames: ['low energy'] },
  {
    name: 'Water the plants',
    icon: 'sprout',
    categoryName: 'Home',
    weight: 1,
    onWheel: false,
    dailyMax: 1,
    required: true,
  },
];

const SAMPLE_SETUPS = [
  { name: 'Weekdays', favorite: true, dailyLimit: 6, activityIndexes: [0, 1, 2, 3, 4, 5, 6] },
  { name: 'Exam week', favorite: true, dailyLimit: 10, activityIndexes: [0, 1, 4, 5] },
  { name: 'Sunday reset', favorite: false, dailyLimit: 5, activityIndexes: [1, 3, 5, 7] },
  { name: 'Rainy day', favorite: false, dailyLimit: 4, activityIndexes: [0, 1, 2, 3, 6] },
];

const LONG_NAME = 'Reorganize the photographs from every summer holiday by year';

export function createOnboardedDocument(): AppDocument {
  return updateSettings(createEmptyDocument(), { onboarded: true });
}

function addActivities(
  document: AppDocument,
  forms: readonly Partial<ActivityForm>[],
  context: ChangeContext,
): AppDocument {
  return forms.reduce(
    (updated, form) =>
      saveActivityForm(updated, undefined, { ...createActivityForm(updated, undefined), ...form }, context),
    document,
  );
}

export function createSampleDocument(context: ChangeContext, dayCount = 45): AppDocument {
  const document = addActivities(createOnboardedDocument(), SAMPLE_ACTIVITIES, context);
  const setups = SAMPLE_SETUPS.map(({ name, favorite, dailyLimit, activityIndexes }) => {
    const activityIds = activityIndexes.flatMap((index) => document.activities[index]?.id ?? []);
    return { ...createSetup({ name, dailyLimit, activityIds, requiredIds: [] }, context), favorite };
  });
  const withHistory = addGeneratedHistory(
    { ...document, setups },
    { dayCount, completionCount: dayCount * 3, spinCount: dayCount * 4 },
    context,
  );
  return activateSetup(withHistory, setups[0]?.id ?? null, context);
}

/** A saved plan for the current week, generated as of its first minute. */
export function addSamplePlan(document: AppDocument, context: ChangeContext): AppDocument {
  const weekStart = getWeekStart(getToday(document, context));
  const goals = [5, 5, 3, 2, 4, 3].flatMap((targetBlocks, index) => {
    const activity = document.activities[index];
    return activity ? { activityId: activity.id, targetBlocks } : [];
  });
  const mornings = addWindows([], { start: '08:00', end: '11:00' }, [0, 1, 2, 3]);
  const availability = addWindows(
    addWindows(mornings, { start: '09:00', end: '11:00' }, [5, 6]),
    { start: '18:00', end: '19:00' },
    [1, 4],
  );
  const parameters = { goals, availability, rules: { maxBlocksPerDay: 3, maxConsecutive: 2, spread: true } };
  const timestamp = toTimestamp({ date: weekStart, minuteOfDay: 0 }, context.timeZone);
  const { weekPlans } = generateDraft(document, parameters, weekStart, { ...context, timestamp }).document;
  return {
    ...document,
    weekPlans: saveDraft(weekPlans, weekStart),
    entitlement: { pro: true, productId: null, verifiedAt: null },
  };
}

/** 30 activities in a setup with a long name. The one with a 60-character name is the only required one. */
export function addLongNames(document: AppDocument, context: ChangeContext): AppDocument {
  const longForm = {
    name: LONG_NAME,
    icon: 'camera',
    categoryName: 'Things I have been putting off since last winter',
    tagNames: ['needs a free afternoon and a large table'],
    required: true,
  };
  const otherNames = [
    '👩‍👩‍👧‍👦🎸🏃‍♀️🧘🏽‍♂️📚🎨🧹',
    'قراءة كتاب قبل النوم',
    ...createRange(27).map((index) => `Activity ${index + 1}`),
  ];
  const filled = addSetupFromWheel(
    addNamedActivities(addActivities(document, [longForm], context), otherNames, context),
    LONG_NAME,
    context,
  );
  return updateSettings(activateSetup(filled, filled.setups[0]?.id ?? null, context), {
    requiredFirst: false,
  });
}
