import { z } from 'zod';
import { RANGES } from '../limits';
import {
  blockMinutesSchema,
  countSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  timeSchema,
  weekdaySchema,
} from './primitives';

const goalSchema = z.object({ activityId: idSchema, targetBlocks: createIntegerSchema(RANGES.targetBlocks) });

const availabilityWindowSchema = z.object({ weekday: weekdaySchema, start: timeSchema, end: timeSchema });

const planRulesSchema = z.object({
  maxBlocksPerDay: createIntegerSchema(RANGES.maxBlocksPerDay),
  maxConsecutive: createIntegerSchema(RANGES.maxConsecutive),
  spread: z.boolean(),
});

const planBlockSchema = z.object({
  id: idSchema,
  activityId: idSchema,
  date: dateSchema,
  start: timeSchema,
  minutes: blockMinutesSchema,
  calendarEventId: z.string().nullable(),
  done: z.boolean(),
  /** The user moved the block, so Regenerate keeps it. */
  moved: z.boolean().default(false),
  /** The completion that marked the block done. */
  completionId: idSchema.nullable().default(null),
});

const unplacedGoalSchema = z.object({
  activityId: idSchema,
  blockCount: countSchema,
  reason: z.enum(['no-free-time', 'max-blocks-per-day', 'max-consecutive', 'daily-max']),
});

export const weekPlanSchema = z.object({
  id: idSchema,
  weekStart: dateSchema,
  goals: z.array(goalSchema),
  availability: z.array(availabilityWindowSchema),
  rules: planRulesSchema,
  blocks: z.array(planBlockSchema),
  status: z.enum(['draft', 'saved', 'exported']),
  calendarId: z.string().nullable(),
  unplacedGoals: z.array(unplacedGoalSchema).default([]),
  /** Calendar events of removed blocks, which the next export deletes. */
  removedEventIds: z.array(z.string()).default([]),
});

export type Goal = z.infer<typeof goalSchema>;
export type AvailabilityWindow = z.infer<typeof availabilityWindowSchema>;
export type PlanRules = z.infer<typeof planRulesSchema>;
export type PlanBlock = z.infer<typeof planBlockSchema>;
export type UnplacedGoal = z.infer<typeof unplacedGoalSchema>;
export type UnplacedReason = UnplacedGoal['reason'];
export type WeekPlan = z.infer<typeof weekPlanSchema>;
