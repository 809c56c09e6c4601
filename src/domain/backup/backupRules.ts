import { type Library, listRecords } from '../library/library';
import { RECORD_TYPES } from '../records';

const FINGERPRINT_MODULUS = 2 ** 52;

/** Changes when a record is added, edited or erased, since every edit advances `updatedAt`. */
export function getLibraryFingerprint(library: Library): string {
  let recordCount = 0;
  let timeSum = 0;
  for (const recordType of RECORD_TYPES) {
    for (const { updatedAt } of listRecords(library, recordType)) {
      recordCount += 1;
      timeSum = (timeSum + Date.parse(updatedAt)) % FINGERPRINT_MODULUS;
    }
  }
  return `${recordCount}:${timeSum}`;
}

/** The ids of the cover photos that the library's books use, deleted books included. */
export function listPhotoIds(library: Library): string[] {
  return [...new Set(listRecords(library, 'book').flatMap((book) => book.coverPhotoId ?? []))];
}
