import {
  EMPTY_LIBRARY,
  type Library,
  listRecords,
  type LocalRecordLists,
  updateLibrary,
} from '../library/library';
import { findChildShelf, listBooks } from '../library/queries';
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

function collectRecords(
  listByType: (type: RecordType) => readonly PendingRecord[],
): LocalRecordLists {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, listByType(type)]));
}

/** Keeps the later version of each record, and the phone's version on a tie. */
function mergeVersions<Item extends BaseRecord>(
  phoneRecords: readonly Item[],
  backupRecords: readonly Item[],
): readonly Item[] {
  if (phoneRecords.length === 0) return backupRecords;
  const recordsById = new Map(phoneRecords.map((record) => [record.id, record]));
  for (const record of backupRecords) {
    const phoneRecord = recordsById.get(record.id);
    if (!phoneRecord || record.updatedAt > phoneRecord.updatedAt) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/** Only the server can record a merge, so a merged book is never uploaded. */
function isMergedBook(record: BaseRecord): boolean {
  return 'mergedIntoBookId' in record && record.mergedIntoBookId !== null;
}

function setPending(record: PendingRecord, pending: boolean): PendingRecord {
  return record.pending === pending ? record : { ...record, pending };
}

function restoreShelf(
  phoneRecords: ShelfRecords | null,
  backupRecords: ShelfRecords,
  isReadOnly: boolean,
): LocalRecordLists {
  // A supporter's copy comes from the server, and a backup can add nothing to it.
  if (phoneRecords && (isReadOnly || backupRecords.shelf.length === 0)) return phoneRecords;
  return collectRecords((type) =>
    mergeVersions<PendingRecord>(phoneRecords?.[type] ?? [], backupRecords[type]).map((record) =>
      setPending(record, !isReadOnly && !isMergedBook(record)),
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
  // A recovered book's placeholder can be on another shelf than the backup's version.
  const records = collectRecords((type) =>
    shelves.reduce<readonly PendingRecord[]>(
      (merged, shelf) => mergeVersions(merged, shelf[type] ?? []),
      [],
    ),
  );
  // No backup file holds an orphan, not even the one saved for undo, so orphans always stay.
  const reading = mergeVersions(listOrphanReadings(phoneLibrary), records.reading ?? []);
  return updateLibrary(EMPTY_LIBRARY, { ...records, reading });
}

/** Compares bucket by bucket, since a reading has the same id prefix in both libraries. */
function findBookIdsWithMissingReadings(
  phoneLibrary: Library,
  backupLibrary: Library,
): Set<string> {
  const bookIds = new Set<string>();
  phoneLibrary.tables.reading.forEach((phoneReadings, idPrefix) => {
    const bookIdsByReadingId = new Map<string, string>();
    backupLibrary.tables.reading.get(idPrefix)?.forEach(({ id, bookId, deleted }) => {
      if (!deleted) bookIdsByReadingId.set(id, bookId);
    });
    phoneReadings.forEach(({ id, bookId, deleted }) => {
      if (!deleted && bookIdsByReadingId.get(id) !== bookId) bookIds.add(bookId);
    });
  });
  return bookIds;
}

/** Whether the phone shows a child, book or reading on `shelfId` that the backup does not show. */
export function hasRecordsOutsideBackup(
  phoneLibrary: Library,
  backupLibrary: Library,
  shelfId: string,
): boolean {
  if (!findChildShelf(backupLibrary, shelfId)) return true;
  const backupBookIds = new Set(listBooks(backupLibrary, shelfId).map(({ id }) => id));
  const phoneBookIds = listBooks(phoneLibrary, shelfId).map(({ id }) => id);
  if (phoneBookIds.some((id) => !backupBookIds.has(id))) return true;
  const bookIdsWithMissingReadings = findBookIdsWithMissingReadings(phoneLibrary, backupLibrary);
  return phoneBookIds.some((id) => bookIdsWithMissingReadings.has(id));
}
