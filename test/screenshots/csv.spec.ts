import type { Page } from '@playwright/test';

import { buildMemberDocuments, hanaShelf, oneChild, ren, renShelf } from '../fixtures/family';
import { captureScreen, captureText } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
import { storeRecords } from '../playwright/storeRecords';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const LOG = `Title,Author,ISBN,Date,Count,Mood
The Moon Forgot Her Slippers,,,,12,
Otter Takes the Night Train,R. Holm,,2026-05-21,4,5
Alexander and the Extraordinarily Long Afternoon at the Seaside,L. Ferreira,9.78E+12,2026-05-02,1,4
パンダの ケーキやさん,,,2026-04-18,1,sleepy
Grandpa’s Paper Kite,T. Okada,,,0,
The Lighthouse Cat,N. Adeyemi,,,1200,
A Pocketful of Snow,I. Marsh,,2015-12-24,1,
Tomorrow’s Picnic,,,2099-06-01,1,
,,,2026-05-03,1,
Ten Muddy Boots,,,last spring,1,`;

async function openSettingsRow(page: Page, label: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, label);
}

async function chooseFile(page: Page, buttonName: string, content: string | Buffer): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const file = { name: 'Bedtime stories.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await pendingChooser).setFiles(file);
}

async function captureHeading(page: Page, heading: string | RegExp, name: string): Promise<void> {
  await page.getByRole('heading', { name: heading }).waitFor();
  await captureScreen(page, `csv/${name}`);
}

test('import', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openSettingsRow(page, 'Import from CSV');
  await captureHeading(page, 'Bring your old log', 'import');
  await chooseFile(page, 'Choose a CSV file', LOG);
  await page.getByRole('checkbox', { name: 'Otter Takes the Night Train' }).click();
  await captureHeading(page, /^Ready for/, 'preview');
  await page.getByRole('radio', { name: /^Skipped/ }).click();
  await captureScreen(page, 'csv/preview-skipped');
  await page.getByRole('radio', { name: /^Partial/ }).click();
  await captureScreen(page, 'csv/preview-partial');
  await pressButton(page, /^Import \d/);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'csv/imported');
});

test('questions and refusals', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openSettingsRow(page, 'Import from CSV');
  await chooseFile(page, 'Choose a CSV file', 'Story,When\nFox,2026-01-05');
  await page.getByText('Couldn’t import this file').waitFor();
  await captureScreen(page, 'csv/refused');
  const legacyLog = 'Title;Date;Reader\nLe Petit \xc9l\xe9phant;03/04/2026;Dad';
  await chooseFile(page, 'Choose a CSV file', Buffer.from(legacyLog, 'latin1'));
  await page.getByRole('radio', { name: 'Le Petit Éléphant' }).click();
  await captureScreen(page, 'csv/encoding-question');
  await pressButton(page, 'Continue');
  await captureHeading(page, /^Which day/, 'date-question');
  await page.getByRole('radio', { name: 'April 3, 2026' }).click();
  await pressButton(page, 'Continue');
  await captureHeading(page, /^Ready for/, 'preview-notices');
  await chooseFile(page, 'Choose another file', 'Title,Count\nThe Moon Forgot Her Slippers,0');
  await captureHeading(page, 'Nothing new to add', 'preview-nothing-new');
});

test('import into a read-only shelf', async ({ openPhone }) => {
  const page = await openPhone();
  await storeRecords(
    page,
    { child: [...oneChild.child, ren], shelf: [hanaShelf, renShelf] },
    buildMemberDocuments('supporter'),
  );
  await openSettingsRow(page, 'Import from CSV');
  await captureHeading(page, 'This shelf is read-only', 'import-read-only');
});

test('export', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openSettingsRow(page, 'Export to CSV');
  await captureHeading(page, 'Take it with you', 'export');
  await page.evaluate(() => {
    window.preview.services.fileStore.writeText = () => Promise.reject(new Error('Disk full.'));
  });
  await pressButton(page, 'Export CSV');
  await captureText(page, 'Couldn’t export the file', 'csv/export-failed');
});

test('export of an empty shelf', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await openSettingsRow(page, 'Export to CSV');
  await captureHeading(page, 'Nothing to export yet', 'export-empty');
});
