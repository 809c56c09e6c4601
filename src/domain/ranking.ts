import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subHours } from 'date-fns/subHours';

import { sortBooks } from './bookSort';
import { toCalendarDate } from './calendarDate';
import { ALL_TIME, type InstantRange, isInRange, toInstantRange } from './dateRange';
import type { Library } from './library/library';
import { listBooks, listReadings } from './library/queries';
import type { Book } from './records';
import { getBookTotal } from './totals';

export const RANKING_PERIODS = ['all', 'year', 'month', 'sevenDays', 'today'] as const;
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

export interface RankedBook {
  book: Book;
  /** Ties share a rank and the next is skipped: 1, 2, 2, 4. */
  rank: number;
  readingCount: number;
}

function getRangeOfDays(firstDay: Date, lastDay: Date): InstantRange {
  return toInstantRange({ startDate: toCalendarDate(firstDay), endDate: toCalendarDate(lastDay) });
}

/** No range ends at `now`, so a reading from a phone with a fast clock is counted. */
function getPeriodRange(period: RankingPeriod, now: Date): InstantRange {
  switch (period) {
    case 'all':
      return ALL_TIME;
    case 'year':
      return getRangeOfDays(startOfYear(now), endOfYear(now));
    case 'month':
      return getRangeOfDays(startOfMonth(now), endOfMonth(now));
    case 'sevenDays':
      return { start: subHours(now, 7 * 24).toISOString(), end: ALL_TIME.end };
    case 'today':
      return getRangeOfDays(now, now);
  }
}

/**
 * Ranks the books of the read list that have a count in `period`, and orders ties by title.
 * External counts are included only in the period `all`.
 */
export function rankBooks(
  library: Library,
  shelfId: string,
  period: RankingPeriod,
  now: Date,
): RankedBook[] {
  const range = getPeriodRange(period, now);

  function countReadings(book: Book): number {
    if (period === 'all') return getBookTotal(library, book.id);
    return listReadings(library, book.id).filter(({ readAt }) => isInRange(readAt, range)).length;
  }

  const readingCounts = new Map<Book, number>();
  listBooks(library, shelfId, 'read').forEach((book) => {
    const readingCount = countReadings(book);
    if (readingCount > 0) readingCounts.set(book, readingCount);
  });
  // The second sort is stable, so it keeps the title order within a tie.
  const countedBooks = sortBooks([...readingCounts.keys()], 'title', library)
    .map((book) => ({ book, readingCount: readingCounts.get(book) ?? 0 }))
    .sort((first, second) => second.readingCount - first.readingCount);

  let rank = 0;
  return countedBooks.map(({ book, readingCount }, index) => {
    if (readingCount !== countedBooks[index - 1]?.readingCount) rank = index + 1;
    return { book, rank, readingCount };
  });
}
