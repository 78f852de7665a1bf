import { createIdGenerator, createSeededRandom } from './seededRandom';
import { createDefaultFields } from '../src/domain/activities/activities';
import { createRange } from '../src/domain/collections';
import { addDays } from '../src/domain/dates/calendarDate';
import { createEmptyDocument } from '../src/domain/schema/document';
import { createIntlTimeZone } from '../src/services/adapters/intlTimeZone';

/** A Monday. */
export const TODAY = '2027-01-11';
export const YESTERDAY = '2027-01-10';
export const NOW = '2027-01-11T07:00:00.000Z';
export const PRO_ENTITLEMENT = { pro: true, productId: 'pro', verifiedAt: NOW };

const generateId = createIdGenerator(1);

export function buildContext({ now = NOW, timeZone = 'UTC', seed = 1, ...overrides } = {}) {
  return {
    timestamp: Date.parse(now),
    timeZone: createIntlTimeZone(timeZone),
    generateId,
    getRandomInteger: createSeededRandom(seed),
    ...overrides,
  };
}

export function buildActivity(overrides = {}) {
  return {
    id: generateId(),
    ...createDefaultFields({ activities: [] }),
    name: 'Read',
    archived: false,
    createdAt: NOW,
    updatedAt: NOW,
    excludedDate: null,
    ...overrides,
  };
}

export function buildCategory(overrides = {}) {
  return { id: generateId(), name: 'Learning', color: '#86BBD8', ...overrides };
}

export function buildTag(overrides = {}) {
  return { id: generateId(), name: 'quick', ...overrides };
}

export function buildSetup(overrides = {}) {
  return {
    id: generateId(),
    name: 'Mornings',
    activityIds: [],
    requiredIds: [],
    dailyLimit: 8,
    favorite: false,
    lastUsedAt: null,
    ...overrides,
  };
}

export function buildSpin(overrides = {}) {
  return {
    id: generateId(),
    setupId: 'default',
    activityId: 'deleted',
    at: NOW,
    outcome: 'pending',
    autoSkipped: false,
    ...overrides,
  };
}

export function buildCompletion({ localDate = TODAY, ...overrides } = {}) {
  const times = {
    startedAt: `${localDate}T06:00:00.000Z`,
    endedAt: `${localDate}T06:15:00.000Z`,
    startHour: 6,
  };
  return {
    id: generateId(),
    activityId: 'deleted',
    spinId: generateId(),
    planBlockId: null,
    ...times,
    minutes: 15,
    localDate,
    ...overrides,
  };
}

/** A streak of `length` days through `lastDate`, with the completions behind it. */
export function buildStreakFields(length, lastDate) {
  return {
    completions: createRange(length).map((index) =>
      buildCompletion({ localDate: addDays(lastDate, index + 1 - length) }),
    ),
    streak: { current: length, best: length, lastQualifyingDate: lastDate },
  };
}

export function buildSession(overrides = {}) {
  return {
    activityId: 'deleted',
    spinId: null,
    planBlockId: null,
    blockMinutes: 15,
    blockCount: 1,
    startedAt: NOW,
    pausedAt: null,
    pausedMilliseconds: 0,
    ...overrides,
  };
}

export function buildBlock(overrides = {}) {
  return {
    id: generateId(),
    activityId: 'deleted',
    date: TODAY,
    start: '09:00',
    minutes: 30,
    calendarEventId: null,
    done: false,
    moved: false,
    completionId: null,
    ...overrides,
  };
}

export function buildPlan(overrides = {}) {
  return {
    id: generateId(),
    weekStart: TODAY,
    goals: [],
    availability: createRange(7).map((weekday) => ({ weekday, start: '09:00', end: '11:00' })),
    rules: { maxBlocksPerDay: 8, maxConsecutive: 2, spread: true },
    blocks: [],
    status: 'saved',
    calendarId: null,
    unplacedGoals: [],
    removedEventIds: [],
    ...overrides,
  };
}

export function buildDocument({ settings = {}, ...overrides } = {}) {
  const document = createEmptyDocument();
  return { ...document, ...overrides, settings: { ...document.settings, onboarded: true, ...settings } };
}

/** A Pro user's saved plan for this week, with a 30-minute "Read" block at 09:00 on each of the first days. */
export function buildPlannedDocument(blockCount, overrides = {}) {
  const activity = buildActivity({ blockMinutes: 30 });
  const blocks = createRange(blockCount).map((offset) =>
    buildBlock({ activityId: activity.id, date: addDays(TODAY, offset) }),
  );
  const plan = buildPlan({ goals: [{ activityId: activity.id, targetBlocks: blockCount }], blocks });
  return buildDocument({
    activities: [activity],
    weekPlans: [plan],
    entitlement: PRO_ENTITLEMENT,
    ...overrides,
  });
}
