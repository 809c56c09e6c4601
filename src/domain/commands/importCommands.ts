import { min } from 'date-fns/min';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { parseCalendarDate, toCalendarDate } from '../calendarDate';
import type { ImportDraft } from '../csv/importDraft';
import type { ImportTime } from '../csv/importFile';
import { planImport, type PlannedItem } from '../csv/planImport';
import { discardBook, DISCARDED_RECORD_TIME, isDiscardedRecord } from '../discardedRecords';
import { listGoals } from '../goals/goalProgress';
import { findRecord } from '../library/library';
import { listBooks } from '../library/queries';
import type { RecordChange } from '../recordChange';
import type { Instant } from '../records';
import { RuleError } from '../RuleError';
import { getTagKey, summarizeTags } from '../tags';
import type { CommandContext } from './command';
import { getFirstManualOrder, MANUAL_ORDER_GAP } from './orderCommands';
import type { ExecutedCommand } from './undoChanges';

export interface ImportInput {
  draft: ImportDraft;
  /** The ids of the draft's items that the user unticked. */
  excludedItemIds: ReadonlySet<string>;
}

/** Noon keeps a date without a time on the same day in nearby time zones. */
const DEFAULT_HOUR = 12;

/**
 * Another phone derives the same ids from the same file. With this `updatedAt`, its import ties
 * with this one and loses to every edit. It is later than that of a recovery placeholder.
 */
const IMPORT_UPDATED_AT: Instant = '2000-01-01T00:00:00.000Z';

function toInstant({ date, instant }: ImportTime, now: Date): Instant {
  const time = instant ?? setHours(parseCalendarDate(date), DEFAULT_HOUR);
  return min([time, now]).toISOString();
}

/** The day before every goal of the shelf, and before a goal that is made today. */
function getLatestBackdatedTime({ library, now }: CommandContext, shelfId: string): Date {
  const startDates = listGoals(library, shelfId).map(({ startDate }) => startDate);
  const firstDay = min([...startDates, toCalendarDate(now)].map(parseCalendarDate));
  return setHours(subDays(firstDay, 1), DEFAULT_HOUR);
}

/** Adds what `planImport` lists for the library as it is now. It never edits a book's details. */
export function importBooks(context: CommandContext, input: ImportInput): RecordChange[] {
  const { library, now, userId } = context;
  const { shelfId } = input.draft;
  const plannedItems = planImport(library, input.draft, now).plannedItems.filter(
    ({ item }) => !input.excludedItemIds.has(item.id),
  );
  if (plannedItems.length === 0) throw new RuleError('There’s nothing new to import.');

  const baseFields = { updatedAt: IMPORT_UPDATED_AT, deleted: false };
  const latestBackdatedTime = getLatestBackdatedTime(context, shelfId);
  const firstOrder = getFirstManualOrder(library, shelfId) - plannedItems.length * MANUAL_ORDER_GAP;
  const tagsByKey = new Map(
    summarizeTags(listBooks(library, shelfId)).map(({ tag }) => [getTagKey(tag), tag]),
  );

  function resolveTagSpelling(tag: string): string {
    const spelling = tagsByKey.get(getTagKey(tag)) ?? tag;
    tagsByKey.set(getTagKey(tag), spelling);
    return spelling;
  }

  function createBookChanges({ item, book, bookId }: PlannedItem, index: number): RecordChange[] {
    if (book) {
      const isFinished = book.list === 'want' && item.list === 'read';
      return isFinished ? [{ recordType: 'book', record: { ...book, list: 'read' } }] : [];
    }
    if (!item.details) return [];
    const record = {
      ...baseFields,
      ...item.details,
      id: bookId,
      shelfId,
      list: item.list,
      tags: item.details.tags.map(resolveTagSpelling),
      coverUrl: null,
      coverPhotoId: null,
      manualOrder: firstOrder + index * MANUAL_ORDER_GAP,
      addedAt: item.addedAt ? toInstant(item.addedAt, now) : now.toISOString(),
      mergedIntoBookId: null,
    };
    return [{ recordType: 'book', record }];
  }

  function createReadingChanges({ readings, bookId }: PlannedItem): RecordChange[] {
    return readings.map(({ id, time, row: { mood, comment } }) => {
      const readAt = toInstant(time, now);
      const record = { ...baseFields, id, bookId, readAt, mood, comment, createdBy: userId };
      return { recordType: 'reading', record };
    });
  }

  function createCountChanges(plannedItem: PlannedItem): RecordChange[] {
    const bookId = plannedItem.item.details ? plannedItem.bookId : null;
    return plannedItem.externalCounts.map(({ id, readingCount, row }) => {
      const time = row.enteredAt ?? row.readingTimes[0] ?? row.addedAt;
      const latestTime = row.enteredAt ? now : latestBackdatedTime;
      const enteredAt = time ? toInstant(time, latestTime) : latestTime.toISOString();
      const record = { ...baseFields, id, shelfId, bookId, readingCount, enteredAt };
      return { recordType: 'externalCount', record };
    });
  }

  return plannedItems.flatMap((plannedItem, index) => [
    ...createBookChanges(plannedItem, index),
    ...createReadingChanges(plannedItem),
    ...createCountChanges(plannedItem),
  ]);
}

/** Unlike `undoChanges`, it marks the records so that the same file can be imported again. */
export function undoImport(
  { library }: CommandContext,
  { previousLibrary, changes }: ExecutedCommand,
): RecordChange[] {
  const undoneIds = new Set(changes.map(({ record }) => record.id));
  return changes.flatMap((change): RecordChange[] => {
    const { recordType, record } = change;
    if (recordType === 'reading') {
      return [{ recordType, record: { ...record, deleted: true, readAt: DISCARDED_RECORD_TIME } }];
    }
    if (recordType === 'externalCount') {
      return [
        { recordType, record: { ...record, deleted: true, enteredAt: DISCARDED_RECORD_TIME } },
      ];
    }
    const book = findRecord(library, 'book', record.id);
    if (!book) return [];
    const previous = findRecord(previousLibrary, 'book', book.id);
    const undoneBook =
      previous && !isDiscardedRecord(previous)
        ? { ...book, list: previous.list }
        : discardBook(library, book, undoneIds);
    return [{ recordType: 'book', record: undoneBook }];
  });
}
