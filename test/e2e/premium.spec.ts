import type { Page } from '@playwright/test';

import {
  buildBook,
  buildChild,
  buildReading,
  buildShelf,
  buildStorageEntries,
} from '../../dev/sampleData/recordBuilders';
import { expect, test } from '../playwright/fixtures';
import { launchApp } from '../playwright/phoneActions';
import {
  buySelectedPass,
  createAccountForPass,
  expirePass,
  openPremium,
  openReports,
  runReportJob,
} from '../playwright/premiumActions';
import { pressButton } from '../playwright/userActions';

// The server reads the real clock, so the readings are dated from the current month.
function getInstant(monthOffset: number, day: number): string {
  const now = new Date();
  return new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset, day),
  ).toISOString();
}

/** Last month has 4 readings of 2 books on 3 days, and the month before has 1. */
async function storeShelf(page: Page): Promise<void> {
  const child = buildChild();
  const shelf = buildShelf({ childId: child.id, timeZone: 'UTC' });
  const moon = buildBook({ shelfId: shelf.id, title: 'Moon Slippers' });
  const fox = buildBook({ shelfId: shelf.id, title: 'Fox Hill' });
  const moonInstants = [getInstant(-1, 1), getInstant(-1, 9), getInstant(-1, 9), getInstant(0, 1)];
  const foxInstants = [getInstant(-2, 20), getInstant(-1, 20)];
  const entries = buildStorageEntries({
    child: [child],
    shelf: [shelf],
    book: [moon, fox],
    reading: [
      ...moonInstants.map((readAt) => buildReading({ bookId: moon.id, readAt })),
      ...foxInstants.map((readAt) => buildReading({ bookId: fox.id, readAt })),
    ],
  });
  await page.evaluate((values) => window.preview.services.storage.setMany(values), entries);
  await launchApp(page);
}

async function readLastMonthReport(page: Page): Promise<void> {
  await pressButton(page, /4 readings · 2 books · 3 days/);
  await expect(page.getByRole('group', { name: /^4 readings, 1 in / })).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Moon Slippers. The month’s favorite, read 3 times' }),
  ).toBeVisible();
}

test('a gold pass brings a report that stays readable after it expires', async ({
  openPhone,
  serverUrl,
}) => {
  const page = await openPhone({ timeZone: 'UTC' });
  await storeShelf(page);

  await openPremium(page);
  await createAccountForPass(page);
  await buySelectedPass(page);
  await runReportJob(page, serverUrl);
  await pressButton(page, 'Open reports');
  await readLastMonthReport(page);

  await expirePass(page, serverUrl);
  await launchApp(page);
  await openReports(page);
  await expect(page.getByText(/New reports need a Gold pass/)).toBeVisible();
  await readLastMonthReport(page);

  await launchApp(page, { network: 'offline' });
  await openReports(page);
  await readLastMonthReport(page);
});

test('a purchase that the server did not receive is delivered at the next launch', async ({
  openPhone,
  serverUrl,
}) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  await page.route(`${serverUrl}/purchases`, (route) => route.abort());
  await pressButton(page, /^Get Gold/);
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await page.unrouteAll();
  await launchApp(page);
  await openPremium(page);

  await expect(page.getByRole('radio', { name: /^Gold, .*your pass$/ })).toBeVisible();
});

test('Restore moves a pass to the new account of an erased phone', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  await buySelectedPass(page);

  await launchApp(page, { data: 'sample' });
  await openPremium(page);
  await createAccountForPass(page);
  await expect(page.getByText('Your pass is on another account')).toBeVisible();
  await pressButton(page, 'Restore purchase');

  await expect(page.getByRole('radio', { name: /^Gold, .*your pass$/ })).toBeVisible();
});
