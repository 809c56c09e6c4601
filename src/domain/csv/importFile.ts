import type { Book, BookList, CalendarDate, Instant, Mood } from '../records';

export type ImportFormat = 'oncemore' | 'goodreads' | 'storyGraph' | 'openreads' | 'spreadsheet';

export type BookDetails = Pick<Book, 'title' | 'author' | 'publisher' | 'isbn' | 'tags' | 'note'>;

export interface ImportTime {
  /** The date as the file has it, whatever the phone's time zone. */
  date: CalendarDate;
  /** Null if the file has no time of day. */
  instant: Instant | null;
  /** Identifies the time independently of its spelling and of the phone's time zone. */
  key: string;
}

export interface ImportRow {
  lineNumber: number;
  /** Null for readings that were counted for the whole shelf. */
  details: BookDetails | null;
  /** The id that the book had on the shelf that exported it. */
  sourceBookId: string | null;
  /** Null if the row does not say. */
  list: BookList | null;
  addedAt: ImportTime | null;
  /** Each time is one reading, with the row's mood and comment. */
  readingTimes: ImportTime[];
  mood: Mood | null;
  comment: string | null;
  /** The readings that have no date of their own. */
  externalReadingCount: number;
  /** The date of an exported external count. Any other count is backdated. */
  enteredAt: ImportTime | null;
}

export interface RowIssue {
  lineNumber: number;
  title: string | null;
  /** Written for the user. */
  reason: string;
}

export interface ImportFile {
  format: ImportFormat;
  rows: ImportRow[];
  skippedRows: RowIssue[];
  /** Values that were left out of rows that are otherwise imported. */
  omittedValues: RowIssue[];
  /** The headers of a spreadsheet's columns that are not imported. */
  unusedColumnNames: string[];
}

/** A reading app exports one row per book, with the number of times that it was ever read. */
export function isReadingAppFormat(format: ImportFormat): boolean {
  return format !== 'oncemore' && format !== 'spreadsheet';
}
