import type { TimeZone } from '../../domain/dates/localTime';
import { MILLISECONDS_PER_MINUTE } from '../../domain/dates/timeOfDay';

/**
 * Without `timeZoneName`, uses the device's current zone. A new `Intl.DateTimeFormat` asks the OS for it, whereas
 * Hermes's `Date` can keep a previous zone until the app restarts.
 */
export function createIntlTimeZone(timeZoneName?: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZoneName,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  return {
    getUtcOffsetMinutes(timestamp) {
      const parts = formatter.formatToParts(timestamp);
      const getField = (type: Intl.DateTimeFormatPartTypes) =>
        Number(parts.find((part) => part.type === type)?.value);
      const wallClock = Date.UTC(
        getField('year'),
        getField('month') - 1,
        getField('day'),
        getField('hour'),
        getField('minute'),
      );
      return wallClock / MILLISECONDS_PER_MINUTE - Math.floor(timestamp / MILLISECONDS_PER_MINUTE);
    },
  };
}
