import { moonBook, oneChild } from '../fixtures/family';
import { captureScreen, captureText } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
import { launchApp, scanBarcode, updateSettings } from '../playwright/phoneActions';
import { storeRecords } from '../playwright/storeRecords';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const MOON = 'The Moon Forgot Her Slippers';
const LONG_PRESS_MS = 1500;
const LONG_TITLE =
  'Alexander and the Extraordinarily, Unbelievably, Remarkably Long Afternoon at the Seaside';

/** Uses touch events, because a mouse drag ends with a click on `row`. */
async function swipeLeft(page, row) {
  await row.hover();
  const box = await row.boundingBox();
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 220, y }]);
  for (let x = 200; x > 0; x -= 20) await dispatchTouch('touchMove', [{ x, y }]);
  await dispatchTouch('touchEnd', []);
}

test('first launch and empty screens', async ({ openPhone }) => {
  const page = await openPhone();
  await page.getByRole('textbox', { name: 'Child’s name' }).fill('Hana');
  await captureScreen(page, 'library/first-launch');
  await startShelf(page);
  await page.getByRole('heading', { name: 'Add your first book' }).waitFor();
  await captureScreen(page, 'library/shelf-empty');
  await openTab(page, 'Want to Read');
  await captureScreen(page, 'library/want-to-read-empty');
  await openTab(page, 'Settings');
  await pressButton(page, 'Tags');
  await captureScreen(page, 'library/tags-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Recently Deleted');
  await captureScreen(page, 'library/recently-deleted-empty');
});

test('shelf', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await page.getByRole('heading', { name: 'Shelf' }).waitFor();
  await captureScreen(page, 'library/shelf-grid');
  await pressButton(page, 'Show as list');
  await pressButton(page, `Log a reading of ${MOON}`);
  await captureScreen(page, 'library/shelf-list-toast');
  await launchApp(page);
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'library/shelf-no-matches');
  await pressButton(page, 'Show all books');
  await pressButton(page, /^Switch child/);
  await captureScreen(page, 'library/child-switcher');
  await pressButton(page, 'Close');
  await pressButton(page, /^Sort/);
  await captureScreen(page, 'library/sort-menu');
  await pressButton(page, 'Arrange books by hand');
  await captureScreen(page, 'library/reorder');
  await pressButton(page, 'Done');
  await openTab(page, 'Want to Read');
  await captureScreen(page, 'library/want-to-read');
  await pressButton(page, /^Badger Bakes a Cloud/);
  await captureScreen(page, 'library/want-to-read-book');
});

test('book detail', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, new RegExp(`^${MOON}`));
  await captureScreen(page, 'library/book-detail');
  await pressButton(page, /counted elsewhere$/);
  await captureScreen(page, 'library/book-external-counts');
  await pressButton(page, /counted elsewhere$/);
  await pressButton(page, 'Log reading');
  await page.getByRole('button', { name: 'Save reading' }).hover();
  await page.getByRole('radio', { name: 'Loved it' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Asked for it twice in a row.');
  await captureScreen(page, 'library/log-sheet');
  await pressButton(page, 'Close');
  await captureScreen(page, 'library/discard-dialog');
  await pressButton(page, 'Discard');
  await page
    .getByRole('button', { name: /^Reading: / })
    .first()
    .click();
  await captureScreen(page, 'library/edit-reading');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'library/book-menu');
  await pressButton(page, 'Add readings counted elsewhere');
  await pressButton(page, 'Add readings');
  await captureScreen(page, 'library/external-count-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit book');
  await captureScreen(page, 'library/edit-book');
  await pressButton(page, 'Add a tag');
  await captureScreen(page, 'library/add-tag');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete book');
  await captureScreen(page, 'library/delete-book');
  await pressButton(page, 'Delete');
  await openTab(page, 'Settings');
  await pressButton(page, 'Recently Deleted');
  await captureScreen(page, 'library/recently-deleted');
});

test('add a book by barcode', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, 'Add a book');
  await scanBarcode(page, '0078073003501');
  await captureScreen(page, 'library/scan-price-barcode');
  await scanBarcode(page, '9791234567896');
  await page.getByText("Couldn't find it — enter manually").waitFor();
  await captureScreen(page, 'library/scan-not-found');
  await scanBarcode(page, '9784000000001');
  await page.getByRole('heading', { name: 'Sample Book' }).waitFor();
  await captureScreen(page, 'library/scan-result');
  await pressButton(page, 'Save to Hana’s shelf');
  await pressButton(page, /^Sample Book/);
  await captureScreen(page, 'library/book-detail-unread');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete book');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Add a book');
  await pressButton(page, 'Type ISBN');
  await page.getByRole('textbox', { name: 'ISBN' }).fill('978-4-00-000000-1');
  await captureScreen(page, 'library/type-isbn');
  await pressButton(page, 'Look it up');
  await captureScreen(page, 'library/scan-deleted-book');
});

