import { compareText } from '../compareText';
import { type InstantRange, isInRange } from '../dateRange';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts, listReadings } from '../library/queries';
import type { ExternalCount, Instant, Reading } from '../records';

/** What a shelf counts in a range, over the books of both lists. Neither array is ordered. */
export interface ShelfActivity {
  readingTimes: Instant[];
  externalCounts: ExternalCount[];
  /** The readings plus the readings counted elsewhere. */
  total: number;
}

export function getShelfActivity(
  library: Library,
  shelfId: string,
  range: InstantRange,
): ShelfActivity {
  const readingTimes: Instant[] = [];
  const externalCounts: ExternalCount[] = [];

  function collectReading(reading: Reading): void {
    if (isInRange(reading.readAt, range)) readingTimes.push(reading.readAt);
  }

  function collectExternalCount(entry: ExternalCount): void {
    if (isInRange(entry.enteredAt, range)) externalCounts.push(entry);
  }

  listExternalCounts(library, shelfId).forEach(collectExternalCount);
  listBooks(library, shelfId).forEach((book) => {
    listReadings(library, book.id).forEach(collectReading);
    listExternalCounts(library, book.id).forEach(collectExternalCount);
  });
  const total = externalCounts.reduce(
    (sum, entry) => sum + entry.readingCount,
    readingTimes.length,
  );
  return { readingTimes, externalCounts, total };
}

/** The time at which the running total reached `target`, or null if it did not. */
export function findTimeOfTotal(activity: ShelfActivity, target: number): Instant | null {
  if (activity.total < target) return null;
  const readingTimes = new Float64Array(activity.readingTimes.map(Date.parse)).sort();
  const entries = [...activity.externalCounts].sort((first, second) =>
    compareText(first.enteredAt, second.enteredAt),
  );
  // Each external count lowers the number of readings that the target needs from then on.
  let neededCount = target;
  let time = readingTimes[neededCount - 1] ?? Infinity;
  for (const { enteredAt, readingCount } of entries) {
    neededCount -= readingCount;
    const lastReadingTime =
      neededCount > 0 ? (readingTimes[neededCount - 1] ?? Infinity) : -Infinity;
    time = Math.min(time, Math.max(Date.parse(enteredAt), lastReadingTime));
  }
  return new Date(time).toISOString();
}

/** The time of the first reading or external count, or null if there is none. */
export function findFirstTime({ readingTimes, externalCounts }: ShelfActivity): Instant | null {
  return [
    ...readingTimes,
    ...externalCounts.map((entry) => entry.enteredAt),
  ].reduce<Instant | null>(
    (earliest, time) => (earliest === null || time < earliest ? time : earliest),
    null,
  );
}
