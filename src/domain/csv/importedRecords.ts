import { sha1 } from '@noble/hashes/legacy.js';
import { parse as parseUuid, stringify as stringifyUuid } from 'uuid';

import type { Book, ExternalCount, Instant, Reading } from '../records';

export type ImportedRecord = Book | Reading | ExternalCount;

/**
 * The time that Undo gives to the records of an import. Unlike records that the user deleted,
 * these can be imported again. It is a field value so that it syncs to the family's phones.
 */
export const UNDONE_IMPORT_TIME: Instant = '1970-01-01T00:00:00.000Z';

const VERSION_DIGIT_INDEX = 14;

/**
 * Returns a function that gives the version 5 UUID of a name in the namespace `shelfId`. The `v5`
 * of the uuid package gives the same ids, and takes twice as long without a JIT.
 */
export function createIdDeriver(shelfId: string): (name: string) => string {
  const namespace = parseUuid(shelfId);
  const encoder = new TextEncoder();
  return (name) => {
    const digest = sha1.create().update(namespace).update(encoder.encode(name)).digest();
    digest[6] = ((digest[6] ?? 0) & 0x0f) | 0x50;
    digest[8] = ((digest[8] ?? 0) & 0x3f) | 0x80;
    return stringifyUuid(digest);
  };
}

/** Only an import creates version 5 ids. */
export function isImportedRecord({ id }: ImportedRecord): boolean {
  return id[VERSION_DIGIT_INDEX] === '5';
}

export function getRecordTime(record: ImportedRecord): Instant {
  if ('readAt' in record) return record.readAt;
  return 'enteredAt' in record ? record.enteredAt : record.addedAt;
}

export function isUndoneImport(record: ImportedRecord): boolean {
  return record.deleted && getRecordTime(record) === UNDONE_IMPORT_TIME;
}
