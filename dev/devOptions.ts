import { z } from 'zod';
import { BILLING_STATES } from './billing.fake';

/** The query parameters of the preview, and the development menu of a phone. */
export const devOptionsSchema = z.object({
  scenario: z.string().optional(),
  billing: z.enum(BILLING_STATES).optional(),
  calendar: z.enum(['denied', 'refuses']).optional(),
  notifications: z.enum(['denied', 'inexact']).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Holds the sandbox purchase and the fake calendar across reloads. */
export type DevStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
};
