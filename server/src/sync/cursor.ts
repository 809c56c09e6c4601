import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import { ApiError } from '../http/errors.js';
import { idSchema } from './records.js';
import { shelfWrites } from './schema.js';
import type { ShelfHead } from './shelfHead.js';

/** `writeId` names the shelf's latest write when the cursor was issued. */
export function formatCursor(revision: number, writeId: string): string {
  return `${revision}.${writeId}`;
}

export function createUnknownCursorError(): ApiError {
  return new ApiError(
    409,
    'unknown_cursor',
    'The cursor is not in the history of this shelf. Send all records again with a null cursor.',
  );
}

const selectWrite = prepareStatement<{ shelfId: string; id: string }>(
  'select_write',
  sql`select from ${shelfWrites}
    where shelf_id = ${sql.placeholder('shelfId')} and id = ${sql.placeholder('id')}`,
);

async function isKnownWrite(database: Queryable, head: ShelfHead, id: string): Promise<boolean> {
  if (id === head.writeId) return true;
  if (!idSchema.safeParse(id).success) return false;
  const { rowCount } = await selectWrite(database, { shelfId: head.shelfId, id });
  return rowCount === 1;
}

/** Returns the cursor's revision, or null if this database never issued the cursor. */
export async function findCursorRevision(
  database: Queryable,
  head: ShelfHead,
  cursor: string | null,
): Promise<number | null> {
  if (cursor === null) return 0;
  const [, revisionText, writeId] = /^(\d+)\.(.+)$/.exec(cursor) ?? [];
  const revision = Number(revisionText);
  if (writeId && revision <= head.revision && (await isKnownWrite(database, head, writeId))) {
    return revision;
  }
  return null;
}
