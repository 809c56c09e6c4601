import { screen, waitFor } from '@testing-library/react-native';

import { getPhotoLocation } from '@/storage/photoFiles';

import { FAKE_CONSENT_URL } from '../../fakes/createFakeBackupStore';
import { buildHistory } from '../../fixtures/backups';
import { oneChild } from '../../fixtures/family';
import { createPhone, findAlert, pressButton, restartApp } from '../renderApp';
import {
  addDriveBackup,
  CONSENT_LINK,
  createConnectedPhone,
  deliverLink,
  launchOnBackupScreen,
  PHOTO_BYTES,
  PHOTO_ID,
  PHOTO_RECORDS,
} from './backupActions';

async function openConsentPage(phone = createPhone(oneChild)) {
  await launchOnBackupScreen(phone);
  await pressButton('Connect Google Drive');
  return phone;
}

test('consent opens in the system browser', async () => {
  const phone = await openConsentPage();

  expect(phone.links.openedUrls).toEqual([FAKE_CONSENT_URL]);
});

test('after connecting, the screen shows the time of the last backup', async () => {
  const phone = await openConsentPage();
  addDriveBackup(phone, buildHistory(1));

  await deliverLink(phone, CONSENT_LINK);

  expect(await screen.findByText('Yesterday, 7:30 pm')).toBeOnTheScreen();
});

test('connecting downloads the photos that the phone lacks', async () => {
  const phone = await openConsentPage(createPhone(PHOTO_RECORDS));
  phone.backupStore.drive.photos.set(PHOTO_ID, PHOTO_BYTES);

  await deliverLink(phone, CONSENT_LINK);

  await waitFor(async () =>
    expect(await phone.fileStore.readBytes(getPhotoLocation(PHOTO_ID))).toEqual(PHOTO_BYTES),
  );
});

test('connecting finishes when the app was ended while the browser was open', async () => {
  const phone = await openConsentPage();
  phone.links.initialUrl = CONSENT_LINK;

  await restartApp(phone);

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});

test('a consent link that this phone did not ask for is ignored', async () => {
  const phone = await launchOnBackupScreen(createPhone(oneChild));

  await deliverLink(phone, CONSENT_LINK);

  expect(screen.getByRole('button', { name: 'Connect Google Drive' })).toBeEnabled();
});

test.each([
  ['declined', /needs your permission/],
  ['expired', /open for too long/],
  ['failed', /Couldn’t reach Google Drive/],
])('consent that ends as %s is explained', async (error, explanation) => {
  const phone = await openConsentPage();

  await deliverLink(phone, `oncemore://backup/callback?error=${error}`);

  expect(await findAlert(explanation)).toBeOnTheScreen();
});

test.each([
  ['notConfigured', /Google Drive isn’t available/],
  ['offline', /No connection/],
] as const)('connecting that fails as %s is explained', async (reason, explanation) => {
  const phone = createPhone(oneChild);
  phone.backupStore.failures.startConnection = reason;

  await openConsentPage(phone);

  expect(await findAlert(explanation)).toBeOnTheScreen();
});

test('revoked access is resolved by connecting again', async () => {
  const phone = createConnectedPhone(oneChild);
  phone.backupStore.failures.lastBackupAt = 'accessRevoked';
  await launchOnBackupScreen(phone);

  await pressButton('Connect again');
  phone.backupStore.failures = {};
  await deliverLink(phone, CONSENT_LINK);

  await screen.findByText('No backup yet');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('another Google account gets no automatic backup before the first manual one', async () => {
  const phone = createConnectedPhone(oneChild, { isAutomatic: true });
  phone.backupStore.failures.listBackups = 'accessRevoked';
  await launchOnBackupScreen(phone);

  await pressButton('Connect again');
  phone.backupStore.drive.emailAddress = 'other@example.com';
  await deliverLink(phone, CONSENT_LINK);

  expect(await screen.findByText(/^After your first backup or restore/)).toBeOnTheScreen();
});

test('disconnecting asks first and then offers to connect', async () => {
  await launchOnBackupScreen(createConnectedPhone(oneChild));

  await pressButton('Disconnect Google Drive');
  await pressButton('Disconnect');

  expect(await screen.findByRole('button', { name: 'Connect Google Drive' })).toBeOnTheScreen();
});
