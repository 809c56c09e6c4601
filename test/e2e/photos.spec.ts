import type { Page } from '@playwright/test';

import { createCoverImage } from '../fixtures/createCoverImage';
import { expect, test } from '../playwright/fixtures';
import { launchApp, updateSettings } from '../playwright/phoneActions';
import { addBookWithPhoto, chooseCoverPhoto, enterBookTitle } from '../playwright/photoActions';
import {
  acceptInviteAs,
  createInvite,
  enterInviteCode,
  turnOnSharing,
} from '../playwright/sharingActions';
import { startShelf } from '../playwright/userActions';

/** Two polls: the supporter's first one can find the book before its photo is uploaded. */
const SYNC_TIMEOUT = { timeout: 45_000 };
/** A 1200 × 1500 image, resized on the phone. */
const RESIZED_WIDTH = 448;

/** A cover is decorative, so its image has no role. */
function findCoverImage(page: Page) {
  return page.getByRole('button', { name: /^Fox Hill, / }).locator('img');
}

async function openSharingPhone(openPhone, displayName: string): Promise<Page> {
  const page = await openPhone();
  await startShelf(page);
  await turnOnSharing(page, displayName);
  return page;
}

async function getSessionHeaders(page: Page) {
  const token = await page.evaluate(() => window.preview.services.tokenStore.getToken('session'));
  return { Authorization: `Bearer ${token}` };
}

test('a photo added offline appears on a supporter’s phone', async ({ openPhone }) => {
  const owner = await openSharingPhone(openPhone, 'Mom');
  const supporter = await openPhone();
  await enterInviteCode(supporter, await createInvite(owner, 'Supporter'));
  await acceptInviteAs(supporter, 'Grandma');

  await launchApp(owner, { network: 'offline' });
  await addBookWithPhoto(owner, 'Fox Hill', await createCoverImage('Fox Hill'));
  await expect(findCoverImage(owner)).toHaveJSProperty('naturalWidth', RESIZED_WIDTH);
  await launchApp(owner);
  await updateSettings(owner, { network: 'online' });

  await expect(findCoverImage(supporter)).toHaveJSProperty(
    'naturalWidth',
    RESIZED_WIDTH,
    SYNC_TIMEOUT,
  );
  await launchApp(supporter, { network: 'offline' });
  await expect(findCoverImage(supporter)).toHaveJSProperty('naturalWidth', RESIZED_WIDTH);
});

test('a stranger is refused the photo', async ({ openPhone, request }) => {
  const owner = await openSharingPhone(openPhone, 'Mom');
  const stranger = await openSharingPhone(openPhone, 'Neighbor');
  await launchApp(owner);
  const upload = owner.waitForResponse((response) => response.request().method() === 'PUT');
  await addBookWithPhoto(owner, 'Fox Hill', await createCoverImage('Fox Hill'));
  const photoUrl = (await upload).url();

  const statuses = [];
  for (const headers of [await getSessionHeaders(owner), await getSessionHeaders(stranger), {}]) {
    statuses.push((await request.get(photoUrl, { headers })).status());
  }

  expect(statuses).toEqual([200, 403, 401]);
});

test('a file that is not an image gets a clear error', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await enterBookTitle(page, 'Fox Hill');

  await chooseCoverPhoto(page, Buffer.from('Milk, eggs, bread'));

  await expect(page.getByRole('alert')).toHaveText(/That file isn’t an image/);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Fox Hill');
});
