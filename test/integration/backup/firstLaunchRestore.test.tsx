import { screen, waitFor } from '@testing-library/react-native';

import { getPhotoLocation } from '@/storage/photoFiles';

import type { FakeServices } from '../../fakes/createFakeServices';
import { buildBackupText, buildHistory } from '../../fixtures/backups';
import { account, oneChild } from '../../fixtures/family';
import { createPhone, findAlert, launchApp, pressButton, restartApp } from '../renderApp';
import {
  addDriveBackup,
  CONSENT_LINK,
  deliverLink,
  findShelfCaption,
  PHOTO_BYTES,
  PHOTO_ID,
  PHOTO_RECORDS,
} from './backupActions';

async function openDriveAtFirstLaunch(phone: FakeServices) {
  await launchApp(phone);
  await pressButton('Restore my records');
  await pressButton('Google Drive');
  await pressButton('Connect Google Drive');
  await deliverLink(phone, CONSENT_LINK);
}

async function restoreFromDriveAtFirstLaunch(phone: FakeServices) {
  await openDriveAtFirstLaunch(phone);
  await pressButton(/^Yesterday, 7:30 pm/);
  await pressButton('Restore records');
  await screen.findByRole('heading', { name: 'Shelf' });
}

test('Google Drive, a file and a recovery code are offered', async () => {
  await launchApp(createPhone());

  await pressButton('Restore my records');

  for (const name of ['Google Drive', 'A backup file', 'A recovery code']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('everything returns from Drive', async () => {
  const phone = createPhone();
  addDriveBackup(phone, buildHistory(5));

  await restoreFromDriveAtFirstLaunch(phone);

  expect(await findShelfCaption(5)).toBeOnTheScreen();
});

test('everything returns from a file', async () => {
  const phone = await launchApp(createPhone());
  phone.documentPicker.setDocument('backup.json', buildBackupText(buildHistory(5)));

  await pressButton('Restore my records');
  await pressButton('A backup file');
  await pressButton('Restore records');

  expect(await findShelfCaption(5)).toBeOnTheScreen();
});

test('no backup is suggested for records that came from one', async () => {
  const phone = createPhone();
  addDriveBackup(phone, buildHistory(25));

  await restoreFromDriveAtFirstLaunch(phone);

  await findShelfCaption(25);
  expect(screen.queryByRole('button', { name: 'Set up backup' })).toBeNull();
});

test('an empty Drive offers another account', async () => {
  await openDriveAtFirstLaunch(createPhone());

  expect(await screen.findByRole('heading', { name: 'No backup found' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use another account' })).toBeOnTheScreen();
});

test('a failed list can be retried', async () => {
  const phone = createPhone();
  addDriveBackup(phone, buildHistory(5));
  phone.backupStore.failures.listBackups = 'unavailable';
  await openDriveAtFirstLaunch(phone);
  await screen.findByRole('heading', { name: 'Couldn’t reach Google Drive' });

  phone.backupStore.failures = {};
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /5 readings/ })).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const phone = createPhone();
  addDriveBackup(phone, buildHistory(5));
  phone.backupStore.failures.download = 'unavailable';
  await openDriveAtFirstLaunch(phone);
  await pressButton(/5 readings/);
  await findAlert(/Couldn’t reach Google Drive/);

  phone.backupStore.failures = {};
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
});

test('cover photos return from Drive', async () => {
  const phone = createPhone();
  addDriveBackup(phone, PHOTO_RECORDS);
  phone.backupStore.drive.photos.set(PHOTO_ID, PHOTO_BYTES);

  await restoreFromDriveAtFirstLaunch(phone);

  expect(await phone.fileStore.readBytes(getPhotoLocation(PHOTO_ID))).toEqual(PHOTO_BYTES);
});

test('a failed photo does not fail the restore, and returns at the next launch', async () => {
  const phone = createPhone();
  addDriveBackup(phone, PHOTO_RECORDS);
  phone.backupStore.drive.photos.set(PHOTO_ID, PHOTO_BYTES);
  phone.backupStore.failures.downloadPhoto = 'unavailable';
  await restoreFromDriveAtFirstLaunch(phone);

  phone.backupStore.failures = {};
  await restartApp(phone);

  await waitFor(async () => {
    expect(await phone.fileStore.hasFile(getPhotoLocation(PHOTO_ID))).toBe(true);
  });
});

test('signing in is offered when Drive has no recovery code for the backup', async () => {
  const phone = createPhone();
  addDriveBackup(phone, oneChild, { account });

  await restoreFromDriveAtFirstLaunch(phone);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
