import { z } from 'zod';
import type { IntegerRange } from '../limits';

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1);
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const timeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
export const weekdaySchema = z.int().min(0).max(6);
export const countSchema = z.int().min(0);
export const blockMinutesSchema = z.literal([15, 30]);

export type BlockMinutes = z.infer<typeof blockMinutesSchema>;

export function createIntegerSchema({ min, max }: IntegerRange): z.ZodInt {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
