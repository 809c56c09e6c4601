import { validate as isUuid } from 'uuid';

import { countCodePoints } from '../fieldSchemas';
import { formatNumber } from '../formatCount';
import {
  MAX_AUTHOR_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_EXTERNAL_READING_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PUBLISHER_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import type { Mood } from '../records';
import { RuleError } from '../RuleError';
import { normalizeTags } from '../tags';
import { parseCount, parseIsbn, parseMood } from './cellValues';
import { parseDatePreferring } from './dateOrder';
import {
  type ImportFormat,
  type ImportRow,
  type ImportTime,
  isReadingAppFormat,
} from './importFile';
import type { DateOrder } from './parseDate';
import type { SourceRow } from './sourceRows';

export interface RowContext {
  format: ImportFormat;
  dateOrder: DateOrder;
  /** Reports a value that is left out of a row that is still imported. */
  reportOmission: (reason: string) => void;
}

type RowReadings = Pick<ImportRow, 'list' | 'readingTimes' | 'externalReadingCount' | 'enteredAt'>;

const MAX_QUOTED_LENGTH = 30;
const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum|合計):?$/i;

function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

function quoteValue(text: string): string {
  if (isWithinLength(text, MAX_QUOTED_LENGTH)) return `“${text}”`;
  return `“${[...text].slice(0, MAX_QUOTED_LENGTH).join('')}…”`;
}

function readText(text: string, fieldName: string, maxLength: number): string | null {
  if (!isWithinLength(text, maxLength)) {
    throw new RuleError(`The ${fieldName} is longer than ${maxLength} characters.`);
  }
  return text === '' ? null : text;
}

function readNote(text: string, { reportOmission }: RowContext): string | null {
  if (isWithinLength(text, MAX_NOTE_LENGTH)) return text === '' ? null : text;
  reportOmission(`The note is longer than ${MAX_NOTE_LENGTH} characters.`);
  return null;
}

function readTags(row: SourceRow, { reportOmission }: RowContext): string[] {
  const tags = normalizeTags(row.tags).filter((tag) => {
    if (isWithinLength(tag, MAX_TAG_LENGTH)) return true;
    reportOmission(`The tag ${quoteValue(tag)} is longer than ${MAX_TAG_LENGTH} characters.`);
    return false;
  });
  if (tags.length > MAX_TAG_COUNT) reportOmission(`Only the first ${MAX_TAG_COUNT} tags fit.`);
  return tags.slice(0, MAX_TAG_COUNT);
}

function readIsbn({ cells }: SourceRow, { format, reportOmission }: RowContext): string | null {
  const text = cells.isbn || cells.secondIsbn;
  if (text === '') return null;
  const isbn = parseIsbn(cells.isbn) ?? parseIsbn(cells.secondIsbn);
  // StoryGraph's column also holds other kinds of id.
  if (isbn === null && format !== 'storyGraph') {
    reportOmission(`${quoteValue(text)} isn’t a complete ISBN.`);
  }
  return isbn;
}

function readMood(text: string, hasReading: boolean, context: RowContext): Mood | null {
  if (text === '') return null;
  const mood = parseMood(text);
  if (mood === null) context.reportOmission(`The mood ${quoteValue(text)} isn’t from 1 to 5.`);
  else if (!hasReading) context.reportOmission('A mood needs a reading with a date.');
  return mood;
}

/** Users can correct their own spreadsheet. Another app's row keeps its count without the date. */
function readTimes(row: SourceRow, context: RowContext): ImportTime[] {
  return row.dateTexts.flatMap((text) => {
    const time = parseDatePreferring(text, context.dateOrder);
    if (time?.instant === null && row.cells.time !== '') {
      context.reportOmission(`${quoteValue(row.cells.time)} isn’t a time like 19:30.`);
    }
    if (time) return [time];
    const reason = `${quoteValue(text)} isn’t a date like 2026-01-31.`;
    if (!isReadingAppFormat(context.format)) throw new RuleError(reason);
    context.reportOmission(`${reason} The reading is counted without a date.`);
    return [];
  });
}

