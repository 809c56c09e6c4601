import { getTitleAndAuthorKey } from '../bookMatching';
import { isImportedRecord } from '../csv/importedRecords';
import { getRecordTime } from '../discardedRecords';
import type { Book } from '../records';
import type { ShelfRecords } from './shelfRecords';

/** One key for each reading and external count of a book. A copy of the shelf has the same keys. */
function listOriginKeys(records: ShelfRecords): [key: string, book: Book][] {
  const booksById = new Map<string | null, Book>(records.book.map((book) => [book.id, book]));
  return [...records.reading, ...records.externalCount].flatMap((entry) => {
    const book = booksById.get(entry.bookId);
    if (!book || book.mergedIntoBookId !== null) return [];
    // Different books of an import share their times, so only the title distinguishes them.
    const titleKey = isImportedRecord(book) ? getTitleAndAuthorKey(book) : '';
    return [[[book.addedAt, getRecordTime(entry), titleKey].join('\n'), book]];
  });
}

/**
 * Maps the id of each book of `source` to its copy on `target`, even if one was renamed or deleted.
 * Two books are copies if they have the same `addedAt` and an entry at the same instant.
 */
export function matchCopiedBooks(source: ShelfRecords, target: ShelfRecords): Map<string, Book> {
  const targetsByKey = new Map(listOriginKeys(target));
  const matches = new Map<string, Book>();
  for (const [key, book] of listOriginKeys(source)) {
    const match = targetsByKey.get(key);
    if (match) matches.set(book.id, match);
  }
  return matches;
}
