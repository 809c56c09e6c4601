import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { shelfWrites, shelves } from '../../src/sync/schema.js';
import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily, type TestFamily } from '../support/family.js';
import {
  buildBook,
  buildChild,
  buildExternalCount,
  buildGoal,
  buildReading,
  buildShelf,
  editRecord,
  listChanges,
} from '../support/records.js';
import { readFailure, ShelfClient, uploadTestShelf } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

let family: TestFamily;
let shelfId: string;
let owner: ShelfClient;
let partner: ShelfClient;

beforeEach(async () => {
  family = await createTestFamily(app);
  shelfId = family.shelfId;
  owner = family.owner.client;
  partner = family.partner.client;
});

test('every field of every record type round-trips unchanged', async () => {
  const book = buildBook(shelfId, {
    isbn: '9784000000001',
    title: `"Hi", 🐛 ぐり\\ '); drop table books; --`,
    author: 'A. Writer',
    publisher: '',
    coverUrl: '/books/9784000000001/cover',
    coverPhotoId: 'a'.repeat(64),
    tags: ['{a,b}', 'NULL', '"'],
    note: 'line 1\r\nline 2',
    manualOrder: Number.MIN_SAFE_INTEGER,
    addedAt: '0001-01-01T00:00:00.001Z',
  });
  const records = {
    book: [book],
    reading: [buildReading(book.id, { mood: 5, comment: '🐛'.repeat(500), createdBy: book.id })],
    goal: [buildGoal(shelfId)],
    externalCount: [buildExternalCount(shelfId, { bookId: book.id })],
  };
  await owner.sync(records);

  const { changes } = await family.supporter.client.sync();

  expect(changes).toHaveLength(6);
  expect(changes).toEqual(
    expect.arrayContaining(
      listChanges({ child: [family.child], shelf: [family.shelf], ...records }),
    ),
  );
});

describe('rule 1: paging', () => {
  test('a response holds at most 1,000 records', async () => {
    const book = buildBook(shelfId);
    const reading = Array.from({ length: 1_200 }, () => buildReading(book.id));
    await owner.upload({ book: [book], reading });

    const pages = [await partner.sync(), await partner.sync()];

    expect(pages.map((page) => [page.changes.length, page.hasMore])).toEqual([
      [1_000, true],
      [201, false],
    ]);
  });

  test('a response holds at most 1 MB of records', async () => {
    const book = buildBook(shelfId);
    const comment = '🐛'.repeat(500);
    const reading = Array.from({ length: 600 }, () => buildReading(book.id, { comment }));
    await owner.upload({ book: [book], reading });

    const { changes } = await partner.sync();

    expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThanOrEqual(1_000_000);
    expect((await partner.download()).listReceived('reading')).toHaveLength(600);
  });

  test('a request with more than 1,000 records is refused', async () => {
    const book = Array.from({ length: 1_001 }, () => buildBook(shelfId));

    expect(await readFailure(owner.post(listChanges({ book })))).toBe('400 invalid_request');
  });

  test('a request over 2 MB is refused', async () => {
    const book = [buildBook(shelfId, { note: 'a'.repeat(2_000_000) })];

    expect(await readFailure(owner.post(listChanges({ book })))).toBe('413 payload_too_large');
  });

  test('a reading can precede its book in a request', async () => {
    const book = buildBook(shelfId);

    const { rejections } = await owner.sync({ reading: [buildReading(book.id)], book: [book] });

    expect(rejections).toEqual([]);
  });
});

describe('rule 2: ownership', () => {
  test('the account that uploads a new shelf owns it', async () => {
    const { body } = await app.request.get('/shelves').set(family.owner.headers);

    expect(body).toEqual({
      shelves: [{ shelfId, role: 'owner', revision: 2, cursor: owner.cursor }],
    });
  });

  test('another account cannot claim an existing shelf', async () => {
    const stranger = new ShelfClient(app.url, (await createTestAccount(app)).token, shelfId);
    const changes = listChanges({ child: [family.child], shelf: [family.shelf] });

    expect(await readFailure(stranger.post(changes))).toBe('403 not_member');
  });

  test('a shelf is not created without its child', async () => {
    const shelf = buildShelf(randomUUID());
    const client = new ShelfClient(app.url, family.owner.token, shelf.id);

    expect(await client.sync({ shelf: [shelf] })).toMatchObject({
      cursor: null,
      rejections: [{ id: shelf.id, code: 'missing_parent' }],
    });
  });

  test('an account cannot create a 21st shelf', async () => {
    for (let count = 1; count < 20; count++) await uploadTestShelf(app, family.owner);

    await expect(uploadTestShelf(app, family.owner)).rejects.toThrow('at most 20 shelves');
  });
});

