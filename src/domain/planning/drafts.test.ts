import { mergeWindows } from './availability';
import { moveBlock, removeBlock } from './blockEdits';
import { generateDraft, getInitialParameters } from './drafts';
import { findNextBlock, markBlocksDone } from './progress';
import { findDraftPlan, findSavedPlan, saveDraft } from './weekPlans';
import {
  buildActivity,
  buildBlock,
  buildCompletion,
  buildContext,
  buildDocument,
  buildPlan,
  buildPlannedDocument,
  TODAY,
} from '../../../test/factories';

const NEXT_MONDAY = '2027-01-18';

describe('generateDraft', () => {
  const activity = buildActivity();
  const parameters = buildPlan({
    goals: [{ activityId: activity.id, targetBlocks: 2 }],
    availability: [{ weekday: 0, start: '09:00', end: '10:00' }],
  });

  test.each([
    ['this week on a tie', '2027-01-11T07:00:00Z', [], TODAY],
    ['next week when it fits more', '2027-01-12T07:00:00Z', [], NEXT_MONDAY],
    ['next week when this one has a saved plan', '2027-01-11T07:00:00Z', [buildPlan()], NEXT_MONDAY],
  ])('chooses %s', (_name, now, weekPlans, expectedWeekStart) => {
    const { weekStart } = generateDraft(
      buildDocument({ activities: [activity], weekPlans }),
      parameters,
      undefined,
      buildContext({ now }),
    );

    expect(weekStart).toBe(expectedWeekStart);
  });

  test('caps a day at dailyMax times blocksPerSession', () => {
    const document = buildDocument({ activities: [{ ...activity, dailyMax: 1, blocksPerSession: 1 }] });

    const { weekPlans } = generateDraft(document, parameters, TODAY, buildContext()).document;

    expect(weekPlans[0].unplacedGoals).toMatchObject([{ blockCount: 1, reason: 'daily-max' }]);
  });

  test('keeps done and moved blocks', () => {
    const keptBlocks = [
      buildBlock({ activityId: activity.id, done: true }),
      buildBlock({ activityId: activity.id, start: '20:00', moved: true }),
    ];
    const document = buildDocument({
      activities: [activity],
      weekPlans: [buildPlan({ blocks: keptBlocks })],
    });

    const { weekPlans } = generateDraft(document, parameters, TODAY, buildContext()).document;

    expect(findDraftPlan(weekPlans, TODAY).blocks).toEqual(keptBlocks);
  });
});

test('the steps start from the last plan, without archived activities', () => {
  const [active, archived] = [buildActivity(), buildActivity({ archived: true })];
  const goals = [active, archived].map(({ id }) => ({ activityId: id, targetBlocks: 3 }));

  const parameters = getInitialParameters(
    buildDocument({ activities: [active, archived], weekPlans: [buildPlan({ goals })] }),
    NEXT_MONDAY,
  );

  expect(parameters.goals).toEqual([goals[0]]);
});

test('windows that overlap or touch merge', () => {
  const windows = [
    ['10:00', '11:00'],
    ['09:00', '10:00'],
    ['10:30', '12:00'],
  ].map(([start, end]) => ({ weekday: 0, start, end }));

  expect(mergeWindows(windows)).toEqual([{ weekday: 0, start: '09:00', end: '12:00' }]);
});

describe('editing', () => {
  const document = buildPlannedDocument(2);
  const [mondayBlock, tuesdayBlock] = document.weekPlans[0].blocks;

  test('leaves the saved plan unchanged', () => {
    const { weekPlans } = removeBlock(document, mondayBlock, buildContext());

    expect(findSavedPlan(weekPlans, TODAY)).toBe(document.weekPlans[0]);
  });

  test('saving replaces the saved plan with the draft', () => {
    const { weekPlans } = removeBlock(document, mondayBlock, buildContext());

    expect(saveDraft(weekPlans, TODAY)).toMatchObject([{ status: 'saved', blocks: [tuesdayBlock] }]);
  });

  test.each([
    ['onto another block', { date: TODAY, minuteOfDay: 555 }],
    ['into the past', { date: TODAY, minuteOfDay: 360 }],
    ['across midnight', { date: TODAY, minuteOfDay: 1425 }],
  ])('refuses a move %s', (_name, destination) => {
    expect(moveBlock(document, tuesdayBlock, destination, buildContext())).toBe(document);
  });

  test('allows a move outside the windows', () => {
    const { weekPlans } = moveBlock(
      document,
      tuesdayBlock,
      { date: TODAY, minuteOfDay: 1200 },
      buildContext(),
    );

    expect(findDraftPlan(weekPlans, TODAY).blocks[1]).toMatchObject({
      date: TODAY,
      start: '20:00',
      moved: true,
    });
  });
});

describe('progress', () => {
  const activity = buildActivity();
  const blocks = ['09:00', '10:00', '11:00'].map((start) => buildBlock({ activityId: activity.id, start }));

  test('a wheel completion marks the earliest open blocks, one per block worked', () => {
    const [plan] = markBlocksDone(
      [buildPlan({ blocks })],
      buildCompletion({ activityId: activity.id, minutes: 60 }),
    );

    expect(plan.blocks.map((block) => block.done)).toEqual([true, true, false]);
  });

  test('a done block replaces the draft block that overlaps it', () => {
    const draft = buildPlan({ status: 'draft', blocks: [buildBlock({ start: '09:15' })] });

    const plans = markBlocksDone(
      [buildPlan({ blocks }), draft],
      buildCompletion({ activityId: activity.id }),
    );

    expect(plans[1].blocks).toMatchObject([{ id: blocks[0].id, done: true }]);
  });

  test.each([
    ['the first that has not ended', 600, '10:00'],
    ['the first missed one once all have ended', 1200, '09:00'],
  ])('the next block is %s', (_name, minuteOfDay, expectedStart) => {
    const block = findNextBlock({ activities: [activity], weekPlans: [buildPlan({ blocks })] }, TODAY, {
      date: TODAY,
      minuteOfDay,
    });

    expect(block.start).toBe(expectedStart);
  });
});
