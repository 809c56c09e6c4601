import type { Page } from '@playwright/test';

import type { LaunchParameters } from '../../dev/phone/PreviewControls';
import type { PreviewSettings } from '../../dev/previewSettings';

/** Starts or restarts the app. Stored data and earlier settings stay, unless `data` is given. */
export async function launchApp(
  page: Page,
  parameters: LaunchParameters & Partial<PreviewSettings> = {},
): Promise<void> {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) query.set(name, String(value));
  }
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => 'preview' in window);
}

export async function updateSettings(
  page: Page,
  settings: Partial<PreviewSettings>,
): Promise<void> {
  await page.evaluate((values) => window.preview.updateSettings(values), settings);
}

/** Opens `url` like a link tapped in a message, while the app runs. */
export async function openUrl(page: Page, url: string): Promise<void> {
  await page.evaluate((value) => window.preview.openUrl(value), url);
}

export async function scanBarcode(page: Page, code: string): Promise<void> {
  const input = page.getByRole('textbox', { name: 'Simulated barcode' });
  await input.fill(code);
  await input.press('Enter');
}

/** Answers the open date picker. `value` is `2024-05-15` or `2024-05-15T19:30`, by its mode. */
export async function pickDate(page: Page, value: string): Promise<void> {
  const dialog = page.locator('dialog[open]');
  await dialog.getByLabel(/^Date/).fill(value);
  await dialog.getByRole('button', { name: 'OK' }).click();
}
