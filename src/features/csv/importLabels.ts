import type { ImportFormat } from '@/domain/csv/importFile';
import type { DateOrder } from '@/domain/csv/parseDate';
import { countExternalReadings, isNewBook, type PlannedItem } from '@/domain/csv/planImport';
import { formatCount, formatList, formatNumber } from '@/domain/formatCount';

export interface ImportTotals {
  newBookCount: number;
  readingCount: number;
  externalReadingCount: number;
}

export const FORMAT_LABELS: Record<ImportFormat, string> = {
  oncemore: 'Oncemore',
  goodreads: 'Goodreads',
  storyGraph: 'StoryGraph',
  openreads: 'Openreads',
  spreadsheet: 'Spreadsheet',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

export function sumPlannedItems(items: readonly PlannedItem[]): ImportTotals {
  return {
    newBookCount: items.filter(isNewBook).length,
    readingCount: items.reduce((sum, { readings }) => sum + readings.length, 0),
    externalReadingCount: items.reduce((sum, item) => sum + countExternalReadings(item), 0),
  };
}

/** "3 new books and 12 readings". Readings include those counted elsewhere. */
export function describeTotals(totals: ImportTotals): string {
  const readingCount = totals.readingCount + totals.externalReadingCount;
  return formatList([
    ...(totals.newBookCount > 0 ? [formatCount(totals.newBookCount, 'new book')] : []),
    ...(readingCount > 0 ? [formatCount(readingCount, 'reading')] : []),
  ]);
}

/** The counts of the whole shelf are not a book. */
export function getImportButtonLabel(selectedItems: readonly PlannedItem[]): string {
  const bookCount = selectedItems.filter(({ item }) => item.details !== null).length;
  return bookCount === 0 ? 'Import' : `Import ${formatCount(bookCount, 'book')}`;
}

/** "2 readings + 5 counted elsewhere", under the author or the book that the rows join. */
export function describePlannedItem(plannedItem: PlannedItem): string {
  const { item, book, readings } = plannedItem;
  const externalReadingCount = countExternalReadings(plannedItem);
  const counts = [
    readings.length > 0 && formatCount(readings.length, 'reading'),
    externalReadingCount > 0 && `${formatNumber(externalReadingCount)} counted elsewhere`,
  ].filter(Boolean);
  const summary = [!book && item.list === 'want' && 'Want to Read', counts.join(' + ')];
  return [
    book ? 'Already on the shelf' : item.details?.author,
    summary.filter(Boolean).join(' · ') || 'No readings yet',
  ]
    .filter(Boolean)
    .join('\n');
}
