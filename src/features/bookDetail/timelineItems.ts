import { compareText } from '@/domain/compareText';
import type { Reading } from '@/domain/records';

export interface TimelineItem {
  reading: Reading;
  /** True for the latest reading of each local month. */
  startsMonth: boolean;
}

function getMonthIndex({ readAt }: Reading): number {
  const time = new Date(readAt);
  return time.getFullYear() * 12 + time.getMonth();
}

/** The latest reading comes first. */
export function listTimelineItems(readings: readonly Reading[]): TimelineItem[] {
  return [...readings]
    .sort((a, b) => compareText(b.readAt, a.readAt) || compareText(a.id, b.id))
    .map((reading, index, sortedReadings) => {
      const previous = sortedReadings[index - 1];
      return {
        reading,
        startsMonth: !previous || getMonthIndex(previous) !== getMonthIndex(reading),
      };
    });
}
