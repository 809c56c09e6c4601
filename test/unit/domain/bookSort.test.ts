import { compareTitles } from '@/domain';
import { sortBooks } from '@/domain/bookSort';
import { EMPTY_LIBRARY } from '@/domain/library/library';
import { SORT_MODES } from '@/domain/records';

import {
  buildBook,
  buildExternalCount,
  buildReading,
  buildSnapshot,
} from '../../../dev/sampleData/recordBuilders';

const shelfId = 'shelf';
const apple = buildBook({
  shelfId,
  title: 'apple',
  manualOrder: 5,
  addedAt: '2026-01-01T00:00:00.000Z',
});
const bear = buildBook({
  shelfId,
  title: 'The Bear',
  manualOrder: -2048,
  addedAt: '2026-02-01T00:00:00.000Z',
});
const cat = buildBook({
  shelfId,
  title: 'A Cat',
  manualOrder: -1,
  addedAt: '2026-03-01T00:00:00.000Z',
});
const { library } = buildSnapshot({
  reading: [
    buildReading({ bookId: apple.id, readAt: '2026-04-01T00:00:00.000Z' }),
    buildReading({ bookId: apple.id, readAt: '2026-01-05T00:00:00.000Z' }),
    buildReading({ bookId: bear.id, readAt: '2026-02-02T00:00:00.000Z' }),
  ],
  externalCount: [buildExternalCount({ shelfId, bookId: bear.id, readingCount: 9 })],
});

test('titles ignore case, accents and a leading article, and compare numbers by value', () => {
  const expected = ['apple', 'Éléphant', 'Frog 2', 'Frog 10', 'The Gruffalo', 'Theo'];
  expect([...expected].reverse().sort(compareTitles)).toEqual(expected);
});

test.each([
  ['custom', [bear, cat, apple]],
  ['count', [bear, apple, cat]],
  ['added', [cat, bear, apple]],
  ['title', [apple, bear, cat]],
])('sorts by %s', (sortMode, expected) => {
  expect(sortBooks([cat, apple, bear], sortMode, library)).toEqual(expected);
});

test('an unread book counts by its date added in the last read order', () => {
  expect(sortBooks([cat, apple, bear], 'lastRead', library)).toEqual([apple, cat, bear]);
});

test('a title comes before a longer title that starts with it', () => {
  const books = ['Frog and Toad', 'Frog'].map((title) => buildBook({ shelfId, title }));
  expect(sortBooks(books, 'title', library).map((book) => book.title)).toEqual([
    'Frog',
    'Frog and Toad',
  ]);
});

test('of two equal counts the newer book is first', () => {
  expect(sortBooks([bear, cat, apple], 'count', EMPTY_LIBRARY)).toEqual([cat, bear, apple]);
});

test.each(SORT_MODES)('the %s order of tied books does not depend on their input order', (mode) => {
  const books = ['b', 'c', 'a'].map((id) => ({ ...apple, id }));
  expect(sortBooks([...books].reverse(), mode, library)).toEqual(sortBooks(books, mode, library));
});
