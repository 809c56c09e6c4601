import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subHours } from 'date-fns/subHours';

import { sortBooks } from './bookSort';
import { ALL_TIME, createDateRange, type InstantRange, toInstantRange } from './dateRange';
import type { Library } from './library/library';
import { listBooks } from './library/queries';
import { forEachReadingInRange } from './library/readingsInRange';
import type { Book } from './records';
import { sortByInteger } from './sortByInteger';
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

function countReadingsByBook(
  library: Library,
  books: readonly Book[],
  range: InstantRange,
): Map<Book, number> {
  const counts = new Map<Book, number>();
  forEachReadingInRange(library, books, range, (_reading, book) => {
    counts.set(book, (counts.get(book) ?? 0) + 1);
  });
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
      ? new Map(books.map((book) => [book, getBookTotal(library, book.id)]))
      : countReadingsByBook(library, books, getPeriodRange(period, now));
  const readBooks = books.filter((book) => (readingCounts.get(book) ?? 0) > 0);
  const booksByTitle = sortBooks(readBooks, 'title', library).map((book) => ({
    book,
    readingCount: readingCounts.get(book) ?? 0,
  }));
  const countedBooks = sortByInteger(booksByTitle, ({ readingCount }) => -readingCount);

  let rank = 0;
  return countedBooks.map(({ book, readingCount }, index) => {
    if (readingCount !== countedBooks[index - 1]?.readingCount) rank = index + 1;
    return { book, rank, readingCount };
  });
}
