import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import type { Book } from '../../src/sync/records.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import { buildBook, buildExternalCount, buildReading, editRecord } from '../support/records.js';
import type { ShelfClient } from '../support/shelves.js';

const ISBN = '9784000000001';

const app = await createTestApp();
afterAll(app.close);

let family: TestFamily;
let owner: ShelfClient;
let partner: ShelfClient;
/** On both phones at the start of each test. */
let book: Book;

beforeEach(async () => {
  family = await createTestFamily(app);
  owner = family.owner.client;
  partner = family.partner.client;
  book = buildBook(family.shelfId, { isbn: ISBN, list: 'want', tags: ['Bedtime'] });
  await owner.sync({ book: [book] });
  await partner.sync();
});

async function listLiveBooks(): Promise<Book[]> {
  return (await family.downloadShelf()).listReceived('book').filter(({ deleted }) => !deleted);
}

describe('rule 7: the same ISBN from two phones', () => {
  function buildDuplicate(fields: Partial<Book> = {}): Book {
    return buildBook(family.shelfId, { isbn: ISBN, list: 'want', ...fields });
  }

  test('a new book is merged into the live one with its readings and external counts', async () => {
    const duplicate = buildDuplicate();

    await partner.sync({
      book: [duplicate],
      reading: [buildReading(duplicate.id)],
      externalCount: [buildExternalCount(family.shelfId, { bookId: duplicate.id })],
    });

    expect(partner.listReceived('book')).toContainEqual({
      ...duplicate,
      deleted: true,
      mergedIntoBookId: book.id,
    });
    expect(partner.listReceived('reading')).toMatchObject([{ bookId: book.id }]);
    expect(partner.listReceived('externalCount')).toMatchObject([{ bookId: book.id }]);
  });

  test('a book that is edited to the ISBN moves its stored readings', async () => {
    const other = buildBook(family.shelfId);
    await partner.sync({ book: [other], reading: [buildReading(other.id)] });

    await partner.sync({ book: [editRecord(other, { isbn: ISBN })] });

    expect(partner.listReceived('reading')).toMatchObject([{ bookId: book.id }]);
  });

  test('a restored book is merged', async () => {
    const duplicate = buildDuplicate({ deleted: true });
    await partner.sync({ book: [duplicate] });

    await partner.sync({ book: [editRecord(duplicate, { deleted: false })] });

    expect(await listLiveBooks()).toEqual([book]);
  });

  test('a later reading follows a chain of merges', async () => {
    const duplicate = buildDuplicate();
    const finalBook = buildBook(family.shelfId, { isbn: '9782253002697' });
    await owner.sync({ book: [duplicate, finalBook] });
    await owner.sync({ book: [editRecord(book, { isbn: finalBook.isbn })] });

    await partner.sync({ reading: [buildReading(duplicate.id)] });

    expect(partner.listReceived('reading')).toMatchObject([{ bookId: finalBook.id }]);
  });

  test('tags are united up to the limit, ignoring case', async () => {
    const tags = Array.from({ length: 19 }, (_, index) => `tag ${index}`);
    await partner.sync({ book: [buildDuplicate({ tags: ['bedtime', ...tags] })] });
    await partner.sync({ book: [buildDuplicate({ tags: ['one too many'] })] });

    expect(await listLiveBooks()).toMatchObject([{ tags: ['Bedtime', ...tags] }]);
  });

  test('the read list wins, also when it arrives after the merge', async () => {
    const duplicate = buildDuplicate();
    await partner.sync({ book: [duplicate] });

    await partner.sync({ book: [editRecord(duplicate, { list: 'read' })] });

    expect(await listLiveBooks()).toMatchObject([{ id: book.id, list: 'read' }]);
  });

  test('no edit undoes a merge', async () => {
    const duplicate = buildDuplicate();
    await partner.sync({ book: [duplicate] });

    await partner.sync({ book: [editRecord(duplicate, { isbn: null })] });

    expect(await listLiveBooks()).toEqual([book]);
  });

  test('a phone cannot set mergedIntoBookId', async () => {
    const other = buildBook(family.shelfId);

    await partner.sync({ book: [{ ...other, mergedIntoBookId: book.id }] });

    expect(partner.listReceived('book')).toContainEqual(other);
  });

  test('a book that replaces a deleted one in the same request is not merged', async () => {
    const replacement = buildDuplicate();

    await partner.sync({ book: [replacement, editRecord(book, { deleted: true })] });

    expect(await listLiveBooks()).toEqual([replacement]);
  });
});

describe('rule 8: a deletion against an unseen reading', () => {
  function deleteBook(client: ShelfClient): Promise<unknown> {
    return client.sync({ book: [editRecord(book, { deleted: true })] });
  }

  test('the book is kept when the reading arrived first', async () => {
    await partner.sync({ reading: [buildReading(book.id)] });

    await deleteBook(owner);

    expect(owner.listReceived('book')).toMatchObject([{ id: book.id, deleted: false }]);
  });

  test('the book is restored when the reading arrives later', async () => {
    await deleteBook(owner);
    await partner.sync();

    await partner.sync({ reading: [buildReading(book.id)] });

    expect(await listLiveBooks()).toMatchObject([{ id: book.id }]);
  });

  test('an unseen external count keeps the book', async () => {
    await partner.sync({
      externalCount: [buildExternalCount(family.shelfId, { bookId: book.id })],
    });

    await deleteBook(owner);

    expect(await listLiveBooks()).toHaveLength(1);
  });

  test('a received reading does not keep the book', async () => {
    await partner.sync({ reading: [buildReading(book.id)] });
    await owner.sync();

    await deleteBook(owner);

    expect(await listLiveBooks()).toEqual([]);
  });

  test("the deleting phone's own reading, on a later page, does not restore the book", async () => {
    await deleteBook(owner);

    await owner.sync({ reading: [buildReading(book.id)] });

    expect(await listLiveBooks()).toEqual([]);
  });

  test("the deleting phone's own reading, whose response was lost, does not keep the book", async () => {
    await owner.post([{ recordType: 'reading', record: buildReading(book.id) }]);

    await deleteBook(owner);

    expect(await listLiveBooks()).toEqual([]);
  });

  test('a deleted reading does not restore the book', async () => {
    await deleteBook(owner);

    await partner.sync({ reading: [buildReading(book.id, { deleted: true })] });

    expect(await listLiveBooks()).toEqual([]);
  });

  test('a restored book is merged into a newer book with its ISBN', async () => {
    const replacement = buildBook(family.shelfId, { isbn: ISBN });
    await deleteBook(owner);
    await owner.sync({ book: [replacement] });

    await partner.sync({ reading: [buildReading(book.id)] });

    expect(partner.listReceived('reading')).toMatchObject([{ bookId: replacement.id }]);
  });
});
