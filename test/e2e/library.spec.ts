import { expect, test } from '../playwright/fixtures';
import { launchApp, pickDate, scanBarcode } from '../playwright/phoneActions';
import { pressButton, startShelf } from '../playwright/userActions';

async function addSampleBook(page) {
  await pressButton(page, 'Scan a barcode');
  await scanBarcode(page, '9784000000001');
  await expect(page.getByRole('heading', { name: 'Sample Book' })).toBeVisible();
  await pressButton(page, 'Save to Hana’s shelf');
}

function listCards(page) {
  return page.getByRole('button', { name: /, \d+ times?/ });
}

test('acceptance 1: first launch opens an empty shelf without a sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await expect(page.getByRole('heading', { name: 'Add your first book' })).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test('acceptance 2: a scanned book is saved with a count of 0', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await addSampleBook(page);
  await expect(page.getByRole('button', { name: 'Sample Book, 0 times' })).toBeVisible();
});

test('acceptance 3: two taps on "+1" list two readings dated today', async ({ openPhone }) => {
  const page = await openPhone({ now: new Date('2026-06-15T17:00:00Z') });
  await startShelf(page);
  await addSampleBook(page);
  await pressButton(page, 'Log a reading of Sample Book');
  await pressButton(page, 'Log a reading of Sample Book');
  await expect(page.getByText('That makes 2 times')).toBeVisible();
  await launchApp(page);
  await pressButton(page, 'Sample Book, 2 times, Today');
  await expect(page.getByRole('button', { name: /^Reading: Today/ })).toHaveCount(2);
});

test('acceptance 4: an edited reading shows the age and four faces', async ({ openPhone }) => {
  const page = await openPhone();
  await pressButton(page, /^Birthday/);
  await pickDate(page, '2022-01-10');
  await startShelf(page);
  await addSampleBook(page);
  await pressButton(page, 'Log a reading of Sample Book');
  await pressButton(page, /^Sample Book, 1 time/);
  await pressButton(page, /^Reading: /);
  await pressButton(page, /^Change the date/);
  await pickDate(page, '2024-05-15T19:30');
  await page.getByRole('radio', { name: 'Happy' }).click();
  await pressButton(page, 'Save reading');
  const entry = page.getByRole('button', { name: /^Reading: May 15, 2024/ });
  await expect(entry.getByText('2y 4m')).toBeVisible();
  await expect(entry.getByRole('img', { name: 'Mood 4 of 5' }).locator('svg')).toHaveCount(4);
});

test('a book is dragged to a new position', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, /^Sort/);
  await pressButton(page, 'Arrange books by hand');
  const target = page.getByRole('radio', { name: 'The Moon Forgot Her Slippers' });
  await page.getByRole('radio', { name: 'Small Boat, Big Sea' }).hover();
  const box = await target.boundingBox();
  await page.mouse.down();
  // The grid starts a drag only after a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(box.x + box.width / 4, box.y + box.height / 2, { steps: 30 });
  await expect.poll(async () => (await target.boundingBox()).x).toBeGreaterThan(box.x + 20);
  await page.mouse.up();
  await pressButton(page, 'Done');
  await launchApp(page);
  await expect(listCards(page).first()).toHaveAccessibleName(/^Small Boat, Big Sea/);
});
