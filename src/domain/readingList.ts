import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

import { ALL_DATES, createDateRange, type DateRange, toInstantRange } from './dateRange';
import type { Library } from './library/library';
import { listBooks } from './library/queries';
import { forEachReadingInRange } from './library/readingsInRange';
import type { Book, Reading } from './records';
import { sortByInteger } from './sortByInteger';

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

/** Lists the readings of the books on both lists, newest first by whole seconds. */
export function listReadingRows(
  library: Library,
  shelfId: string,
  dateRange: DateRange,
): ReadingRow[] {
  const books = listBooks(library, shelfId);
  const rows: ReadingRow[] = [];
  forEachReadingInRange(library, books, toInstantRange(dateRange), (reading, book) => {
    rows.push({ reading, book });
  });
  return sortByInteger(rows, ({ reading }) => -Math.floor(Date.parse(reading.readAt) / 1000));
}

/** Lists each book of `rows` once, most read first. Ties keep the order of `rows`. */
export function countRowsByBook(rows: readonly ReadingRow[]): BookCount[] {
  const counts = new Map<Book, number>();
  for (const { book } of rows) counts.set(book, (counts.get(book) ?? 0) + 1);
  return [...counts]
    .map(([book, readingCount]) => ({ book, readingCount }))
    .sort((first, second) => second.readingCount - first.readingCount);
}
