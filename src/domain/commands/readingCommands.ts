import { findMatchingBook } from '../bookMatching';
import { toCalendarDate } from '../calendarDate';
import type { RecordChange } from '../recordChange';
import type { Book, Instant, Reading } from '../records';
import { RuleError } from '../RuleError';
import { addBook, type AddBookInput, createBook } from './bookCommands';
import {
  type CommandContext,
  createBaseRecord,
  requireChildShelf,
  requireLiveBook,
  requireRecord,
} from './command';

type ReadingFields = Pick<Reading, 'readAt' | 'mood' | 'comment'>;

export interface ReadingInput {
  /** Defaults to now. */
  readAt?: Instant | null;
  mood?: Reading['mood'];
  comment?: Reading['comment'];
  /** The shelves of the siblings who also listened. */
  siblingShelfIds?: readonly string[];
}

function assertNotFuture(context: CommandContext, readAt: Instant): void {
  if (readAt > context.now.toISOString()) {
    throw new RuleError('A reading can’t be in the future.', 'readAt');
  }
}

function assertNotBeforeBirthday(context: CommandContext, shelfId: string, readAt: Instant): void {
  const { child } = requireChildShelf(context.library, shelfId);
  if (child.birthday !== null && toCalendarDate(readAt) < child.birthday) {
    throw new RuleError(`This date is before ${child.name}’s birthday.`, 'readAt');
  }
}

/** Writes the book only to move it from Want to Read. */
function createReading(context: CommandContext, book: Book, fields: ReadingFields): RecordChange[] {
  assertNotBeforeBirthday(context, book.shelfId, fields.readAt);
  const reading: RecordChange = {
    recordType: 'reading',
    record: { ...createBaseRecord(context), ...fields, bookId: book.id, createdBy: context.userId },
  };
  if (book.list === 'read') return [reading];
  return [reading, { recordType: 'book', record: { ...book, list: 'read' } }];
}

function createSiblingReadings(
  context: CommandContext,
  book: Book,
  fields: ReadingFields,
  siblingShelfIds: readonly string[] = [],
): RecordChange[] {
  return siblingShelfIds.flatMap((shelfId) => {
    const siblingBook = findMatchingBook(context.library, shelfId, book);
    if (siblingBook) return createReading(context, siblingBook, fields);
    const newBook = createBook(context, shelfId, 'read', book);
    return [{ recordType: 'book', record: newBook }, ...createReading(context, newBook, fields)];
  });
}

function logReadingOfBook(
  context: CommandContext,
  book: Book,
  input: ReadingInput,
): RecordChange[] {
  const fields = {
    readAt: input.readAt ?? context.now.toISOString(),
    mood: input.mood ?? null,
    comment: input.comment ?? null,
  };
  assertNotFuture(context, fields.readAt);
  return [
    ...createReading(context, book, fields),
    ...createSiblingReadings(context, book, fields, input.siblingShelfIds),
  ];
}

/** The first change is the reading of `bookId`. */
export function logReading(
  context: CommandContext,
  input: ReadingInput & { bookId: string },
): RecordChange[] {
  return logReadingOfBook(context, requireLiveBook(context.library, input.bookId), input);
}

/** Adds a book to the read list with a reading for now. The first change is the book. */
export function addBookAndLogReading(
  context: CommandContext,
  input: Omit<AddBookInput, 'list'>,
): RecordChange[] {
  return addBook(context, { ...input, list: 'read', siblingShelfIds: [] }).flatMap((change) => [
    change,
    ...logReadingOfBook(context, change.record, { siblingShelfIds: input.siblingShelfIds }),
  ]);
}

/** Logs an existing reading for siblings too. */
export function copyReadingToSiblings(
  context: CommandContext,
  { readingId, siblingShelfIds }: { readingId: string; siblingShelfIds: readonly string[] },
): RecordChange[] {
  const { bookId, readAt, mood, comment } = requireRecord(context.library, 'reading', readingId);
  const book = requireLiveBook(context.library, bookId);
  return createSiblingReadings(context, book, { readAt, mood, comment }, siblingShelfIds);
}

/** An unchanged time is not validated, so a reading from a phone with a fast clock is editable. */
export function editReading(
  context: CommandContext,
  { readingId, ...fields }: Partial<ReadingFields> & { readingId: string },
): RecordChange[] {
  const reading = requireRecord(context.library, 'reading', readingId);
  const book = requireLiveBook(context.library, reading.bookId);
  const record = { ...reading, ...fields, deleted: false };
  if (record.readAt !== reading.readAt) {
    assertNotFuture(context, record.readAt);
    assertNotBeforeBirthday(context, book.shelfId, record.readAt);
  }
  return [{ recordType: 'reading', record }];
}

export function deleteReading({ library }: CommandContext, readingId: string): RecordChange[] {
  const reading = requireRecord(library, 'reading', readingId);
  return [{ recordType: 'reading', record: { ...reading, deleted: true } }];
}
