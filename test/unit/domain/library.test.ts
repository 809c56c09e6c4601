import fc from 'fast-check';

import { createLibrary, EMPTY_LIBRARY, listRecords, updateLibrary } from '@/domain/library/library';
import { findLiveBook, listBooks } from '@/domain/library/queries';
import { getLastReadAt, getShelfTotal } from '@/domain/totals';

import {
  buildBook,
  buildExternalCount,
  buildReading,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook } from '../../fixtures/family';

const shelfId = hanaShelf.id;

function describeIndex(index) {
  return [...index].flatMap(([key, group]) => group.map(({ id }) => `${key}:${id}`)).sort();
}

const idArbitrary = fc.constantFrom('aa1', 'aa2', 'ab1', 'ff1', 'ff2');
const readingArbitrary = fc
  .record({
    id: idArbitrary,
    bookId: fc.constantFrom('x', 'y'),
    readAt: fc.nat().map((time) => new Date(time).toISOString()),
    deleted: fc.boolean(),
  })
  .map(buildReading);
const updatedLibraryArbitrary = fc
  .array(fc.tuple(fc.array(readingArbitrary), fc.array(idArbitrary)))
  .map((steps) =>
    steps.reduce(
      (previous, [reading, erasedIds]) =>
        updateLibrary(previous, { reading }, { reading: erasedIds }),
      EMPTY_LIBRARY,
    ),
  );

test('an index that is updated step by step equals one built from the final tables', () => {
  fc.assert(
    fc.property(updatedLibraryArbitrary, (library) => {
      expect(describeIndex(library.readingsByBookId)).toEqual(
        describeIndex(createLibrary(library.tables).readingsByBookId),
      );
    }),
    { seed: 1 },
  );
});

test('the last read time is that of the latest live reading after any updates', () => {
  fc.assert(
    fc.property(updatedLibraryArbitrary, (library) => {
      const liveTimes = listRecords(library, 'reading')
        .filter(({ bookId, deleted }) => bookId === 'x' && !deleted)
        .map(({ readAt }) => readAt);
      expect(getLastReadAt(library, 'x')).toBe(liveTimes.sort().at(-1) ?? null);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a new reading keeps the array of books', () => {
  const { library } = buildSnapshot({ book: [moonBook] });
  const nextLibrary = updateLibrary(library, { reading: [buildReading({ bookId: moonBook.id })] });
  expect(listBooks(nextLibrary, shelfId)).toBe(listBooks(library, shelfId));
});

test('the shelf total includes Want to Read and external counts, and no deleted record', () => {
  const wantBook = buildBook({ shelfId, title: 'Want', list: 'want' });
  const deletedBook = buildBook({ shelfId, title: 'Deleted', deleted: true });
  const { library } = buildSnapshot({
    book: [moonBook, wantBook, deletedBook],
    reading: [
      buildReading({ bookId: moonBook.id }),
      buildReading({ bookId: moonBook.id, deleted: true }),
      buildReading({ bookId: wantBook.id }),
      buildReading({ bookId: deletedBook.id }),
    ],
    externalCount: [
      buildExternalCount({ shelfId, readingCount: 100 }),
      buildExternalCount({ shelfId, bookId: moonBook.id, readingCount: 10 }),
      buildExternalCount({ shelfId, bookId: deletedBook.id, readingCount: 1000 }),
    ],
  });
  expect(getShelfTotal(library, shelfId)).toBe(112);
});

test('the id of a merged book finds the book that replaced it', () => {
  const mergedBook = buildBook({
    shelfId,
    title: 'Copy',
    deleted: true,
    mergedIntoBookId: moonBook.id,
  });
  const { library } = buildSnapshot({ book: [moonBook, mergedBook] });
  expect(findLiveBook(library, mergedBook.id)).toBe(moonBook);
});
