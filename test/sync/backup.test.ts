import { randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';

import { createDriveBackupStore } from '@/api/driveBackupStore';
import { logReading } from '@/domain/commands/readingCommands';
import { listRecords } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import { getBookTotal, getShelfTotal } from '@/domain/totals';
import { createBackupController } from '@/features/backup/backupController';
import { driveStatusDocument } from '@/features/backup/backupDocuments';
import { parseCallbackUrl } from '@/features/backup/driveConnection';
import { downloadBackup } from '@/features/backup/restoreSources';
import { createAppDependencies } from '@/state/AppContext';
import { accountDocument } from '@/state/sharingDocuments';
import { deleteChild } from '@/state/shelfActions';
import { EMPTY_SNAPSHOT, readDocument } from '@/storage/snapshot';
import { createSyncService } from '@/sync/syncService';

import {
  buildBook,
  buildChild,
  buildReading,
  buildShelf,
  buildSnapshot,
} from '../../dev/sampleData/recordBuilders';
import { createFakeServices } from '../fakes/createFakeServices';
import { setUpTemporaryServer } from './support/setUpTemporaryServer';

const TITLE = '"Hi", 🐛 ぐり\\';
const COMMENT = 'Asked for it twice.\nThen once more.';
const PHOTO_ID = 'a'.repeat(64);
const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);

type Phone = Awaited<ReturnType<typeof connectPhone>>;

const server = setUpTemporaryServer();

/** Allows access on the fake Google's consent page, and returns the link back to the app. */
async function allowAccess(consentUrl: string, emailAddress: string): Promise<string> {
  const body = new URLSearchParams({ emailAddress, isScopeGranted: 'on', decision: 'allow' });
  const consent = await fetch(consentUrl, { method: 'POST', body, redirect: 'manual' });
  const callback = await fetch(consent.headers.get('Location') ?? '', { redirect: 'manual' });
  return callback.headers.get('Location') ?? '';
}

async function connectPhone(googleAccount: string, snapshot = EMPTY_SNAPSHOT) {
  const fakes = { ...createFakeServices({ now: new Date() }), serverUrl: server.url };
  fakes.http.serverAdapter = getAdapter('http');
  const services = { ...fakes, backupStore: createDriveBackupStore(fakes) };
  const app = createAppDependencies(services, snapshot);
  const sync = createSyncService(app);
  const controller = createBackupController({ ...app, sync });

  await controller.startConnection('Backup');
  const result = parseCallbackUrl(await allowAccess(fakes.links.openedUrls.join(), googleAccount));
  if (result === null) throw new Error('The consent page did not end with the callback link.');
  await controller.finishConnection(result);
  return { ...app, sync, controller, getLibrary: () => app.store.getState().library };
}

/** A phone with one child, one book with a photo, and one reading. */
async function startFamily() {
  const child = buildChild();
  const shelf = buildShelf({ childId: child.id });
  const book = buildBook({ shelfId: shelf.id, title: TITLE, coverPhotoId: PHOTO_ID });
  const reading = buildReading({ bookId: book.id, comment: COMMENT });
  const records = { child: [child], shelf: [shelf], book: [book], reading: [reading] };
  const googleAccount = `${randomUUID()}@example.com`;
  const phone = await connectPhone(googleAccount, buildSnapshot(records));
  await phone.photoStore.savePhoto(PHOTO_ID, PHOTO_BYTES);
  return { phone, googleAccount, shelfId: shelf.id, bookId: book.id };
}

async function startSharingFamily() {
  const family = await startFamily();
  await family.phone.sync.turnOnSharing({ displayName: 'Mom', uploadedShelfIds: [family.shelfId] });
  await family.phone.sync.syncNow();
  await backUp(family.phone);
  return family;
}

function backUp(phone: Phone) {
  return phone.controller.backUp({ shouldConfirmShrinking: false });
}

