import type { MonthlyStatistics } from '../src/reports/monthlyStatistics.js';
import { addMonths, formatMonthName } from '../src/reports/months.js';
import type { ReportGenerator, ReportItem } from '../src/reports/ReportGenerator.js';

function formatTimes(count: number): string {
  return count === 1 ? 'once' : `${count} times`;
}

function describeChange({ month, childName, totals, previousTotals }: MonthlyStatistics): string {
  const change = totals.readingCount - previousTotals.readingCount;
  const previousMonth = formatMonthName(addMonths(month, -1));
  const total = `You read to ${childName} ${formatTimes(totals.readingCount)}`;
  if (previousTotals.readingCount === 0) return `${total} in ${formatMonthName(month)}.`;
  if (change > 0) return `${total}, ${change} more than in ${previousMonth}.`;
  if (change === 0) return `${total}, just as in ${previousMonth}.`;
  return `${total}, a quieter month than ${previousMonth}.`;
}

function writeSummary(statistics: MonthlyStatistics): string {
  const [happiestTag] = statistics.tags;
  const change = describeChange(statistics);
  return happiestTag ? `${change} Books tagged ${happiestTag.tag} went over best.` : change;
}

function writeHighlights({ favorites, newBooks }: MonthlyStatistics): ReportItem[] {
  const topFavorites = favorites.slice(0, 1);
  const otherNewBooks = newBooks.filter((book) => book.bookId !== favorites[0]?.bookId);
  return [
    ...topFavorites.map(({ bookId, readingCount }) => ({
      bookId,
      text: `The month’s favorite, read ${formatTimes(readingCount)}`,
    })),
    ...otherNewBooks.slice(0, 2).map(({ bookId, readingCount }) => ({
      bookId,
      text: `New this month, and read ${formatTimes(readingCount)}`,
    })),
  ];
}

function writeSuggestions({ formerFavorites, waitingBooks }: MonthlyStatistics): ReportItem[] {
  const suggestions = [
    ...formerFavorites.slice(0, 2).map(({ bookId, lastReadMonth }) => ({
      bookId,
      text: `An old favorite, not read since ${formatMonthName(lastReadMonth)}`,
    })),
    ...waitingBooks.slice(0, 2).map(({ bookId }) => ({ bookId, text: 'Waiting in Want to Read' })),
  ];
  return suggestions.length > 0
    ? suggestions
    : [{ bookId: null, text: 'Pick out a new book together and add it to Want to Read' }];
}

/** Stands in for the model: writes a report from the same statistics with fixed sentences. */
export function createTemplateReportGenerator(): ReportGenerator {
  return {
    generateReport: (statistics) =>
      Promise.resolve({
        summary: writeSummary(statistics),
        highlights: writeHighlights(statistics),
        suggestions: writeSuggestions(statistics),
      }),
  };
}
