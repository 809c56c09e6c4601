import {
  EMPTY_LIBRARY,
  type Library,
  listRecords,
  type LocalRecordLists,
  updateLibrary,
} from '../library/library';
import { listChildShelves, listBooks, listReadings } from '../library/queries';
import { listShelfRecords, type ShelfRecords } from '../library/shelfRecords';
import { type BaseRecord, RECORD_TYPES, type RecordType } from '../records';
import type { BackupFile } from './backupSchema';

export interface RestoreOptions {
  /** The phone's shelves whose records stay, and are merged with the backup's by `updatedAt`. */
  keptShelfIds: ReadonlySet<string>;
  /** The shelves that this user cannot write to. Their records never become pending. */
  readOnlyShelfIds: ReadonlySet<string>;
}

type PendingRecord = BaseRecord & { pending: boolean };

function markPending<Item extends BaseRecord>(records: Item[]): (Item & PendingRecord)[] {
  return records.map((record) => ({ ...record, pending: true }));
}

/** The backup's records alone, all pending, each with its own `updatedAt`. */
export function createBackupLibrary(file: BackupFile): Library {
  return updateLibrary(EMPTY_LIBRARY, {
    child: markPending(file.children),
    shelf: markPending(file.shelves),
    book: markPending(file.books),
    reading: markPending(file.readings),
    goal: markPending(file.goals),
    externalCount: markPending(file.externalCounts),
  });
}

function collectRecords(listByType: (type: RecordType) => PendingRecord[]): LocalRecordLists {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, listByType(type)]));
}

/** Keeps the later version of each record, and the phone's version on a tie. */
function mergeVersions<Item extends BaseRecord>(
  phoneRecords: readonly Item[],
  backupRecords: readonly Item[],
): Item[] {
  const recordsById = new Map(phoneRecords.map((record) => [record.id, record]));
  for (const record of backupRecords) {
    const phoneRecord = recordsById.get(record.id);
    if (!phoneRecord || record.updatedAt > phoneRecord.updatedAt)
      recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

function restoreShelf(
  phoneRecords: ShelfRecords | null,
  backupRecords: ShelfRecords,
  isReadOnly: boolean,
): LocalRecordLists {
  // A supporter's copy comes from the server, and a backup can add nothing to it.
  if (phoneRecords && (isReadOnly || backupRecords.shelf.length === 0)) return phoneRecords;
  const pending = !isReadOnly;
  return collectRecords((type) =>
    mergeVersions<PendingRecord>(phoneRecords?.[type] ?? [], backupRecords[type]).map((record) =>
      record.pending === pending ? record : { ...record, pending },
    ),
  );
}

/** Readings whose book is not on the phone, because it has not synced yet or was unreadable. */
function listOrphanReadings(library: Library): ShelfRecords['reading'] {
  const bookIds = new Set(listRecords(library, 'book').map(({ id }) => id));
  return listRecords(library, 'reading').filter(({ bookId }) => !bookIds.has(bookId));
}

/** Returns the library that replaces `phoneLibrary` when `backupLibrary` is restored. */
export function restoreLibrary(
  phoneLibrary: Library,
  backupLibrary: Library,
  { keptShelfIds, readOnlyShelfIds }: RestoreOptions,
): Library {
  const backupShelfIds = listRecords(backupLibrary, 'shelf').map(({ id }) => id);
  const shelves = [...new Set([...backupShelfIds, ...keptShelfIds])].map((shelfId) =>
    restoreShelf(
      keptShelfIds.has(shelfId) ? listShelfRecords(phoneLibrary, shelfId) : null,
      listShelfRecords(backupLibrary, shelfId),
      readOnlyShelfIds.has(shelfId),
    ),
  );
  const records = collectRecords((type) =>
    shelves.flatMap<PendingRecord>((shelf) => shelf[type] ?? []),
  );
  // No backup file holds an orphan, not even the one saved for undo, so orphans always stay.
  const reading = mergeVersions(listOrphanReadings(phoneLibrary), records.reading ?? []);
  return updateLibrary(EMPTY_LIBRARY, { ...records, reading });
}

function listVisibleIds(library: Library): string[] {
  return listChildShelves(library).flatMap(({ shelf }) => [
    shelf.id,
    ...listBooks(library, shelf.id).flatMap((book) => [
      book.id,
      ...listReadings(library, book.id).map(({ id }) => id),
    ]),
  ]);
}

/** Whether `phoneLibrary` shows a child, book or reading that `restoredLibrary` does not. */
export function hasRemovedRecords(phoneLibrary: Library, restoredLibrary: Library): boolean {
  const restoredIds = new Set(listVisibleIds(restoredLibrary));
  return listVisibleIds(phoneLibrary).some((id) => !restoredIds.has(id));
}
