import {
  findRecord,
  type Library,
  type LocalRecordLists,
  updateLibrary,
} from '@/domain/library/library';
import type { LocalRecord, RecordTable } from '@/domain/library/recordTable';
import { memoizeByReference } from '@/domain/memoizeByReference';
import type { RecordChange } from '@/domain/recordChange';
import type { BaseRecord, Book, RecordType } from '@/domain/records';

export const MAX_PAGE_RECORD_COUNT = 1_000;
const MAX_PAGE_BYTES = 1_000_000;

/** A change whose record is the library's own object, so identity shows that it is unedited. */
export type LocalChange = RecordChange & { record: { pending: boolean } };

export function getChangeKey(change: {
  recordType: string;
  record: { id: string | null };
}): string {
  return `${change.recordType}:${change.record.id}`;
}

/** Finds the child of a shelf, deleted or not. */
export function findChild(library: Library, shelfId: string): LocalRecord<'child'> | undefined {
  const shelf = findRecord(library, 'shelf', shelfId);
  return shelf && findRecord(library, 'child', shelf.childId);
}

export function isCurrentVersion(library: Library, { recordType, record }: RecordChange): boolean {
  return findRecord(library, recordType, record.id) === record;
}

export function removePendingFlag({ recordType, record }: LocalChange): RecordChange {
  const { pending, ...fields } = record;
  return { recordType, record: fields } as RecordChange;
}

/** Stores each record as given, with `pending` set to `isPending`. */
export function storeChanges(
  library: Library,
  changes: readonly RecordChange[],
  isPending: boolean,
): Library {
  if (changes.length === 0) return library;
  const records: Partial<Record<RecordType, BaseRecord[]>> = {};
  for (const { recordType, record } of changes) {
    const localRecord = { ...record, pending: isPending };
    (records[recordType] ??= []).push(localRecord);
  }
  return updateLibrary(library, records as LocalRecordLists);
}

const filterPending = memoizeByReference((records: readonly { pending: boolean }[]) =>
  records.filter((record) => record.pending),
);

const collectBookIds = memoizeByReference(
  (books: readonly Book[]) => new Set(books.map(({ id }) => id)),
);

function listPendingOfType<Type extends RecordType>(
  library: Library,
  recordType: Type,
  isOnShelf: (record: LocalRecord<Type>) => boolean,
): LocalChange[] {
  const table: RecordTable<LocalRecord<Type>> = library.tables[recordType];
  return [...table.values()]
    .flatMap((bucket) => filterPending(bucket) as LocalRecord<Type>[])
    .filter(isOnShelf)
    .map((record) => ({ recordType, record }) as LocalChange);
}

/**
 * Lists a shelf's pending changes, parents first. Deleted books precede live ones, so that the
 * server frees an ISBN before another book takes it.
 */
export function listPendingChanges(library: Library, shelfId: string): LocalChange[] {
  const childId = findRecord(library, 'shelf', shelfId)?.childId;
  const bookIds = collectBookIds(library.booksByShelfId.get(shelfId) ?? []);
  return [
    listPendingOfType(library, 'child', (child) => child.id === childId),
    listPendingOfType(library, 'shelf', (shelf) => shelf.id === shelfId),
    listPendingOfType(library, 'book', (book) => book.shelfId === shelfId && book.deleted),
    listPendingOfType(library, 'book', (book) => book.shelfId === shelfId && !book.deleted),
    listPendingOfType(library, 'reading', (reading) => bookIds.has(reading.bookId)),
    listPendingOfType(library, 'goal', (goal) => goal.shelfId === shelfId),
    listPendingOfType(library, 'externalCount', (entry) => entry.shelfId === shelfId),
  ].flat();
}

/** An upper bound: UTF-8 takes at most three bytes for a UTF-16 code unit. */
function estimateBytes(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * (json.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Returns a prefix of `changes` that fits in one request. */
export function takePage(changes: readonly LocalChange[], maxRecordCount: number): LocalChange[] {
  let page = changes.slice(0, maxRecordCount);
  while (page.length > 1 && estimateBytes(page) > MAX_PAGE_BYTES) {
    page = page.slice(0, Math.floor(page.length / 2));
  }
  return page;
}
