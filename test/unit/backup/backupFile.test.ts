import { assertBackupSize, parseBackup } from '@/domain/backup/parseBackup';
import { MAX_BACKUP_FILE_BYTES } from '@/domain/limits';
import { getShelfTotal } from '@/domain/totals';
import { applyBackup, exportBackup, readBackup } from '@/features/backup/backupSnapshot';
import { EMPTY_SNAPSHOT } from '@/storage/snapshot';

import { buildExternalCount, buildReading } from '../../../dev/sampleData/recordBuilders';
import { BACKUP_TIME, buildBackupText } from '../../fixtures/backups';
import version1 from '../../fixtures/backupVersion1.json';
import { hanaShelf, moonBook, oneChild, ren, twoChildren } from '../../fixtures/family';

const VERSION_1_TEXT = JSON.stringify(version1);
const [book] = version1.books;
const [reading] = version1.readings;

function editVersion1(fields: object): string {
  return JSON.stringify({ ...version1, ...fields });
}

describe('a version 1 file', () => {
  test('restores its totals', () => {
    const { library } = applyBackup(EMPTY_SNAPSHOT, readBackup(VERSION_1_TEXT), 'replace');

    expect(getShelfTotal(library, '50000000-0000-4000-8000-000000000001')).toBe(353);
  });

  test('keeps every record through a restore and another backup', () => {
    const snapshot = applyBackup(EMPTY_SNAPSHOT, readBackup(VERSION_1_TEXT), 'replace');

    const { createdAt, accountId } = version1;
    const file = parseBackup(exportBackup(snapshot, BACKUP_TIME));
    expect({ ...file, createdAt, accountId }).toEqual(version1);
  });

  test('opens after an editor added a byte order mark and indentation', () => {
    expect(parseBackup(`\uFEFF${JSON.stringify(version1, null, 2)}`)).toEqual(version1);
  });
});

test.each([
  ['truncated', VERSION_1_TEXT.slice(0, -40), 'part of the file is missing'],
  ['empty', '', 'isn’t an Oncemore backup'],
  ['{}', '{}', 'isn’t an Oncemore backup'],
  ['null', 'null', 'isn’t an Oncemore backup'],
  ['a spreadsheet', 'Title,Author', 'isn’t an Oncemore backup'],
  ['of version 999', editVersion1({ schemaVersion: 999 }), 'from a newer version of Oncemore'],
  ['without readings', editVersion1({ readings: undefined }), '“readings” is missing'],
  ['without books', editVersion1({ books: [] }), 'a reading’s book is missing'],
  ['without children', editVersion1({ children: [] }), 'a shelf’s child is missing'],
  ['without shelves', editVersion1({ shelves: [] }), 'a shelf is missing'],
  ['repeating a reading', editVersion1({ readings: [reading, reading] }), 'reading appears twice'],
  [
    'with a mood of 6',
    editVersion1({ readings: [{ ...reading, mood: 6 }] }),
    'reading 1 has an invalid “mood”',
  ],
  [
    'with February 30',
    editVersion1({ readings: [{ ...reading, readAt: '2026-02-30T01:30:00.000Z' }] }),
    'reading 1 has an invalid “readAt”',
  ],
  [
    'with a path as a photo id',
    editVersion1({ books: [{ ...book, coverPhotoId: '../cover' }] }),
    'book 1 has an invalid “coverPhotoId”',
  ],
  [
    'with a cover on another site',
    editVersion1({ books: [{ ...book, coverUrl: 'https://example.com/cover.jpg' }] }),
    'book 1 has an invalid “coverUrl”',
  ],
  ['without records', buildBackupText({}), 'This backup is empty'],
])('a file (%s) is refused with its cause', (_description, text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test('the size limit names itself', () => {
  expect(() => assertBackupSize(MAX_BACKUP_FILE_BYTES + 1)).toThrow('up to 150 MB');
});

test('a title of 300 emoji is within the limit', () => {
  const text = buildBackupText({ ...oneChild, book: [{ ...moonBook, title: '🐛'.repeat(300) }] });

  expect(parseBackup(text).books).toHaveLength(1);
});

test('records whose book has not synced yet are left out', () => {
  const text = buildBackupText({
    ...oneChild,
    reading: [buildReading({ bookId: moonBook.id })],
    externalCount: [
      buildExternalCount({ shelfId: hanaShelf.id, bookId: moonBook.id, readingCount: 3 }),
    ],
  });

  expect(parseBackup(text)).toMatchObject({ readings: [], externalCounts: [] });
});

test('a deleted child is left out', () => {
  const child = [...oneChild.child, { ...ren, deleted: true }];

  const { children } = parseBackup(buildBackupText({ ...twoChildren, child }));

  expect(children.map(({ name }) => name)).toEqual(['Hana']);
});
