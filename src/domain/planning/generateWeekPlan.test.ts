import fc from 'fast-check';
import { runFirstPass } from './firstPass';
import { generateWeekPlan } from './generateWeekPlan';
import { countUnplacedBlocks, createBaseSchedule } from './weekSchedule';
import plannerCases from '../../../test/fixtures/planner-cases.json';
import { listBrokenRules } from '../../../test/planRules';
import { getPropertyOptions } from '../../../test/propertyOptions';
import { createSeededRandom } from '../../../test/seededRandom';
import { createRange, groupBy } from '../collections';
import { WEEKDAYS } from '../dates/calendarDate';
import { toTimeOfDay } from '../dates/timeOfDay';

const MONDAY = '2027-01-11';
const RULES = { maxBlocksPerDay: 8, maxConsecutive: 2, spread: true };
const OPEN_WEEK = WEEKDAYS.map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));

function buildGoal(activityId, targetBlocks, overrides = {}) {
  return { activityId, targetBlocks, blockMinutes: 30, required: false, ...overrides };
}

function generatePlan({ rules, ...input }, seed = 1) {
  return generateWeekPlan(
    { weekStart: MONDAY, availability: OPEN_WEEK, ...input, rules: { ...RULES, ...rules } },
    createSeededRandom(seed),
  );
}

/** Fills random windows with random valid blocks, and asks for exactly those, so that a full solution exists. */
function createSolvableInput(seed) {
  const getInteger = createSeededRandom(seed);
  const rules = {
    maxBlocksPerDay: 3 + getInteger(6),
    maxConsecutive: 1 + getInteger(3),
    spread: getInteger(4) > 0,
  };
  const goals = createRange(2 + getInteger(5)).map((index) =>
    buildGoal(`goal-${index}`, 0, { blockMinutes: 15 * (1 + getInteger(2)), required: getInteger(4) === 0 }),
  );
  const availability = [];
  for (const weekday of WEEKDAYS) {
    let blockCount = 0;
    for (const startMinute of [420, 720, 1080].filter(() => getInteger(3) > 0)) {
      const endMinute = startMinute + 15 * (2 + getInteger(8));
      availability.push({ weekday, start: toTimeOfDay(startMinute), end: toTimeOfDay(endMinute) });
      let run = [];
      for (let minute = startMinute; minute < endMinute && blockCount < rules.maxBlocksPerDay;) {
        const goal = goals[getInteger(goals.length)];
        run = run[0] === goal ? [...run, goal] : [goal];
        const isPlaced = minute + goal.blockMinutes <= endMinute && run.length <= rules.maxConsecutive;
        if (isPlaced) [goal.targetBlocks, blockCount] = [goal.targetBlocks + 1, blockCount + 1];
        else run = [];
        minute += isPlaced ? goal.blockMinutes : 15;
      }
    }
  }
  return { weekStart: MONDAY, goals: goals.filter((goal) => goal.targetBlocks > 0), availability, rules };
}

const arbitraryInput = fc.record({
  weekStart: fc.constant(MONDAY),
  goals: fc
    .array(
      fc.record({
        targetBlocks: fc.integer({ min: 1, max: 15 }),
        blockMinutes: fc.constantFrom(15, 30),
        required: fc.boolean(),
        dailyCap: fc.option(fc.integer({ min: 1, max: 3 }), { nil: undefined }),
      }),
      { maxLength: 6 },
    )
    .map((goals) => goals.map((goal, index) => ({ ...goal, activityId: `goal-${index}` }))),
  availability: fc.array(
    fc.tuple(fc.nat(6), fc.nat(95), fc.integer({ min: 1, max: 12 })).map(([weekday, slot, length]) => ({
      weekday,
      start: toTimeOfDay(slot * 15),
      end: toTimeOfDay(Math.min(96, slot + length) * 15),
    })),
    { maxLength: 12 },
  ),
  rules: fc.record({
    maxBlocksPerDay: fc.integer({ min: 1, max: 10 }),
    maxConsecutive: fc.integer({ min: 1, max: 3 }),
    spread: fc.boolean(),
  }),
});

describe('completeness', () => {
  test('places every block in at least 199 of the 200 reference cases', () => {
    const failedCases = plannerCases.filter(
      (input, index) => generatePlan(input, index).unplacedGoals.length > 0,
    );

    expect(failedCases.length).toBeLessThanOrEqual(1);
  });

  test('places every block in at least 99.5% of 2,000 generated solvable inputs', () => {
    const failedSeeds = createRange(2000).filter(
      (seed) => generatePlan(createSolvableInput(seed), seed).unplacedGoals.length > 0,
    );

    expect(failedSeeds.length).toBeLessThanOrEqual(10);
  });

  test('P1: fits two 15-minute blocks and a 30-minute one into two half hours', () => {
    const availability = [0, 1].map((weekday) => ({ weekday, start: '09:00', end: '09:30' }));

    const { placements } = generatePlan({
      goals: [buildGoal('A', 2, { blockMinutes: 15 }), buildGoal('B', 1)],
      availability,
    });

    expect(placements).toHaveLength(3);
  });
});

