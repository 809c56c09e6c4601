import fc from 'fast-check';
import Papa from 'papaparse';

import { sortBooks } from '@/domain/bookSort';
import { toCalendarDate } from '@/domain/calendarDate';
import { editBook } from '@/domain/commands/bookCommands';
import { createExportFileName, serializeShelfCsv } from '@/domain/csv/serializeShelfCsv';
import { cleanText } from '@/domain/fieldSchemas';
import { listBooks, listExternalCounts, listReadings } from '@/domain/library/queries';
import { BOOK_LISTS, MOODS } from '@/domain/records';
import { normalizeTags } from '@/domain/tags';

import {
  buildBook,
  buildExternalCount,
  buildReading,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook, oneChild, renShelf, twoChildren } from '../../fixtures/family';
import { setTimeZone } from '../../setup/setTimeZone';
import { createTestStore } from '../createTestStore';
import { importText, planText } from './importHelpers';

const PROPERTY_OPTIONS = { seed: 20_260_615, numRuns: 100 };
const shelfId = hanaShelf.id;
const moonReading = buildReading({ bookId: moonBook.id, readAt: '2026-01-06T01:30:15.250Z' });

function exportRecords(records): string {
  return serializeShelfCsv(buildSnapshot({ ...oneChild, ...records }).library, shelfId);
}

function exportRows(records) {
  return Papa.parse(exportRecords(records), { header: true, skipEmptyLines: true }).data;
}

describe('the file', () => {
  test('starts with a byte order mark', () => {
    expect(exportRecords({ book: [moonBook] })).toMatch(/^\uFEFFTitle,/);
  });

  test('has a reading in local time, and an ISBN that is not a number', () => {
    const reading = [{ ...moonReading, mood: 4, comment: 'Again!' }];
    expect(exportRows({ book: [moonBook], reading })).toMatchObject([
      {
        Title: 'Moon Slippers',
        ISBN: '978-2253002697',
        Date: '2026-01-05',
        Time: '19:30:15',
        'Time Zone': 'UTC-06:00',
        Mood: '4',
        Comment: 'Again!',
      },
    ]);
  });

  test.each(['=1+1', '+1 More', '-A Story', '@home', '＝SUM(A1)', '1-2-3', '007'])(
    'keeps %s as text in every text column',
    (text) => {
      const fields = { title: text, author: text, publisher: text, note: text, tags: [text] };
      const reading = [{ ...moonReading, comment: text }];
      const [row] = exportRows({ book: [{ ...moonBook, ...fields }], reading });
      const cells = [row.Title, row.Author, row.Publisher, row.Note, row.Tags, row.Comment];
      expect(new Set(cells)).toEqual(new Set([`'${text}`]));
    },
  );

  test('leaves out deleted records', () => {
    const book = [moonBook, buildBook({ shelfId, title: 'Fox', deleted: true })];
    expect(exportRows({ book, reading: [{ ...moonReading, deleted: true }] })).toMatchObject([
      { Title: 'Moon Slippers', Date: '' },
    ]);
  });

  test('has a name without path characters', () => {
    expect(createExportFileName('../Mary Jo', new Date(2026, 5, 15))).toBe(
      'Mary-Jo-Oncemore-2026-06-15.csv',
    );
  });
});

describe('importing an export into its own shelf', () => {
  const records = { ...oneChild, book: [{ ...moonBook, isbn: null }], reading: [moonReading] };

  test('adds nothing in another time zone', async () => {
    const text = exportRecords(records);
    setTimeZone('Asia/Tokyo');
    expect(planText(await createTestStore(records), text).plannedItems).toEqual([]);
  });

  test('adds nothing after the book was renamed', async () => {
    const phone = await createTestStore(records);
    await phone.store.executeCommand(editBook, {
      bookId: moonBook.id,
      fields: { title: 'Renamed' },
    });
    expect(planText(phone, exportRecords(records)).plannedItems).toEqual([]);
  });

  test('adds nothing after a spreadsheet has rewritten the date and time', async () => {
    const text = exportRecords(records).replace('2026-01-05,19:30:15', '1/5/2026,7:30 PM');
    const phone = await createTestStore(records);
    expect(planText(phone, text.replace('2026-01-01', '1/13/2026')).plannedItems).toEqual([]);
  });

  test('adds a copied row with another title as a new book', async () => {
    const text = exportRecords(records);
    const copiedRow = text.split('\r\n')[1].replace('Moon Slippers', 'Fox');
    expect(planText(await createTestStore(records), text + copiedRow).plannedItems).toMatchObject([
      { book: undefined, item: { details: { title: 'Fox' } } },
    ]);
  });
});

