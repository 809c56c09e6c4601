import { afterAll, beforeEach, expect, it } from 'vitest';

import { computeStatistics } from '../../src/reports/computeStatistics.js';
import { externalCounts } from '../../src/sync/schema.js';
import { createTestAccount, createTestMember, type TestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createRecordColumns, insertBook, insertReadings, insertShelf } from './insertRecords.js';

const DECEMBER = '2026-12-10T19:00:00Z';
const NOVEMBER = '2026-11-10T19:00:00Z';
const AUGUST = '2026-08-10T19:00:00Z';

const app = await createTestApp();
afterAll(app.close);

let owner: TestAccount;
let shelfId: string;

beforeEach(async () => {
  owner = await createTestAccount(app, 'Mom');
  shelfId = await insertShelf(app, owner);
});

function getStatistics(timeZone = 'UTC', month = '2026-12') {
  return computeStatistics(app.database, { shelfId, month, timeZone });
}

async function addBook(title: string, instants: string[], bookFields = {}, readingFields = {}) {
  const book = await insertBook(app, shelfId, { title, ...bookFields });
  if (instants.length > 0) await insertReadings(app, book, instants, readingFields);
  return book;
}

it('counts readings, books and days against the month before', async () => {
  await addBook('Moon', [DECEMBER, DECEMBER, '2026-12-11T19:00:00Z', NOVEMBER, AUGUST]);
  await addBook('Fox', [DECEMBER, '2027-01-02T19:00:00Z']);

  expect(await getStatistics()).toMatchObject({
    childName: 'Hana',
    totals: { readingCount: 4, bookCount: 2, dayCount: 2 },
    previousTotals: { readingCount: 1, bookCount: 1, dayCount: 1 },
  });
});

it("leaves out deleted readings, deleted books and other children's shelves", async () => {
  await addBook('Deleted reading', [DECEMBER], {}, { deleted: true });
  await addBook('Deleted book', [DECEMBER], { deleted: true });
  await insertReadings(app, await insertBook(app, await insertShelf(app, owner)), [DECEMBER]);

  expect((await getStatistics()).totals.readingCount).toBe(0);
});

it.each([
  ['Asia/Tokyo', '2026-11-30T15:00:00.000Z', '2026-12-31T15:00:00.000Z'],
  ['America/Los_Angeles', '2026-12-01T08:00:00.000Z', '2027-01-01T08:00:00.000Z'],
])('bounds the month by midnight in %s', async (timeZone, start, end) => {
  const getInstantBefore = (instant: string) => new Date(Date.parse(instant) - 1).toISOString();
  await addBook('Moon', [getInstantBefore(start), start, getInstantBefore(end), end]);

  const { dailyReadingCounts, previousTotals } = await getStatistics(timeZone);

  expect(dailyReadingCounts).toEqual([1, ...Array(29).fill(0), 1]);
  expect(previousTotals.readingCount).toBe(1);
});

it('bounds a month in which daylight saving time ends', async () => {
  await addBook('Moon', ['2026-11-01T07:00:00Z', '2026-12-01T07:59:59Z']);

  const { dailyReadingCounts } = await getStatistics('America/Los_Angeles', '2026-11');

  expect(dailyReadingCounts).toEqual([1, ...Array(28).fill(0), 1]);
});

it('has 29 days in the February of a leap year', async () => {
  expect((await getStatistics('UTC', '2028-02')).dailyReadingCounts).toHaveLength(29);
});

it('lists the three most read books as favorites', async () => {
  await addBook('Once', [DECEMBER, NOVEMBER, NOVEMBER, NOVEMBER]);
  await addBook('Twice, restless', [DECEMBER, DECEMBER], {}, { mood: 2 });
  await addBook('Twice, loved', [DECEMBER, DECEMBER], {}, { mood: 5 });
  const book = await addBook('Three times', [DECEMBER, DECEMBER, DECEMBER]);

  expect((await getStatistics()).favorites).toMatchObject([
    { bookId: book.id, title: 'Three times', readingCount: 3, averageMood: null },
    { title: 'Twice, loved', averageMood: 5 },
    { title: 'Twice, restless', averageMood: 2 },
  ]);
});

it('counts a book as new only if it was never read before, here or elsewhere', async () => {
  await addBook('New', [DECEMBER]);
  await addBook('Read in August', [DECEMBER, AUGUST]);
  const book = await addBook('Counted elsewhere', [DECEMBER]);
  await app.database.insert(externalCounts).values({
    ...createRecordColumns(app),
    shelfId,
    bookId: book.id,
    readingCount: 12,
    enteredAt: new Date(DECEMBER),
  });

  expect(await getStatistics()).toMatchObject({ newBookCount: 1, newBooks: [{ title: 'New' }] });
});

it('averages mood by tag, ignoring case and tags with under three moods', async () => {
  await addBook('Moon', [DECEMBER, DECEMBER], { tags: ['Bedtime', 'Space'] }, { mood: 5 });
  await addBook('Pines', [DECEMBER], { tags: ['bedtime'] }, { mood: 4 });

  expect((await getStatistics()).tags).toEqual([
    { tag: 'Bedtime', readingCount: 3, averageMood: 4.7 },
  ]);
});

it('averages mood by local time of day', async () => {
  await addBook('At 19:00', ['2026-12-10T10:00:00Z', '2026-12-11T10:00:00Z'], {}, { mood: 4 });
  await addBook('At 07:00', ['2026-12-10T22:00:00Z']);

  expect((await getStatistics('Asia/Tokyo')).timesOfDay).toEqual([
    { timeOfDay: 'evening', readingCount: 2, averageMood: 4 },
    { timeOfDay: 'morning', readingCount: 1, averageMood: null },
  ]);
});

it('names only members as readers', async () => {
  const partner = await createTestMember(app, shelfId, 'partner', 'Dad');
  const stranger = await createTestAccount(app, 'Stranger');
  await addBook('Moon', [DECEMBER], {}, { createdBy: owner.userId });
  await addBook('Fox', [DECEMBER, DECEMBER], {}, { createdBy: partner.userId });
  await addBook('Pines', [DECEMBER], {}, { createdBy: stranger.userId });

  expect((await getStatistics()).readers).toEqual([
    { userId: partner.userId, displayName: 'Dad', readingCount: 2 },
    { userId: owner.userId, displayName: 'Mom', readingCount: 1 },
  ]);
});

it('lists often read books that were not read for two months as former favorites', async () => {
  await addBook('Forgotten', [AUGUST, AUGUST, AUGUST]);
  await addBook('Never a favorite', [AUGUST, AUGUST]);
  await addBook('Read in November', [AUGUST, AUGUST, NOVEMBER]);
  await addBook('Read in December', [AUGUST, AUGUST, AUGUST, DECEMBER]);

  expect((await getStatistics()).formerFavorites).toMatchObject([
    { title: 'Forgotten', readingCount: 3, lastReadMonth: '2026-08' },
  ]);
});

it('lists the books in Want to Read with their notes', async () => {
  await addBook('Badger', [], { list: 'want', note: 'From Grandma' });
  await addBook('Deleted', [], { list: 'want', deleted: true });

  expect(await getStatistics()).toMatchObject({
    waitingBookCount: 1,
    waitingBooks: [{ title: 'Badger', note: 'From Grandma' }],
  });
});
