import Papa from 'papaparse';

import { sortBooks } from '../bookSort';
import { toCalendarDate } from '../calendarDate';
import { compareText } from '../compareText';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts, listReadings } from '../library/queries';
import type { Book, Instant } from '../records';
import { escapeText, joinExportedTags } from './cellEscaping';
import { type ColumnName, EXPORT_HEADERS } from './columns';

type ExportRow = Partial<Record<ColumnName, string>>;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const MILLISECONDS_PER_MINUTE = 60_000;
const LIST_NAMES = { read: 'Read', want: 'Want to Read' };

/** `offset` is in minutes. The prefix keeps "-05:00" from being read as a formula. */
function formatTimeZone(offset: number): string {
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
  return `UTC${offset < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function getTimeCells(instant: Instant): ExportRow {
  const utcTime = new Date(instant);
  const offset = Math.round(-utcTime.getTimezoneOffset());
  const localTime = new Date(utcTime.getTime() + offset * MILLISECONDS_PER_MINUTE);
  const [date, time] = localTime.toISOString().split(/[T.]/);
  return { date, time, timeZone: formatTimeZone(offset) };
}

/** `parentId` is a book's id or a shelf's id. */
function listEntryRows(library: Library, parentId: string): ExportRow[] {
  const readingRows = [...listReadings(library, parentId)]
    .sort((first, second) => compareText(first.readAt, second.readAt))
    .map(({ readAt, mood, comment }) => ({
      ...getTimeCells(readAt),
      mood: String(mood ?? ''),
      comment: escapeText(comment ?? ''),
    }));
  const countRows = [...listExternalCounts(library, parentId)]
    .sort((first, second) => compareText(first.enteredAt, second.enteredAt))
    .map(({ enteredAt, readingCount }) => ({
      ...getTimeCells(enteredAt),
      count: String(readingCount),
    }));
  return [...readingRows, ...countRows];
}

/** Only the first row has the details that do not identify the book, which keeps the file small. */
function listBookRows(library: Library, book: Book): ExportRow[] {
  const identity: ExportRow = {
    title: escapeText(book.title),
    author: escapeText(book.author ?? ''),
    // With a hyphen, a spreadsheet does not turn the ISBN into 9.78E+12.
    isbn: book.isbn?.replace(/^\d{3}/, '$&-'),
    sourceBookId: book.id,
  };
  const details: ExportRow = {
    status: LIST_NAMES[book.list],
    publisher: escapeText(book.publisher ?? ''),
    tags: escapeText(joinExportedTags(book.tags)),
    note: escapeText(book.note ?? ''),
    dateAdded: toCalendarDate(book.addedAt),
  };
  const [firstRow, ...otherRows] = listEntryRows(library, book.id);
  return [{ ...details, ...firstRow }, ...otherRows].map((row) => ({ ...identity, ...row }));
}

/** One row for each reading, each external count, and each book that has neither. */
export function serializeShelfCsv(library: Library, shelfId: string): string {
  const columnNames = Object.keys(EXPORT_HEADERS) as ColumnName[];
  const books = sortBooks(listBooks(library, shelfId), 'custom', library);
  const rows = [
    ...books.flatMap((book) => listBookRows(library, book)),
    ...listEntryRows(library, shelfId),
  ];
  const table = [
    Object.values(EXPORT_HEADERS).flat(),
    ...rows.map((row) => columnNames.map((name) => row[name])),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table)}\r\n`;
}

export function createExportFileName(childName: string, now: Date): string {
  const nameParts = childName.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return `${[...nameParts, 'Oncemore', toCalendarDate(now)].join('-')}.csv`;
}
