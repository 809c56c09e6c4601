import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { getRetentionDaysLeft } from './deletedBooks';
import type { Book } from './records';

export const PHOTO_ID_PATTERN = /^[0-9a-f]{64}$/;

export function getPhotoId(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** A book in Recently Deleted still uses its photo, which also covers the Undo of a deletion. */
export function collectUsedPhotoIds(books: readonly Book[], now: Date): Set<string> {
  const photoIds = new Set<string>();
  for (const book of books) {
    if (book.coverPhotoId === null) continue;
    if (!book.deleted || getRetentionDaysLeft(book, now) >= 0) photoIds.add(book.coverPhotoId);
  }
  return photoIds;
}
