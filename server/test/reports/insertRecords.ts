import { randomUUID } from 'node:crypto';

import { shelfMembers } from '../../src/sharing/schema.js';
import { books, children, readings, shelves } from '../../src/sync/schema.js';
import type { TestAccount } from '../support/accounts.js';
import type { TestApp } from '../support/createTestApp.js';

export interface TestBook {
  id: string;
  shelfId: string;
}

export function createRecordColumns(app: TestApp) {
  return { id: randomUUID(), revision: 1, updatedAt: app.clock.now(), deleted: false };
}

/** Inserts a shelf for the child Hana and returns its id. */
export async function insertShelf(app: TestApp, owner: TestAccount, timeZone = 'UTC') {
  const shelf = createRecordColumns(app);
  const child = createRecordColumns(app);
  const now = app.clock.now();
  await app.database
    .insert(shelves)
    .values({ ...shelf, childId: child.id, sortMode: 'lastRead', timeZone });
  await app.database
    .insert(children)
    .values({ ...child, shelfId: shelf.id, name: 'Hana', accentColor: 'violet', createdAt: now });
  await app.database
    .insert(shelfMembers)
    .values({ shelfId: shelf.id, userId: owner.userId, role: 'owner', joinedAt: now });
  return shelf.id;
}

export async function insertBook(
  app: TestApp,
  shelfId: string,
  fields: Partial<typeof books.$inferInsert> = {},
): Promise<TestBook> {
  const columns = createRecordColumns(app);
  await app.database.insert(books).values({
    ...columns,
    shelfId,
    list: 'read',
    title: 'Small Boat, Big Sea',
    tags: [],
    manualOrder: 0,
    addedAt: app.clock.now(),
    ...fields,
  });
  return { id: columns.id, shelfId };
}

export async function insertReadings(
  app: TestApp,
  book: TestBook,
  instants: string[],
  fields: Partial<typeof readings.$inferInsert> = {},
): Promise<void> {
  await app.database.insert(readings).values(
    instants.map((instant) => ({
      ...createRecordColumns(app),
      shelfId: book.shelfId,
      bookId: book.id,
      readAt: new Date(instant),
      ...fields,
    })),
  );
}
