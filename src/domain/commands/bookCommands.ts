import { findBookByIsbn, findMatchingBook } from '../bookMatching';
import type { Library } from '../library/library';
import { listBooks, listExternalCounts, listReadings } from '../library/queries';
import { mergeBookDetails } from '../mergeBookDetails';
import type { RecordChange } from '../recordChange';
import type { Book, BookList } from '../records';
import { RuleError } from '../RuleError';
import { normalizeTags, summarizeTags } from '../tags';
import {
  type CommandContext,
  createBaseRecord,
  requireChildShelf,
  requireLiveBook,
  requireRecord,
} from './command';
import { getFirstManualOrder } from './orderCommands';

export type BookFields = Pick<
  Book,
  'isbn' | 'title' | 'author' | 'publisher' | 'coverUrl' | 'coverPhotoId' | 'tags' | 'note'
>;

function normalizeShelfTags(library: Library, shelfId: string, tags: readonly string[]): string[] {
  const existingTags = summarizeTags(listBooks(library, shelfId)).map(({ tag }) => tag);
  return normalizeTags(tags, existingTags);
}

function assertIsbnUnused(library: Library, shelfId: string, isbn: string | null): void {
  const existingBook = isbn === null ? undefined : findBookByIsbn(library, shelfId, isbn);
  if (existingBook) {
    throw new RuleError(`“${existingBook.title}” on this shelf already has this ISBN.`, 'isbn');
  }
}

export function createBook(
  context: CommandContext,
  shelfId: string,
  list: BookList,
  fields: BookFields,
): Book {
  const { library, now } = context;
  requireChildShelf(library, shelfId);
  return {
    ...createBaseRecord(context),
    shelfId,
    list,
    isbn: fields.isbn,
    title: fields.title,
    author: fields.author,
    publisher: fields.publisher,
    coverUrl: fields.coverUrl,
    coverPhotoId: fields.coverPhotoId,
    tags: normalizeShelfTags(library, shelfId, fields.tags),
    note: fields.note,
    manualOrder: getFirstManualOrder(library, shelfId),
    addedAt: now.toISOString(),
    mergedIntoBookId: null,
  };
}

export interface AddBookInput {
  shelfId: string;
  /** A sibling who already has the book keeps that copy. */
  siblingShelfIds: readonly string[];
  list: BookList;
  fields: BookFields;
}

/** The first change is the book on `shelfId`. */
export function addBook(context: CommandContext, input: AddBookInput): RecordChange<'book'>[] {
  const { shelfId, siblingShelfIds, list, fields } = input;
  assertIsbnUnused(context.library, shelfId, fields.isbn);
  const shelfIdsWithoutBook = siblingShelfIds.filter(
    (siblingShelfId) => !findMatchingBook(context.library, siblingShelfId, fields),
  );
  return [shelfId, ...shelfIdsWithoutBook].map((targetShelfId) => ({
    recordType: 'book',
    record: createBook(context, targetShelfId, list, fields),
  }));
}

export function editBook(
  { library }: CommandContext,
  { bookId, fields }: { bookId: string; fields: Partial<BookFields> },
): RecordChange[] {
  const book = requireLiveBook(library, bookId);
  const editedBook = { ...book, ...fields };
  if (editedBook.isbn !== book.isbn) {
    assertIsbnUnused(library, book.shelfId, editedBook.isbn);
    // The catalog cover belongs to the previous ISBN.
    editedBook.coverUrl = null;
  }
  editedBook.tags = normalizeShelfTags(library, book.shelfId, editedBook.tags);
  return [{ recordType: 'book', record: editedBook }];
}

export function moveBookToList(
  { library }: CommandContext,
  { bookId, list }: { bookId: string; list: BookList },
): RecordChange[] {
  return [{ recordType: 'book', record: { ...requireLiveBook(library, bookId), list } }];
}

export function deleteBook({ library }: CommandContext, bookId: string): RecordChange[] {
  return [{ recordType: 'book', record: { ...requireLiveBook(library, bookId), deleted: true } }];
}

/** Moves the readings and external counts of `source` to `target`, and unites their details. */
function mergeBookInto(library: Library, source: Book, target: Book): RecordChange[] {
  return [
    { recordType: 'book', record: mergeBookDetails(target, source) },
    ...listReadings(library, source.id).map<RecordChange>((reading) => ({
      recordType: 'reading',
      record: { ...reading, bookId: target.id },
    })),
    ...listExternalCounts(library, source.id).map<RecordChange>((entry) => ({
      recordType: 'externalCount',
      record: { ...entry, bookId: target.id },
    })),
  ];
}

/** The first change is the live book: the restored one, or the one that has its ISBN now. */
export function restoreBook({ library }: CommandContext, bookId: string): RecordChange[] {
  const book = requireRecord(library, 'book', bookId);
  const liveBook =
    book.isbn === null ? undefined : findBookByIsbn(library, book.shelfId, book.isbn);
  if (liveBook && liveBook.id !== book.id) return mergeBookInto(library, book, liveBook);
  return [{ recordType: 'book', record: { ...book, deleted: false } }];
}
