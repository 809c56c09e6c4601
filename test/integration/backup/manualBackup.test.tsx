import { act, screen } from '@testing-library/react-native';

import { parseBackup } from '@/domain/backup/parseBackup';
import { getPhotoLocation } from '@/storage/photoFiles';

import { buildHistory } from '../../fixtures/backups';
import { account, moonBook, oneChild } from '../../fixtures/family';
import { createPhone, findAlert, pressButton } from '../renderApp';
import {
  addDriveBackup,
  backUpNow,
  createConnectedPhone,
  launchOnBackupScreen,
  PHOTO_BYTES,
  PHOTO_ID,
  PHOTO_RECORDS,
} from './backupActions';

test('Back up now uploads every record', async () => {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));

  await backUpNow();

  const files = phone.backupStore.drive.backups.map(({ text }) => parseBackup(text));
  expect(files.map(({ readings }) => readings.length)).toEqual([3]);
});

test('the screen shows the time of a finished backup', async () => {
  await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));

  await backUpNow();

  expect(screen.getByText('Today, 7:30 pm')).toBeOnTheScreen();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('progress is shown during the upload', async () => {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));
  jest.spyOn(phone.backupStore, 'upload').mockImplementation((_text, _counts, onProgress) => {
    onProgress(0.4);
    return new Promise(() => undefined);
  });

  await pressButton('Back up now');

  const progressBar = await screen.findByRole('progressbar', { name: 'Backing up your records' });
  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
});

test('a backup without changes displaces no earlier one', async () => {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));
  await backUpNow();

  await pressButton('Back up now');

  await screen.findByText('Your backup is up to date');
  expect(phone.backupStore.drive.backups).toHaveLength(1);
});

test('a backup that was deleted from Drive is uploaded again', async () => {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));
  await backUpNow();
  phone.backupStore.drive.backups = [];

  await backUpNow();

  expect(phone.backupStore.drive.backups).toHaveLength(1);
});

test.each([
  ['driveFull', /Your Google Drive is full/],
  ['unavailable', /Couldn’t reach Google Drive/],
  ['offline', /No connection/],
] as const)('an upload that fails as %s is explained and can be retried', async (reason, name) => {
  const phone = await launchOnBackupScreen(createConnectedPhone(buildHistory(3)));
  phone.backupStore.failures.upload = reason;
  await pressButton('Back up now');
  await findAlert(name);

  phone.backupStore.failures = {};
  await pressButton('Try again');

  expect(await screen.findByText('Backed up to Google Drive')).toBeOnTheScreen();
});

test('the screen says when the phone is offline', async () => {
  const phone = await launchOnBackupScreen(createConnectedPhone(oneChild));

  await act(async () => phone.network.setOnline(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('records that a restore would refuse are not uploaded', async () => {
  const records = { ...oneChild, book: [{ ...moonBook, isbn: 'invalid' }] };
  const phone = await launchOnBackupScreen(createConnectedPhone(records));

  await pressButton('Back up now');

  await findAlert(/book 1 has an invalid “isbn”/);
  expect(phone.backupStore.drive.backups).toEqual([]);
});

describe('on a nearly empty shelf after a reinstall', () => {
  async function startBackup() {
    const phone = createConnectedPhone(oneChild);
    addDriveBackup(phone, buildHistory(40));
    await launchOnBackupScreen(phone);
    await pressButton('Back up now');
    await screen.findByRole('heading', { name: 'Your last backup has more' });
    return phone;
  }

  test('a warning comes before the upload', async () => {
    const phone = await startBackup();

    expect(screen.getByRole('summary', { name: /^Last backup.* 40 readings/ })).toBeOnTheScreen();
    expect(phone.backupStore.drive.backups).toHaveLength(1);
  });

  test('restoring is offered instead', async () => {
    await startBackup();

    await pressButton('Restore instead');

    expect(await screen.findByRole('button', { name: /40 readings/ })).toBeOnTheScreen();
  });

  test('the earlier backup stays restorable', async () => {
    await startBackup();

    await pressButton('Back up anyway');
    await screen.findByText('Backed up to Google Drive');
    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: /40 readings/ })).toBeOnTheScreen();
  });
});

describe('with a cover photo', () => {
  async function launchWithPhoto() {
    const phone = createConnectedPhone(PHOTO_RECORDS);
    await phone.fileStore.writeBytes(getPhotoLocation(PHOTO_ID), PHOTO_BYTES);
    return launchOnBackupScreen(phone);
  }

  test('the photo is stored beside the records', async () => {
    const phone = await launchWithPhoto();

    await backUpNow();

    expect(phone.backupStore.drive.photos.get(PHOTO_ID)).toEqual(PHOTO_BYTES);
  });

  test('a failed photo does not fail the records, and can be retried', async () => {
    const phone = await launchWithPhoto();
    phone.backupStore.failures.uploadPhoto = 'unavailable';
    await backUpNow();
    await findAlert(/Some cover photos aren’t backed up/);

    phone.backupStore.failures = {};
    await pressButton('Try again');

    await screen.findByText('Your backup is up to date');
    expect(phone.backupStore.drive.photos.has(PHOTO_ID)).toBe(true);
  });
});

test('the recovery code is stored separately and never in the backup', async () => {
  const phone = createConnectedPhone(oneChild, {}, { account });
  await phone.tokenStore.setToken('session', 'session-token');
  await phone.tokenStore.setToken('recoveryCode', 'SECRET-CODE');
  await launchOnBackupScreen(phone);

  await backUpNow();

  const { recoveryCodes, backups } = phone.backupStore.drive;
  expect(recoveryCodes.get(account.userId)).toBe('SECRET-CODE');
  expect(backups[0]?.text).not.toContain('SECRET-CODE');
});

test('Save to a file shares a valid backup without a connection', async () => {
  const phone = createPhone(buildHistory(2));
  phone.network.setOnline(false);
  await launchOnBackupScreen(phone);

  await pressButton('Save to a file');

  const [file] = phone.shareSheet.sharedFiles;
  expect(file?.location.name).toBe('exports/oncemore-backup-2026-06-15.json');
  expect(parseBackup(file?.text ?? '').readings).toHaveLength(2);
});
