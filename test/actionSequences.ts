import fc from 'fast-check';
import { createTestStore } from './createTestStore';
import { buildDocument, buildPlan } from './factories';
import { createActivityForm } from '../src/domain/activities/activityForm';
import { addDays, getWeekStart } from '../src/domain/dates/calendarDate';
import { findVisiblePlan } from '../src/domain/planning/weekPlans';
import { STARTER_SETS } from '../src/domain/setups/starterSets';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** Calls `runAction` with one of `items`, chosen by `number`, unless there is none. */
function withItem(items, number, runAction) {
  if (items?.length > 0) runAction(items[number % items.length]);
}

/** Each step derives its arguments from `number`, so that any sequence is one that a user could produce. */
const STEPS = {
  saveActivity: ({ actions, document, number }) => {
    const activity = number % 2 === 0 ? document.activities[number % 5] : undefined;
    const fields = {
      name: `Activity ${number}`,
      categoryName: `Category ${number % 3}`,
      tagNames: [`Tag ${number % 4}`],
      blockMinutes: number % 3 === 0 ? 30 : 15,
      dailyMax: number % 4,
      oneTime: number % 7 === 0,
    };
    actions.saveActivity(activity?.id, { ...createActivityForm(document, activity), ...fields });
  },
  addStarterSet: ({ actions, number }) => withItem(STARTER_SETS, number, actions.addStarterSet),
  archiveActivity: ({ actions, document, number }) =>
    withItem(document.activities, number, ({ id }) => actions.archiveActivity(id)),
  unarchiveActivity: ({ actions, document, number }) =>
    withItem(document.activities, number, ({ id }) => actions.unarchiveActivity(id)),
  deleteActivity: ({ actions, document, number }) =>
    withItem(document.activities, number, ({ id }) =>
      actions.runWithUndo('', () => actions.deleteActivity(id)),
    ),
  deleteCategory: ({ actions, document, number }) =>
    withItem(document.categories, number, ({ id }) => actions.deleteCategory(id)),
  deleteTag: ({ actions, document, number }) =>
    withItem(document.tags, number, ({ id }) => actions.deleteTag(id)),
  addSetup: ({ actions, number }) => actions.addSetupFromWheel(`Setup ${number}`),
  activateSetup: ({ actions, document, number }) =>
    withItem([{ id: null }, ...document.setups], number, ({ id }) => actions.activateSetup(id)),
  duplicateSetup: ({ actions, document, number }) =>
    withItem(document.setups, number, ({ id }) => actions.duplicateSetup(id)),
  deleteSetup: ({ actions, document, number }) =>
    withItem(document.setups, number, ({ id }) => actions.deleteSetup(id)),
  pull: ({ actions }) => [actions.pullLever(), actions.revealResult()],
  respin: ({ actions }) => [actions.respinWheel(), actions.revealResult()],
  skip: ({ actions }) => actions.skipResult(),
  start: ({ actions }) => actions.startResult(),
  togglePause: ({ actions, document }) =>
    document.focusSession?.pausedAt ? actions.resumeSession() : actions.pauseSession(),
  abandon: ({ actions }) => actions.abandonSession(),
  completeSpin: ({ actions }) => [
    actions.pullLever(),
    actions.startResult(),
    actions.runWithUndo('', actions.completeSession),
  ],
  undo: ({ message }) => message?.action.onPress(),
  logCompletion: ({ actions, document, today, number }) =>
    withItem(document.activities, number, ({ id }) =>
      actions.logCompletion({
        activityId: id,
        localDate: addDays(today, -(number % 5)),
        startMinuteOfDay: 360,
        minutes: 20,
      }),
    ),
  removeCompletion: ({ actions, document, number }) =>
    withItem(document.completions, number, ({ id }) => actions.removeCompletion(id)),
  setRestDays: ({ actions, number }) =>
    actions.updateStreakSettings({ restWeekdays: [1, 2, 5, 6].filter((_, index) => number & (1 << index)) }),
  setDayStart: ({ actions, number }) => actions.updateStreakSettings({ dayStartHour: number % 6 }),
  advanceClock: ({ actions, number }) => [
    jest.setSystemTime(Date.now() + (number % 40) * MILLISECONDS_PER_HOUR),
    actions.refreshClock(),
  ],
  generatePlan: ({ actions, document, now, number }) =>
    actions.generatePlan(
      buildPlan({
        goals: document.activities
          .slice(0, 4)
          .map(({ id }) => ({ activityId: id, targetBlocks: 1 + (number % 9) })),
      }),
      getWeekStart(now.date),
    ),
  savePlan: ({ actions, now }) => actions.savePlan(getWeekStart(now.date)),
  moveBlock: ({ actions, plan, number }) =>
    withItem(plan?.blocks, number, (block) =>
      actions.moveBlock(block, {
        date: addDays(plan.weekStart, number % 7),
        minuteOfDay: 510 + 15 * (number % 11),
      }),
    ),
  removeBlock: ({ actions, plan, number }) => withItem(plan?.blocks, number, actions.removeBlock),
  startBlock: ({ actions, document, now, number }) =>
    withItem(
      document.weekPlans
        .find((plan) => plan.status !== 'draft')
        ?.blocks.filter((block) => block.date === now.date && !block.done),
      number,
      actions.startBlock,
    ),
};

export const arbitraryActionSequence = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(10_000)),
  { minLength: 30, maxLength: 90, size: 'max' },
);

/** Runs the steps on a new store, calling `afterStep` with its state after each. */
export function runActionSequence(sequence, afterStep) {
  const store = createTestStore(buildDocument());
  for (const [name, number] of [['addStarterSet', 0], ...sequence]) {
    const state = store.stateStore.getState();
    STEPS[name]({
      ...state,
      actions: store.actions,
      plan: findVisiblePlan(state.document.weekPlans, getWeekStart(state.now.date)),
      number,
    });
    afterStep?.(store.stateStore.getState(), name);
  }
  return store;
}
