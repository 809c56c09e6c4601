import { toCalendarDate } from '../calendarDate';
import type { ExternalCount, Instant, Reading } from '../records';
import type { DraftRow } from './importDraft';
import { isImportedRecord } from './importedRecords';
import type { ImportTime } from './importFile';

/** A reading or an external count on the shelf, which may be deleted. */
export type Entry = Reading | ExternalCount;

export interface EntryMatches {
  /** The rows, with only the readings and counts that the shelf does not have. */
  newRows: DraftRow[];
  /** The number of readings from earlier imports that no row accounts for. */
  unmatchedImportedCount: number;
}

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const ANY_TIME_KEY = 'any';

function getMinuteKey(instant: Instant): string {
  return instant.slice(0, MINUTE_PRECISION_LENGTH);
}

function getTimeKey({ date, instant }: ImportTime): string {
  return instant === null ? date : getMinuteKey(instant);
}

function listEntryKeys(entry: Entry, includesDate: boolean): string[] {
  const [prefix, time] =
    'readAt' in entry ? ['reading', entry.readAt] : [entry.readingCount, entry.enteredAt];
  const keys = [`${prefix} ${getMinuteKey(time)}`];
  // A deleted reading on the same day may be an unrelated tap that was undone.
  if (includesDate && !entry.deleted) keys.push(`${prefix} ${toCalendarDate(time)}`);
  if ('readingCount' in entry && !entry.deleted) keys.push(`${prefix} ${ANY_TIME_KEY}`);
  return keys;
}

/**
 * Matches by id, and then by time: to the minute, or to the day if the row has no time of day.
 * An undated count matches by its number, since a copy of the shelf has other ids.
 * Each of `bookEntries` accounts for one reading or count of `rows`.
 */
export function matchEntries(
  rows: readonly DraftRow[],
  bookEntries: readonly Entry[],
  shelfEntryIds: ReadonlySet<string>,
): EntryMatches {
  const draftIds = new Set(
    rows.flatMap(({ readings, externalCountId }) => [
      ...readings.map(({ id }) => id),
      externalCountId,
    ]),
  );
  const unmatchedEntries = new Set(bookEntries.filter(({ id }) => !draftIds.has(id)));
  const includesDate = rows.some(({ row }) =>
    [...row.readingTimes, row.enteredAt].some((time) => time?.instant === null),
  );
  const entriesByKey = new Map<string, Entry[]>();
  for (const entry of unmatchedEntries) {
    for (const key of listEntryKeys(entry, includesDate)) {
      const entries = entriesByKey.get(key);
      if (entries) entries.push(entry);
      else entriesByKey.set(key, [entry]);
    }
  }

  function claimEntry(id: string, prefix: string | number, timeKey: string | null): boolean {
    if (shelfEntryIds.has(id)) return true;
    const entries = (timeKey === null ? null : entriesByKey.get(`${prefix} ${timeKey}`)) ?? [];
    for (let entry = entries.pop(); entry; entry = entries.pop()) {
      if (unmatchedEntries.delete(entry)) return true;
    }
    return false;
  }

  const newRows = rows.map(({ row, readings, externalCountId: countId }) => {
    const newReadings = readings.filter(
      ({ id, time }) => !claimEntry(id, 'reading', getTimeKey(time)),
    );
    // A row with a new reading is a new row, whatever its count.
    const undatedKey = newReadings.length === 0 ? ANY_TIME_KEY : null;
    const timeKey = row.enteredAt ? getTimeKey(row.enteredAt) : undatedKey;
    const isNewCount = countId && !claimEntry(countId, row.externalReadingCount, timeKey);
    return { row, readings: newReadings, externalCountId: isNewCount ? countId : null };
  });
  const unmatchedImportedCount = [...unmatchedEntries]
    .filter(isImportedRecord)
    .reduce((sum, entry) => sum + ('readAt' in entry ? 1 : entry.readingCount), 0);
  return { newRows, unmatchedImportedCount };
}
