import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { parseCalendarDate, toCalendarDate } from './calendarDate';
import type { CalendarDate, Instant } from './records';

/** Both dates are included. A null date leaves that side unbounded. */
export interface DateRange {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

/** Both instants are included. */
export interface InstantRange {
  start: Instant;
  end: Instant;
}

export const ALL_DATES: DateRange = { startDate: null, endDate: null };

export const ALL_TIME: InstantRange = {
  start: '0000-01-01T00:00:00.000Z',
  end: '9999-12-31T23:59:59.999Z',
};

export function createDateRange(firstDay: Date, lastDay: Date): DateRange {
  return { startDate: toCalendarDate(firstDay), endDate: toCalendarDate(lastDay) };
}

// After the year 9999 `toISOString` adds a sign, and the string no longer sorts by time.
function toInstant(time: Date): Instant {
  return new Date(Math.min(time.getTime(), Date.parse(ALL_TIME.end))).toISOString();
}

// `endOfDay` is an hour early on a date whose last hour repeats, as in America/Santiago.
function getEndOfDate(date: CalendarDate): Date {
  return new Date(startOfDay(addDays(parseCalendarDate(date), 1)).getTime() - 1);
}

/** From the start of `startDate` to the end of `endDate`, in the phone's time zone. */
export function toInstantRange({ startDate, endDate }: DateRange): InstantRange {
  return {
    start: startDate === null ? ALL_TIME.start : toInstant(parseCalendarDate(startDate)),
    end: endDate === null ? ALL_TIME.end : toInstant(getEndOfDate(endDate)),
  };
}

export function isInRange(time: Instant, range: InstantRange): boolean {
  return time >= range.start && time <= range.end;
}
