import type { RecordCounts } from '@/domain/commands/applyChanges';
import { formatCount } from '@/domain/formatCount';

/** "2 children · 86 books · 642 readings" */
export function formatCounts({ childCount, bookCount, readingCount }: RecordCounts): string {
  return [
    formatCount(childCount, 'child', 'children'),
    formatCount(bookCount, 'book'),
    formatCount(readingCount, 'reading'),
  ].join(' · ');
}

/** "86 books and 642 readings" */
export function formatBooksAndReadings({ bookCount, readingCount }: RecordCounts): string {
  return `${formatCount(bookCount, 'book')} and ${formatCount(readingCount, 'reading')}`;
}
