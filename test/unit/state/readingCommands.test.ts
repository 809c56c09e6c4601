import { editBook } from '@/domain/commands/bookCommands';
import { editReading, logReading } from '@/domain/commands/readingCommands';
import { undoChanges } from '@/domain/commands/undoChanges';
import { listRecentlyDeletedBooks } from '@/domain/deletedBooks';
import { findRecord } from '@/domain/library/library';
import { listBooks, listReadings } from '@/domain/library/queries';
import { getBookTotal, getShelfTotal } from '@/domain/totals';

import { buildBook, buildReading } from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook, renShelf, twoChildren } from '../../fixtures/family';
import { createTestStore } from '../createTestStore';

const bookId = moonBook.id;
const records = { ...twoChildren, book: [moonBook] };
const withSibling = { bookId, siblingShelfIds: [renShelf.id] };

test('"+1" writes one reading and no book', async () => {
  const { store } = await createTestStore(records);
  const { changes } = await store.executeCommand(logReading, { bookId });
  expect(changes.map((change) => change.recordType)).toEqual(['reading']);
});

test('a reading moves its book from Want to Read', async () => {
  const { store, getLibrary } = await createTestStore({
    ...records,
    book: [{ ...moonBook, list: 'want' }],
  });
  await store.executeCommand(logReading, { bookId });
  expect(listBooks(getLibrary(), hanaShelf.id, 'read')).toHaveLength(1);
});

test('a future reading is refused', async () => {
  const { store, clock } = await createTestStore(records);
  const readAt = new Date(clock.now.getTime() + 60_000).toISOString();
  await expect(store.executeCommand(logReading, { bookId, readAt })).rejects.toThrow('future');
});

test('a reading on the local day before the birthday is refused', async () => {
  const { store } = await createTestStore(records);
  const readAt = new Date(2022, 0, 9, 23, 30).toISOString();
  await expect(store.executeCommand(logReading, { bookId, readAt })).rejects.toThrow('birthday');
});

test.each(['2026-11-01T06:30:00.000Z', '2026-11-01T07:30:00.000Z'])(
  'a reading at %s, in the repeated hour in Chicago, saves',
  async (instant) => {
    const { store, clock, getLibrary } = await createTestStore(records);
    clock.now = new Date(instant);
    await store.executeCommand(logReading, { bookId });
    expect(listReadings(getLibrary(), bookId)[0].readAt).toBe(instant);
  },
);

test('a reading that is dated 3 minutes ahead is editable', async () => {
  const reading = buildReading({ bookId, readAt: new Date(2026, 5, 15, 19, 33).toISOString() });
  const { store, getLibrary } = await createTestStore({ ...records, reading: [reading] });
  await store.executeCommand(editReading, { readingId: reading.id, mood: 5, comment: null });
  expect(listReadings(getLibrary(), bookId)).toMatchObject([{ mood: 5, readAt: reading.readAt }]);
});

test.each([
  ['ISBN', { title: 'Another title', isbn: moonBook.isbn }],
  ['title and author', { title: 'MOON slippers!', author: 'I Marsh' }],
])('a sibling’s book is matched by %s', async (_name, fields) => {
  const siblingBook = buildBook({ shelfId: renShelf.id, ...fields });
  const { store, getLibrary } = await createTestStore({
    ...records,
    book: [moonBook, siblingBook],
  });
  await store.executeCommand(logReading, withSibling);
  expect(getBookTotal(getLibrary(), siblingBook.id)).toBe(1);
});

test('the book is added for a sibling who lacks it', async () => {
  const { store, getLibrary } = await createTestStore(records);
  await store.executeCommand(logReading, withSibling);
  expect(listBooks(getLibrary(), renShelf.id, 'read')).toMatchObject([{ title: moonBook.title }]);
});

test('undo removes the readings from both shelves', async () => {
  const { store, getLibrary } = await createTestStore(records);
  await store.executeCommand(undoChanges, [await store.executeCommand(logReading, withSibling)]);
  expect([hanaShelf, renShelf].map(({ id }) => getShelfTotal(getLibrary(), id))).toEqual([0, 0]);
});

test('a book that undo removed is not in Recently Deleted', async () => {
  const { store, clock, getLibrary } = await createTestStore(records);
  await store.executeCommand(undoChanges, [await store.executeCommand(logReading, withSibling)]);
  expect(listRecentlyDeletedBooks(getLibrary(), renShelf.id, clock.now)).toEqual([]);
});

test('undo keeps a later edit of another field', async () => {
  const { store, getLibrary } = await createTestStore({
    ...records,
    book: [{ ...moonBook, list: 'want' }],
  });
  const result = await store.executeCommand(logReading, { bookId });
  await store.executeCommand(editBook, { bookId, fields: { title: 'Edited' } });
  await store.executeCommand(undoChanges, [result]);
  expect(findRecord(getLibrary(), 'book', bookId)).toMatchObject({ list: 'want', title: 'Edited' });
});
