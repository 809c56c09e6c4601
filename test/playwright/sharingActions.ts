import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './userActions';

const INVITE_CODE_PATTERN = /^\w{4}-\w{4}$/;
const RECOVERY_CODE_PATTERN = /^(\w{4}[-\s]){5}\w{4}$/;

export async function openSharing(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sharing, /);
}

/** Goes from a tab to the Sharing screen, with every child uploaded. Returns the recovery code. */
export async function turnOnSharing(page: Page, displayName: string): Promise<string> {
  await openSharing(page);
  await pressButton(page, 'Turn on sharing');
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await pressButton(page, 'Agree and turn on');
  const recoveryCode = await page.getByText(RECOVERY_CODE_PATTERN).innerText();
  await pressButton(page, 'I’ve saved it');
  await expect(page.getByText('This phone has everyone’s changes.')).toBeVisible();
  return recoveryCode;
}

/** On the Sharing screen, invites someone to the selected child's shelf. Returns the code. */
export async function createInvite(page: Page, role: 'Partner' | 'Supporter'): Promise<string> {
  await pressButton(page, 'Invite someone');
  await page.getByRole('radio', { name: role }).click();
  await pressButton(page, 'Create invite');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return page.getByText(INVITE_CODE_PATTERN).innerText();
}

/** Completes the invite form of a signed-out phone, whose code is filled in, and ends on Shelf. */
export async function acceptInviteAs(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await pressButton(page, 'Agree and accept invite');
  await pressButton(page, 'I’ve saved it');
  await expect(page.getByText(/^You’re on /)).toBeVisible();
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'I have an invite');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
}
