import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { prepareStatement } from '../database/preparedStatement.js';
import { ApiError } from '../http/errors.js';
import { isShelfDeleted } from '../sync/shelves.js';
import { isRoleAtLeast, type Role } from './roles.js';
import { formerMembers, shelfMembers } from './schema.js';

/** For a route's `errors`: the 403 codes that an account without a role on the shelf receives. */
export const NON_MEMBER_ERRORS = '`not_member`, `member_removed`, `shelf_deleted`';

const selectRole = prepareStatement<{ shelfId: string; userId: string }, { role: Role }>(
  'select_role',
  sql`select role from ${shelfMembers}
    where shelf_id = ${sql.placeholder('shelfId')} and user_id = ${sql.placeholder('userId')}`,
);

export async function findRole(
  database: Queryable,
  userId: string,
  shelfId: string,
): Promise<Role | undefined> {
  const { rows } = await selectRole(database, { shelfId, userId });
  return rows[0]?.role;
}

async function createNonMemberError(
  database: Queryable,
  userId: string,
  shelfId: string,
): Promise<ApiError> {
  if (await isShelfDeleted(database, shelfId)) {
    return new ApiError(403, 'shelf_deleted', `Shelf ${shelfId} was deleted.`);
  }
  const isFormerMember = and(eq(formerMembers.shelfId, shelfId), eq(formerMembers.userId, userId));
  if ((await database.$count(formerMembers, isFormerMember)) > 0) {
    return new ApiError(403, 'member_removed', `The account was removed from shelf ${shelfId}.`);
  }
  return new ApiError(403, 'not_member', `The account is not a member of shelf ${shelfId}.`);
}

/**
 * Guards every shelf route. Returns the account's role, or throws a 403 if that is below
 * `minimumRole`. A write calls `lockShelf` first, so that the role holds until it commits.
 */
export async function authorizeShelf(
  database: Queryable,
  userId: string,
  shelfId: string,
  minimumRole: Role,
): Promise<Role> {
  const role = await findRole(database, userId, shelfId);
  if (role === undefined) throw await createNonMemberError(database, userId, shelfId);
  if (isRoleAtLeast(role, minimumRole)) return role;
  throw role === 'supporter'
    ? new ApiError(403, 'read_only', `A supporter cannot change shelf ${shelfId}.`)
    : new ApiError(403, 'owner_only', `This request requires the owner of shelf ${shelfId}.`);
}
