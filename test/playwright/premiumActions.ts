import type { Page } from '@playwright/test';

import type { StoreBehavior } from '../../dev/billing/createFakeBilling';
import { expect } from './fixtures';
import { openTab, pressButton } from './userActions';

export async function openPremium(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Premium/);
}

export async function openReports(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Monthly reports');
}

/** Goes from the Premium screen through the consent and the recovery code, and back. */
export async function createAccountForPass(page: Page): Promise<void> {
  await pressButton(page, /^Continue with/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Mom');
  await pressButton(page, 'Agree and turn on');
  await pressButton(page, 'I’ve saved it');
}

export async function buySelectedPass(page: Page): Promise<void> {
  await pressButton(page, /^(Get|Switch to) /);
  await expect(page.getByText('Your pass is ready')).toBeVisible();
}

export async function setStoreBehavior(page: Page, behavior: StoreBehavior): Promise<void> {
  await page.evaluate(
    (value) => window.preview.services.billing.account.setState({ behavior: value }),
    behavior,
  );
}

export async function runReportJob(page: Page, serverUrl: string): Promise<void> {
  await expect(await page.request.post(`${serverUrl}/dev/reports/run`)).toBeOK();
}

export async function expirePass(page: Page, serverUrl: string): Promise<void> {
  const token = await page.evaluate(() => window.preview.services.tokenStore.getToken('session'));
  const headers = { Authorization: `Bearer ${token}` };
  const entitlement = await page.request.get(`${serverUrl}/entitlement`, { headers });
  const { userId } = (await entitlement.json()) as { userId: string };
  const response = await page.request.post(`${serverUrl}/dev/passes/expire`, { data: { userId } });
  await expect(response).toBeOK();
}
