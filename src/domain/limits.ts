export type IntegerRange = { min: number; max: number };

export const MAX_NAME_LENGTH = 60;
export const MAX_TAGS_PER_ACTIVITY = 10;
export const MAX_RESPINS = 3;
export const MAX_PASTED_LINES = 500;
/** With seven rest days no streak could ever lapse. */
export const MAX_REST_DAYS = 6;

export const RANGES = {
  blocksPerSession: { min: 1, max: 8 },
  weight: { min: 1, max: 5 },
  dailyMax: { min: 0, max: 20 },
  dailyLimit: { min: 1, max: 20 },
  dayStartHour: { min: 0, max: 5 },
  completionMinutes: { min: 1, max: 240 },
  targetBlocks: { min: 1, max: 99 },
  maxBlocksPerDay: { min: 1, max: 96 },
  maxConsecutive: { min: 1, max: 16 },
} satisfies Record<string, IntegerRange>;

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
