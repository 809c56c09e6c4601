import { v4 as createUuid } from 'uuid';

import { EMPTY_LIBRARY, type LocalRecordLists, updateLibrary } from '@/domain/library/library';
import type { LocalRecord } from '@/domain/library/recordTable';
import type { BaseRecord, RecordType } from '@/domain/records';
import { serializeChanges } from '@/storage/layout';
import type { StorageEntries } from '@/storage/migrations';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/storage/snapshot';

// Builders for sample data, tests and benchmarks. Each takes the fields that matter to the caller.

type Fields<Type extends RecordType, Required extends keyof LocalRecord<Type> = never> = Partial<
  LocalRecord<Type>
> &
  Pick<LocalRecord<Type>, Required>;

const DEFAULT_INSTANT = '2026-01-01T12:00:00.000Z';

function buildBaseRecord(id: string = createUuid()): BaseRecord & { pending: boolean } {
  return { id, updatedAt: DEFAULT_INSTANT, deleted: false, pending: true };
}

export function buildChild(fields: Fields<'child'> = {}): LocalRecord<'child'> {
  return {
    ...buildBaseRecord(fields.id),
    name: 'Hana',
    birthday: null,
    accentColor: 'violet',
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildShelf(fields: Fields<'shelf', 'childId'>): LocalRecord<'shelf'> {
  return {
    ...buildBaseRecord(fields.id),
    sortMode: 'lastRead',
    timeZone: 'America/Chicago',
    ...fields,
  };
}

export function buildBook(fields: Fields<'book', 'shelfId' | 'title'>): LocalRecord<'book'> {
  return {
    ...buildBaseRecord(fields.id),
    list: 'read',
    isbn: null,
    author: null,
    publisher: null,
    coverUrl: null,
    coverPhotoId: null,
    tags: [],
    note: null,
    manualOrder: 0,
    addedAt: DEFAULT_INSTANT,
    mergedIntoBookId: null,
    ...fields,
  };
}

export function buildReading(fields: Fields<'reading', 'bookId'>): LocalRecord<'reading'> {
  return {
    ...buildBaseRecord(fields.id),
    readAt: DEFAULT_INSTANT,
    mood: null,
    comment: null,
    createdBy: null,
    ...fields,
  };
}

export function buildGoal(
  fields: Fields<'goal', 'shelfId' | 'target' | 'startDate' | 'deadline'>,
): LocalRecord<'goal'> {
  return { ...buildBaseRecord(fields.id), createdAt: DEFAULT_INSTANT, ...fields };
}

export function buildExternalCount(
  fields: Fields<'externalCount', 'shelfId' | 'readingCount'>,
): LocalRecord<'externalCount'> {
  return { ...buildBaseRecord(fields.id), bookId: null, enteredAt: DEFAULT_INSTANT, ...fields };
}

export function buildSnapshot(
  records: LocalRecordLists,
  documents: Snapshot['documents'] = {},
): Snapshot {
  return { library: updateLibrary(EMPTY_LIBRARY, records), documents };
}

/** The entries of a storage that holds `records` and `documents`. */
export function buildStorageEntries(
  records: LocalRecordLists,
  documents: Snapshot['documents'] = {},
): StorageEntries {
  return serializeChanges(EMPTY_SNAPSHOT, buildSnapshot(records, documents));
}
