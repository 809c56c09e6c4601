import type { Page } from '@playwright/test';

import {
  answerConsent,
  backUpNow,
  connectDrive,
  controlGoogleAccount,
  createGoogleAccount,
  openBackupScreen,
  openDriveBackupsAtFirstLaunch,
} from '../playwright/driveActions';
import { expect, test } from '../playwright/fixtures';
import { launchApp } from '../playwright/phoneActions';
import { pressButton, startShelf } from '../playwright/userActions';

/** Every stored record, in id order and without its sync flag. */
function readStoredRecords(page: Page): Promise<object[]> {
  return page.evaluate(async () => {
    const { storage } = window.preview.services;
    const recordKeyPattern = /^(child|shelf|book|reading|goal|externalCount)\//;
    const keys = (await storage.getAllKeys()).filter((key) => recordKeyPattern.test(key));
    return Object.values(await storage.getMany(keys))
      .flatMap((value) => JSON.parse(value ?? '[]') as { id: string }[])
      .map((record) => ({ ...record, pending: undefined }))
      .sort((first, second) => first.id.localeCompare(second.id));
  });
}

async function expectSameRecords(restoredPhone: Page, originalPhone: Page): Promise<void> {
  const expectedRecords = await readStoredRecords(originalPhone);
  expect(expectedRecords).not.toHaveLength(0);
  expect(await readStoredRecords(restoredPhone)).toEqual(expectedRecords);
}

test('acceptance 11: after a reinstall, Restore returns all books and readings', async ({
  openPhone,
}) => {
  const googleAccount = createGoogleAccount();
  const phone = await openPhone({ data: 'sample' });
  const shelfCaption = await phone.getByText(/^\d+ books · [\d,]+ readings$/).textContent();
  await openBackupScreen(phone);
  await connectDrive(phone, googleAccount);
  await backUpNow(phone);

  const reinstalledPhone = await openPhone();
  await openDriveBackupsAtFirstLaunch(reinstalledPhone, googleAccount);
  await pressButton(reinstalledPhone, /^Today, .* readings$/);
  await pressButton(reinstalledPhone, 'Restore records');
  await reinstalledPhone.getByText(/^Restored /).waitFor();
  await launchApp(reinstalledPhone);

  await expect(reinstalledPhone.getByText(String(shelfCaption))).toBeVisible();
  await expectSameRecords(reinstalledPhone, phone);
});

test('a saved file restores on another phone, offline', async ({ openPhone }) => {
  const phone = await openPhone({ data: 'sample', network: 'offline' });
  await openBackupScreen(phone);
  await pressButton(phone, 'Save to a file');
  const download = phone.waitForEvent('download');
  await phone.getByRole('link', { name: 'Download' }).click();

  const newPhone = await openPhone({ network: 'offline' });
  await pressButton(newPhone, 'Restore my records');
  const fileChooser = newPhone.waitForEvent('filechooser');
  await pressButton(newPhone, 'A backup file');
  await (await fileChooser).setFiles(await (await download).path());
  await pressButton(newPhone, 'Restore records');
  await newPhone.getByText(/^Restored /).waitFor();

  await expectSameRecords(newPhone, phone);
});

test('declining consent leaves Drive disconnected', async ({ openPhone }) => {
  const phone = await openPhone();
  await startShelf(phone);
  await openBackupScreen(phone);

  await pressButton(phone, 'Connect Google Drive');
  await answerConsent(phone, createGoogleAccount(), 'Deny');

  await expect(phone.getByRole('alert')).toContainText('Google Drive wasn’t connected');
});

test('backup works again after revoked access and a new consent', async ({
  openPhone,
  serverUrl,
}) => {
  const googleAccount = createGoogleAccount();
  const phone = await openPhone();
  await startShelf(phone);
  await openBackupScreen(phone);
  await connectDrive(phone, googleAccount);
  await phone.getByText('No backup yet').last().waitFor();
  await controlGoogleAccount(serverUrl, googleAccount, 'revokeAccess');

  await pressButton(phone, 'Back up now');
  await pressButton(phone, 'Connect again');
  await answerConsent(phone, googleAccount);
  await expect(phone.getByRole('alert')).toBeHidden();
  await backUpNow(phone);

  await expect(phone.getByText('Up to date')).toBeVisible();
});
