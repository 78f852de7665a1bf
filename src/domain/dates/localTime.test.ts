import { getLocalDate, toIsoString, toTimestamp } from './localTime';
import { createIntlTimeZone } from '../../services/adapters/intlTimeZone';
import { formatTime, formatWeek } from '../format/dates';

const NEW_YORK = createIntlTimeZone('America/New_York');

test.each([
  ['23:59', '2027-01-11T23:59:00-05:00', 0, '2027-01-11'],
  ['midnight', '2027-01-12T00:00:00-05:00', 0, '2027-01-12'],
  ['03:59 with a day start of 4', '2027-01-12T03:59:00-05:00', 4, '2027-01-11'],
  ['04:00 with a day start of 4', '2027-01-12T04:00:00-05:00', 4, '2027-01-12'],
  ['01:59 before the spring change, with a day start of 2', '2027-03-14T01:59:00-05:00', 2, '2027-03-13'],
  ['03:00 after the spring change, with a day start of 2', '2027-03-14T03:00:00-04:00', 2, '2027-03-14'],
  ['04:00 after the spring change, with a day start of 4', '2027-03-14T04:00:00-04:00', 4, '2027-03-14'],
  ['the repeated 01:30 in autumn, with a day start of 2', '2027-11-07T01:30:00-05:00', 2, '2027-11-06'],
  ['03:59 after the autumn change, with a day start of 4', '2027-11-07T03:59:00-05:00', 4, '2027-11-06'],
])('getLocalDate at %s', (_name, instant, dayStartHour, expectedDate) => {
  expect(getLocalDate(Date.parse(instant), NEW_YORK, dayStartHour)).toBe(expectedDate);
});

test.each([
  ['an ordinary time', '2027-01-11', 540, '2027-01-11T14:00:00.000Z'],
  ['a time after the spring change', '2027-03-14', 540, '2027-03-14T13:00:00.000Z'],
  ['a skipped time, moved forward', '2027-03-14', 150, '2027-03-14T07:30:00.000Z'],
  ['a repeated time, at its first occurrence', '2027-11-07', 90, '2027-11-07T05:30:00.000Z'],
])('toTimestamp resolves %s', (_name, date, minuteOfDay, expectedInstant) => {
  expect(toIsoString(toTimestamp({ date, minuteOfDay }, NEW_YORK))).toBe(expectedInstant);
});

test('a zone with a 45-minute offset is read exactly', () => {
  expect(createIntlTimeZone('Asia/Kathmandu').getUtcOffsetMinutes(Date.parse('2027-01-11T18:15:30Z'))).toBe(
    345,
  );
});

test.each([
  [810, true, '13:30'],
  [810, false, '1:30 PM'],
  [0, false, '12 AM'],
  [720, false, '12 PM'],
  [1440, false, '12 AM'],
])('formatTime(%i, %s) is "%s"', (minuteOfDay, is24HourClock, expectedText) => {
  expect(formatTime(minuteOfDay, is24HourClock)).toBe(expectedText);
});

test('formatWeek names both months of a week that spans two', () => {
  expect(formatWeek('2027-01-03')).toBe('Dec 28 – Jan 3');
});
