import { buildBook } from '../../dev/sampleData/recordBuilders';
import { createCoverImage } from '../fixtures/createCoverImage';
import { hanaShelf, oneChild } from '../fixtures/family';
import { captureScreen } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
import { scanBarcode, updateSettings } from '../playwright/phoneActions';
import { addBookWithPhoto, chooseCoverPhoto, enterBookTitle } from '../playwright/photoActions';
import { storeRecords } from '../playwright/storeRecords';
import { pressButton, startShelf } from '../playwright/userActions';

test('book form', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await enterBookTitle(page, 'Fox Hill');
  await captureScreen(page, 'photos/form-empty');
  await chooseCoverPhoto(page, Buffer.from('Milk, eggs, bread'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'photos/form-not-an-image');
  await chooseCoverPhoto(page, await createCoverImage('Fox Hill'));
  await pressButton(page, 'Change cover photo');
  await captureScreen(page, 'photos/menu');
  await updateSettings(page, { camera: 'denied' });
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'photos/form-camera-denied');
});

test('scanned book', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await pressButton(page, 'Scan a barcode');
  await scanBarcode(page, '9784000000001');
  await page.getByRole('button', { name: 'Add a cover photo' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos/found-book');
});

test('shelf and editing', async ({ openPhone }) => {
  const page = await openPhone({ network: 'offline' });
  const accountId = '11111111-1111-4111-8111-111111111111';
  const book = buildBook({ shelfId: hanaShelf.id, title: 'Small Boat, Big Sea' });
  // At launch, the app removes a token that has no account.
  await page.getByRole('textbox', { name: 'Child’s name' }).waitFor();
  await page.evaluate(() => window.preview.services.tokenStore.setToken('session', 'token-1'));
  await storeRecords(
    page,
    { ...oneChild, book: [book] },
    {
      account: { userId: accountId, displayName: 'Mom' },
      photoLimit: { accountId, isDismissed: false },
    },
  );
  await addBookWithPhoto(page, 'Fox Hill', await createCoverImage('Fox Hill'));
  await addBookWithPhoto(page, 'Fox at Night', await createCoverImage('Fox at Night', 1500, 1200));
  await captureScreen(page, 'photos/shelf-over-limit');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'photos/shelf');
  await pressButton(page, /^Small Boat, Big Sea, /);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit book');
  await captureScreen(page, 'photos/edit-book');
  await chooseCoverPhoto(page, await createCoverImage('Small Boat'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'photos/edit-book-over-limit');
});
