import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './userActions';

export function createGoogleAccount(): string {
  return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

export async function openBackupScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Backup/);
}

/** Answers the fake Google's consent page, which the app has opened. */
export async function answerConsent(
  page: Page,
  emailAddress: string,
  decision: 'Allow' | 'Deny' = 'Allow',
): Promise<void> {
  const consentPage = page.getByTitle('Web page').contentFrame();
  await consentPage.getByLabel('Test account').fill(emailAddress);
  await consentPage.getByRole('button', { name: decision }).click();
}

export async function connectDrive(page: Page, emailAddress: string): Promise<void> {
  await pressButton(page, 'Connect Google Drive');
  await answerConsent(page, emailAddress);
}

export async function backUpNow(page: Page): Promise<void> {
  await pressButton(page, 'Back up now');
  await page.getByText('Backed up to Google Drive').waitFor();
}

export async function openDriveBackupsAtFirstLaunch(
  page: Page,
  emailAddress: string,
): Promise<void> {
  await pressButton(page, 'Restore my records');
  await pressButton(page, 'Google Drive');
  await connectDrive(page, emailAddress);
}

export async function controlGoogleAccount(
  serverUrl: string,
  emailAddress: string,
  action: 'revokeAccess' | 'fillDrive' | 'failRequests' | 'clearFaults',
): Promise<void> {
  const body = new URLSearchParams({ emailAddress, action });
  const response = await fetch(`${serverUrl}/dev/google/controls`, { method: 'POST', body });
  if (!response.ok) throw new Error(`The control ${action} failed with status ${response.status}.`);
}
