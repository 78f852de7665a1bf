import { z } from 'zod';
import { RANGES } from '../limits';
import {
  blockMinutesSchema,
  countSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './primitives';

export const spinSchema = z.object({
  id: idSchema,
  setupId: idSchema,
  activityId: idSchema,
  at: instantSchema,
  outcome: z.enum(['pending', 'started', 'done', 'skipped', 'respun', 'abandoned']),
  /** The app skipped the spin, because the day ended or the activity was archived or deleted. */
  autoSkipped: z.boolean().default(false),
});

export const completionSchema = z.object({
  id: idSchema,
  activityId: idSchema,
  spinId: idSchema.nullable(),
  planBlockId: idSchema.nullable(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  minutes: createIntegerSchema(RANGES.completionMinutes),
  localDate: dateSchema,
  /** The wall-clock hour of `startedAt` in the time zone where it happened. */
  startHour: z.int().min(0).max(23).nullable().default(null),
});

export const streakSchema = z.object({
  current: countSchema,
  best: countSchema,
  lastQualifyingDate: dateSchema.nullable(),
});

export const focusSessionSchema = z.object({
  activityId: idSchema,
  spinId: idSchema.nullable(),
  planBlockId: idSchema.nullable(),
  blockMinutes: blockMinutesSchema,
  blockCount: createIntegerSchema(RANGES.blocksPerSession),
  startedAt: instantSchema,
  pausedAt: instantSchema.nullable(),
  /** The total length of the pauses that have ended. */
  pausedMilliseconds: countSchema,
});

export type Spin = z.infer<typeof spinSchema>;
export type Completion = z.infer<typeof completionSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type FocusSession = z.infer<typeof focusSessionSchema>;