describe('properties', () => {
  const SPECIAL_TEXTS = ['=', '+', '-', '@', "'", '"', ',', ', ', ';', '\n', '\t', '\\', '1', '/'];
  const WORDS = ['Fox', 'Total', 'N/A', 'ぐり', '🐛', 'e\u0301', '="1"', '\uFFFD', '```', ' '];
  const text = fc
    .array(fc.constantFrom(...SPECIAL_TEXTS, ...WORDS), { minLength: 1, maxLength: 4 })
    .map((parts) => cleanText(parts.join('')))
    .filter((value) => value !== '');
  const instant = fc
    .oneof(
      fc.integer({ min: Date.UTC(2023, 0) / 1000, max: Date.UTC(2026, 5) / 1000 }),
      // The two occurrences of 01:30 in Chicago on November 2, 2025.
      fc.constantFrom(Date.UTC(2025, 10, 2, 6, 30) / 1000, Date.UTC(2025, 10, 2, 7, 30) / 1000),
    )
    .map((seconds) => new Date(seconds * 1000).toISOString());
  const externalCounts = fc.array(
    fc.record({ readingCount: fc.integer({ min: 1, max: 100_000 }), enteredAt: instant }),
    { maxLength: 2 },
  );
  const reading = fc.record({
    readAt: instant,
    mood: fc.constantFrom(null, ...MOODS),
    comment: fc.option(text),
  });
  const bookWithEntries = fc.record({
    fields: fc.record({
      title: fc.oneof(text, fc.constant('Fox')),
      author: fc.option(text, { freq: 2 }),
      publisher: fc.option(text),
      note: fc.option(text),
      tags: fc.array(text, { maxLength: 3 }).map((tags) => normalizeTags(tags)),
      list: fc.constantFrom(...BOOK_LISTS),
      addedAt: instant,
    }),
    hasIsbn: fc.boolean(),
    readings: fc.array(reading, { maxLength: 4 }),
    counts: externalCounts,
  });
  const shelfRecords = fc
    .tuple(fc.array(bookWithEntries, { minLength: 1, maxLength: 6 }), externalCounts)
    .map(([books, shelfCounts]) => {
      const book = books.map(({ fields, hasIsbn }, index) => {
        const isbn = hasIsbn ? `978400000000${index}` : null;
        return buildBook({ ...fields, shelfId, isbn, manualOrder: index });
      });
      return {
        ...twoChildren,
        book,
        reading: books.flatMap(({ readings }, index) =>
          readings.map((fields) => buildReading({ ...fields, bookId: book[index].id })),
        ),
        externalCount: [...books.map(({ counts }) => counts), shelfCounts].flatMap(
          (counts, index) =>
            counts.map((fields) =>
              buildExternalCount({ ...fields, shelfId, bookId: book[index]?.id ?? null }),
            ),
        ),
      };
    });

  function describeShelf(library, id: string) {
    const describeCounts = (parentId) =>
      listExternalCounts(library, parentId)
        .map(({ readingCount, enteredAt }) => `${enteredAt} ${readingCount}`)
        .sort();
    const books = sortBooks(listBooks(library, id), 'custom', library).map((book) => ({
      fields: [book.title, book.author, book.publisher, book.isbn, book.note, book.tags, book.list],
      addedOn: toCalendarDate(book.addedAt),
      readings: listReadings(library, book.id)
        .map(({ readAt, mood, comment }) => JSON.stringify([readAt, mood, comment]))
        .sort(),
      counts: describeCounts(book.id),
    }));
    return { books, counts: describeCounts(id) };
  }

  test('export then import into another shelf preserves the data', () =>
    fc.assert(
      fc.asyncProperty(shelfRecords, async (records) => {
        const phone = await createTestStore(records);
        await importText(phone, exportRecords(records), renShelf.id);
        const library = phone.getLibrary();
        expect(describeShelf(library, renShelf.id)).toEqual(describeShelf(library, shelfId));
      }),
      PROPERTY_OPTIONS,
    ));

  test('export then import into the same shelf adds nothing', () =>
    fc.assert(
      fc.asyncProperty(shelfRecords, async (records) => {
        const plan = planText(await createTestStore(records), exportRecords(records));
        expect(plan).toMatchObject({ plannedItems: [], skippedRows: [] });
      }),
      PROPERTY_OPTIONS,
    ));

  test('importing an export twice adds nothing', () =>
    fc.assert(
      fc.asyncProperty(shelfRecords, async (records) => {
        const phone = await createTestStore(twoChildren);
        await importText(phone, exportRecords(records), renShelf.id);
        expect(planText(phone, exportRecords(records), renShelf.id).plannedItems).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ));
});
