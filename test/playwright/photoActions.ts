import type { Page } from '@playwright/test';

import { pressButton } from './userActions';

/** On a book form, chooses a file that claims to be a JPEG and holds `buffer`. */
export async function chooseCoverPhoto(page: Page, buffer: Buffer): Promise<void> {
  await pressButton(page, /cover photo$/);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Choose a photo' }).click();
  await (await fileChooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
}

/** Goes from the Shelf to a manual entry form that has `title`. */
export async function enterBookTitle(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Add a book');
  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

export async function addBookWithPhoto(page: Page, title: string, photo: Buffer): Promise<void> {
  await enterBookTitle(page, title);
  await chooseCoverPhoto(page, photo);
  await page.getByRole('button', { name: 'Change cover photo' }).waitFor();
  await pressButton(page, 'Save to Hana’s shelf');
}
