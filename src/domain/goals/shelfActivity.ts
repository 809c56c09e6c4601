import { compareText } from '../compareText';
import { type InstantRange, isInRange } from '../dateRange';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts, listReadings } from '../library/queries';
import type { ExternalCount, Instant } from '../records';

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
  const allExternalCounts = [...listExternalCounts(library, shelfId)];
  for (const book of listBooks(library, shelfId)) {
    allExternalCounts.push(...listExternalCounts(library, book.id));
    for (const { readAt } of listReadings(library, book.id)) {
      if (isInRange(readAt, range)) readingTimes.push(readAt);
    }
  }
  const externalCounts = allExternalCounts.filter(({ enteredAt }) => isInRange(enteredAt, range));
  const total = externalCounts.reduce(
    (sum, entry) => sum + entry.readingCount,
    readingTimes.length,
  );
  return { readingTimes, externalCounts, total };
}

/** The time at which the running total reached `target`, or null if it did not. */
export function findTimeOfTotal(activity: ShelfActivity, target: number): Instant | null {
  if (activity.total < target) return null;
  // The readings are sorted as strings, without a comparator, which is several times faster.
  const entries = [...activity.readingTimes]
    .sort()
    .slice(0, target)
    .map((time) => ({ time, count: 1 }))
    .concat(
      activity.externalCounts.map((entry) => ({
        time: entry.enteredAt,
        count: entry.readingCount,
      })),
    )
    .sort((first, second) => compareText(first.time, second.time));
  let runningTotal = 0;
  for (const { time, count } of entries) {
    runningTotal += count;
    if (runningTotal >= target) return time;
  }
  return null;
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
