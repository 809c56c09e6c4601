import { parseCalendarDate, toCalendarDate } from '../calendarDate';
import { countVisibleRecords } from '../commands/applyChanges';
import { requireChildShelf } from '../commands/command';
import { isDiscardedRecord } from '../discardedRecords';
import { formatNumber } from '../formatCount';
import { groupBy } from '../groupBy';
import type { Library } from '../library/library';
import { listShelfRecords } from '../library/shelfRecords';
import { MAX_BOOK_COUNT, MAX_READING_COUNT } from '../limits';
import type { Child } from '../records';
import type { DraftItem, DraftRow, ImportDraft } from './importDraft';
import { type ImportRow, type ImportTime, isReadingAppFormat, type RowIssue } from './importFile';
import { type BookMatch, matchBooks } from './matchBooks';
import { matchEntries } from './matchEntries';

/** What the import adds for one book, or for the whole shelf. */
export interface PlannedItem extends BookMatch {
  item: DraftItem;
  readings: { id: string; time: ImportTime; row: ImportRow }[];
  externalCounts: { id: string; readingCount: number; row: ImportRow }[];
}

export interface ImportPlan {
  plannedItems: PlannedItem[];
  /** The number of books that the shelf already has with all their readings. */
  unchangedBookCount: number;
  skippedRows: RowIssue[];
  omittedValues: RowIssue[];
}

export function isNewBook({ item, book }: PlannedItem): boolean {
  return item.details !== null && book === undefined;
}

export function countExternalReadings({ externalCounts }: PlannedItem): number {
  return externalCounts.reduce((sum, { readingCount }) => sum + readingCount, 0);
}

function createIssue({ lineNumber, details }: ImportRow, reason: string): RowIssue {
  return { lineNumber, title: details?.title ?? null, reason };
}

function compareLineNumbers(first: RowIssue, second: RowIssue): number {
  return first.lineNumber - second.lineNumber;
}

/** Returns a function that gives the reason why a time is refused, or null. */
function createTimeCheck(
  child: Child,
  now: Date,
): (time: ImportTime, isReading: boolean) => string | null {
  const today = toCalendarDate(now);
  const nowInstant = now.toISOString();
  const birthInstant = child.birthday ? parseCalendarDate(child.birthday).toISOString() : '';
  return ({ date, instant }, isReading) => {
    if (instant === null ? date > today : instant > nowInstant) return `${date} is in the future.`;
    if (!isReading || child.birthday === null) return null;
    const isBeforeBirthday = instant === null ? date < child.birthday : instant < birthInstant;
    return isBeforeBirthday ? `${date} is before ${child.name}’s birthday.` : null;
  };
}

/** Compares `draft` with the shelf as it is now. Throws a `RuleError` if the shelf is gone. */
export function planImport(library: Library, draft: ImportDraft, now: Date): ImportPlan {
  const { shelfId, file, items } = draft;
  const findTimeProblem = createTimeCheck(requireChildShelf(library, shelfId).child, now);
  const records = listShelfRecords(library, shelfId);
  const entries = [...records.reading, ...records.externalCount].filter(
    (entry) => !isDiscardedRecord(entry),
  );
  const entryIds = new Set(entries.map(({ id }) => id));
  const entriesByParentId = groupBy(entries, ({ bookId }) => bookId ?? shelfId);
  const getBookMatch = matchBooks(items, records.book);
  const phoneCounts = countVisibleRecords(library);
  const plan: ImportPlan = {
    plannedItems: [],
    unchangedBookCount: 0,
    skippedRows: [...file.skippedRows],
    omittedValues: [...file.omittedValues],
  };

  function skipRows(rows: readonly DraftRow[], reason: string): void {
    rows.forEach(({ row }) => plan.skippedRows.push(createIssue(row, reason)));
  }

  /** A row with several dates keeps the valid ones. */
  function removeInvalidTimes(draftRow: DraftRow): DraftRow[] {
    const { row, externalCountId } = draftRow;
    const problems = draftRow.readings.map(({ time }) => findTimeProblem(time, true));
    const readings = draftRow.readings.filter((_, index) => problems[index] === null);
    if (externalCountId && row.enteredAt) problems.push(findTimeProblem(row.enteredAt, false));
    const reasons = problems.filter((problem) => problem !== null);
    if (reasons.length === 0) return [draftRow];

    const isSkipped = reasons.length >= row.readingTimes.length;
    (isSkipped ? plan.skippedRows : plan.omittedValues).push(createIssue(row, reasons.join(' ')));
    return isSkipped ? [] : [{ ...draftRow, readings }];
  }

  function createPlannedItem(item: DraftItem, rows: DraftRow[], earlierCount: number): PlannedItem {
    // A reading app's count includes the readings of its earlier exports.
    const deduction = isReadingAppFormat(file.format) ? earlierCount : 0;
    return {
      ...getBookMatch(item),
      item,
      readings: rows.flatMap(({ row, readings }) => readings.map((entry) => ({ ...entry, row }))),
      externalCounts: rows.flatMap(({ row, externalCountId: id }) => {
        const readingCount = row.externalReadingCount - deduction;
        return id !== null && readingCount > 0 ? [{ id, readingCount, row }] : [];
      }),
    };
  }

  /** Counts `plannedItem` toward the phone's limits, or returns the limit that it would pass. */
  function reserveCapacity(plannedItem: PlannedItem): string | null {
    const addedBookCount = isNewBook(plannedItem) ? 1 : 0;
    const addedReadingCount = plannedItem.readings.length;
    if (addedBookCount > 0 && phoneCounts.bookCount >= MAX_BOOK_COUNT) {
      return `${formatNumber(MAX_BOOK_COUNT)} books`;
    }
    if (addedReadingCount > 0 && phoneCounts.readingCount + addedReadingCount > MAX_READING_COUNT) {
      return `${formatNumber(MAX_READING_COUNT)} readings`;
    }
    phoneCounts.bookCount += addedBookCount;
    phoneCounts.readingCount += addedReadingCount;
    return null;
  }

  for (const item of items) {
    const { book } = getBookMatch(item);
    if (book?.deleted) {
      skipRows(item.rows, 'You deleted this book, so it stays deleted.');
      continue;
    }
    const parentId = item.details ? book?.id : shelfId;
    const bookEntries = (parentId && entriesByParentId.get(parentId)) || [];
    const { newRows, unmatchedImportedCount } = matchEntries(item.rows, bookEntries, entryIds);
    const rows = newRows.flatMap(removeInvalidTimes);
    if (rows.length === 0) continue;

    const plannedItem = createPlannedItem(item, rows, unmatchedImportedCount);
    const { readings, externalCounts } = plannedItem;
    if (!isNewBook(plannedItem) && readings.length + externalCounts.length === 0) {
      if (book) plan.unchangedBookCount += 1;
      continue;
    }
    const passedLimit = reserveCapacity(plannedItem);
    if (passedLimit) skipRows(rows, `Oncemore holds up to ${passedLimit} on one phone.`);
    else plan.plannedItems.push(plannedItem);
  }

  plan.skippedRows.sort(compareLineNumbers);
  const skippedLineNumbers = new Set(plan.skippedRows.map(({ lineNumber }) => lineNumber));
  const omittedValues = plan.omittedValues
    .filter(({ lineNumber }) => !skippedLineNumbers.has(lineNumber))
    .sort(compareLineNumbers);
  return { ...plan, omittedValues };
}
