import path from 'node:path';

import type { Page } from '@playwright/test';

import { captureScreen } from '../playwright/captureScreen';
import {
  answerConsent,
  backUpNow,
  connectDrive,
  controlGoogleAccount,
  createGoogleAccount,
  openBackupScreen,
  openDriveBackupsAtFirstLaunch,
} from '../playwright/driveActions';
import { test } from '../playwright/fixtures';
import { launchApp, updateSettings } from '../playwright/phoneActions';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures');

async function captureAfterText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await captureScreen(page, `backup/${name}`);
}

async function pickFixture(page: Page, buttonName: string, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(path.join(FIXTURE_DIRECTORY, fileName));
}

test('connecting', async ({ openPhone }) => {
  const page = await openPhone({ data: 'large' });
  await captureAfterText(page, 'Keep these readings safe', 'suggestion');
  await openBackupScreen(page);
  await captureAfterText(page, 'Keep every story safe', 'not-connected');
  await pressButton(page, 'Connect Google Drive');
  await answerConsent(page, createGoogleAccount(), 'Deny');
  await captureAfterText(page, 'wasn’t connected', 'consent-declined');
  const error = { code: 'backup_not_configured', message: 'No Google credentials.' };
  await page.route('**/backup/authorizations', (route) =>
    route.fulfill({ status: 501, json: { error } }),
  );
  await pressButton(page, 'Connect Google Drive');
  await captureAfterText(page, 'isn’t available', 'not-configured');
});

test('backing up', async ({ openPhone, serverUrl }) => {
  const googleAccount = createGoogleAccount();
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await connectDrive(page, googleAccount);
  await captureAfterText(page, 'After your first backup', 'connected');
  await controlGoogleAccount(serverUrl, googleAccount, 'fillDrive');
  await pressButton(page, 'Back up now');
  await captureAfterText(page, 'is full', 'drive-full');
  await controlGoogleAccount(serverUrl, googleAccount, 'failRequests');
  await pressButton(page, 'Try again');
  await captureAfterText(page, 'Couldn’t reach', 'failed');
  await controlGoogleAccount(serverUrl, googleAccount, 'clearFaults');
  await backUpNow(page);
  await captureScreen(page, 'backup/backed-up');
  await updateSettings(page, { network: 'offline' });
  await captureAfterText(page, 'You’re offline', 'offline');
  await updateSettings(page, { network: 'online' });
  await pressButton(page, 'Disconnect Google Drive');
  await captureAfterText(page, 'This phone stops backing up', 'disconnect');
  await pressButton(page, 'Cancel');
  await controlGoogleAccount(serverUrl, googleAccount, 'revokeAccess');
  await pressButton(page, 'Back up now');
  await captureAfterText(page, 'no longer has access', 'access-revoked');
  await pressButton(page, 'Back');
  await openTab(page, 'Shelf');
  await captureAfterText(page, 'isn’t working', 'automatic-failing');
  await pressButton(page, 'See why');
  await updateSettings(page, { server: 'unresponsive' });
  await pressButton(page, 'Back up now');
  await captureAfterText(page, 'Backing up your records', 'progress');
});

test('restoring from Drive', async ({ openPhone }) => {
  const googleAccount = createGoogleAccount();
  const oldPhone = await openPhone({ data: 'sample' });
  await openBackupScreen(oldPhone);
  await connectDrive(oldPhone, googleAccount);
  await backUpNow(oldPhone);

  const page = await openPhone();
  await startShelf(page);
  await openBackupScreen(page);
  await connectDrive(page, googleAccount);
  await pressButton(page, 'Back up now');
  await captureAfterText(page, 'Your last backup has more', 'nearly-empty-warning');
  await pressButton(page, 'Back up anyway');
  await page.getByText('Backed up to Google Drive').waitFor();

  const newPhone = await openPhone();
  await openDriveBackupsAtFirstLaunch(newPhone, googleAccount);
  await captureAfterText(newPhone, 'Choose a backup', 'drive-backups');
  await pressButton(newPhone, /2 children/);
  await captureAfterText(newPhone, 'Restore this backup?', 'confirm-first-launch');
  await pressButton(newPhone, 'Restore records');
  await captureAfterText(newPhone, /^Restored /, 'restored');
});

test('first launch', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Restore my records');
  await captureAfterText(page, 'Pick up where you left off', 'restore-options');
  await pickFixture(page, 'A backup file', 'sharedRuleCases.json');
  await captureAfterText(page, 'isn’t an Oncemore backup', 'invalid-file');
  await pressButton(page, 'Google Drive');
  await captureAfterText(page, 'Find your backups', 'drive-not-connected');
  await connectDrive(page, createGoogleAccount());
  await captureAfterText(page, 'No backup found', 'no-backup-found');
  await launchApp(page, { network: 'offline' });
  await pressButton(page, 'Restore my records');
  await pressButton(page, 'Google Drive');
  await captureAfterText(page, 'No connection', 'drive-offline');
});

test('restoring over records', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await pickFixture(page, 'Restore from a file', 'backupVersion1.json');
  await captureAfterText(page, 'Restore this backup?', 'confirm-replace');
  await pressButton(page, 'Replace my records');
  await captureAfterText(page, /^Restored /, 'restored-with-undo');
  await openBackupScreen(page);
  await page.getByText('kept for 30 days').scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup/undo-points');
});
