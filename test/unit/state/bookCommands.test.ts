import { addDays } from 'date-fns/addDays';

import { sortBooks } from '@/domain/bookSort';
import { addBook, editBook, restoreBook } from '@/domain/commands/bookCommands';
import { moveBookInOrder } from '@/domain/commands/orderCommands';
import { logReading } from '@/domain/commands/readingCommands';
import { removeTag, renameTag } from '@/domain/commands/tagCommands';
import { undoChanges } from '@/domain/commands/undoChanges';
import { listRecentlyDeletedBooks } from '@/domain/deletedBooks';
import { DISCARDED_RECORD_TIME } from '@/domain/discardedRecords';
import { listBooks } from '@/domain/library/queries';
import { getBookTotal } from '@/domain/totals';

import { buildBook, buildReading, buildSnapshot } from '../../../dev/sampleData/recordBuilders';
import { hanaShelf, moonBook, renShelf, twoChildren } from '../../fixtures/family';
import { createTestStore } from '../createTestStore';

const shelfId = hanaShelf.id;

function createStoreWithBooks(book, reading = []) {
  return createTestStore({ ...twoChildren, book, reading });
}

function buildAddInput(fields, siblingShelfIds = []) {
  return { shelfId, siblingShelfIds, list: 'read', fields: buildBook({ shelfId, ...fields }) };
}

function listTitlesInCustomOrder(library) {
  return sortBooks(listBooks(library, shelfId), 'custom', library).map((book) => book.title);
}

describe('adding and editing', () => {
  test('a duplicate ISBN is refused', async () => {
    const { store } = await createStoreWithBooks([moonBook]);
    const input = buildAddInput({ title: 'Copy', isbn: moonBook.isbn });
    await expect(store.executeCommand(addBook, input)).rejects.toThrow('already has this ISBN');
  });

  test('a book without an ISBN can be added twice', async () => {
    const { store, getLibrary } = await createStoreWithBooks([]);
    await store.executeCommand(addBook, buildAddInput({ title: 'Homemade' }));
    await store.executeCommand(addBook, buildAddInput({ title: 'Homemade' }));
    expect(listBooks(getLibrary(), shelfId)).toHaveLength(2);
  });

  test('a sibling who has the book gets no second copy', async () => {
    const { store, getLibrary } = await createStoreWithBooks([
      { ...moonBook, shelfId: renShelf.id },
    ]);
    await store.executeCommand(addBook, buildAddInput(moonBook, [renShelf.id]));
    expect(listBooks(getLibrary(), renShelf.id)).toHaveLength(1);
  });

  test('an edit to another book’s ISBN is refused with that book’s title', async () => {
    const otherBook = buildBook({ shelfId, title: 'Other' });
    const { store } = await createStoreWithBooks([moonBook, otherBook]);
    const input = { bookId: otherBook.id, fields: { isbn: moonBook.isbn } };
    await expect(store.executeCommand(editBook, input)).rejects.toThrow('Moon Slippers');
  });
});

describe('restoring', () => {
  const deletedCopy = buildBook({ shelfId, title: 'Old', isbn: moonBook.isbn, deleted: true });
  const readings = [deletedCopy, moonBook].map((book) => buildReading({ bookId: book.id }));

  test('a book whose ISBN is on the shelf again gives one book with all readings', async () => {
    const { store, getLibrary } = await createStoreWithBooks([moonBook, deletedCopy], readings);
    await store.executeCommand(restoreBook, deletedCopy.id);
    const books = listBooks(getLibrary(), shelfId);
    expect(books.map((book) => getBookTotal(getLibrary(), book.id))).toEqual([2]);
  });

  test('a book that was restored into another leaves Recently Deleted', async () => {
    const { store, getLibrary } = await createStoreWithBooks([moonBook, deletedCopy], readings);
    await store.executeCommand(restoreBook, deletedCopy.id);
    expect(listRecentlyDeletedBooks(getLibrary(), shelfId, new Date(2026, 0, 2))).toEqual([]);
  });

  test.each([
    [30, 1],
    [31, 0],
  ])('%i days after its deletion, Recently Deleted lists %i book', (dayCount, expectedCount) => {
    const { library } = buildSnapshot({ book: [deletedCopy] });
    const today = addDays(new Date(deletedCopy.updatedAt), dayCount);
    expect(listRecentlyDeletedBooks(library, shelfId, today)).toHaveLength(expectedCount);
  });
});

