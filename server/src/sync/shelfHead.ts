import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import { shelfWrites, shelves } from './schema.js';

/** The latest state of a shelf's history. */
export interface ShelfHead {
  shelfId: string;
  childId: string;
  revision: number;
  writeId: string;
}

// The driver returns a bigint as text, and a float8 as a number.
const headQuery = sql`
  select id as "shelfId", child_id as "childId", head_revision::float8 as revision,
    head_write_id as "writeId"
  from ${shelves} where id = ${sql.placeholder('shelfId')}`;

const selectHead = prepareStatement<{ shelfId: string }, ShelfHead>('select_head', headQuery);

const selectAndLockHead = prepareStatement<{ shelfId: string }, ShelfHead>(
  'select_and_lock_head',
  sql`${headQuery} for no key update`,
);

const updateHead = prepareStatement<Pick<ShelfHead, 'shelfId' | 'revision' | 'writeId'>>(
  'update_head',
  sql`
    with head as (
      update ${shelves}
      set head_revision = ${sql.placeholder('revision')},
        head_write_id = ${sql.placeholder('writeId')}
      where id = ${sql.placeholder('shelfId')}
      returning id, head_write_id
    )
    insert into ${shelfWrites} (shelf_id, id) select * from head`,
);

export async function findShelfHead(
  database: Queryable,
  shelfId: string,
): Promise<ShelfHead | undefined> {
  return (await selectHead(database, { shelfId })).rows[0];
}

/** Serializes all changes to the shelf's records and members until the transaction ends. */
export async function lockShelf(
  transaction: Queryable,
  shelfId: string,
): Promise<ShelfHead | undefined> {
  return (await selectAndLockHead(transaction, { shelfId })).rows[0];
}

/** Locking in id order prevents a deadlock between two transactions that lock the same shelves. */
export async function lockShelves(transaction: Queryable, shelfIds: string[]): Promise<void> {
  for (const shelfId of shelfIds.toSorted()) await lockShelf(transaction, shelfId);
}

/** Stores the head of a locked shelf, and adds its `writeId` to the shelf's history. */
export async function storeShelfHead(transaction: Queryable, head: ShelfHead): Promise<void> {
  await updateHead(transaction, head);
}
