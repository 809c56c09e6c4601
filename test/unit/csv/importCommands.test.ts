import { randomUUID } from 'node:crypto';

import { v5 as createNameBasedUuid } from 'uuid';

import { toCalendarDate } from '@/domain/calendarDate';
import { deleteBook, editBook } from '@/domain/commands/bookCommands';
import { importBooks, undoImport } from '@/domain/commands/importCommands';
import { deleteReading, editReading, logReading } from '@/domain/commands/readingCommands';
import { createImportDraft } from '@/domain/csv/importDraft';
import { createIdDeriver } from '@/domain/csv/importedRecords';
import { listRecentlyDeletedBooks } from '@/domain/deletedBooks';
import { getGoalProgress } from '@/domain/goals/goalProgress';
import { copyShelfRecords } from '@/domain/library/copyShelf';
import { listBooks, listReadings } from '@/domain/library/queries';
import { listShelfRecords } from '@/domain/library/shelfRecords';
import { MAX_BOOK_COUNT } from '@/domain/limits';
import { getBookTotal, getShelfTotal } from '@/domain/totals';

import { buildBook, buildGoal, buildReading } from '../../../dev/sampleData/recordBuilders';
import {
  buildMemberDocuments,
  hanaShelf,
  moonBook,
  oneChild,
  renShelf,
  twoChildren,
} from '../../fixtures/family';
import { setTimeZone } from '../../setup/setTimeZone';
import { createTestStore } from '../createTestStore';
import { findBook, importText, parseFile, planText, readFixture } from './importHelpers';

const SPREADSHEET = readFixture('spreadsheet.csv');
const SPREADSHEET_TOTAL = 1206;
const GOODREADS_HEADER = 'Title,Author,Date Read,Read Count,Exclusive Shelf';
const withMoonBook = { ...oneChild, book: [moonBook] };

function listIds({ changes }): string[] {
  return changes.map(({ record }) => record.id);
}

async function createPhoneWithImport(text = SPREADSHEET, records = oneChild) {
  const phone = await createTestStore(records);
  return { ...phone, result: await importText(phone, text) };
}

describe('importing', () => {
  test('stores the whole file in one write', async () => {
    const { storage } = await createPhoneWithImport();
    expect(storage.writes).toHaveLength(1);
  });

  test('joins the rows of one book', async () => {
    const phone = await createPhoneWithImport('Title,Author\nFOX!,\nFox,T. Okada\nfox,t okada');
    expect(listBooks(phone.getLibrary(), hanaShelf.id)).toMatchObject([{ author: 'T. Okada' }]);
  });

  test('keeps books with one title and different ISBNs apart', async () => {
    const phone = await createPhoneWithImport('Title,ISBN\nABC,9782253002697\nABC,9780300220117');
    expect(listBooks(phone.getLibrary(), hanaShelf.id)).toHaveLength(2);
  });

  test('logs equal rows as separate readings', async () => {
    const phone = await createPhoneWithImport('Title,Date\nFox,2026-01-05\nFox,2026-01-05');
    expect(listReadings(phone.getLibrary(), findBook(phone, 'Fox').id)).toHaveLength(2);
  });

  test('leaves out unticked books', async () => {
    const phone = await createTestStore(oneChild);
    const draft = createImportDraft(parseFile('Title\nFox\nOwl'), hanaShelf.id);
    const excludedItemIds = new Set([draft.items[0].id]);
    await phone.store.executeCommand(importBooks, { draft, excludedItemIds });
    expect(listBooks(phone.getLibrary(), hanaShelf.id)).toMatchObject([{ title: 'Owl' }]);
  });

  test('uses the shelf’s spelling of a tag', async () => {
    const phone = await createPhoneWithImport('Title,Tags\nFox,BEDTIME', withMoonBook);
    expect(findBook(phone, 'Fox').tags).toEqual(['Bedtime']);
  });

  test('does not date a reading of this morning in the future', async () => {
    const phone = await createTestStore(oneChild);
    phone.clock.now = new Date(2026, 5, 15, 7, 0);
    await importText(phone, 'Title,Date\nFox,2026-06-15');
    const [{ readAt }] = listReadings(phone.getLibrary(), findBook(phone, 'Fox').id);
    expect(readAt).toBe(phone.clock.now.toISOString());
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles'])('keeps the date in %s', async (timeZone) => {
    setTimeZone(timeZone);
    const phone = await createPhoneWithImport('Title,Date\nFox,2026-04-01');
    const [{ readAt }] = listReadings(phone.getLibrary(), findBook(phone, 'Fox').id);
    expect(toCalendarDate(readAt)).toBe('2026-04-01');
  });

  test('refuses a supporter', async () => {
    const phone = await createTestStore(oneChild, buildMemberDocuments('supporter'));
    await expect(importText(phone, SPREADSHEET)).rejects.toThrow(/read-only/);
  });
});

