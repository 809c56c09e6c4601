import { sha1 } from '@noble/hashes/legacy.js';
import { parse as parseUuid, stringify as stringifyUuid } from 'uuid';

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

/** Only imported records and their copies have version 5 ids. */
export function isImportedRecord({ id }: { id: string }): boolean {
  return id[VERSION_DIGIT_INDEX] === '5';
}

export function markIdAsImported(id: string): string {
  return `${id.slice(0, VERSION_DIGIT_INDEX)}5${id.slice(VERSION_DIGIT_INDEX + 1)}`;
}
