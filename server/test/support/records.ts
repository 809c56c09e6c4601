import { randomUUID } from 'node:crypto';

import {
  type Book,
  type Change,
  type Child,
  createChange,
  type ExternalCount,
  type Goal,
  type Reading,
  type RecordsByType,
  type RecordType,
  type Shelf,
} from '../../src/sync/records.js';

const CREATION_INSTANT = '2026-03-01T09:00:00.000Z';

function buildBaseRecord() {
  return { id: randomUUID(), updatedAt: CREATION_INSTANT, deleted: false };
}

export function buildChild(fields: Partial<Child> = {}): Child {
  return {
    ...buildBaseRecord(),
    name: 'Hana',
    birthday: '2022-01-10',
    accentColor: 'violet',
    createdAt: CREATION_INSTANT,
    ...fields,
  };
}

export function buildShelf(childId: string, fields: Partial<Shelf> = {}): Shelf {
  return { ...buildBaseRecord(), childId, sortMode: 'lastRead', timeZone: 'UTC', ...fields };
}

export function buildBook(shelfId: string, fields: Partial<Book> = {}): Book {
  return {
    ...buildBaseRecord(),
    shelfId,
    list: 'read',
    isbn: null,
    title: 'Sample Book',
    author: null,
    publisher: null,
    coverUrl: null,
    coverPhotoId: null,
    tags: [],
    note: null,
    manualOrder: 0,
    addedAt: CREATION_INSTANT,
    mergedIntoBookId: null,
    ...fields,
  };
}

export function buildReading(bookId: string, fields: Partial<Reading> = {}): Reading {
  return {
    ...buildBaseRecord(),
    bookId,
    readAt: CREATION_INSTANT,
    mood: null,
    comment: null,
    createdBy: null,
    ...fields,
  };
}

export function buildGoal(shelfId: string, fields: Partial<Goal> = {}): Goal {
  return {
    ...buildBaseRecord(),
    shelfId,
    target: 100,
    startDate: '2026-03-01',
    deadline: '2026-12-31',
    createdAt: CREATION_INSTANT,
    ...fields,
  };
}

export function buildExternalCount(
  shelfId: string,
  fields: Partial<ExternalCount> = {},
): ExternalCount {
  return {
    ...buildBaseRecord(),
    shelfId,
    bookId: null,
    readingCount: 40,
    enteredAt: CREATION_INSTANT,
    ...fields,
  };
}

/** Returns a version of `record` that is `delayMs` later. */
export function editRecord<Item extends { updatedAt: string }>(
  record: Item,
  fields: Partial<Item>,
  delayMs = 1_000,
): Item {
  const updatedAt = new Date(Date.parse(record.updatedAt) + delayMs).toISOString();
  return { ...record, updatedAt, ...fields };
}

export type RecordLists = { [Type in RecordType]?: RecordsByType[Type][] };

export function listChanges(records: RecordLists): Change[] {
  return Object.entries(records).flatMap(([recordType, list]) =>
    list.map((record) => createChange(recordType as RecordType, record)),
  );
}