describe('rule 3: cursor', () => {
  test('a cursor returns only later changes', async () => {
    await owner.sync({ book: [buildBook(shelfId)] });
    await partner.sync();
    const book = [buildBook(shelfId)];
    await owner.sync({ book });

    expect((await partner.sync()).changes).toEqual(listChanges({ book }));
  });

  test('a record that is edited between two pages arrives in its new version', async () => {
    const book = buildBook(shelfId);
    const lastReading = buildReading(book.id);
    const reading = [...Array.from({ length: 1_000 }, () => buildReading(book.id)), lastReading];
    await owner.upload({ book: [book], reading });
    await partner.sync();
    const edited = editRecord(lastReading, { mood: 4 });
    await owner.sync({ reading: [edited] });

    expect((await partner.download()).listReceived('reading')).toContainEqual(edited);
  });
});

describe('rule 4: conflicts', () => {
  test('the later updatedAt wins, and the loser receives it', async () => {
    const book = buildBook(shelfId);
    const laterEdit = editRecord(book, { title: 'Later' }, 2_000);
    await owner.sync({ book: [laterEdit] });
    await partner.sync();

    const { changes } = await partner.sync({ book: [editRecord(book, { title: 'Earlier' })] });

    expect(changes).toEqual(listChanges({ book: [laterEdit] }));
  });

  test('on a tie the stored version stays', async () => {
    const book = buildBook(shelfId);
    await owner.sync({ book: [book] });

    const { changes } = await partner.sync({ book: [{ ...book, title: 'Second' }] });

    expect(changes).toEqual(listChanges({ book: [book] }));
  });

  test('a response holds the changes of others and no accepted record', async () => {
    const book = [buildBook(shelfId)];
    await owner.sync({ book });

    const { changes } = await partner.sync({ book: [buildBook(shelfId)] });

    expect(changes).toEqual(listChanges({ book }));
  });

  test('resending a request changes nothing', async () => {
    const book = buildBook(shelfId);
    const changes = listChanges({ book: [book], reading: [buildReading(book.id)] });

    const firstResponse = await (await owner.post(changes)).json();

    expect(await (await owner.post(changes)).json()).toEqual(firstResponse);
  });

  test('of two versions in one request, the later is stored', async () => {
    const book = buildBook(shelfId);
    const edited = editRecord(book, { title: 'Edited' });
    await owner.sync({ book: [edited, book] });

    expect((await partner.sync()).changes).toEqual(listChanges({ book: [edited] }));
  });
});

test.each(['1970-01-01T00:00:00.000Z', '2099-01-01T00:00:00.000Z'])(
  'rule 5: a reading dated %s is stored as sent',
  async (instant) => {
    const book = buildBook(shelfId);
    const reading = [buildReading(book.id, { readAt: instant, updatedAt: instant })];
    await owner.sync({ book: [book], reading });

    expect((await partner.download()).listReceived('reading')).toEqual(reading);
  },
);

test('rule 9: two active goals are both stored', async () => {
  await owner.sync({ goal: [buildGoal(shelfId)] });
  await partner.sync({ goal: [buildGoal(shelfId)] });

  expect((await family.downloadShelf()).listReceived('goal')).toHaveLength(2);
});