describe('goals', () => {
  const goalFields = { target: 100, startDate: '2026-01-01', deadline: '2026-12-31' };

  test('advances a current goal by the dated readings only', async () => {
    const goal = buildGoal({ shelfId: hanaShelf.id, ...goalFields });
    const { getLibrary, clock } = await createPhoneWithImport(SPREADSHEET, {
      ...oneChild,
      goal: [goal],
    });
    expect(getGoalProgress(getLibrary(), hanaShelf.id, goal, clock.now).readingCount).toBe(3);
  });

  test('does not advance a goal that starts on the day of the import', async () => {
    const { getLibrary, clock } = await createPhoneWithImport('Title,Count\nFox,40');
    const goal = { ...goalFields, startDate: toCalendarDate(clock.now) };
    expect(getGoalProgress(getLibrary(), hanaShelf.id, goal, clock.now).readingCount).toBe(0);
  });
});

describe('a book that is on the shelf', () => {
  test.each([
    ['ISBN', 'Title,ISBN\nAnother Title,2253002690'],
    ['title and author', 'Title,Author\nmoon slippers,I Marsh'],
    ['title when the row has no author', 'Title\nMoon Slippers'],
  ])('is joined by %s', async (_, text) => {
    const phone = await createPhoneWithImport(text, withMoonBook);
    expect(getBookTotal(phone.getLibrary(), moonBook.id)).toBe(1);
  });

  test('is not joined by a book of another author', async () => {
    const phone = await createPhoneWithImport('Title,Author\nMoon Slippers,R. Holm', withMoonBook);
    expect(listBooks(phone.getLibrary(), hanaShelf.id)).toHaveLength(2);
  });

  test('moves from Want to Read when it gets a reading', async () => {
    const records = { ...oneChild, book: [{ ...moonBook, list: 'want' }] };
    const phone = await createPhoneWithImport('Title,Date\nMoon Slippers,2026-01-05', records);
    expect(findBook(phone, 'Moon Slippers').list).toBe('read');
  });

  test('gets only the readings of a day that it lacks', async () => {
    const readAt = new Date(2026, 0, 5, 19, 30).toISOString();
    const records = { ...withMoonBook, reading: [buildReading({ bookId: moonBook.id, readAt })] };
    const text = 'Title,Date\nMoon Slippers,2026-01-05\nMoon Slippers,2026-01-05';
    const phone = await createPhoneWithImport(text, records);
    expect(getBookTotal(phone.getLibrary(), moonBook.id)).toBe(2);
  });

  test('receives the readings of a book that the server merged into it', async () => {
    const { result } = await createPhoneWithImport('Title\nFox');
    const mergedBook = {
      ...result.changes[0].record,
      deleted: true,
      mergedIntoBookId: moonBook.id,
    };
    const records = { ...oneChild, book: [moonBook, mergedBook] };
    const phone = await createPhoneWithImport('Title,Date\nFox,2026-01-05', records);
    expect(getBookTotal(phone.getLibrary(), moonBook.id)).toBe(1);
  });
});