describe('custom order', () => {
  function buildOrderedBooks(gap) {
    return ['A', 'B', 'C'].map((title, index) =>
      buildBook({ shelfId, title, manualOrder: index * gap }),
    );
  }

  test('a new book goes first', async () => {
    const { store, getLibrary } = await createStoreWithBooks(buildOrderedBooks(1024));
    await store.executeCommand(addBook, buildAddInput({ title: 'New' }));
    expect(listTitlesInCustomOrder(getLibrary())).toEqual(['New', 'A', 'B', 'C']);
  });

  test('a move writes one book', async () => {
    const books = buildOrderedBooks(1024);
    const { store } = await createStoreWithBooks(books);
    const { changes } = await store.executeCommand(moveBookInOrder, {
      bookId: books[2].id,
      targetIndex: 1,
    });
    expect(changes).toHaveLength(1);
  });

  test.each([
    [0, ['B', 'A', 'C']],
    [2, ['A', 'C', 'B']],
  ])('a book moves to index %i', async (targetIndex, expected) => {
    const books = buildOrderedBooks(1024);
    const { store, getLibrary } = await createStoreWithBooks(books);
    await store.executeCommand(moveBookInOrder, { bookId: books[1].id, targetIndex });
    expect(listTitlesInCustomOrder(getLibrary())).toEqual(expected);
  });

  test('a move into a gap that is used up renumbers the books', async () => {
    const books = buildOrderedBooks(1);
    const { store, getLibrary } = await createStoreWithBooks(books);
    await store.executeCommand(moveBookInOrder, { bookId: books[2].id, targetIndex: 1 });
    expect(listTitlesInCustomOrder(getLibrary())).toEqual(['A', 'C', 'B']);
  });
});

describe('tags', () => {
  const taggedBook = { ...moonBook, tags: ['Bedtime', 'Night'] };
  const shelfIds = [shelfId];

  test('tags that differ in case or outer spaces are one tag', async () => {
    const { store } = await createStoreWithBooks([moonBook]);
    const input = buildAddInput({ title: 'New', tags: [' bedtime ', 'BEDTIME'] });
    expect((await store.executeCommand(addBook, input)).changes[0].record.tags).toEqual([
      'Bedtime',
    ]);
  });

  test('renaming a tag to an existing one merges them', async () => {
    const { store, getLibrary } = await createStoreWithBooks([taggedBook]);
    await store.executeCommand(renameTag, { shelfIds, tag: 'Night', newTag: 'bedtime' });
    expect(listBooks(getLibrary(), shelfId)[0].tags).toEqual(['Bedtime']);
  });

  test('a tag can be renamed to another case', async () => {
    const { store, getLibrary } = await createStoreWithBooks([taggedBook]);
    await store.executeCommand(renameTag, { shelfIds, tag: 'Night', newTag: 'night' });
    expect(listBooks(getLibrary(), shelfId)[0].tags).toEqual(['Bedtime', 'night']);
  });

  test('removing a tag keeps the others', async () => {
    const { store, getLibrary } = await createStoreWithBooks([taggedBook]);
    await store.executeCommand(removeTag, { shelfIds, tag: 'bedtime' });
    expect(listBooks(getLibrary(), shelfId)[0].tags).toEqual(['Night']);
  });
});

describe('undoing an added book', () => {
  test('keeps it if it has gained a reading', async () => {
    const { store, getLibrary } = await createStoreWithBooks([]);
    const result = await store.executeCommand(addBook, buildAddInput({ title: 'Fox' }));
    await store.executeCommand(logReading, { bookId: result.changes[0].record.id });
    await store.executeCommand(undoChanges, [result]);
    expect(listBooks(getLibrary(), shelfId)).toHaveLength(1);
  });

  test('leaves it restorable if it has a reading from another phone', () => {
    const book = [{ ...moonBook, deleted: true, addedAt: DISCARDED_RECORD_TIME }];
    const reading = [buildReading({ bookId: moonBook.id })];
    const { library } = buildSnapshot({ ...twoChildren, book, reading });
    const deletionDate = new Date(moonBook.updatedAt);
    expect(listRecentlyDeletedBooks(library, shelfId, deletionDate)).toHaveLength(1);
  });
});
