import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { MAX_BACKUP_FILE_BYTES } from '../limits';
import type { BaseRecord } from '../records';
import { RuleError } from '../RuleError';
import { BACKUP_SCHEMA_VERSION, type BackupFile, backupSchema } from './backupSchema';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
const NOT_A_BACKUP_MESSAGE = 'This file isn’t an Oncemore backup.';

const RECORD_NOUNS = {
  children: 'child',
  shelves: 'shelf',
  books: 'book',
  readings: 'reading',
  goals: 'goal',
  externalCounts: 'count from elsewhere',
};

type RecordListName = keyof typeof RECORD_NOUNS;

const versionSchema = z.object({ schemaVersion: z.int() });

/** Call it with a file's size before reading the file. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_FILE_BYTES) return;
  throw new RuleError(`A backup can be up to ${MAX_BACKUP_FILE_BYTES / 1e6} MB. This is larger.`);
}

function createDamageError(cause: string): RuleError {
  return new RuleError(`This backup is damaged: ${cause}.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isBackup = /^\s*\{\s*"schemaVersion"/.test(text);
    throw isBackup
      ? createDamageError('part of the file is missing or unreadable')
      : new RuleError(NOT_A_BACKUP_MESSAGE);
  }
}

function assertKnownVersion(content: unknown): void {
  const version = versionSchema.safeParse(content).data?.schemaVersion;
  if (version === undefined || version < 1) throw new RuleError(NOT_A_BACKUP_MESSAGE);
  if (version > BACKUP_SCHEMA_VERSION) {
    throw new RuleError('This backup is from a newer version of Oncemore. Update the app first.');
  }
}

function describeInvalidValue([listName, index, field]: PropertyKey[]): string {
  const noun: string | undefined = RECORD_NOUNS[listName as RecordListName];
  if (!noun || typeof index !== 'number') return `“${String(listName)}” is missing or invalid`;
  const record = `${noun} ${index + 1}`;
  return field === undefined
    ? `${record} is invalid`
    : `${record} has an invalid “${String(field)}”`;
}

function indexById<Item extends BaseRecord>(
  records: Item[],
  listName: RecordListName,
): Map<string, Item> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  if (recordsById.size === records.length) return recordsById;
  throw createDamageError(`the same ${RECORD_NOUNS[listName]} appears twice`);
}

function assertConsistentRecords(file: BackupFile): void {
  const children = indexById(file.children, 'children');
  const shelves = indexById(file.shelves, 'shelves');
  const books = indexById(file.books, 'books');
  indexById(file.readings, 'readings');
  indexById(file.goals, 'goals');
  indexById(file.externalCounts, 'externalCounts');

  if (file.shelves.some(({ childId }) => !children.has(childId))) {
    throw createDamageError('a shelf’s child is missing');
  }
  if (
    [...file.books, ...file.goals, ...file.externalCounts].some(
      (record) => !shelves.has(record.shelfId),
    )
  ) {
    throw createDamageError('a shelf is missing');
  }
  const childIds = new Set(file.shelves.map(({ childId }) => childId));
  if (childIds.size !== children.size || shelves.size !== children.size) {
    throw createDamageError('a child has no shelf, or more than one');
  }
  if (file.readings.some(({ bookId }) => !books.has(bookId))) {
    throw createDamageError('a reading’s book is missing');
  }
  const hasCountWithoutBook = file.externalCounts.some(
    ({ bookId, shelfId }) => bookId !== null && books.get(bookId)?.shelfId !== shelfId,
  );
  if (hasCountWithoutBook) throw createDamageError('the book of a count from elsewhere is missing');
}

/** Validates the whole file. Throws a `RuleError` that names the first cause. */
export function parseBackup(text: string): BackupFile {
  // Encoding copies the text, so it is done only for a text that can exceed the limit.
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_BACKUP_FILE_BYTES) {
    assertBackupSize(utf8ToBytes(text).length);
  }
  const content = parseJson(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  assertKnownVersion(content);

  const result = backupSchema.safeParse(content);
  if (!result.success) {
    throw createDamageError(describeInvalidValue(result.error.issues[0]?.path ?? []));
  }
  assertConsistentRecords(result.data);
  if (result.data.children.every((child) => child.deleted)) {
    throw new RuleError('This backup is empty.');
  }
  return result.data;
}
