import type { DateFormatter } from '@/domain/dateFormatter';
import { formatCount } from '@/domain/formatCount';
import { type RankedBook, RANKING_PERIODS, type RankingPeriod } from '@/domain/ranking';

const PERIOD_LABELS: Record<RankingPeriod, string> = {
  all: 'All',
  year: 'Year',
  month: 'Month',
  sevenDays: '7 days',
  today: '1 day',
};

export const PERIOD_OPTIONS = RANKING_PERIODS.map((value) => ({
  value,
  label: PERIOD_LABELS[value],
}));

export function describePeriod(
  period: RankingPeriod,
  now: Date,
  dateFormatter: DateFormatter,
): string {
  switch (period) {
    case 'all':
      return 'All time';
    case 'year':
      return String(now.getFullYear());
    case 'month':
      return dateFormatter.formatMonthAndYear(now);
    case 'sevenDays':
      return 'Last 7 days';
    case 'today':
      return 'Today';
  }
}

export function describeRankedBook({ book, rank, readingCount }: RankedBook): string {
  return `Number ${rank}, ${book.title}, ${formatCount(readingCount, 'time')}`;
}