test('add a book by keyword', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample', camera: 'denied' });
  await pressButton(page, 'Add a book');
  await captureScreen(page, 'library/camera-denied');
  await pressButton(page, 'Search by keyword');
  await captureScreen(page, 'library/keyword-empty');
  const searchField = page.getByRole('searchbox', { name: 'Search for a book' });
  await searchField.fill('the');
  await page
    .getByRole('button', { name: /Caterpillar/ })
    .first()
    .waitFor();
  await captureScreen(page, 'library/keyword-results');
  await updateSettings(page, { server: 'unresponsive' });
  await searchField.fill('moon');
  await captureScreen(page, 'library/keyword-loading');
  await updateSettings(page, { network: 'offline' });
  await searchField.fill('The Puddle Parade');
  await page.getByText("Couldn't find it — enter manually").waitFor();
  await captureScreen(page, 'library/keyword-offline');
  await pressButton(page, 'Enter its details');
  await captureScreen(page, 'library/manual-entry');
});

test('a camera that fails', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample', camera: 'unavailable' });
  await pressButton(page, 'Add a book');
  await captureText(page, 'The camera isn’t available', 'library/camera-unavailable');
});

test('gestures', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await pressButton(page, 'Show as list');
  const row = page.getByRole('button', { name: new RegExp(`^${MOON}`) });
  await row.click({ delay: LONG_PRESS_MS });
  await captureText(page, 'Arrange books by hand?', 'library/reorder-prompt');
  await pressButton(page, 'Cancel');
  await swipeLeft(page, row);
  await captureText(page, /^Delete$/, 'library/shelf-swipe');
  await launchApp(page);
  await row.click();
  await page
    .getByRole('button', { name: /^Reading: / })
    .first()
    .click({ delay: LONG_PRESS_MS });
  await captureText(page, 'This reading', 'library/reading-menu');
});

test('very long text', async ({ openPhone }) => {
  const name = 'Maximiliana-Wilhelmina Rosalie';
  const page = await openPhone();
  await startShelf(page, name);
  await pressButton(page, 'Add a book');
  await pressButton(page, 'Enter manually');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Author' }).fill(`${name} and ${name}`);
  await captureScreen(page, 'library/long-text-form');
  await pressButton(page, 'Save and log a reading');
  await captureScreen(page, 'library/long-text-shelf');
  await pressButton(page, /^Alexander/);
  await captureScreen(page, 'library/long-text-detail');
});

test('settings', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'library/settings');
  await captureText(page, /^About$/, 'library/settings-end');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'library/appearance');
  await pressButton(page, 'Close');
  await pressButton(page, 'About');
  await captureScreen(page, 'library/about');
  await pressButton(page, 'Back');
  await pressButton(page, 'Tags');
  await captureScreen(page, 'library/tags');
  await pressButton(page, /^Bedtime/);
  await captureScreen(page, 'library/edit-tag');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Children/);
  await captureScreen(page, 'library/children');
  await pressButton(page, 'Add a child');
  await captureScreen(page, 'library/add-child');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit Ren');
  await captureScreen(page, 'library/edit-child');
  await pressButton(page, 'Delete Ren’s shelf');
  await captureScreen(page, 'library/delete-child');
});

test('storage failures', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await updateSettings(page, { storage: 'writeFailure' });
  await pressButton(page, `Log a reading of ${MOON}`);
  await captureScreen(page, 'library/save-failure');
  await launchApp(page, { storage: 'normal' });
  await page.evaluate(() => window.preview.services.storage.setMany({ 'reading/00': '[{"id' }));
  await launchApp(page);
  await captureText(page, 'Some records can’t be read', 'library/recovery');
  await launchApp(page, { storage: 'readFailure' });
  await captureText(page, 'Your records didn’t open', 'library/recovery-unavailable');
  await launchApp(page, { storage: 'normal' });
  await page.evaluate(() => window.preview.services.storage.setMany({ layoutVersion: '999' }));
  await launchApp(page);
  await captureText(page, 'Update Oncemore', 'library/recovery-newer-layout');
});

test('rendering error', async ({ openPhone }) => {
  const page = await openPhone();
  // React logs the error that the boundary catches.
  await page.addInitScript(() => (console.error = () => undefined));
  await storeRecords(page, { ...oneChild, book: [{ ...moonBook, tags: null }] });
  await captureText(page, 'Something went wrong', 'library/rendering-error');
});
