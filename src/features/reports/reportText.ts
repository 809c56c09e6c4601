import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { MonthlyReport, MonthlyStatistics, ReportItem } from '@/api/reports';
import { parseCalendarDate } from '@/domain/calendarDate';
import { formatCount } from '@/domain/formatCount';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** The start of a `YYYY-MM` month in the phone's time zone. */
export function parseMonth(month: string): Date {
  return parseCalendarDate(`${month}-01`);
}

export function getNextReportDate(today: Date): Date {
  return startOfMonth(addMonths(today, 1));
}

export function formatMonthName(date: Date): string {
  return MONTH_NAMES[date.getMonth()] ?? '';
}

export function formatPreviousMonthName(month: string): string {
  return formatMonthName(addMonths(parseMonth(month), -1));
}

/** "71 readings · 19 books · 26 days" */
export function formatTotals({ totals }: MonthlyStatistics): string {
  return [
    formatCount(totals.readingCount, 'reading'),
    formatCount(totals.bookCount, 'book'),
    formatCount(totals.dayCount, 'day'),
  ].join(' · ');
}

/** The title that the book had when the report was written. */
export function findBookTitle(statistics: MonthlyStatistics, bookId: string | null): string | null {
  const { favorites, newBooks, formerFavorites, waitingBooks } = statistics;
  const books = [...favorites, ...newBooks, ...formerFavorites, ...waitingBooks];
  return books.find((book) => book.bookId === bookId)?.title ?? null;
}

export function formatSharedReport(report: MonthlyReport, childName: string): string {
  const { statistics } = report;
  const month = parseMonth(report.month);

  function formatSection(heading: string, items: ReportItem[]): string {
    const lines = items.map(({ bookId, text }) => {
      const title = findBookTitle(statistics, bookId);
      return title === null ? `• ${text}` : `• ${title}: ${text}`;
    });
    return [heading, ...lines].join('\n');
  }

  return [
    `Reading with ${childName}, ${formatMonthName(month)} ${month.getFullYear()}\n${formatTotals(statistics)}`,
    report.summary,
    formatSection('Highlights', report.highlights),
    formatSection('Try next', report.suggestions),
  ].join('\n\n');
}
