import path from 'node:path';

import type { Page } from '@playwright/test';

import { captureScreen, captureText } from '../playwright/captureScreen';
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

async function pickFixture(page: Page, buttonName: string, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(path.join(FIXTURE_DIRECTORY, fileName));
}

test('suggestion', async ({ openPhone }) => {
  const page = await openPhone({ data: 'large' });
  await captureText(page, 'Keep these readings safe', 'backup/suggestion');
});

test('connecting', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await captureText(page, 'Keep every story safe', 'backup/not-connected');
  await pressButton(page, 'Connect Google Drive');
  await answerConsent(page, createGoogleAccount(), 'Deny');
  await captureText(page, 'wasn’t connected', 'backup/consent-declined');
  const error = { code: 'backup_not_configured', message: 'No Google credentials.' };
  await page.route('**/backup/authorizations', (route) =>
    route.fulfill({ status: 501, json: { error } }),
  );
  await pressButton(page, 'Connect Google Drive');
  await captureText(page, 'isn’t available', 'backup/not-configured');
});

test('backing up', async ({ openPhone, serverUrl }) => {
  const googleAccount = createGoogleAccount();
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await connectDrive(page, googleAccount);
  await captureText(page, 'After your first backup', 'backup/connected');
  await controlGoogleAccount(serverUrl, googleAccount, 'fillDrive');
  await pressButton(page, 'Back up now');
  await captureText(page, 'is full', 'backup/drive-full');
  await controlGoogleAccount(serverUrl, googleAccount, 'failRequests');
  await pressButton(page, 'Try again');
  await captureText(page, 'Couldn’t reach', 'backup/failed');
  await controlGoogleAccount(serverUrl, googleAccount, 'clearFaults');
  await backUpNow(page);
  await captureScreen(page, 'backup/backed-up');
  await updateSettings(page, { network: 'offline' });
  await captureText(page, 'You’re offline', 'backup/offline');
  await updateSettings(page, { network: 'online' });
  await pressButton(page, 'Disconnect Google Drive');
  await captureText(page, 'This phone stops backing up', 'backup/disconnect');
  await pressButton(page, 'Cancel');
  await controlGoogleAccount(serverUrl, googleAccount, 'revokeAccess');
  await pressButton(page, 'Back up now');
  await captureText(page, 'no longer has access', 'backup/access-revoked');
  await pressButton(page, 'Back');
  await openTab(page, 'Shelf');
  await captureText(page, 'isn’t working', 'backup/automatic-failing');
  await pressButton(page, 'See why');
  await updateSettings(page, { server: 'unresponsive' });
  await pressButton(page, 'Back up now');
  await captureText(page, 'Backing up your records', 'backup/progress');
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
  await captureText(page, 'Your last backup has more', 'backup/nearly-empty-warning');
  await pressButton(page, 'Back up anyway');
  await page.getByText('Backed up to Google Drive').waitFor();

  const newPhone = await openPhone();
  await openDriveBackupsAtFirstLaunch(newPhone, googleAccount);
  await captureText(newPhone, 'Choose a backup', 'backup/drive-backups');
  await pressButton(newPhone, /2 children/);
  await captureText(newPhone, 'Restore this backup?', 'backup/confirm-first-launch');
  await pressButton(newPhone, 'Restore records');
  await captureText(newPhone, /^Restored /, 'backup/restored');
});

test('first launch', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, 'Restore my records');
  await captureText(page, 'Pick up where you left off', 'backup/restore-options');
  await pickFixture(page, 'A backup file', 'sharedRuleCases.json');
  await captureText(page, 'isn’t an Oncemore backup', 'backup/invalid-file');
  await pressButton(page, 'Google Drive');
  await captureText(page, 'Find your backups', 'backup/drive-not-connected');
  await connectDrive(page, createGoogleAccount());
  await captureText(page, 'No backup found', 'backup/no-backup-found');
  await launchApp(page, { network: 'offline' });
  await pressButton(page, 'Restore my records');
  await pressButton(page, 'Google Drive');
  await captureText(page, 'No connection', 'backup/drive-offline');
});

test('restoring over records', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await pickFixture(page, 'Restore from a file', 'backupVersion1.json');
  await captureText(page, 'Restore this backup?', 'backup/confirm-replace');
  await pressButton(page, 'Replace my records');
  await captureText(page, /^Restored /, 'backup/restored-with-undo');
  await launchApp(page);
  await openBackupScreen(page);
  await captureText(page, 'kept for 30 days', 'backup/undo-points');
  await pressButton(page, /2\schildren/);
  await captureText(page, 'Go back to these records?', 'backup/confirm-undo');
});
