import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { eraseReader } from '../reports/readerErasure.js';
import { shelfMembers } from '../sharing/schema.js';
import { lockShelves } from '../sync/shelfHead.js';
import { deleteShelf, eraseShelf } from '../sync/shelves.js';
import { lockAccount } from './accounts.js';
import { users } from './schema.js';

/** Erases the account and the shelves that it owns. Its readings on other shelves stay. */
export async function deleteAccount(
  transaction: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await lockAccount(transaction, userId);
  const isMember = eq(shelfMembers.userId, userId);
  const memberships = await transaction.select().from(shelfMembers).where(isMember);
  await lockShelves(
    transaction,
    memberships.map(({ shelfId }) => shelfId),
  );

  // Read again under the locks, since an ownership transfer can have committed meanwhile.
  const ownerships = await transaction
    .select()
    .from(shelfMembers)
    .where(and(isMember, eq(shelfMembers.role, 'owner')));
  for (const { shelfId } of ownerships) {
    await deleteShelf(transaction, shelfId, now);
    await eraseShelf(transaction, shelfId);
  }
  await eraseReader(transaction, userId);
  await transaction.delete(users).where(eq(users.id, userId));
}
