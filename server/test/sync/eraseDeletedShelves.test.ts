import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { DAY_MS } from '../../src/clock.js';
import { eraseDeletedShelvesJob } from '../../src/sync/module.js';
import { getShelfIdColumn, recordTables } from '../../src/sync/recordQueries.js';
import { RECORD_TYPES } from '../../src/sync/records.js';
import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import {
  buildBook,
  buildExternalCount,
  buildGoal,
  buildReading,
  editRecord,
  listChanges,
} from '../support/records.js';
import { readFailure, type TestShelf, uploadTestShelf } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

/** Creates a shelf with one record of each type. */
async function createFilledShelf(): Promise<TestShelf> {
  const testShelf = await uploadTestShelf(app, await createTestAccount(app));
  const { shelfId, client } = testShelf;
  const book = buildBook(shelfId);
  await client.upload({
    book: [book],
    reading: [buildReading(book.id)],
    goal: [buildGoal(shelfId)],
    externalCount: [buildExternalCount(shelfId)],
  });
  return testShelf;
}

async function deleteChild({ client, child }: TestShelf): Promise<void> {
  await client.upload({ child: [editRecord(child, { deleted: true })] });
}

async function runJobAfter(dayCount: number): Promise<void> {
  app.clock.advance(dayCount * DAY_MS);
  await eraseDeletedShelvesJob.run(app.dependencies);
}

async function countRecords({ shelfId }: TestShelf): Promise<number> {
  let count = 0;
  for (const type of RECORD_TYPES) {
    count += await app.database.$count(recordTables[type], eq(getShelfIdColumn(type), shelfId));
  }
  return count;
}

test("a deleted child's records are kept for 30 days", async () => {
  const shelf = await createFilledShelf();
  await deleteChild(shelf);

  await runJobAfter(29);

  expect(await countRecords(shelf)).toBe(6);
});

test("after 30 days only the deleted child's records are erased", async () => {
  const [deletedShelf, liveShelf] = [await createFilledShelf(), await createFilledShelf()];
  await deleteChild(deletedShelf);

  await runJobAfter(31);

  expect([await countRecords(deletedShelf), await countRecords(liveShelf)]).toEqual([0, 6]);
});

test('an erased shelf cannot be created again', async () => {
  const testShelf = await createFilledShelf();
  await deleteChild(testShelf);
  await runJobAfter(31);

  const changes = listChanges({ child: [testShelf.child], shelf: [testShelf.shelf] });

  expect(await readFailure(testShelf.client.post(changes, { cursor: null }))).toBe(
    '403 shelf_deleted',
  );
});
