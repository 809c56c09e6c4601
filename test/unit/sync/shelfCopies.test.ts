import { randomUUID } from 'node:crypto';

import { applyChanges } from '@/domain/commands/applyChanges';
import { markIdAsImported } from '@/domain/csv/importedRecords';
import { copyShelfRecords } from '@/domain/library/copyShelf';
import { joinShelves } from '@/domain/library/joinShelves';
import { type LocalRecordLists, updateLibrary } from '@/domain/library/library';
import { listBooks, listExternalCounts, listReadings } from '@/domain/library/queries';
import { listShelfRecords } from '@/domain/library/shelfRecords';
import { getShelfTotal } from '@/domain/totals';

import {
  buildBook,
  buildChild,
  buildExternalCount,
  buildGoal,
  buildReading,
  buildShelf,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';

const ISBN = '9784000000001';

const child = buildChild({ pending: false });
const shelf = buildShelf({ childId: child.id, pending: false });
const shelfId = shelf.id;
const book = buildBook({ shelfId, title: 'The Owl', isbn: ISBN, tags: ['Night'], pending: false });
const reading = buildReading({ bookId: book.id, comment: 'Again!', pending: false });
const goal = buildGoal({ shelfId, target: 5, startDate: '2026-01-01', deadline: '2026-12-31' });
const { library: sourceLibrary } = buildSnapshot({
  child: [child],
  shelf: [shelf],
  book: [book],
  reading: [reading],
  goal: [goal],
  externalCount: [
    buildExternalCount({ shelfId, readingCount: 40 }),
    buildExternalCount({ shelfId, bookId: book.id, readingCount: 3 }),
  ],
});

describe('copyShelfRecords', () => {
  function copyWith(records: LocalRecordLists = {}) {
    const library = updateLibrary(sourceLibrary, records);
    return copyShelfRecords(listShelfRecords(library, shelfId), randomUUID);
  }

  test('no id of the original remains', () => {
    const ids = [child.id, shelfId, book.id, reading.id, goal.id];

    expect(JSON.stringify(copyWith())).not.toMatch(new RegExp(ids.join('|')));
  });

  test('every record is on the new shelf', () => {
    const copy = copyWith();

    const records = listShelfRecords(buildSnapshot(copy).library, copy.shelf[0].id);

    expect(Object.values(records).flat()).toHaveLength(7);
  });

  test('a reading keeps its values and is pending', () => {
    const copy = copyWith();

    expect(copy.reading).toEqual([
      { ...reading, id: expect.any(String), bookId: copy.book[0].id, pending: true },
    ]);
  });

  test('a reading of a merged book follows the merge', () => {
    const merged = buildBook({ shelfId, title: 'Owl', deleted: true, mergedIntoBookId: book.id });

    const copy = copyWith({ book: [merged], reading: [{ ...reading, bookId: merged.id }] });

    expect(copy.book).toMatchObject([{ id: copy.reading[0].bookId, title: 'The Owl' }]);
  });

  test('a merged book whose target never arrived becomes visible', () => {
    const copy = copyWith({ book: [{ ...book, deleted: true, mergedIntoBookId: randomUUID() }] });

    expect(copy.book).toMatchObject([{ deleted: false, mergedIntoBookId: null }]);
  });
});

describe('joinShelves', () => {
  const targetShelfId = randomUUID();

  function joinWith(fields: { title: string; isbn?: string; list?: 'want'; tags?: string[] }) {
    const targetBook = buildBook({ shelfId: targetShelfId, ...fields });
    const before = updateLibrary(sourceLibrary, { book: [targetBook] });
    const changes = joinShelves(before, { sourceShelfId: shelfId, targetShelfId }, randomUUID);
    return { library: applyChanges(before, changes, new Date()), targetBookId: targetBook.id };
  }

  test.each([{ title: 'Other edition', isbn: ISBN }, { title: 'the owl!' }])(
    'readings join the book %j',
    (fields) => {
      const { library, targetBookId } = joinWith(fields);

      expect(listBooks(library, targetShelfId)).toHaveLength(1);
      expect(listReadings(library, targetBookId)).toMatchObject([{ comment: 'Again!' }]);
    },
  );

  test('a book without a match is added with its readings', () => {
    const { library } = joinWith({ title: 'The Fox' });

    const added = listBooks(library, targetShelfId).filter(({ title }) => title === 'The Owl');
    expect(added.flatMap(({ id }) => listReadings(library, id))).toHaveLength(1);
  });

  test('a matched book gains the tags and the read list', () => {
    const { library } = joinWith({ title: 'The Owl', list: 'want', tags: ['Birds'] });

    expect(listBooks(library, targetShelfId, 'read')).toMatchObject([{ tags: ['Birds', 'Night'] }]);
  });

  test('external counts move with their book or shelf', () => {
    const { library, targetBookId } = joinWith({ title: 'The Owl' });

    expect(listExternalCounts(library, targetShelfId)).toMatchObject([{ readingCount: 40 }]);
    expect(listExternalCounts(library, targetBookId)).toMatchObject([{ readingCount: 3 }]);
  });
});

describe('joining a shelf with a copy of it', () => {
  const SOURCE_TOTAL = 44;
  const copy = copyShelfRecords(listShelfRecords(sourceLibrary, shelfId), randomUUID);
  const targetShelfId = copy.shelf[0].id;

  function joinAfter(records: LocalRecordLists) {
    const before = updateLibrary(updateLibrary(sourceLibrary, copy), records);
    const changes = joinShelves(before, { sourceShelfId: shelfId, targetShelfId }, randomUUID);
    return applyChanges(before, changes, new Date());
  }

  function getTotalAfterJoin(records: LocalRecordLists = {}): number {
    return getShelfTotal(joinAfter(records), targetShelfId);
  }

  test('adds nothing', () => {
    expect(getTotalAfterJoin()).toBe(SOURCE_TOTAL);
  });

  test('adds a second reading at the same instant', () => {
    const secondReading = { ...reading, id: randomUUID() };

    expect(getTotalAfterJoin({ reading: [secondReading] })).toBe(SOURCE_TOTAL + 1);
  });

  test('does not bring back a reading that the target deleted', () => {
    const deletedReading = { ...copy.reading[0], deleted: true };

    expect(getTotalAfterJoin({ reading: [deletedReading] })).toBe(SOURCE_TOTAL - 1);
  });

  test('adds nothing for a renamed book without an ISBN', () => {
    const renamedBook = { ...book, title: 'Night Owl', isbn: null };

    expect(getTotalAfterJoin({ book: [renamedBook] })).toBe(SOURCE_TOTAL);
  });

  test.each([
    ['source', [book]],
    ['target', [copy.book[0]]],
    ['source and the target', [book, copy.book[0]]],
  ])('stores no second reading for a book that the %s deleted', (_, books) => {
    const library = joinAfter({ book: books.map((record) => ({ ...record, deleted: true })) });

    expect(listShelfRecords(library, targetShelfId).reading).toHaveLength(1);
  });

  test('shows the readings of a book that only the target deleted', () => {
    expect(getTotalAfterJoin({ book: [{ ...copy.book[0], deleted: true }] })).toBe(SOURCE_TOTAL);
  });

  test('adds nothing for a book that the target merged into another', () => {
    const finalBook = { ...copy.book[0], id: randomUUID(), addedAt: '2026-02-01T12:00:00.000Z' };
    const mergedBook = { ...copy.book[0], deleted: true, mergedIntoBookId: finalBook.id };
    const moveEntry = (entry) => (entry.bookId ? { ...entry, bookId: finalBook.id } : entry);
    const deletedReading = buildReading({ bookId: mergedBook.id, deleted: true });

    const total = getTotalAfterJoin({
      book: [finalBook, mergedBook],
      reading: [...copy.reading.map(moveEntry), deletedReading],
      externalCount: copy.externalCount.map(moveEntry),
    });

    expect(total).toBe(SOURCE_TOTAL);
  });

  test('keeps two imported books with the same times and different titles', () => {
    const books = [
      buildBook({ id: markIdAsImported(randomUUID()), shelfId, title: 'The Fox' }),
      buildBook({ id: markIdAsImported(randomUUID()), shelfId: targetShelfId, title: 'The Hen' }),
    ];
    const readings = books.map(({ id }) => buildReading({ bookId: id }));

    expect(getTotalAfterJoin({ book: books, reading: readings })).toBe(SOURCE_TOTAL + 2);
  });

  test('matches a count that the two shelves imported on different days', () => {
    const externalCount = [
      buildExternalCount({ shelfId, readingCount: 7, enteredAt: '2026-03-01T12:00:00.000Z' }),
      buildExternalCount({ shelfId: targetShelfId, readingCount: 7 }),
    ].map((entry) => ({ ...entry, id: markIdAsImported(entry.id) }));

    expect(getTotalAfterJoin({ externalCount })).toBe(SOURCE_TOTAL + 7);
  });
});
