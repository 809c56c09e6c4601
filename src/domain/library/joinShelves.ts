import { getTitleAndAuthorKey } from '../bookMatching';
import { MAX_TAG_COUNT } from '../limits';
import type { RecordChange } from '../recordChange';
import type { Book } from '../records';
import { normalizeTags } from '../tags';
import { copyShelfRecords } from './copyShelf';
import type { Library } from './library';
import { listBooks } from './queries';
import { listShelfRecords } from './shelfRecords';

function addBookDetails(target: Book, source: Book): Book {
  return {
    ...target,
    list: source.list === 'read' ? 'read' : target.list,
    tags: normalizeTags([...target.tags, ...source.tags]).slice(0, MAX_TAG_COUNT),
    note: target.note ?? source.note,
    coverPhotoId: target.coverPhotoId ?? source.coverPhotoId,
  };
}

/**
 * Returns the changes that add the books, readings and external counts of one shelf to another,
 * under new ids. Books match by ISBN, else by title and author. The target keeps its own goals.
 */
export function joinShelves(
  library: Library,
  { sourceShelfId, targetShelfId }: { sourceShelfId: string; targetShelfId: string },
  createId: () => string,
): RecordChange[] {
  const source = copyShelfRecords(listShelfRecords(library, sourceShelfId), createId);
  const targetBooks = listBooks(library, targetShelfId);
  const targetsByIsbn = new Map(targetBooks.map((book) => [book.isbn, book]));
  const targetsByTitle = new Map(targetBooks.map((book) => [getTitleAndAuthorKey(book), book]));

  const changedBooks = new Map<string, Book>();
  const targetBookIds = new Map<string, string>();
  for (const book of source.book) {
    const isbnMatch = book.isbn === null ? undefined : targetsByIsbn.get(book.isbn);
    const match = isbnMatch ?? targetsByTitle.get(getTitleAndAuthorKey(book));
    if (book.deleted || !match) {
      changedBooks.set(book.id, { ...book, shelfId: targetShelfId });
    } else {
      changedBooks.set(match.id, addBookDetails(changedBooks.get(match.id) ?? match, book));
      targetBookIds.set(book.id, match.id);
    }
  }

  function getTargetBookId(bookId: string): string {
    return targetBookIds.get(bookId) ?? bookId;
  }

  return [
    ...[...changedBooks.values()].map<RecordChange>((record) => ({ recordType: 'book', record })),
    ...source.reading.map<RecordChange>((reading) => ({
      recordType: 'reading',
      record: { ...reading, bookId: getTargetBookId(reading.bookId) },
    })),
    ...source.externalCount.map<RecordChange>((entry) => ({
      recordType: 'externalCount',
      record: {
        ...entry,
        shelfId: targetShelfId,
        bookId: entry.bookId === null ? null : getTargetBookId(entry.bookId),
      },
    })),
  ];
}
