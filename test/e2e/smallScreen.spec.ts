import {
  connectDrive,
  controlGoogleAccount,
  createGoogleAccount,
  openBackupScreen,
} from '../playwright/driveActions';
import { expect, test } from '../playwright/fixtures';
import { openTab, pressButton } from '../playwright/userActions';

test.use({ viewport: { width: 320, height: 568 } });

test('a backup failure scrolls into view', async ({ openPhone, serverUrl }) => {
  const googleAccount = createGoogleAccount();
  const page = await openPhone({ data: 'sample' });
  await openBackupScreen(page);
  await connectDrive(page, googleAccount);
  await page.getByRole('button', { name: 'Disconnect Google Drive' }).scrollIntoViewIfNeeded();
  await controlGoogleAccount(serverUrl, googleAccount, 'fillDrive');
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Your Google Drive is full')).toBeInViewport();
});

test('a refused import scrolls into view', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Import from CSV');
  await page.getByText(/^It’s safe to import/).scrollIntoViewIfNeeded();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const file = { name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from('Story\nFox') };
  await (await fileChooser).setFiles(file);
  await expect(page.getByText('Couldn’t import this file')).toBeInViewport();
});
