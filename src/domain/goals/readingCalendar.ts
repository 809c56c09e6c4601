import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

import { toCalendarDate } from '../calendarDate';
import { toInstantRange } from '../dateRange';
import type { Library } from '../library/library';
import type { CalendarDate } from '../records';
import { getShelfActivity } from './shelfActivity';

export const CALENDAR_WEEK_COUNT = 18;

export interface ReadingCalendar {
  /** A Sunday. */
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
  const firstDay = startOfWeek(subWeeks(today, CALENDAR_WEEK_COUNT - 1));
  const startDate = toCalendarDate(firstDay);
  const range = toInstantRange({ startDate, endDate: toCalendarDate(today) });

  const countsByDayStart = new Map<number, number>();
  for (const time of getShelfActivity(library, shelfId, range).readingTimes) {
    const dayStart = startOfDay(time).getTime();
    countsByDayStart.set(dayStart, (countsByDayStart.get(dayStart) ?? 0) + 1);
  }
  const readingCounts = Array.from(
    { length: differenceInCalendarDays(today, firstDay) + 1 },
    (_, index) => countsByDayStart.get(startOfDay(addDays(firstDay, index)).getTime()) ?? 0,
  );
  return { startDate, readingCounts, readingDayCount: countsByDayStart.size };
}
