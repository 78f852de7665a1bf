import { createRange, findById, indexById } from './collections';
import type { Moment } from './context';
import { addDays, getWeekStart } from './dates/calendarDate';
import { getWallClockTime, toTimestamp } from './dates/localTime';
import { toMinuteOfDay } from './dates/timeOfDay';
import { getEndTimestamp } from './focus/countdown';
import { getCompletionsOnDate } from './history/completionIndex';
import { getBlockStart } from './planning/blocks';
import type { AppDocument } from './schema/document';
import { getToday } from './settings';

export type LocalNotification = {
  id: string;
  channel: 'timer' | 'reminders';
  timestamp: number;
  title: string;
  body: string;
};

export const TIMER_NOTIFICATION_ID = 'focus-timer';

/** iOS keeps 64 pending notifications; one is reserved for the timer. */
const MAX_PENDING_REMINDERS = 63;
/** Each day has its own notification, so that a completion can cancel that day's alone. */
const DAILY_REMINDER_DAY_COUNT = 28;
/** iOS rejects a trigger that rounds to zero seconds. */
const MIN_LEAD_MILLISECONDS = 2000;

function getTimerNotifications({ focusSession, activities }: AppDocument): LocalNotification[] {
  const timestamp = focusSession && getEndTimestamp(focusSession);
  const activity = findById(activities, focusSession?.activityId);
  if (timestamp === null || !activity) return [];
  return [
    {
      id: TIMER_NOTIFICATION_ID,
      channel: 'timer',
      timestamp,
      title: 'Time’s up!',
      body: `${activity.name} is finished. Come and mark it done.`,
    },
  ];
}

function getDailyReminders(document: AppDocument, moment: Moment): LocalNotification[] {
  const { dailyReminder, dailyReminderTime, dayStartHour } = document.settings;
  if (!dailyReminder) return [];

  const today = getToday(document, moment);
  const minuteOfDay = toMinuteOfDay(dailyReminderTime);
  return createRange(DAILY_REMINDER_DAY_COUNT)
    .map((offset) => addDays(today, offset))
    .filter((date) => getCompletionsOnDate(document.completions, date).length === 0)
    .map((date) => ({
      id: `daily-${date}`,
      channel: 'reminders',
      timestamp: toTimestamp(getWallClockTime(date, minuteOfDay, dayStartHour), moment.timeZone),
      title: 'Time for a spin?',
      body: 'Pull the lever and let the wheel decide.',
    }));
}

function getBlockReminders(document: AppDocument, moment: Moment): LocalNotification[] {
  if (!document.settings.planReminders || !document.entitlement.pro) return [];

  const weekStart = getWeekStart(getToday(document, moment));
  const activitiesById = indexById(document.activities);
  return document.weekPlans
    .filter((plan) => plan.status !== 'draft' && plan.weekStart >= weekStart)
    .flatMap((plan) => plan.blocks)
    .flatMap((block): LocalNotification[] => {
      const activity = activitiesById.get(block.activityId);
      if (block.done || block.id === document.focusSession?.planBlockId || !activity || activity.archived)
        return [];
      const timestamp = toTimestamp(getBlockStart(block), moment.timeZone);
      return [
        {
          id: `block-${block.id}`,
          channel: 'reminders',
          timestamp,
          title: activity.name,
          body: `Your ${block.minutes}-minute block starts now.`,
        },
      ];
    });
}

export function canSchedule(notification: LocalNotification, timestamp: number): boolean {
  return notification.timestamp >= timestamp + MIN_LEAD_MILLISECONDS;
}

/** Every notification that should be pending at `moment`. */
export function getExpectedNotifications(document: AppDocument, moment: Moment): LocalNotification[] {
  const isFuture = (notification: LocalNotification) => notification.timestamp > moment.timestamp;
  const reminders = [...getDailyReminders(document, moment), ...getBlockReminders(document, moment)]
    .filter(isFuture)
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_PENDING_REMINDERS);
  return [...getTimerNotifications(document).filter(isFuture), ...reminders];
}
