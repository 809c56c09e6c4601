import { buildReading } from '../../dev/sampleData/recordBuilders';
import { buildMemberDocuments, ren, renShelf } from '../fixtures/family';
import {
  buildCountEntry,
  buildJuneGoal,
  buildReadings,
  buildShelfRecords,
  buildTitledBook,
  child,
  shelf,
  toInstant,
} from '../fixtures/shelfRecords';
import { captureScreen } from '../playwright/captureScreen';
import { test } from '../playwright/fixtures';
import { storeRecords } from '../playwright/storeRecords';
import { openTab, pressButton, startShelf } from '../playwright/userActions';

const NOW = new Date('2026-06-15T19:30-05:00');
const LONG_TITLE =
  'Alexander and the Extraordinarily, Unbelievably, Remarkably Long Afternoon at the Seaside';

test('ranking and reading list', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openTab(page, 'Ranking');
  await captureScreen(page, 'progress/ranking');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen(page, 'progress/ranking-7-days');
  await pressButton(page, 'Reading list');
  await captureScreen(page, 'progress/reading-list');
  await page.getByRole('radio', { name: 'Pick dates' }).click();
  await captureScreen(page, 'progress/reading-list-dates');
  await pressButton(page, 'Close');
  await page.evaluate(() => {
    window.preview.services.pdfExporter.exportPdf = () => Promise.reject(new Error('Timed out.'));
  });
  await pressButton(page, 'Export PDF');
  await captureScreen(page, 'progress/reading-list-export-failed');
});

test('goals', async ({ openPhone }) => {
  const page = await openPhone({ data: 'sample' });
  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals');
  await pressButton(page, /^Hana’s goal/);
  await captureScreen(page, 'progress/goal-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a goal or a count');
  await captureScreen(page, 'progress/goals-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Set a new goal for Ren');
  await captureScreen(page, 'progress/goal-new');
});

test('empty screens', async ({ openPhone }) => {
  const page = await openPhone();
  await startShelf(page);
  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals-empty');
  await openTab(page, 'Ranking');
  await captureScreen(page, 'progress/ranking-empty');
  await pressButton(page, 'Reading list');
  await captureScreen(page, 'progress/reading-list-empty');
  await page.getByRole('radio', { name: 'This month' }).click();
  await captureScreen(page, 'progress/reading-list-no-matches');
});

test('ended and past goals', async ({ openPhone }) => {
  const page = await openPhone({ now: NOW });
  await storeRecords(
    page,
    buildShelfRecords({
      reading: [...buildReadings(30, '2026-04-20T19:00'), ...buildReadings(42, '2026-06-05T19:00')],
      externalCount: [buildCountEntry(340, '2026-02-01T12:00')],
      goal: [
        buildJuneGoal({ deadline: '2026-06-10' }),
        buildJuneGoal({ target: 200, createdAt: toInstant('2026-06-01T08:00') }),
        buildJuneGoal({
          target: 30,
          startDate: '2026-04-01',
          createdAt: toInstant('2026-04-01T09:00'),
        }),
      ],
    }),
  );
  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals-ended');
  await page.getByRole('button', { name: /^340 readings/ }).evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'progress/goals-past');
});

test('celebration', async ({ openPhone }) => {
  const page = await openPhone({ now: NOW });
  await storeRecords(page, buildShelfRecords({ reading: buildReadings(99, '2026-06-05T19:00') }));
  // Long timers never fire, so the card stays for both color schemes.
  await page.evaluate(() => {
    const setShortTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) =>
        delayMs < 4000 ? setShortTimeout(handler, delayMs) : 0,
    });
  });
  await pressButton(page, 'Log a reading of Moon');
  await captureScreen(page, 'progress/celebration');
});

test('a supporter, long text and large numbers', async ({ openPhone }) => {
  const page = await openPhone({ now: NOW });
  const books = [LONG_TITLE, `${LONG_TITLE} Again`, 'ぐりとぐらの おきゃくさま'].map((title) =>
    buildTitledBook(title),
  );
  await storeRecords(
    page,
    {
      child: [{ ...child, name: 'Maximiliana Wilhelmina Roberts' }, ren],
      shelf: [shelf, renShelf],
      book: books,
      reading: books.map(({ id }, index) =>
        buildReading({
          bookId: id,
          readAt: toInstant(`202${6 - index}-05-28T19:00`),
          mood: 5,
          comment: 'Told the whole story to her bear afterward, with every voice. '.repeat(
            3 - index,
          ),
        }),
      ),
      externalCount: books.map(({ id }, index) =>
        buildCountEntry(12_345 - index * 6000, '2026-06-02T12:00', id),
      ),
      goal: [buildJuneGoal({ target: 100_000, deadline: '2030-09-30' })],
    },
    buildMemberDocuments('supporter'),
  );
  await openTab(page, 'Goals');
  await captureScreen(page, 'progress/goals-read-only');
  await openTab(page, 'Ranking');
  await captureScreen(page, 'progress/ranking-long-text');
  await pressButton(page, 'Reading list');
  await captureScreen(page, 'progress/reading-list-long-text');
});

test('too many readings for a PDF', async ({ openPhone }) => {
  const page = await openPhone({ now: NOW });
  await storeRecords(page, buildShelfRecords({ reading: buildReadings(2001, '2026-06-05T19:00') }));
  await openTab(page, 'Ranking');
  await pressButton(page, 'Reading list');
  await captureScreen(page, 'progress/reading-list-too-many');
});
