import type { BackupCounts } from '@/domain/backup/backupCounts';
import { formatCount } from '@/domain/formatCount';

/** "2 children · 86 books · 642 readings" */
export function formatCounts({ childCount, bookCount, readingTotal }: BackupCounts): string {
  return [
    formatCount(childCount, 'child', 'children'),
    formatCount(bookCount, 'book'),
    formatCount(readingTotal, 'reading'),
  ].join(' · ');
}

/** "86 books and 642 readings" */
export function formatBooksAndReadings({ bookCount, readingTotal }: BackupCounts): string {
  return `${formatCount(bookCount, 'book')} and ${formatCount(readingTotal, 'reading')}`;
}
