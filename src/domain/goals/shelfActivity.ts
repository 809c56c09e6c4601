import { compareText } from '../compareText';
import { type InstantRange, isInRange } from '../dateRange';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts } from '../library/queries';
import { forEachReadingInRange } from '../library/readingsInRange';
import type { ExternalCount, Instant, Reading } from '../records';

/** What a shelf counts in a range, over the books of both lists. No array is ordered. */
export interface ShelfActivity {
  readings: Reading[];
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
  const readings: Reading[] = [];
  forEachReadingInRange(library, books, range, (reading) => readings.push(reading));
  const externalCounts = books
    .flatMap(({ id }) => listExternalCounts(library, id))
    .concat(listExternalCounts(library, shelfId))
    .filter(({ enteredAt }) => isInRange(enteredAt, range));
  const externalTotal = externalCounts.reduce((sum, entry) => sum + entry.readingCount, 0);
  return { readings, externalCounts, externalTotal, total: readings.length + externalTotal };
}

/** In milliseconds, ascending. A typed array sorts without a JavaScript call per comparison. */
function sortReadingTimes({ readings }: ShelfActivity): Float64Array {
  return new Float64Array(readings.map((reading) => Date.parse(reading.readAt))).sort();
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
