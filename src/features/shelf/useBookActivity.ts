import { formatCount } from '@/domain/formatCount';
import type { Book } from '@/domain/records';
import { getBookTotal, getLastReadAt } from '@/domain/totals';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';

export interface BookActivity {
  total: number;
  totalLabel: string;
  lastReadLabel: string | null;
  /** The title, total and last read date, for screen readers. */
  accessibilityLabel: string;
}

/** Subscribes to one book's readings, so a "+1" renders only that book's card again. */
export function useBookActivity(book: Book): BookActivity {
  const { dateFormatter } = useApp();
  const today = useToday();
  const total = useLibrary((library) => getBookTotal(library, book.id));
  const lastReadAt = useLibrary((library) => getLastReadAt(library, book.id));
  const totalLabel = formatCount(total, 'time');
  const lastReadLabel =
    lastReadAt === null ? null : dateFormatter.formatRelativeDate(new Date(lastReadAt), today);
  return {
    total,
    totalLabel,
    lastReadLabel,
    accessibilityLabel: [book.title, totalLabel, lastReadLabel].filter(Boolean).join(', '),
  };
}
