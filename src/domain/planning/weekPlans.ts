import { indexById } from '../collections';
import type { LocalDate } from '../dates/calendarDate';
import type { PlanBlock, WeekPlan } from '../schema/plan';

export function findSavedPlan(plans: readonly WeekPlan[], weekStart: LocalDate): WeekPlan | undefined {
  return plans.findLast((plan) => plan.weekStart === weekStart && plan.status !== 'draft');
}

export function findDraftPlan(plans: readonly WeekPlan[], weekStart: LocalDate): WeekPlan | undefined {
  return plans.findLast((plan) => plan.weekStart === weekStart && plan.status === 'draft');
}

/** The plan that the week grid shows and edits. */
export function findVisiblePlan(plans: readonly WeekPlan[], weekStart: LocalDate): WeekPlan | undefined {
  return findDraftPlan(plans, weekStart) ?? findSavedPlan(plans, weekStart);
}

export function hasChangedSinceExport(plan: WeekPlan): boolean {
  return plan.status === 'saved' && plan.calendarId !== null;
}

export function discardDraft(plans: readonly WeekPlan[], weekStart: LocalDate): WeekPlan[] {
  return plans.filter((plan) => plan.weekStart !== weekStart || plan.status !== 'draft');
}

/** Appends `draft`, so that the last plan is always the one changed last. */
export function storeDraft(plans: readonly WeekPlan[], draft: WeekPlan): WeekPlan[] {
  return [...discardDraft(plans, draft.weekStart), draft];
}

function listEventIds(blocks: readonly PlanBlock[]): string[] {
  return blocks.flatMap((block) => block.calendarEventId ?? []);
}

/** Replaces the week's saved plan with its draft. Calendar ids always come from the saved plan. */
export function saveDraft(plans: WeekPlan[], weekStart: LocalDate): WeekPlan[] {
  const draft = findDraftPlan(plans, weekStart);
  if (!draft) return plans;

  const previousPlan = findSavedPlan(plans, weekStart);
  const previousBlocks = previousPlan?.blocks ?? [];
  const previousBlocksById = indexById(previousBlocks);
  const draftBlocksById = indexById(draft.blocks);
  const savedPlan: WeekPlan = {
    ...draft,
    status: 'saved',
    calendarId: previousPlan?.calendarId ?? null,
    blocks: draft.blocks.map((block) => ({
      ...block,
      calendarEventId: previousBlocksById.get(block.id)?.calendarEventId ?? null,
    })),
    removedEventIds: [
      ...(previousPlan?.removedEventIds ?? []),
      ...listEventIds(previousBlocks.filter((block) => !draftBlocksById.has(block.id))),
    ],
  };
  return [...plans.filter((plan) => plan.weekStart !== weekStart), savedPlan];
}

/** Marks the exported plans that have a block of the activity as changed since their export. */
export function markPlansChanged(plans: readonly WeekPlan[], activityId: string): WeekPlan[] {
  return plans.map((plan) =>
    plan.status === 'exported' && plan.blocks.some((block) => block.activityId === activityId)
      ? { ...plan, status: 'saved' }
      : plan,
  );
}

export function removeActivityFromPlans(plans: readonly WeekPlan[], activityId: string): WeekPlan[] {
  const isRetained = (item: { activityId: string }) => item.activityId !== activityId;
  return markPlansChanged(plans, activityId).map((plan) => ({
    ...plan,
    goals: plan.goals.filter(isRetained),
    unplacedGoals: plan.unplacedGoals.filter(isRetained),
    blocks: plan.blocks.filter(isRetained),
    removedEventIds: [
      ...plan.removedEventIds,
      ...listEventIds(plan.blocks.filter((block) => !isRetained(block))),
    ],
  }));
}

/** Calendar ids are valid on one device only. */
export function clearCalendarIds(plan: WeekPlan): WeekPlan {
  return {
    ...plan,
    status: plan.status === 'exported' ? 'saved' : plan.status,
    calendarId: null,
    removedEventIds: [],
    blocks: plan.blocks.map((block) => ({ ...block, calendarEventId: null })),
  };
}
