import { z } from 'zod';
import { MAX_TAGS_PER_ACTIVITY, RANGES } from '../limits';
import {
  blockMinutesSchema,
  colorSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';

export const activitySchema = z.object({
  id: idSchema,
  name: nameSchema,
  icon: z.string(),
  color: colorSchema,
  categoryId: idSchema.nullable(),
  tagIds: z.array(idSchema).max(MAX_TAGS_PER_ACTIVITY),
  blockMinutes: blockMinutesSchema,
  blocksPerSession: createIntegerSchema(RANGES.blocksPerSession),
  required: z.boolean(),
  onWheel: z.boolean(),
  weight: createIntegerSchema(RANGES.weight),
  /** 0 means no cap. */
  dailyMax: createIntegerSchema(RANGES.dailyMax),
  archived: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The activity archives itself when it is done. */
  oneTime: z.boolean().default(false),
  /** The date on which "Not today" keeps the activity off the wheel. */
  excludedDate: dateSchema.nullable().default(null),
});

/** The fields that the user edits. */
export const editableFieldsSchema = activitySchema.omit({
  id: true,
  archived: true,
  createdAt: true,
  updatedAt: true,
  excludedDate: true,
});

export const categorySchema = z.object({ id: idSchema, name: nameSchema, color: colorSchema });

export const tagSchema = z.object({ id: idSchema, name: nameSchema });

export const setupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  activityIds: z.array(idSchema),
  requiredIds: z.array(idSchema),
  dailyLimit: createIntegerSchema(RANGES.dailyLimit),
  favorite: z.boolean(),
  lastUsedAt: instantSchema.nullable(),
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityFields = z.infer<typeof editableFieldsSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Tag = z.infer<typeof tagSchema>;
export type Setup = z.infer<typeof setupSchema>;