describe('rules', () => {
  test('breaks no rule in the reference cases', () => {
    expect(plannerCases.flatMap((input) => listBrokenRules(generatePlan(input).placements, input))).toEqual(
      [],
    );
  });

  test('breaks no rule for any input, at the first generation or a regeneration', () => {
    fc.assert(
      fc.property(arbitraryInput, (input) => {
        const { placements } = generatePlan(input);
        const regenerated = generatePlan({ ...input, previousPlacements: placements });

        expect(
          [placements, regenerated.placements].flatMap((blocks) => listBrokenRules(blocks, input)),
        ).toEqual([]);
      }),
      getPropertyOptions(200),
    );
  });

  test('never gives a required goal fewer blocks than the first pass did', () => {
    fc.assert(
      fc.property(arbitraryInput, (input) => {
        const firstPass = runFirstPass(createBaseSchedule(input), input.goals, input.rules, WEEKDAYS);

        for (const { activityId, blockCount } of generatePlan(input).unplacedGoals) {
          const goal = input.goals.find((candidate) => candidate.activityId === activityId);
          expect(blockCount).toBeLessThanOrEqual(
            goal.required ? countUnplacedBlocks(firstPass, goal) : goal.targetBlocks,
          );
        }
      }),
      getPropertyOptions(200),
    );
  });

  test('places nothing before earliestStart', () => {
    const { placements } = generatePlan({
      goals: [buildGoal('A', 5)],
      earliestStart: { date: '2027-01-13', minuteOfDay: 601 },
    });

    expect(placements[0]).toMatchObject({ date: '2027-01-13', start: '10:15' });
  });

  test('counts kept blocks toward the target and plans around them', () => {
    const keptBlocks = [{ activityId: 'A', date: MONDAY, start: '09:00', minutes: 30 }];

    const { placements } = generatePlan({
      goals: [buildGoal('A', 2)],
      availability: OPEN_WEEK.slice(0, 1),
      keptBlocks,
    });

    expect(placements).toEqual([{ activityId: 'A', date: MONDAY, start: '09:30', minutes: 30 }]);
  });
});

describe('spread', () => {
  const goals = [buildGoal('A', 7), buildGoal('B', 5), buildGoal('C', 3), buildGoal('D', 3)];

  test('puts the blocks of each goal on different days', () => {
    const { placements } = generatePlan({ goals });

    expect(new Set(placements.map(({ activityId, date }) => `${activityId} ${date}`)).size).toBe(18);
  });

  test('keeps the totals of the days within one block of each other', () => {
    const { placements } = generatePlan({ goals });

    const totals = Array.from(groupBy(placements, ({ date }) => date).values(), (day) => day.length);
    expect(totals.sort()).toEqual([2, 2, 2, 3, 3, 3, 3]);
  });

  test('fills the first day first when it is off', () => {
    const { placements } = generatePlan({ goals: [buildGoal('A', 4)], rules: { spread: false } });

    expect(placements.map(({ date }) => date)).toEqual(Array(4).fill(MONDAY));
  });
});

describe('regeneration', () => {
  test.each(createRange(10))('finds the only other arrangement, with seed %i', (seed) => {
    const input = {
      goals: [buildGoal('A', 1)],
      availability: [{ weekday: 0, start: '09:00', end: '09:45' }],
    };

    const { placements } = generatePlan(
      { ...input, previousPlacements: generatePlan(input).placements },
      seed,
    );

    expect(placements).toMatchObject([{ start: '09:15' }]);
  });

  test('keeps the arrangement when there is no other', () => {
    const input = {
      goals: [buildGoal('A', 1)],
      availability: [{ weekday: 0, start: '09:00', end: '09:30' }],
    };
    const previousPlacements = generatePlan(input).placements;

    expect(generatePlan({ ...input, previousPlacements }).placements).toEqual(previousPlacements);
  });
});

test.each([
  ['no-free-time', { goals: [buildGoal('A', 4)], rules: { maxConsecutive: 9 } }],
  ['max-blocks-per-day', { goals: [buildGoal('A', 2)], rules: { maxBlocksPerDay: 1 } }],
  ['max-consecutive', { goals: [buildGoal('A', 3)], rules: { maxConsecutive: 2 } }],
  ['daily-max', { goals: [buildGoal('A', 2, { dailyCap: 1 })] }],
])('reports the reason %s for a block that does not fit 90 free minutes', (reason, input) => {
  const { unplacedGoals } = generatePlan({
    ...input,
    availability: [{ weekday: 0, start: '09:00', end: '10:30' }],
  });

  expect(unplacedGoals).toEqual([{ activityId: 'A', blockCount: 1, reason }]);
});