describe('rule 10: invalid records', () => {
  test.each([
    { title: '' },
    { title: 'a'.repeat(301) },
    { title: 'a\0' },
    { title: '\ud800' },
    { isbn: '123' },
    { coverUrl: '//example.com/cover.jpg' },
    { tags: Array.from({ length: 21 }, (_, index) => `tag ${index}`) },
    { addedAt: '2026-02-30T00:00:00.000Z' },
    { addedAt: '0000-01-01T00:00:00.000Z' },
    { manualOrder: 1.5 },
  ])('a book with %j is rejected and the rest is stored', async (fields) => {
    const [invalidBook, validBook] = [buildBook(shelfId, fields), buildBook(shelfId)];

    const { rejections } = await owner.sync({ book: [invalidBook, validBook] });

    expect(rejections).toMatchObject([{ id: invalidBook.id, code: 'invalid_record' }]);
    expect((await partner.sync()).changes).toEqual(listChanges({ book: [validBook] }));
  });

  test('an unknown record type is rejected', async () => {
    const { rejections } = await owner.sendChanges([{ recordType: 'sticker', record: null }]);

    expect(rejections).toMatchObject([{ recordType: 'sticker', id: null, code: 'invalid_record' }]);
  });

  test('a reading without a book is rejected', async () => {
    const { rejections } = await owner.sync({ reading: [buildReading(randomUUID())] });

    expect(rejections).toMatchObject([{ code: 'missing_parent' }]);
  });

  test('a book cannot be moved from another shelf, and is not revealed', async () => {
    const other = await uploadTestShelf(app, await createTestAccount(app));
    const book = buildBook(other.shelfId);
    await other.client.sync({ book: [book] });

    const response = await owner.sync({ book: [editRecord(book, { shelfId })] });

    expect(response).toMatchObject({ changes: [], rejections: [{ code: 'wrong_shelf' }] });
  });

  test('a reading cannot point into another shelf', async () => {
    const other = await uploadTestShelf(app, family.owner);
    const book = buildBook(other.shelfId);
    await other.client.sync({ book: [book] });

    const { rejections } = await owner.sync({ reading: [buildReading(book.id)] });

    expect(rejections).toMatchObject([{ code: 'wrong_shelf' }]);
  });

  test('a shelf cannot take a second child', async () => {
    const child = buildChild();
    const shelf = editRecord(family.shelf, { childId: child.id });

    const { rejections } = await owner.sync({ child: [child], shelf: [shelf] });

    expect(rejections).toMatchObject([{ code: 'wrong_shelf' }, { code: 'wrong_shelf' }]);
  });

  test('an older schemaVersion is asked to update', async () => {
    expect(await readFailure(owner.post([], { schemaVersion: 0 }))).toBe('426 update_required');
  });
});

describe('rule 11: 403 codes', () => {
  test("a supporter's write is read_only", async () => {
    const changes = listChanges({ book: [buildBook(shelfId)] });

    expect(await readFailure(family.supporter.client.post(changes))).toBe('403 read_only');
  });

  test('a removed member is told so', async () => {
    const query = { shelfId, userId: family.partner.userId };
    await app.request.delete('/members').query(query).set(family.owner.headers);

    expect(await readFailure(partner.post([]))).toBe('403 member_removed');
  });

  test('no edit brings a deleted shelf back', async () => {
    await owner.sync({ child: [editRecord(family.child, { deleted: true })] });
    const changes = listChanges({ child: [editRecord(family.child, {}, 5_000)] });

    expect(await readFailure(owner.post(changes))).toBe('403 shelf_deleted');
  });

  test("a partner's deletion of the child is rejected and corrected", async () => {
    const response = await partner.sync({ child: [editRecord(family.child, { deleted: true })] });

    expect(response).toMatchObject({
      changes: listChanges({ child: [family.child] }),
      rejections: [{ code: 'owner_only' }],
    });
  });
});

describe('rule 13: unknown cursors', () => {
  test('a cursor from a write that the server lost is unknown', async () => {
    await owner.sync({ book: [buildBook(shelfId)] });
    await partner.sync({ book: [buildBook(shelfId)] });
    await app.database.delete(shelfWrites).where(eq(shelfWrites.shelfId, shelfId));

    expect(await readFailure(owner.post([]))).toBe('409 unknown_cursor');
  });

  test('a cursor for a shelf that the server lost is unknown', async () => {
    await app.database.delete(shelves).where(eq(shelves.id, shelfId));

    expect(await readFailure(owner.post([]))).toBe('409 unknown_cursor');
  });

  test.each(['', 'abc', '1.abc', '-1.0'])('the malformed cursor %j is unknown', async (cursor) => {
    expect(await readFailure(owner.post([], { cursor }))).toBe('409 unknown_cursor');
  });
});
