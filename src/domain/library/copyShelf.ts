import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

import { isImportedRecord, markIdAsImported } from '../csv/importedRecords';
import type { BaseRecord } from '../records';
import { findFinalBookId } from './mergeChain';
import type { ShelfRecords } from './shelfRecords';

/**
 * Returns a shelf's records under new ids, all pending, so that the server sees a new shelf.
 * Merged books are left out, and an entry that still points at one follows the merge.
 */
function copyWithIds(records: ShelfRecords, createCopyId: (id: string) => string): ShelfRecords {
  const newIds = new Map<string, string>();
  function getNewId(id: string): string {
    const knownId = newIds.get(id);
    if (knownId !== undefined) return knownId;
    // A later import deducts the readings of earlier imports, also on a copy.
    const newId = isImportedRecord({ id }) ? markIdAsImported(createCopyId(id)) : createCopyId(id);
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

export function copyShelfRecords(records: ShelfRecords, createId: () => string): ShelfRecords {
  return copyWithIds(records, () => createId());
}

/** Gives the same ids each time for one `accountId`. Version 5 ids would mark them as imported. */
export function deriveShelfCopy(records: ShelfRecords, accountId: string): ShelfRecords {
  return copyWithIds(records, (id) => createUuid({ random: sha256(utf8ToBytes(accountId + id)) }));
}
