import { compareText } from '../compareText';
import { type InstantRange, isInRange } from '../dateRange';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts, listReadings } from '../library/queries';
import type { ExternalCount, Instant, Reading } from '../records';

/** What a shelf counts in a range, over the books of both lists. No array is ordered. */
export interface ShelfActivity {
  /** One array for each book. */
  readingGroups: Reading[][];
  externalCounts: ExternalCount[];
  externalTotal: number;
  /** The readings plus `externalTotal`. */
  total: number;
}

export function getShelfActivity(
  library: Library,
  shelfId: string,
  range: InstantRange,
): ShelfActivity {
  const books = listBooks(library, shelfId);
  const isReadingInRange = (reading: Reading): boolean => isInRange(reading.readAt, range);
  const readingGroups = books.map(({ id }) => listReadings(library, id).filter(isReadingInRange));
  const externalCounts = books
    .flatMap(({ id }) => listExternalCounts(library, id))
    .concat(listExternalCounts(library, shelfId))
    .filter(({ enteredAt }) => isInRange(enteredAt, range));
  const externalTotal = externalCounts.reduce((sum, entry) => sum + entry.readingCount, 0);
  const total = readingGroups.reduce((sum, readings) => sum + readings.length, externalTotal);
  return { readingGroups, externalCounts, externalTotal, total };
}

/** In milliseconds, ascending. A typed array sorts without a JavaScript call per comparison. */
function sortReadingTimes({ readingGroups, total, externalTotal }: ShelfActivity): Float64Array {
  const times = new Float64Array(total - externalTotal);
  let index = 0;
  const appendTime = (reading: Reading): void => {
    times[index++] = Date.parse(reading.readAt);
  };
  readingGroups.forEach((readings) => readings.forEach(appendTime));
  return times.sort();
}

/** The time at which the running total reached `target`, or null if it did not. */
export function findTimeOfTotal(activity: ShelfActivity, target: number): Instant | null {
  if (activity.total < target) return null;
  const readingTimes = sortReadingTimes(activity);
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
