import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subHours } from 'date-fns/subHours';

import { sortBooks } from './bookSort';
import { ALL_TIME, createDateRange, type InstantRange, toInstantRange } from './dateRange';
import type { Library } from './library/library';
import { listBooks } from './library/queries';
import { listReadingsInRange } from './library/readingsInRange';
import type { Book, Reading } from './records';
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
  return toInstantRange(createDateRange(firstDay, lastDay));
}

/** No range ends at `now`, so a reading from a phone with a fast clock is counted. */
function getPeriodRange(period: Exclude<RankingPeriod, 'all'>, now: Date): InstantRange {
  switch (period) {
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

function countByBookId(readings: readonly Reading[]): Map<string, number> {
  const counts = new Map<string, number>();
  readings.forEach(({ bookId }) => counts.set(bookId, (counts.get(bookId) ?? 0) + 1));
  return counts;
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
  const books = listBooks(library, shelfId, 'read');
  const readingCounts =
    period === 'all'
      ? new Map(books.map(({ id }) => [id, getBookTotal(library, id)]))
      : countByBookId(listReadingsInRange(library, books, getPeriodRange(period, now)));
  const readBooks = books.filter(({ id }) => (readingCounts.get(id) ?? 0) > 0);
  // The second sort is stable, so it keeps the title order within a tie.
  const countedBooks = sortBooks(readBooks, 'title', library)
    .map((book) => ({ book, readingCount: readingCounts.get(book.id) ?? 0 }))
    .sort((first, second) => second.readingCount - first.readingCount);

  let rank = 0;
  return countedBooks.map(({ book, readingCount }, index) => {
    if (readingCount !== countedBooks[index - 1]?.readingCount) rank = index + 1;
    return { book, rank, readingCount };
  });
}
