import { expect, test } from '../playwright/fixtures';
import { scanBarcode } from '../playwright/phoneActions';
import { pressButton } from '../playwright/userActions';

test('a book on the shelf is logged with one tap from launch', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, 'Log a reading of The Moon Forgot Her Slippers');
  await expect(page.getByRole('button', { name: /Slippers, 48 times, Today$/ })).toBeVisible();
});

test('a new book is scanned and logged with two taps from launch', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, 'Add a book');
  await scanBarcode(page, '9784000000001');
  await pressButton(page, 'Save and log a reading');
  await expect(page.getByRole('button', { name: 'Sample Book, 1 time, Today' })).toBeVisible();
});
