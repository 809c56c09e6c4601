import type { Library } from '../library/library';
import { listChildShelves } from '../library/queries';
import { listShelfRecords } from '../library/shelfRecords';
import { BACKUP_SCHEMA_VERSION, type BackupFile } from './backupSchema';

export type BackupHeader = Pick<BackupFile, 'createdAt' | 'accountId' | 'sharedShelves'>;

/** `JSON.stringify` leaves out a property that is undefined. */
function omitPending<Item>(records: Item[]): Item[] {
  return records.map((record) => ({ ...record, pending: undefined }));
}

/**
 * Returns the text of a backup file. It includes deleted books and readings, and leaves out a
 * deleted child and any record whose book has not synced to this phone yet.
 */
export function serializeBackup(library: Library, header: BackupHeader): string {
  const shelves = listChildShelves(library).map(({ shelf }) => listShelfRecords(library, shelf.id));
  const books = shelves.flatMap((records) => records.book);
  const bookIds = new Set(books.map(({ id }) => id));
  const externalCounts = shelves
    .flatMap((records) => records.externalCount)
    .filter(({ bookId }) => bookId === null || bookIds.has(bookId));

  const file: BackupFile = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    ...header,
    children: omitPending(shelves.flatMap((records) => records.child)),
    shelves: omitPending(shelves.flatMap((records) => records.shelf)),
    books: omitPending(books),
    readings: omitPending(shelves.flatMap((records) => records.reading)),
    goals: omitPending(shelves.flatMap((records) => records.goal)),
    externalCounts: omitPending(externalCounts),
  };
  return JSON.stringify(file);
}
