import { formatAge } from '@/domain/age';
import { parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { createDateFormatter } from '@/domain/dateFormatter';

import { setTimeZone } from '../../setup/setTimeZone';

const formatter = createDateFormatter({ regionCode: 'US', uses24HourClock: false });
const today = new Date(2027, 0, 10);

test.each([
  ['2022-01-10', '2024-05-15', '2y 4m'],
  ['2022-01-10', '2024-05-09', '2y 3m'],
  ['2024-01-31', '2024-02-29', '0y 1m'],
  ['2024-01-31', '2024-02-28', '0y 0m'],
  ['2024-02-29', '2025-02-28', '1y 0m'],
  ['2024-01-31', '2024-01-30', null],
  [null, '2024-01-30', null],
])('a child born on %s is, on %s, %s', (birthday, date, expected) => {
  expect(formatAge(birthday, parseCalendarDate(date))).toBe(expected);
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])('a calendar date keeps its day in %s', (zone) => {
  setTimeZone(zone);
  expect(toCalendarDate(parseCalendarDate('2026-04-01'))).toBe('2026-04-01');
});

test('an evening in Chicago belongs to the local day and year', () => {
  expect(toCalendarDate('2027-01-01T02:30:00.000Z')).toBe('2026-12-31');
});

test.each([
  [new Date(2027, 0, 10, 19, 40), 'Today, 7:40 pm'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday, 11:59 pm'],
  [new Date(2027, 0, 7, 19, 15), 'Thu, Jan 7, 7:15 pm'],
  [new Date(2026, 11, 28, 0, 5), 'Dec 28, 2026, 12:05 am'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatter.formatRelativeDateTime(date, today)).toBe(expected);
});

test('follows the date order and clock of the region', () => {
  const britishFormatter = createDateFormatter({ regionCode: 'GB', uses24HourClock: true });
  expect(britishFormatter.formatRelativeDateTime(new Date(2026, 11, 28, 19, 5), today)).toBe(
    '28 Dec 2026, 19:05',
  );
});

test('a formatter follows a change of time zone', () => {
  setTimeZone('Asia/Tokyo');
  expect(formatter.formatLongDate(new Date('2026-03-31T15:30:00.000Z'))).toBe('April 1, 2026');
});
