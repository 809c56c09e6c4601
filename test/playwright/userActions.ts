import type { Page } from '@playwright/test';

/** A string must be the whole name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Completes first launch. */
export async function startShelf(page: Page, name = 'Hana'): Promise<void> {
  await page.getByRole('textbox', { name: 'Child’s name' }).fill(name);
  await pressButton(page, `Start ${name}’s shelf`);
}
