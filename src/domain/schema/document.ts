import { z } from 'zod';
import { activitySchema, categorySchema, setupSchema, tagSchema } from './activity';
import { completionSchema, focusSessionSchema, spinSchema, streakSchema } from './history';
import { weekPlanSchema } from './plan';
import { type Entitlement, entitlementSchema, settingsSchema } from './settings';

export const SCHEMA_VERSION = 1;

export const documentSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  activities: z.array(activitySchema),
  categories: z.array(categorySchema),
  tags: z.array(tagSchema),
  setups: z.array(setupSchema),
  /** In creation order. Only the last spin can be pending or started. */
  spins: z.array(spinSchema),
  /** Sorted by `localDate`, so that a date range is a binary search. */
  completions: z.array(completionSchema),
  weekPlans: z.array(weekPlanSchema),
  streak: streakSchema,
  entitlement: entitlementSchema,
  settings: settingsSchema,
  focusSession: focusSessionSchema.nullable(),
});

export type AppDocument = z.infer<typeof documentSchema>;

export const FREE_ENTITLEMENT: Entitlement = { pro: false, productId: null, verifiedAt: null };

export function createEmptyDocument(): AppDocument {
  return {
    schemaVersion: SCHEMA_VERSION,
    activities: [],
    categories: [],
    tags: [],
    setups: [],
    spins: [],
    completions: [],
    weekPlans: [],
    streak: { current: 0, best: 0, lastQualifyingDate: null },
    entitlement: FREE_ENTITLEMENT,
    settings: settingsSchema.parse({
      activeSetupId: null,
      requiredFirst: true,
      colorMode: 'activity',
      sound: true,
      haptics: true,
      onboarded: false,
      schemaVersion: SCHEMA_VERSION,
    }),
    focusSession: null,
  };
}
