import { getTitleAndAuthorKey } from '../bookMatching';
import { isImportedRecord } from '../csv/importedRecords';
import { getRecordTime } from '../discardedRecords';
import { mergeBookDetails } from '../mergeBookDetails';
import type { RecordChange } from '../recordChange';
import type { Book, ExternalCount, Reading } from '../records';
import { copyShelfRecords } from './copyShelf';
import { findRecord, type Library } from './library';
import { matchCopiedBooks } from './matchCopiedBooks';
import { listBooks } from './queries';
import { listShelfRecords } from './shelfRecords';

const ANY_TIME_KEY = 'any';

/** Returns the `sourceEntries` that the target lacks. Each target entry accounts for one. */
function omitDuplicateEntries<Entry extends Reading | ExternalCount>(
  library: Library,
  sourceEntries: readonly Entry[],
  targetEntries: readonly Entry[],
): Entry[] {
  // By title, because several books with one title all match the same target book.
  const bookKeys = new Map<string | null, string>();
  function getEntryKey(entry: Entry, time: string): string {
    const { bookId } = entry;
    if (bookId !== null && !bookKeys.has(bookId)) {
      const book = findRecord(library, 'book', bookId);
      bookKeys.set(bookId, book?.deleted === false ? getTitleAndAuthorKey(book) : bookId);
    }
    return [bookKeys.get(bookId), 'readingCount' in entry ? entry.readingCount : '', time].join(
      '\n',
    );
  }

  const unclaimedCounts = new Map<string, number>();
  for (const entry of targetEntries) {
    // Each import of a file gives its counts another time.
    const isTimeIgnored = 'readingCount' in entry && isImportedRecord(entry) && !entry.deleted;
    const key = getEntryKey(entry, isTimeIgnored ? ANY_TIME_KEY : getRecordTime(entry));
    unclaimedCounts.set(key, (unclaimedCounts.get(key) ?? 0) + 1);
  }

  function claimEntry(key: string): boolean {
    const count = unclaimedCounts.get(key) ?? 0;
    if (count > 0) unclaimedCounts.set(key, count - 1);
    return count > 0;
  }

  // Live entries claim first, so that a deleted one cannot leave its live duplicate unmatched.
  return [...sourceEntries]
    .sort((first, second) => Number(first.deleted) - Number(second.deleted))
    .filter(
      (entry) =>
        !claimEntry(getEntryKey(entry, getRecordTime(entry))) &&
        !claimEntry(getEntryKey(entry, ANY_TIME_KEY)),
    );
}

/**
 * Returns the changes that add the books, readings and external counts of one shelf to another,
 * under new ids. A book matches its copy, else by ISBN, else by title and author. An entry that
 * both shelves hold is not added again. The target keeps its own goals.
 */
export function joinShelves(
  library: Library,
  { sourceShelfId, targetShelfId }: { sourceShelfId: string; targetShelfId: string },
  createId: () => string,
): RecordChange[] {
  const source = copyShelfRecords(listShelfRecords(library, sourceShelfId), createId);
  const target = listShelfRecords(library, targetShelfId);
  const copiesBySourceId = matchCopiedBooks(source, target);
  const targetBooks = listBooks(library, targetShelfId);
  const targetsByIsbn = new Map(targetBooks.map((book) => [book.isbn, book]));
  const targetsByTitle = new Map(targetBooks.map((book) => [getTitleAndAuthorKey(book), book]));

  const changedBooks = new Map<string, Book>();
  const targetBookIds = new Map<string, string>();
  for (const book of source.book) {
    const isbnMatch = book.isbn === null ? undefined : targetsByIsbn.get(book.isbn);
    const detailsMatch = isbnMatch ?? targetsByTitle.get(getTitleAndAuthorKey(book));
    const match = copiesBySourceId.get(book.id) ?? (book.deleted ? undefined : detailsMatch);
    if (!match) {
      changedBooks.set(book.id, { ...book, shelfId: targetShelfId });
      continue;
    }
    targetBookIds.set(book.id, match.id);
    if (book.deleted) continue;
    const mergedBook = mergeBookDetails(changedBooks.get(match.id) ?? match, book);
    changedBooks.set(match.id, { ...mergedBook, deleted: false });
  }

  function getTargetBookId(bookId: string): string {
    return targetBookIds.get(bookId) ?? bookId;
  }

  const readings = source.reading.map((reading) => ({
    ...reading,
    bookId: getTargetBookId(reading.bookId),
  }));
  const externalCounts = source.externalCount.map((entry) => ({
    ...entry,
    shelfId: targetShelfId,
    bookId: entry.bookId === null ? null : getTargetBookId(entry.bookId),
  }));
  return [
    ...[...changedBooks.values()].map<RecordChange>((record) => ({ recordType: 'book', record })),
    ...omitDuplicateEntries(library, readings, target.reading).map<RecordChange>((record) => ({
      recordType: 'reading',
      record,
    })),
    ...omitDuplicateEntries(library, externalCounts, target.externalCount).map<RecordChange>(
      (record) => ({ recordType: 'externalCount', record }),
    ),
  ];
}
