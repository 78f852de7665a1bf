import { indexById } from '../collections';
import type { ChangeContext, Moment } from '../context';
import { mergeWindows } from './availability';
import { sortBlocks } from './blocks';
import type { PlannerGoal } from './daySchedule';
import { generateWeekPlan } from './generateWeekPlan';
import { findSavedPlan, findVisiblePlan, storeDraft } from './weekPlans';
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../dates/calendarDate';
import { toLocalDateTime } from '../dates/localTime';
import type { Activity } from '../schema/activity';
import type { AppDocument } from '../schema/document';
import type { Goal, PlanBlock, WeekPlan } from '../schema/plan';
import { createRequiredPredicate } from '../setups/setups';

/** What the user enters in the three steps. */
export type PlanParameters = Pick<WeekPlan, 'goals' | 'availability' | 'rules'>;

const DEFAULT_PARAMETERS: PlanParameters = {
  goals: [],
  availability: [],
  rules: { maxBlocksPerDay: 8, maxConsecutive: 2, spread: true },
};

/** Pairs each goal with its activity, omitting archived and deleted ones. */
export function resolveGoals(
  goals: readonly Goal[],
  activities: readonly Activity[],
): { goal: Goal; activity: Activity }[] {
  const activitiesById = indexById(activities);
  return goals.flatMap((goal) => {
    const activity = activitiesById.get(goal.activityId);
    return activity && !activity.archived ? { goal, activity } : [];
  });
}

/** The values of the plan for `weekStart`, or else of the last plan. */
export function getInitialParameters(
  document: AppDocument,
  weekStart: LocalDate | undefined,
): PlanParameters {
  const weekPlan = weekStart === undefined ? undefined : findVisiblePlan(document.weekPlans, weekStart);
  const { goals, availability, rules } = weekPlan ?? document.weekPlans.at(-1) ?? DEFAULT_PARAMETERS;
  return { goals: resolveGoals(goals, document.activities).map(({ goal }) => goal), availability, rules };
}

export function getPlannableWeekStarts(date: LocalDate): [thisWeek: LocalDate, nextWeek: LocalDate] {
  const weekStart = getWeekStart(date);
  return [weekStart, addDays(weekStart, DAYS_PER_WEEK)];
}

function toPlannerGoals(document: AppDocument, goals: readonly Goal[]): PlannerGoal[] {
  const isRequired = createRequiredPredicate(document);
  return resolveGoals(goals, document.activities).map(({ goal, activity }) => ({
    ...goal,
    blockMinutes: activity.blockMinutes,
    required: isRequired(activity),
    dailyCap: activity.dailyMax > 0 ? activity.dailyMax * activity.blocksPerSession : undefined,
  }));
}

function createDraft(
  document: AppDocument,
  parameters: PlanParameters,
  weekStart: LocalDate,
  context: ChangeContext,
): WeekPlan {
  const { goals, rules } = parameters;
  const availability = mergeWindows(parameters.availability);
  const currentBlocks = findVisiblePlan(document.weekPlans, weekStart)?.blocks;
  const isKept = (block: PlanBlock) =>
    block.done || (block.moved && goals.some((goal) => goal.activityId === block.activityId));
  const keptBlocks = currentBlocks?.filter(isKept) ?? [];

  const { placements, unplacedGoals } = generateWeekPlan(
    {
      weekStart,
      goals: toPlannerGoals(document, goals),
      availability,
      rules,
      keptBlocks,
      earliestStart: toLocalDateTime(context.timestamp, context.timeZone),
      previousPlacements: currentBlocks?.filter((block) => !isKept(block)),
    },
    context.getRandomInteger,
  );
  const newBlocks = placements.map((placement) => ({
    id: context.generateId(),
    ...placement,
    calendarEventId: null,
    done: false,
    moved: false,
    completionId: null,
  }));
  const blocks = sortBlocks([...keptBlocks, ...newBlocks]);
  return {
    id: context.generateId(),
    weekStart,
    goals,
    availability,
    rules,
    blocks,
    status: 'draft',
    calendarId: null,
    unplacedGoals,
    removedEventIds: [],
  };
}

function listCandidateWeekStarts(document: AppDocument, { timestamp, timeZone }: Moment): LocalDate[] {
  const weekStarts = getPlannableWeekStarts(toLocalDateTime(timestamp, timeZone).date);
  const unplannedWeekStarts = weekStarts.filter((weekStart) => !findSavedPlan(document.weekPlans, weekStart));
  return unplannedWeekStarts.length > 0 ? unplannedWeekStarts : weekStarts;
}

/** Without `chosenWeekStart`, takes the week that fits more blocks, passing over one that has a saved plan. */
export function generateDraft(
  document: AppDocument,
  parameters: PlanParameters,
  chosenWeekStart: LocalDate | undefined,
  context: ChangeContext,
): { document: AppDocument; weekStart: LocalDate } {
  const weekStarts =
    chosenWeekStart === undefined ? listCandidateWeekStarts(document, context) : [chosenWeekStart];
  const draft = weekStarts
    .map((weekStart) => createDraft(document, parameters, weekStart, context))
    .reduce((bestDraft, otherDraft) =>
      otherDraft.blocks.length > bestDraft.blocks.length ? otherDraft : bestDraft,
    );
  return {
    document: { ...document, weekPlans: storeDraft(document.weekPlans, draft) },
    weekStart: draft.weekStart,
  };
}
