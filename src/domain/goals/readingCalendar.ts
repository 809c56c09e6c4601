import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../calendarDate';
import { toInstantRange } from '../dateRange';
import type { Library } from '../library/library';
import type { CalendarDate } from '../records';
import { getShelfActivity } from './shelfActivity';

export const DAYS_PER_WEEK = 7;
export const CALENDAR_WEEK_COUNT = 18;
const DAY_COUNT = CALENDAR_WEEK_COUNT * DAYS_PER_WEEK;

export interface ReadingCalendar {
  startDate: CalendarDate;
  /** One count for each day from `startDate` to today. External counts are left out. */
  readingCounts: number[];
  readingDayCount: number;
}

export function getReadingCalendar(
  library: Library,
  shelfId: string,
  today: Date,
): ReadingCalendar {
  const firstDay = subDays(today, DAY_COUNT - 1);
  const startDate = toCalendarDate(firstDay);
  const range = toInstantRange({ startDate, endDate: toCalendarDate(today) });

  const countsByDayStart = new Map<number, number>();
  for (const { readAt } of getShelfActivity(library, shelfId, range).readings) {
    const dayStart = new Date(readAt).setHours(0, 0, 0, 0);
    countsByDayStart.set(dayStart, (countsByDayStart.get(dayStart) ?? 0) + 1);
  }
  const readingCounts = Array.from(
    { length: DAY_COUNT },
    (_, index) => countsByDayStart.get(startOfDay(addDays(firstDay, index)).getTime()) ?? 0,
  );
  return { startDate, readingCounts, readingDayCount: countsByDayStart.size };
}
