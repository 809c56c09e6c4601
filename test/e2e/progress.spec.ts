import type { LocalRecordLists } from '@/domain/library/library';

import {
  buildJuneGoal,
  buildReadings,
  buildShelfRecords,
  buildTitledBook,
} from '../fixtures/shelfRecords';
import { expect, test } from '../playwright/fixtures';
import { storeRecords } from '../playwright/storeRecords';
import { openTab, pressButton } from '../playwright/userActions';

const NOW = new Date('2026-06-15T19:30-05:00');
const TODAY = '2026-06-15T08:00-05:00';

async function openPhoneWith(openPhone, records: LocalRecordLists) {
  const page = await openPhone({ now: NOW, network: 'offline' });
  await storeRecords(page, buildShelfRecords(records));
  return page;
}

test('acceptance 5: the ranking follows the period', async ({ openPhone }) => {
  const [bookA, bookB] = [buildTitledBook('Book A'), buildTitledBook('Book B')];
  const page = await openPhoneWith(openPhone, {
    book: [bookA, bookB],
    reading: [
      ...buildReadings(3, TODAY, bookA.id),
      ...buildReadings(5, '2026-05-20T19:00-05:00', bookB.id),
    ],
  });
  const entries = page.getByRole('button', { name: /^Number \d/ });
  await openTab(page, 'Ranking');

  await page.getByRole('radio', { name: '1 day' }).click();
  await expect(entries).toHaveAccessibleName('Number 1, Book A, 3 times');

  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('button', { name: 'Number 1, Book B, 5 times' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Number 2, Book A, 3 times' })).toBeVisible();
});

test('acceptance 6: an external count advances the goal', async ({ openPhone }) => {
  const page = await openPhoneWith(openPhone, {
    goal: [buildJuneGoal()],
    reading: buildReadings(10, TODAY),
  });
  await openTab(page, 'Goals');
  await pressButton(page, 'Add readings counted elsewhere for Hana');
  await page.getByRole('textbox', { name: 'Number of readings' }).fill('40');
  await pressButton(page, 'Add readings');
  await expect(page.getByRole('button', { name: /^Hana’s goal/ })).toHaveAccessibleName(
    /50 of 100 by June 30, 50 to go/,
  );
});

test('acceptance 7: the reading that meets the target achieves the goal', async ({ openPhone }) => {
  const page = await openPhoneWith(openPhone, {
    goal: [buildJuneGoal({ target: 3 })],
    reading: buildReadings(2, TODAY),
  });
  await pressButton(page, 'Log a reading of Moon');
  await openTab(page, 'Goals');
  await expect(
    page.getByRole('button', { name: /^Hana’s goal/ }).getByText('Achieved'),
  ).toBeVisible();
});

test('acceptance 10: the share sheet opens with a table of 5 rows', async ({ openPhone }) => {
  const page = await openPhoneWith(openPhone, { reading: buildReadings(5, TODAY) });
  await openTab(page, 'Ranking');
  await pressButton(page, 'Reading list');
  await pressButton(page, 'Export PDF');
  const document = page.getByRole('dialog', { name: 'Share sheet' }).getByTitle('Shared document');
  await expect(document.contentFrame().locator('tbody tr')).toHaveCount(5);
});

test('a list of 2,000 readings mounts only the rows near the screen', async ({ openPhone }) => {
  const page = await openPhoneWith(openPhone, { reading: buildReadings(2000, TODAY) });
  await openTab(page, 'Ranking');
  await pressButton(page, 'Reading list');
  const rows = page.getByRole('button', { name: /^Today, Moon/ });
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(50);
});
