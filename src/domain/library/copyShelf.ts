import type { BaseRecord } from '../records';
import { findFinalBookId } from './mergeChain';
import type { ShelfRecords } from './shelfRecords';

/**
 * Returns a shelf's records under new ids, all pending, so that the server sees a new shelf.
 * Merged books are left out, and an entry that still points at one follows the merge.
 */
export function copyShelfRecords(records: ShelfRecords, createId: () => string): ShelfRecords {
  const newIds = new Map<string, string>();
  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  const booksById = new Map(records.book.map((book) => [book.id, book]));
  function getFinalBookId(bookId: string): string {
    return findFinalBookId(bookId, (id) => booksById.get(id));
  }

  function copyRecord<Item extends BaseRecord>(record: Item): Item & { pending: boolean } {
    return { ...record, id: getNewId(record.id), pending: true };
  }

  return {
    child: records.child.map(copyRecord),
    shelf: records.shelf.map((shelf) => ({
      ...copyRecord(shelf),
      childId: getNewId(shelf.childId),
    })),
    book: records.book
      .filter((book) => getFinalBookId(book.id) === book.id)
      .map((book) => ({
        ...copyRecord(book),
        shelfId: getNewId(book.shelfId),
        // Only a book whose merge target never arrived is still merged here. It stays visible.
        deleted: book.deleted && book.mergedIntoBookId === null,
        mergedIntoBookId: null,
      })),
    reading: records.reading.map((reading) => ({
      ...copyRecord(reading),
      bookId: getNewId(getFinalBookId(reading.bookId)),
    })),
    goal: records.goal.map((goal) => ({ ...copyRecord(goal), shelfId: getNewId(goal.shelfId) })),
    externalCount: records.externalCount.map((entry) => ({
      ...copyRecord(entry),
      shelfId: getNewId(entry.shelfId),
      bookId: entry.bookId === null ? null : getNewId(getFinalBookId(entry.bookId)),
    })),
  };
}
