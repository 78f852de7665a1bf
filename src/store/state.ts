import type { LocalDate } from '../domain/dates/calendarDate';
import type { LocalDateTime } from '../domain/dates/localTime';
import type { AppDocument } from '../domain/schema/document';
import type { Completion } from '../domain/schema/history';
import type { NotificationPermission } from '../services/ports/notifications';

/** A message with an `action` is valid for the current document only; the next change dismisses it. */
export type Message = { text: string; action?: { label: string; onPress: () => void } };

export type Celebration = { completion: Completion; hasStreakGrown: boolean };

export type ClockState = {
  /** Changes at the day start that the user chose. */
  today: LocalDate;
  /** The wall clock, to the minute. */
  now: LocalDateTime;
  utcOffsetMinutes: number;
  is24HourClock: boolean;
};

/** Only `document` is stored. */
export type AppState = ClockState & {
  document: AppDocument;
  isSaveFailing: boolean;
  message: Message | null;
  celebration: Celebration | null;
  /** The pending spin is stored but not revealed yet. */
  isSpinning: boolean;
  /** Where in the picked segment the pointer stops, from 0 to 1. */
  stopFraction: number;
  /** `null` until the first check. */
  notificationPermission: NotificationPermission | null;
};
