import { randomUUID } from 'node:crypto';

import { findRecord, listRecords } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import { rebuildMissingBooks, rebuildMissingParents } from '@/domain/library/rebuildMissingParents';
import type { Role } from '@/domain/records';
import { applyBackup, readBackup } from '@/features/backup/backupSnapshot';
import { getShelfRole, shelfConnectionsDocument } from '@/state/sharingDocuments';
import { EMPTY_SNAPSHOT, readDocument, type Snapshot } from '@/storage/snapshot';

import { buildReading, buildSnapshot } from '../../../dev/sampleData/recordBuilders';
import { buildBackupText } from '../../fixtures/backups';
import {
  account,
  hana,
  hanaShelf,
  moonBook,
  oneChild,
  ren,
  renShelf,
  twoChildren,
} from '../../fixtures/family';

const LATER_INSTANT = '2026-06-15T12:00:00.000Z';

const backedUpReading = buildReading({ bookId: moonBook.id });
const unsentReading = buildReading({ bookId: moonBook.id, updatedAt: LATER_INSTANT });
const backedUpRecords = { ...oneChild, book: [moonBook], reading: [backedUpReading] };
const backup = readBackup(buildBackupText(backedUpRecords));

function buildSharingDocuments(role: Role, shelfId = hanaShelf.id) {
  return {
    account,
    shelfConnections: { [shelfId]: { accountId: account.userId, role, cursor: 'cursor-1' } },
  };
}

function listChildNames({ library }: Snapshot): string[] {
  return listChildShelves(library).map(({ child }) => child.name);
}

function getHanaConnection(snapshot: Snapshot) {
  return readDocument(snapshot, shelfConnectionsDocument)[hanaShelf.id];
}

describe('on a shared shelf', () => {
  const phone = buildSnapshot(
    {
      ...oneChild,
      book: [{ ...moonBook, title: 'Renamed', updatedAt: LATER_INSTANT, pending: false }],
      reading: [unsentReading],
    },
    buildSharingDocuments('partner'),
  );
  const restored = applyBackup(phone, backup, 'replace');

  test('an unsent reading is kept', () => {
    expect(findRecord(restored.library, 'reading', unsentReading.id)).toEqual(unsentReading);
  });

  test('a restored record is pending with its own updatedAt', () => {
    expect(findRecord(restored.library, 'reading', backedUpReading.id)).toMatchObject({
      pending: true,
      updatedAt: backedUpReading.updatedAt,
    });
  });

  test('the family’s newer change still applies', () => {
    expect(findRecord(restored.library, 'book', moonBook.id)?.title).toBe('Renamed');
  });

  test('the cursor is reset and the role is kept', () => {
    expect(getHanaConnection(restored)).toMatchObject({ cursor: null, role: 'partner' });
  });
});

test('a shared shelf that the backup lacks stays', () => {
  const documents = buildSharingDocuments('partner', renShelf.id);
  const phone = buildSnapshot({ child: [ren], shelf: [renShelf] }, documents);

  expect(listChildNames(applyBackup(phone, backup, 'replace'))).toEqual(['Hana', 'Ren']);
});

test('a book that the server merged is not uploaded again', () => {
  const book = [{ ...moonBook, deleted: true, mergedIntoBookId: randomUUID() }];
  const mergedBackup = readBackup(buildBackupText({ ...oneChild, book }));

  const { library } = applyBackup(EMPTY_SNAPSHOT, mergedBackup, 'replace');

  expect(listRecords(library, 'book')).toMatchObject([{ pending: false }]);
});

test('a child whose deletion has not synced returns', () => {
  const child = [{ ...hana, deleted: true, updatedAt: LATER_INSTANT }];
  const phone = buildSnapshot({ ...oneChild, child }, buildSharingDocuments('owner'));

  expect(listChildNames(applyBackup(phone, backup, 'replace'))).toEqual(['Hana']);
});

describe('a supporter’s shelf', () => {
  const documents = buildSharingDocuments('supporter');
  const supporterBackup = readBackup(buildBackupText(backedUpRecords, documents));

  test('is read-only on a new phone', () => {
    const restored = applyBackup(EMPTY_SNAPSHOT, supporterBackup, 'replace');

    expect(getShelfRole(restored, hanaShelf.id)).toBe('supporter');
  });

  test('has no pending records on a new phone', () => {
    const { library } = applyBackup(EMPTY_SNAPSHOT, supporterBackup, 'replace');

    expect(listRecords(library, 'reading')).toMatchObject([{ pending: false }]);
  });

  test('keeps the server’s copy on a phone that has it', () => {
    const { library } = applyBackup(buildSnapshot(oneChild, documents), backup, 'replace');

    expect(listRecords(library, 'book')).toEqual([]);
  });

  test('is removed by the next restore on a phone that never signed in', () => {
    const phone = applyBackup(EMPTY_SNAPSHOT, supporterBackup, 'replace');
    const renBackup = readBackup(buildBackupText({ child: [ren], shelf: [renShelf] }));

    expect(listChildNames(applyBackup(phone, renBackup, 'replace'))).toEqual(['Ren']);
  });
});

test('merging keeps the readings of both the phone and the backup', () => {
  const phone = buildSnapshot({ ...backedUpRecords, reading: [unsentReading] });

  const { library } = applyBackup(phone, backup, 'merge');

  expect(listRecords(library, 'reading')).toHaveLength(2);
});

test('a reading whose book was unreadable returns with the book', () => {
  const phone = buildSnapshot({ ...oneChild, reading: [unsentReading] });

  const { library } = applyBackup(phone, backup, 'replace');

  expect(library.readingsByBookId.get(moonBook.id)).toContainEqual(unsentReading);
});

test('merging replaces a recovered book’s placeholder on another shelf', () => {
  const { library: readable, documents } = buildSnapshot({
    ...twoChildren,
    reading: [unsentReading],
  });
  const recovered = rebuildMissingParents(rebuildMissingBooks(readable, randomUUID), randomUUID);

  const { library } = applyBackup({ library: recovered, documents }, backup, 'merge');

  expect(listRecords(library, 'book')).toMatchObject([{ title: moonBook.title }]);
});
