import { groupBy } from '../groupBy';
import type { RecordChange } from '../recordChange';
import { RECORD_TYPES, type RecordType } from '../records';
import { findRecord, type Library, listRecords, updateLibrary } from './library';
import type { LocalRecord } from './recordTable';

export type ShelfRecords = { [Type in RecordType]: LocalRecord<Type>[] };

/** Lists every record of a shelf, its child and deleted records included. */
export function listShelfRecords(library: Library, shelfId: string): ShelfRecords {
  const shelf = findRecord(library, 'shelf', shelfId);
  const child = shelf && findRecord(library, 'child', shelf.childId);
  const books = [...(library.booksByShelfId.get(shelfId) ?? [])];
  const bookIds = new Set(books.map((book) => book.id));
  return {
    child: child ? [child] : [],
    shelf: shelf ? [shelf] : [],
    book: books,
    reading: listRecords(library, 'reading').filter((reading) => bookIds.has(reading.bookId)),
    goal: listRecords(library, 'goal').filter((goal) => goal.shelfId === shelfId),
    externalCount: listRecords(library, 'externalCount').filter(
      (entry) => entry.shelfId === shelfId,
    ),
  };
}

/** Removes a shelf, its child and all its records without leaving deletion markers. */
export function eraseShelf(library: Library, shelfId: string): Library {
  const records = listShelfRecords(library, shelfId);
  const erasedIds = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, records[type].map((record) => record.id)]),
  );
  return updateLibrary(library, {}, erasedIds);
}

/** Returns undefined if the record's link to its shelf is not in `library`. */
function findShelfId(library: Library, change: RecordChange): string | undefined {
  switch (change.recordType) {
    case 'child':
      return listRecords(library, 'shelf').find((shelf) => shelf.childId === change.record.id)?.id;
    case 'shelf':
      return change.record.id;
    case 'reading':
      return findRecord(library, 'book', change.record.bookId)?.shelfId;
    default:
      return change.record.shelfId;
  }
}

/** Groups by `findShelfId`. A book is looked up once, however many of its readings changed. */
export function groupChangesByShelfId(
  library: Library,
  changes: readonly RecordChange[],
): Map<string | undefined, RecordChange[]> {
  const shelfIdsByBookId = new Map<string, string | undefined>();
  return groupBy(changes, (change) => {
    if (change.recordType !== 'reading') return findShelfId(library, change);
    const { bookId } = change.record;
    if (!shelfIdsByBookId.has(bookId)) shelfIdsByBookId.set(bookId, findShelfId(library, change));
    return shelfIdsByBookId.get(bookId);
  });
}
