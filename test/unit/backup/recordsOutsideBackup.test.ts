import { hasRecordsOutsideBackup } from '@/domain/backup/restoreLibrary';

import { buildBook, buildReading, buildSnapshot } from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook, oneChild } from '../../fixtures/family';

const reading = buildReading({ bookId: moonBook.id });
const deletedReading = { ...reading, deleted: true };
const otherBook = buildBook({ shelfId: hanaShelf.id, title: 'Other' });

function buildLibrary(records) {
  return buildSnapshot({ ...oneChild, book: [moonBook, otherBook], reading: [reading], ...records })
    .library;
}

test.each([
  ['a book', { book: [moonBook] }],
  ['a reading', { reading: [] }],
  ['a live version of a reading', { reading: [deletedReading] }],
  ['a reading under the same book', { reading: [{ ...reading, bookId: otherBook.id }] }],
])('is true if the backup lacks %s', (_description, backupRecords) => {
  expect(hasRecordsOutsideBackup(buildLibrary({}), buildLibrary(backupRecords), hanaShelf.id)).toBe(
    true,
  );
});

test('is false for the same records', () => {
  expect(hasRecordsOutsideBackup(buildLibrary({}), buildLibrary({}), hanaShelf.id)).toBe(false);
});

test.each([
  ['a deleted reading', { reading: [deletedReading] }],
  ["a deleted book's reading", { book: [{ ...moonBook, deleted: true }] }],
])('ignores %s on the phone', (_description, phoneRecords) => {
  const backupLibrary = buildLibrary({ reading: [] });
  expect(hasRecordsOutsideBackup(buildLibrary(phoneRecords), backupLibrary, hanaShelf.id)).toBe(
    false,
  );
});