function readCount(text: string): number | null {
  if (text === '') return null;
  const count = parseCount(text);
  if (count === null) throw new RuleError(`The count ${quoteValue(text)} isn’t a whole number.`);
  if (count > MAX_EXTERNAL_READING_COUNT) {
    throw new RuleError(`The count is over ${formatNumber(MAX_EXTERNAL_READING_COUNT)}.`);
  }
  return count;
}

/** An exported row is a reading, an external count, or a book with neither. */
function readExportedReadings(row: SourceRow, times: ImportTime[]): RowReadings {
  const externalReadingCount = readCount(row.countText) ?? 0;
  const list = row.isFinished ? 'read' : 'want';
  return {
    list: row.isFinished === null ? null : list,
    readingTimes: externalReadingCount > 0 ? [] : times,
    externalReadingCount,
    enteredAt: externalReadingCount > 0 ? (times[0] ?? null) : null,
  };
}

function countFinishedReadings(row: SourceRow, format: ImportFormat): number {
  const count = readCount(row.countText);
  const dateCount = row.dateTexts.length;
  if (format === 'spreadsheet') return row.isFinished ? Math.max(count ?? 1, dateCount) : 0;
  // The count of an unfinished book includes the reading in progress.
  return Math.max(row.isFinished ? count || 1 : (count ?? 0) - 1, dateCount);
}

function readReadings(row: SourceRow, context: RowContext): RowReadings {
  const times = readTimes(row, context);
  if (context.format === 'oncemore') return readExportedReadings(row, times);
  const total = countFinishedReadings(row, context.format);
  const readingTimes = total > 0 ? times : [];
  return {
    list: total > 0 ? 'read' : 'want',
    readingTimes,
    externalReadingCount: total - readingTimes.length,
    enteredAt: null,
  };
}

function assertBookRow({ cells, hasExtraCells }: SourceRow): void {
  if (hasExtraCells) {
    throw new RuleError(
      'This row has more cells than the header. Put text with commas in quotation marks.',
    );
  }
  if (/^(?:true|1|yes)$/i.test(cells.deleted)) throw new RuleError('It was deleted in Openreads.');
  const hasBookValues = cells.author || cells.isbn || cells.date || cells.sourceBookId;
  if (!hasBookValues && TOTAL_LABEL.test(cells.title)) {
    throw new RuleError('This looks like a total, not a book.');
  }
}

/** Throws a `RuleError` with the reason if the row has to be skipped. */
export function readImportRow(row: SourceRow, context: RowContext): ImportRow {
  const { cells } = row;
  assertBookRow(row);
  const title = readText(cells.title, 'title', MAX_TITLE_LENGTH);
  const isShelfCount =
    context.format === 'oncemore' && Boolean(parseCount(cells.count)) && !cells.sourceBookId;
  if (title === null && !isShelfCount) throw new RuleError('Add a title to import this row.');

  const readings = readReadings(row, context);
  const hasReading = readings.readingTimes.length > 0;
  const comment = readText(cells.comment, 'comment', MAX_COMMENT_LENGTH);
  const details = {
    author: readText(cells.author, 'author', MAX_AUTHOR_LENGTH),
    publisher: readText(cells.publisher, 'publisher', MAX_PUBLISHER_LENGTH),
    isbn: readIsbn(row, context),
    tags: readTags(row, context),
    // A comment without a reading is kept as the book's note.
    note: readNote(cells.note, context) ?? (hasReading ? null : comment),
  };
  return {
    lineNumber: row.lineNumber,
    details: title === null ? null : { title, ...details },
    sourceBookId: isUuid(cells.sourceBookId) ? cells.sourceBookId.toLowerCase() : null,
    addedAt: cells.dateAdded ? parseDatePreferring(cells.dateAdded, context.dateOrder) : null,
    mood: readMood(cells.mood, hasReading, context),
    comment,
    ...readings,
  };
}