describe('importing again', () => {
  test.each(['spreadsheet.csv', 'goodreads.csv', 'storyGraph.csv', 'openreads.csv'])(
    'adds nothing for %s',
    async (name) => {
      const phone = await createPhoneWithImport(readFixture(name));
      expect(planText(phone, readFixture(name)).plannedItems).toEqual([]);
    },
  );

  test('adds only the new rows of a file that has grown', async () => {
    const phone = await createPhoneWithImport();
    await importText(phone, `${SPREADSHEET}Moon Slippers,,,2026-03-01,,,,`);
    expect(getShelfTotal(phone.getLibrary(), hanaShelf.id)).toBe(SPREADSHEET_TOTAL + 1);
  });

  test('reaches the count of a newer Goodreads export', async () => {
    const phone = await createPhoneWithImport(
      `${GOODREADS_HEADER}\nFox,T. Okada,2026/01/05,3,read`,
    );
    await importText(phone, `${GOODREADS_HEADER}\nFox,T. Okada,2026/03/01,5,read`);
    expect(getShelfTotal(phone.getLibrary(), hanaShelf.id)).toBe(5);
  });

  test('derives the same ids on a phone in another time zone', async () => {
    const text = readFixture('openreads.csv');
    const firstPhone = await createPhoneWithImport(text);
    setTimeZone('Asia/Tokyo');
    const secondPhone = await createPhoneWithImport(text);
    expect(listIds(secondPhone.result)).toEqual(listIds(firstPhone.result));
  });

  test('on a second phone is older than an edit on the first', async () => {
    const firstPhone = await createPhoneWithImport('Title\nFox');
    const bookId = findBook(firstPhone, 'Fox').id;
    await firstPhone.store.executeCommand(editBook, { bookId, fields: { note: 'From Grandma' } });
    const secondPhone = await createTestStore(oneChild);
    secondPhone.clock.now = new Date(2026, 5, 16);
    await importText(secondPhone, 'Title\nFox');
    expect(Date.parse(findBook(secondPhone, 'Fox').updatedAt)).toBeLessThan(
      Date.parse(findBook(firstPhone, 'Fox').updatedAt),
    );
  });

  test('adds the count of a row with a new date and the same number', async () => {
    const phone = await createPhoneWithImport('Title,Date,Count\nFox,2026-01-05,3');
    await importText(phone, 'Title,Date,Count\nFox,2026-02-05,3');
    expect(getShelfTotal(phone.getLibrary(), hanaShelf.id)).toBe(6);
  });

  test('derives other ids for a sibling', async () => {
    const phone = await createPhoneWithImport(SPREADSHEET, twoChildren);
    const ids = [phone.result, await importText(phone, SPREADSHEET, renShelf.id)].flatMap(listIds);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('derives standard version 5 UUIDs', () => {
    expect(createIdDeriver(hanaShelf.id)('ぐり')).toBe(createNameBasedUuid('ぐり', hanaShelf.id));
  });

  test('does not restore a deleted reading', async () => {
    const phone = await createPhoneWithImport();
    const [reading] = listReadings(phone.getLibrary(), findBook(phone, 'Moon Slippers').id);
    await phone.store.executeCommand(deleteReading, reading.id);
    expect(planText(phone, SPREADSHEET).plannedItems).toEqual([]);
  });

  test('does not repeat a reading whose date was corrected', async () => {
    const phone = await createPhoneWithImport();
    const [{ id }] = listReadings(phone.getLibrary(), findBook(phone, 'Moon Slippers').id);
    const edit = { readingId: id, readAt: '2026-05-01T12:00:00.000Z', mood: null, comment: null };
    await phone.store.executeCommand(editReading, edit);
    expect(planText(phone, SPREADSHEET).plannedItems).toEqual([]);
  });

  test('skips a deleted book', async () => {
    const phone = await createPhoneWithImport();
    await phone.store.executeCommand(deleteBook, findBook(phone, 'Up, Up, Umbrella').id);
    expect(planText(phone, SPREADSHEET)).toMatchObject({
      plannedItems: [],
      skippedRows: [{ lineNumber: 5, reason: 'You deleted this book, so it stays deleted.' }],
    });
  });
});

describe('importing into a copy of the shelf', () => {
  async function createPhoneWithCopy(text: string) {
    const { getLibrary } = await createPhoneWithImport(text);
    const copy = copyShelfRecords(listShelfRecords(getLibrary(), hanaShelf.id), randomUUID);
    return { phone: await createTestStore(copy), shelfId: copy.shelf[0].id };
  }

  test.each(['spreadsheet.csv', 'goodreads.csv', 'storyGraph.csv', 'openreads.csv'])(
    'adds nothing for %s',
    async (name) => {
      const { phone, shelfId } = await createPhoneWithCopy(readFixture(name));
      expect(planText(phone, readFixture(name), shelfId).plannedItems).toEqual([]);
    },
  );

  test('reaches the count of a newer Goodreads export', async () => {
    const { phone, shelfId } = await createPhoneWithCopy(
      `${GOODREADS_HEADER}\nFox,T. Okada,2026/01/05,3,read`,
    );
    await importText(phone, `${GOODREADS_HEADER}\nFox,T. Okada,2026/03/01,5,read`, shelfId);
    expect(getShelfTotal(phone.getLibrary(), shelfId)).toBe(5);
  });
});

describe('undo', () => {
  test('keeps a book with the reading that it gained since', async () => {
    const phone = await createPhoneWithImport('Title,Count\nFox,40');
    await phone.store.executeCommand(logReading, { bookId: findBook(phone, 'Fox').id });
    await phone.store.executeCommand(undoImport, phone.result);
    expect(getShelfTotal(phone.getLibrary(), hanaShelf.id)).toBe(1);
  });

  test('returns the shelf to its earlier books and total', async () => {
    const records = { ...oneChild, book: [{ ...moonBook, list: 'want' }] };
    const { store, result, getLibrary } = await createPhoneWithImport(SPREADSHEET, records);
    await store.executeCommand(undoImport, result);
    expect(listBooks(getLibrary(), hanaShelf.id)).toMatchObject([
      { id: moonBook.id, list: 'want' },
    ]);
    expect(getShelfTotal(getLibrary(), hanaShelf.id)).toBe(0);
  });

  test('allows the same file to be imported again', async () => {
    const phone = await createPhoneWithImport();
    await phone.store.executeCommand(undoImport, phone.result);
    await importText(phone, SPREADSHEET);
    expect(getShelfTotal(phone.getLibrary(), hanaShelf.id)).toBe(SPREADSHEET_TOTAL);
  });

  test('adds nothing to Recently Deleted', async () => {
    const { store, result, getLibrary, clock } = await createPhoneWithImport();
    await store.executeCommand(undoImport, result);
    expect(listRecentlyDeletedBooks(getLibrary(), hanaShelf.id, clock.now)).toEqual([]);
  });
});

describe('rules', () => {
  test.each([
    ['2022-01-09', '2022-01-09 is before Hana’s birthday.'],
    ['2022-01-09 23:59', '2022-01-09 is before Hana’s birthday.'],
    ['2026-06-16', '2026-06-16 is in the future.'],
    ['2026-06-15 19:31', '2026-06-15 is in the future.'],
  ])('skips a row dated %s', async (date, reason) => {
    const plan = planText(await createTestStore(oneChild), `Title,Date,Count\nFox,${date},3`);
    expect(plan).toMatchObject({
      plannedItems: [],
      skippedRows: [{ lineNumber: 2, title: 'Fox', reason }],
    });
  });

  test('keeps the valid dates of a row that has several', async () => {
    const text = 'Title,Read Status,Dates Read\nFox,read,"2019/05/01, 2026/01/05"';
    expect(planText(await createTestStore(oneChild), text)).toMatchObject({
      plannedItems: [{ readings: [{ time: { date: '2026-01-05' } }] }],
      omittedValues: [{ lineNumber: 2, reason: '2019-05-01 is before Hana’s birthday.' }],
    });
  });

  test('skips the books past the phone’s limit', async () => {
    const book = Array.from({ length: MAX_BOOK_COUNT - 1 }, () =>
      buildBook({ shelfId: renShelf.id, title: 'Filler' }),
    );
    const plan = planText(await createTestStore({ ...twoChildren, book }), 'Title\nFox\nOwl');
    expect(plan.skippedRows).toEqual([
      { lineNumber: 3, title: 'Owl', reason: 'Oncemore holds up to 20,000 books on one phone.' },
    ]);
  });
});