async function restoreNewestBackup(phone: Phone) {
  const [summary] = await phone.services.backupStore.listBackups();
  if (!summary) throw new Error('Drive has no backup.');
  await phone.controller.restore(
    await downloadBackup(phone.services, summary, jest.fn()),
    'replace',
  );
  await phone.controller.downloadPendingPhotos();
  await phone.sync.syncNow();
}

async function restoreOnNewPhone(googleAccount: string) {
  const phone = await connectPhone(googleAccount);
  await restoreNewestBackup(phone);
  return phone;
}

function logOneReading(phone: Phone, bookId: string) {
  return phone.store.executeCommand(logReading, { bookId });
}

test('text is identical after backup and restore', async () => {
  const { phone, googleAccount } = await startFamily();
  await backUp(phone);

  const library = (await restoreOnNewPhone(googleAccount)).getLibrary();

  expect(listRecords(library, 'book')).toMatchObject([{ title: TITLE }]);
  expect(listRecords(library, 'reading')).toMatchObject([{ comment: COMMENT }]);
});

test('a cover photo is identical after backup and restore', async () => {
  const { phone, googleAccount } = await startFamily();
  await backUp(phone);

  const newPhone = await restoreOnNewPhone(googleAccount);

  expect(await newPhone.photoStore.readPhoto(PHOTO_ID)).toEqual(PHOTO_BYTES);
});

test('a photo that Drive never received does not stay pending', async () => {
  const { phone, googleAccount } = await startFamily();
  await phone.photoStore.erasePhoto(PHOTO_ID);
  await backUp(phone);

  const { store } = await restoreOnNewPhone(googleAccount);

  expect(readDocument(store.getState(), driveStatusDocument)?.hasPendingPhotoDownloads).toBe(false);
});

test('downloading a backup that is gone names that cause', async () => {
  const { phone } = await startFamily();
  const counts = { childCount: 1, bookCount: 0, readingCount: 0, readingTotal: 0 };
  const summary = await phone.services.backupStore.upload('{}', counts, jest.fn());

  const download = phone.services.backupStore.download({ ...summary, id: 'gone' }, jest.fn());

  await expect(download).rejects.toMatchObject({ reason: 'notFound' });
});

test('a restore on a new phone signs in and receives what was logged since', async () => {
  const { phone, googleAccount, bookId } = await startSharingFamily();
  await logOneReading(phone, bookId);
  await phone.sync.syncNow();

  const newPhone = await restoreOnNewPhone(googleAccount);

  expect(getBookTotal(newPhone.getLibrary(), bookId)).toBe(2);
});

test('a replaced recovery code reaches Drive without another backup', async () => {
  const { phone, googleAccount } = await startSharingFamily();
  await phone.sync.replaceRecoveryCode();
  await phone.controller.runDueTasks({ isOnline: true });

  const { store } = await restoreOnNewPhone(googleAccount);

  expect(readDocument(store.getState(), accountDocument)).toMatchObject({ displayName: 'Mom' });
});

test('a reading that was unsent at a restore reaches the family', async () => {
  const { phone, googleAccount, bookId } = await startSharingFamily();
  const otherPhone = await restoreOnNewPhone(googleAccount);
  await logOneReading(phone, bookId);

  await restoreNewestBackup(phone);
  await otherPhone.sync.syncNow();

  expect(getBookTotal(otherPhone.getLibrary(), bookId)).toBe(2);
});

test('a child who was since deleted on the server returns as a copy under new ids', async () => {
  const { phone, shelfId } = await startSharingFamily();
  await deleteChild(phone.store, shelfId);
  await phone.sync.syncNow();

  await restoreNewestBackup(phone);

  const shelfIds = listChildShelves(phone.getLibrary()).map(({ shelf }) => shelf.id);
  expect(shelfIds).not.toContain(shelfId);
  expect(shelfIds.map((id) => getShelfTotal(phone.getLibrary(), id))).toEqual([1]);
});
