import {
  buildActivity,
  buildBlock,
  buildCategory,
  buildCompletion,
  buildContext,
  buildDocument,
  buildPlan,
  buildSession,
  buildSetup,
  buildSpin,
} from '../../../test/factories';
import { PALETTE } from '../palette';
import { addActivity, archiveActivity, createDefaultFields, deleteActivity } from './activities';
import { createActivityForm, createActivityFormSchema } from './activityForm';
import { createSearchIndex, searchActivities } from './activitySearch';
import { addStarterSet, STARTER_SETS } from '../setups/starterSets';

describe('deleteActivity', () => {
  const activity = buildActivity();
  const activityId = activity.id;
  const deleteFrom = (fields) =>
    deleteActivity(buildDocument({ activities: [activity], ...fields }), activityId);

  test('removes it from setups', () => {
    expect(
      deleteFrom({ setups: [buildSetup({ activityIds: [activityId], requiredIds: [activityId] })] }).setups,
    ).toMatchObject([{ activityIds: [], requiredIds: [] }]);
  });

  test('removes it from plans and keeps its event ids for the next export', () => {
    const plan = buildPlan({
      status: 'exported',
      goals: [{ activityId, targetBlocks: 1 }],
      blocks: [buildBlock({ activityId, calendarEventId: '7' })],
    });

    expect(deleteFrom({ weekPlans: [plan] }).weekPlans).toMatchObject([
      { status: 'saved', goals: [], blocks: [], removedEventIds: ['7'] },
    ]);
  });

  test('keeps its completions', () => {
    expect(deleteFrom({ completions: [buildCompletion({ activityId })] }).completions).toHaveLength(1);
  });

  test('ends its pending result', () => {
    expect(deleteFrom({ spins: [buildSpin({ activityId })] }).spins).toMatchObject([
      { outcome: 'skipped', autoSkipped: true },
    ]);
  });

  test('ends its running timer', () => {
    const spin = buildSpin({ activityId, outcome: 'started' });

    expect(
      deleteFrom({ spins: [spin], focusSession: buildSession({ activityId, spinId: spin.id }) }),
    ).toMatchObject({ focusSession: null, spins: [{ outcome: 'abandoned' }] });
  });
});

test('archiving an activity lets its timer run on', () => {
  const activity = buildActivity();
  const focusSession = buildSession({ activityId: activity.id });

  expect(
    archiveActivity(buildDocument({ activities: [activity], focusSession }), activity.id, buildContext())
      .focusSession,
  ).toBe(focusSession);
});

test('a new activity joins the active setup', () => {
  const setup = buildSetup();
  const document = buildDocument({ setups: [setup], settings: { activeSetupId: setup.id } });

  const { activities, setups } = addActivity(
    document,
    { ...createDefaultFields(document), name: 'Read' },
    buildContext(),
  );

  expect(setups[0].activityIds).toEqual([activities[0].id]);
});

test('a new activity takes the least used color', () => {
  const activities = [0, 1, 3].map((index) => buildActivity({ color: PALETTE[index].color }));

  expect(createDefaultFields({ activities }).color).toBe(PALETTE[2].color);
});

describe('the name rule', () => {
  const category = buildCategory({ name: 'Food' });
  const twins = [buildActivity({ name: 'Walk' }), buildActivity({ name: 'Walk' })];
  const document = buildDocument({
    categories: [category],
    activities: [buildActivity({ name: 'Café', categoryId: category.id }), ...twins],
  });

  test.each([
    [
      'refuses a duplicate in another case and Unicode form',
      { name: ' CAFE\u0301 ', categoryName: 'food' },
      undefined,
      false,
    ],
    ['accepts the same name in another category', { name: 'Café', categoryName: 'Drinks' }, undefined, true],
    ['accepts 60 emoji', { name: '🎸'.repeat(60) }, undefined, true],
    ['refuses 61 characters', { name: 'a'.repeat(61) }, undefined, false],
    ['refuses spaces alone', { name: '   ' }, undefined, false],
    ['accepts an edit of one of two equal uncategorized names', { weight: 5 }, twins[0], true],
  ])('%s', (_name, fields, editedActivity, isValid) => {
    const form = { ...createActivityForm(document, editedActivity), ...fields };

    expect(createActivityFormSchema(document, editedActivity).safeParse(form).success).toBe(isValid);
  });
});

test('search ignores case and accents', () => {
  const index = createSearchIndex(
    [buildActivity({ name: 'Résumé' }), buildActivity({ name: 'Run' })],
    [],
    [],
  );

  expect(searchActivities(index, 'RESU')).toMatchObject([{ activity: { name: 'Résumé' } }]);
});

describe('addStarterSet', () => {
  const workout = STARTER_SETS.find(({ name }) => name === 'Workout');

  test('reuses an activity with the same name', () => {
    const activity = buildActivity({ name: 'run' });

    const { activities, setups } = addStarterSet(
      buildDocument({ activities: [activity] }),
      workout,
      buildContext(),
    );

    expect(activities).toHaveLength(workout.activities.length);
    expect(setups[0].activityIds).toContain(activity.id);
  });

  test('adds nothing the second time', () => {
    const document = addStarterSet(buildDocument(), workout, buildContext());

    expect(addStarterSet(document, workout, buildContext())).toEqual(document);
  });

  test('leaves the previously active setup unchanged', () => {
    const setup = buildSetup();

    expect(
      addStarterSet(
        buildDocument({ setups: [setup], settings: { activeSetupId: setup.id } }),
        workout,
        buildContext(),
      ).setups[0],
    ).toEqual(setup);
  });
});
