import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

import { toCalendarDate } from './calendarDate';
import { ALL_DATES, type DateRange, isInRange, toInstantRange } from './dateRange';
import type { Library } from './library/library';
import { listBooks, listReadings } from './library/queries';
import type { Book, Reading } from './records';

export const DATE_RANGE_PRESETS = [
  'all',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

export interface ReadingRow {
  reading: Reading;
  book: Book;
}

export interface BookCount {
  book: Book;
  readingCount: number;
}

function createDateRange(firstDay: Date, lastDay: Date): DateRange {
  return { startDate: toCalendarDate(firstDay), endDate: toCalendarDate(lastDay) };
}

export function getPresetRange(preset: DateRangePreset, today: Date): DateRange {
  switch (preset) {
    case 'all':
      return ALL_DATES;
    case 'thisMonth':
      return createDateRange(startOfMonth(today), today);
    case 'lastMonth':
      return createDateRange(startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1)));
    case 'thisYear':
      return createDateRange(startOfYear(today), today);
    case 'lastYear':
      return createDateRange(startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1)));
  }
}

/** Lists the readings of the books on both lists, newest first. */
export function listReadingRows(
  library: Library,
  shelfId: string,
  dateRange: DateRange,
): ReadingRow[] {
  const range = toInstantRange(dateRange);
  const rowsByTime = new Map<number, ReadingRow[]>();
  listBooks(library, shelfId).forEach((book) => {
    listReadings(library, book.id).forEach((reading) => {
      if (!isInRange(reading.readAt, range)) return;
      const time = Date.parse(reading.readAt);
      const simultaneousRows = rowsByTime.get(time);
      if (simultaneousRows) simultaneousRows.push({ reading, book });
      else rowsByTime.set(time, [{ reading, book }]);
    });
  });

  // A typed array sorts in the engine, without a JavaScript call per comparison.
  const times = new Float64Array([...rowsByTime.keys()]).sort().reverse();
  const rows: ReadingRow[] = [];
  const appendRow = (row: ReadingRow): number => rows.push(row);
  times.forEach((time) => rowsByTime.get(time)?.forEach(appendRow));
  return rows;
}

/** Lists each book of `rows` once, most read first. Ties keep the order of `rows`. */
export function countRowsByBook(rows: readonly ReadingRow[]): BookCount[] {
  const counts = new Map<Book, number>();
  for (const { book } of rows) counts.set(book, (counts.get(book) ?? 0) + 1);
  return [...counts]
    .map(([book, readingCount]) => ({ book, readingCount }))
    .sort((first, second) => second.readingCount - first.readingCount);
}
