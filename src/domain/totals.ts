import type { Library } from './library/library';
import { listBooks, listExternalCounts, listReadings } from './library/queries';
import { memoizeByReference } from './memoizeByReference';
import type { Instant, Reading } from './records';

/** The readings counted elsewhere for a book or a shelf: the specification's `externalOffset`. */
export function getExternalTotal(library: Library, parentId: string): number {
  const entries = listExternalCounts(library, parentId);
  // Most books have none, and this runs for each book after each reading.
  if (entries.length === 0) return 0;
  return entries.reduce((sum, entry) => sum + entry.readingCount, 0);
}

export function getBookTotal(library: Library, bookId: string): number {
  return listReadings(library, bookId).length + getExternalTotal(library, bookId);
}

const getShelfTotalCache = memoizeByReference<Library, Map<string, number>>(() => new Map());

/** Includes the books that were moved back to Want to Read. */
export function getShelfTotal(library: Library, shelfId: string): number {
  const totalsByShelfId = getShelfTotalCache(library);
  const total =
    totalsByShelfId.get(shelfId) ??
    listBooks(library, shelfId).reduce(
      (sum, book) => sum + getBookTotal(library, book.id),
      getExternalTotal(library, shelfId),
    );
  totalsByShelfId.set(shelfId, total);
  return total;
}

export function getLastReadAt(library: Library, bookId: string): Instant | null {
  return listReadings(library, bookId)[0]?.readAt ?? null;
}

export function getFirstReadAt(readings: readonly Reading[]): Instant | null {
  return readings.reduce<Instant | null>(
    (earliest, { readAt }) => (earliest === null || readAt < earliest ? readAt : earliest),
    null,
  );
}

/** Returns null if no reading has a mood. */
export function getAverageMood(readings: readonly Reading[]): number | null {
  const moods = readings.flatMap((reading) => reading.mood ?? []);
  if (moods.length === 0) return null;
  return moods.reduce<number>((sum, mood) => sum + mood, 0) / moods.length;
}
