import { and, eq, lt } from 'drizzle-orm';

import { lockAccount } from '../accounts/accounts.js';
import { DAY_MS } from '../clock.js';
import type { Queryable } from '../database/connection.js';
import { formerMembers, inviteShelves, shelfMembers } from '../sharing/schema.js';
import type { Shelf } from './records.js';
import { deletedShelves, shelves } from './schema.js';

export const MAX_OWNED_SHELF_COUNT = 20;
const DELETED_SHELF_RETENTION_MS = 30 * DAY_MS;

export async function isShelfDeleted(database: Queryable, shelfId: string): Promise<boolean> {
  return (await database.$count(deletedShelves, eq(deletedShelves.id, shelfId))) > 0;
}

/**
 * Returns false if the account owns the maximum number of shelves. Creates nothing if the id of
 * the shelf or of its child is taken.
 */
export async function createShelf(
  transaction: Queryable,
  shelf: Shelf,
  userId: string,
  now: Date,
): Promise<boolean> {
  await lockAccount(transaction, userId);
  const isOwned = and(eq(shelfMembers.userId, userId), eq(shelfMembers.role, 'owner'));
  if ((await transaction.$count(shelfMembers, isOwned)) >= MAX_OWNED_SHELF_COUNT) return false;

  const { rowCount } = await transaction
    .insert(shelves)
    .values({ ...shelf, updatedAt: new Date(shelf.updatedAt), revision: 1, headRevision: 1 })
    .onConflictDoNothing();
  if (rowCount === 1) {
    await transaction
      .insert(shelfMembers)
      .values({ shelfId: shelf.id, userId, role: 'owner', joinedAt: now });
  }
  return true;
}

/** Ends all access to a locked shelf. Its records stay until `eraseDeletedShelves` runs. */
export async function deleteShelf(
  transaction: Queryable,
  shelfId: string,
  now: Date,
): Promise<void> {
  await transaction.insert(deletedShelves).values({ id: shelfId, deletedAt: now });
  await transaction.update(shelves).set({ deleted: true }).where(eq(shelves.id, shelfId));
  for (const table of [shelfMembers, formerMembers, inviteShelves]) {
    await transaction.delete(table).where(eq(table.shelfId, shelfId));
  }
}

/** Foreign keys extend the deletion to every row of the shelf. */
export async function eraseShelf(database: Queryable, shelfId: string): Promise<void> {
  await database.delete(shelves).where(eq(shelves.id, shelfId));
}

export async function eraseDeletedShelves(database: Queryable, now: Date): Promise<void> {
  const expiredShelves = await database
    .select({ id: shelves.id })
    .from(shelves)
    .innerJoin(deletedShelves, eq(deletedShelves.id, shelves.id))
    .where(lt(deletedShelves.deletedAt, new Date(now.getTime() - DELETED_SHELF_RETENTION_MS)));
  for (const { id } of expiredShelves) await eraseShelf(database, id);
}
