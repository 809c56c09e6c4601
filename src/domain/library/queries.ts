import { compareText } from '../compareText';
import { memoizeByReference } from '../memoizeByReference';
import type { Book, BookList, Child, ExternalCount, Reading, Shelf } from '../records';
import { findRecord, type Library } from './library';
import { findFinalBookId } from './mergeChain';
import type { RecordTables } from './recordTable';

// These queries leave out deleted records. Each returns the same array until its records change,
// so a store selector can return the result directly.

const NO_RECORDS: readonly never[] = [];

export interface ChildShelf {
  child: Child;
  shelf: Shelf;
}

const pairChildrenWithShelves = memoizeByReference((children: RecordTables['child']) =>
  memoizeByReference((shelves: RecordTables['shelf']): readonly ChildShelf[] => {
    const liveShelves = [...shelves.values()].flat().filter((shelf) => !shelf.deleted);
    return [...children.values()]
      .flat()
      .filter((child) => !child.deleted)
      .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id))
      .flatMap((child) => {
        const shelf = liveShelves.find((candidate) => candidate.childId === child.id);
        return shelf ? [{ child, shelf }] : [];
      });
  }),
);

/** Lists the children with their shelves, in order of creation. */
export function listChildShelves(library: Library): readonly ChildShelf[] {
  return pairChildrenWithShelves(library.tables.child)(library.tables.shelf);
}

export function findChildShelf(library: Library, shelfId: string): ChildShelf | undefined {
  return listChildShelves(library).find(({ shelf }) => shelf.id === shelfId);
}

const groupBooksByList = memoizeByReference(
  (books: readonly Book[]): Record<BookList | 'all', readonly Book[]> => {
    const all = books.filter((book) => !book.deleted && book.mergedIntoBookId === null);
    return {
      all,
      read: all.filter((book) => book.list === 'read'),
      want: all.filter((book) => book.list === 'want'),
    };
  },
);

/** Lists the books of one list, or of both if `list` is omitted, in no defined order. */
export function listBooks(library: Library, shelfId: string, list?: BookList): readonly Book[] {
  return groupBooksByList(library.booksByShelfId.get(shelfId) ?? NO_RECORDS)[list ?? 'all'];
}

/** Follows `mergedIntoBookId`, so the id of a merged book finds the book that replaced it. */
export function findLiveBook(library: Library, bookId: string): Book | undefined {
  const findBook = (id: string): Book | undefined => findRecord(library, 'book', id);
  const book = findBook(findFinalBookId(bookId, findBook));
  return book?.deleted ? undefined : book;
}

/** Lists a book's latest reading, and then its others in no defined order. */
export function listReadings(library: Library, bookId: string): readonly Reading[] {
  return library.readingsByBookId.get(bookId) ?? NO_RECORDS;
}

/** `parentId` is a book's id, or a shelf's id for the entries that belong to no book. */
export function listExternalCounts(library: Library, parentId: string): readonly ExternalCount[] {
  return library.externalCountsByParentId.get(parentId) ?? NO_RECORDS;
}
