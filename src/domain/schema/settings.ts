import { z } from 'zod';
import { MAX_REST_DAYS, RANGES } from '../limits';
import {
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
  weekdaySchema,
} from './primitives';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string().nullable(),
  verifiedAt: instantSchema.nullable(),
});

const wheelFilterSchema = z.object({
  /** The filter applies on this date only. */
  date: dateSchema,
  maxMinutes: z.int().positive().nullable(),
  tagIds: z.array(idSchema),
});

export const settingsSchema = z.object({
  /** `null` selects the built-in wheel, which holds every activity. */
  activeSetupId: idSchema.nullable(),
  requiredFirst: z.boolean(),
  colorMode: z.enum(['category', 'activity']),
  sound: z.boolean(),
  haptics: z.boolean(),
  onboarded: z.boolean(),
  schemaVersion: z.int(),
  /** The daily limit of the built-in wheel. */
  defaultDailyLimit: createIntegerSchema(RANGES.dailyLimit).default(8),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  respinExcludesRejected: z.boolean().default(false),
  wheelFilter: wheelFilterSchema.nullable().default(null),
  dayStartHour: createIntegerSchema(RANGES.dayStartHour).default(0),
  restWeekdays: z.array(weekdaySchema).max(MAX_REST_DAYS).default([]),
  dailyReminder: z.boolean().default(false),
  dailyReminderTime: timeSchema.default('18:00'),
  planReminders: z.boolean().default(false),
  notificationPermissionRequested: z.boolean().default(false),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type WheelFilter = z.infer<typeof wheelFilterSchema>;
export type Settings = z.infer<typeof settingsSchema>;
