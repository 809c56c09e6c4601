import type { MonthlyStatistics, ReportBook } from './monthlyStatistics.js';
import { addMonths, formatMonthName } from './months.js';

function omitBookId(book: ReportBook): object {
  return Object.fromEntries(Object.entries(book).filter(([key]) => key !== 'bookId'));
}

/** The month's totals, with the differences computed so that a model does no arithmetic. */
export function getTotalFacts({ month, totals, previousTotals }: MonthlyStatistics): object {
  return {
    month: formatMonthName(month),
    year: Number(month.slice(0, 'YYYY'.length)),
    moodScaleMaximum: 5,
    ...totals,
    previousMonth: { month: formatMonthName(addMonths(month, -1)), ...previousTotals },
    changeFromPreviousMonth: {
      readingCount: totals.readingCount - previousTotals.readingCount,
      bookCount: totals.bookCount - previousTotals.bookCount,
      dayCount: totals.dayCount - previousTotals.dayCount,
    },
  };
}

/**
 * Everything that a report may state. The daily counts are left out: they hold most small numbers,
 * so an invented one would pass validation. So are the readers, whose names must be erasable.
 */
export function getReportFacts(statistics: MonthlyStatistics): object {
  return {
    childName: statistics.childName,
    ...getTotalFacts(statistics),
    nextMonth: formatMonthName(addMonths(statistics.month, 1)),
    favorites: statistics.favorites.map(omitBookId),
    newBookCount: statistics.newBookCount,
    newBooks: statistics.newBooks.map(omitBookId),
    moodByTag: statistics.tags,
    timesOfDay: statistics.timesOfDay,
    formerFavoritesNotReadLately: statistics.formerFavorites.map((book) => ({
      ...omitBookId(book),
      lastReadMonth: formatMonthName(book.lastReadMonth),
    })),
    wantToReadCount: statistics.waitingBookCount,
    wantToRead: statistics.waitingBooks.map(omitBookId),
  };
}

/** Returns the primitive values of `facts`, at any depth. */
export function collectValues(facts: unknown): unknown[] {
  return typeof facts === 'object' && facts !== null
    ? Object.values(facts).flatMap(collectValues)
    : [facts];
}
