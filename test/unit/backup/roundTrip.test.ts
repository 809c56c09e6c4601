import fc from 'fast-check';

import type { LocalRecordLists } from '@/domain/library/library';
import { ACCENT_COLORS, BOOK_LISTS, MOODS, SORT_MODES } from '@/domain/records';
import { applyBackup, readBackup } from '@/features/backup/backupSnapshot';
import { EMPTY_SNAPSHOT } from '@/storage/snapshot';

import {
  buildBook,
  buildChild,
  buildExternalCount,
  buildGoal,
  buildReading,
  buildShelf,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';
import { buildBackupText, indexRecords } from '../../fixtures/backups';

const SEED = 20_260_615;

function createTextArbitrary(maxLength: number) {
  const character = fc.oneof(
    fc.constantFrom('"', '\\', '\n', '\r', ' ', '\u2028', '🐛', 'ぐ', '\u0301'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  return fc.string({ unit: character, minLength: 1, maxLength });
}

const instant = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const calendarDate = instant.map((text) => text.slice(0, 10));
const versionFields = { updatedAt: instant, deleted: fc.boolean() };

const externalCountFields = fc.record({
  ...versionFields,
  readingCount: fc.integer({ min: 1, max: 100_000 }),
  enteredAt: instant,
});

const readingFields = fc.record({
  ...versionFields,
  readAt: instant,
  mood: fc.option(fc.constantFrom(...MOODS)),
  comment: fc.option(createTextArbitrary(500)),
  createdBy: fc.option(fc.uuid()),
});

const bookFields = fc.record({
  ...versionFields,
  list: fc.constantFrom(...BOOK_LISTS),
  isbn: fc.option(fc.stringMatching(/^97[89]\d{10}$/)),
  title: createTextArbitrary(300),
  author: fc.option(createTextArbitrary(200)),
  publisher: fc.option(createTextArbitrary(200)),
  coverPhotoId: fc.option(fc.stringMatching(/^[0-9a-f]{64}$/)),
  tags: fc.array(createTextArbitrary(30), { maxLength: 20 }),
  note: fc.option(createTextArbitrary(500)),
  manualOrder: fc.maxSafeInteger(),
  addedAt: instant,
});

const goalFields = fc.record({
  ...versionFields,
  target: fc.integer({ min: 1, max: 100_000 }),
  startDate: calendarDate,
  deadline: calendarDate,
});

const shelfRecords = fc
  .record({
    childFields: fc.record({
      name: createTextArbitrary(30),
      birthday: fc.option(calendarDate),
      accentColor: fc.constantFrom(...ACCENT_COLORS),
    }),
    sortMode: fc.constantFrom(...SORT_MODES),
    books: fc.array(fc.tuple(bookFields, fc.array(readingFields), fc.array(externalCountFields))),
    goals: fc.array(goalFields),
    shelfCounts: fc.array(externalCountFields),
  })
  .map(({ childFields, sortMode, books, goals, shelfCounts }) => {
    const child = buildChild(childFields);
    const shelf = buildShelf({ childId: child.id, sortMode });
    const shelfId = shelf.id;
    const bookRecords = books.map(([fields, readings, counts]) => {
      const book = buildBook({ ...fields, shelfId });
      return {
        book,
        readings: readings.map((reading) => buildReading({ ...reading, bookId: book.id })),
        counts: counts.map((count) => buildExternalCount({ ...count, shelfId, bookId: book.id })),
      };
    });
    return {
      child,
      shelf,
      books: bookRecords.map(({ book }) => book),
      readings: bookRecords.flatMap(({ readings }) => readings),
      goals: goals.map((goal) => buildGoal({ ...goal, shelfId })),
      externalCounts: [
        ...bookRecords.flatMap(({ counts }) => counts),
        ...shelfCounts.map((count) => buildExternalCount({ ...count, shelfId })),
      ],
    };
  });

const familyRecords = fc
  .array(shelfRecords, { minLength: 1, maxLength: 3 })
  .map<LocalRecordLists>((shelves) => ({
    child: shelves.map(({ child }) => child),
    shelf: shelves.map(({ shelf }) => shelf),
    book: shelves.flatMap(({ books }) => books),
    reading: shelves.flatMap(({ readings }) => readings),
    goal: shelves.flatMap(({ goals }) => goals),
    externalCount: shelves.flatMap(({ externalCounts }) => externalCounts),
  }));

/** A backup crosses the network or the file system as UTF-8. */
function transferBackup(records: LocalRecordLists) {
  return readBackup(Buffer.from(buildBackupText(records)).toString());
}

test('backup then restore on a new phone preserves every record', () => {
  const property = fc.property(familyRecords, (records) => {
    const { library } = applyBackup(EMPTY_SNAPSHOT, transferBackup(records), 'replace');

    expect(indexRecords(library)).toEqual(indexRecords(buildSnapshot(records).library));
  });
  fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('a restore leaves nothing of the records that it replaces', () => {
  const property = fc.property(familyRecords, familyRecords, (phoneRecords, records) => {
    const phone = buildSnapshot(phoneRecords);

    const { library } = applyBackup(phone, transferBackup(records), 'replace');

    expect(indexRecords(library)).toEqual(indexRecords(buildSnapshot(records).library));
  });
  fc.assert(property, { seed: SEED, numRuns: 20 });
});
