import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import { users } from '../accounts/schema.js';
import type { Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { lockShelf } from '../sync/shelfHead.js';
import { authorizeShelf, findRole } from './authorizeShelf.js';
import { type AssignableRole, isRoleAtLeast, type Role } from './roles.js';
import { formerMembers, invites, inviteShelves, shelfMembers } from './schema.js';

const MAX_MEMBER_COUNT = 20;

export interface MemberKey {
  shelfId: string;
  userId: string;
}

interface MemberList {
  members: { userId: string; displayName: string; role: Role; joinedAt: string }[];
  formerMembers: { userId: string; displayName: string }[];
}

function isMember({ shelfId, userId }: MemberKey): SQL | undefined {
  return and(eq(shelfMembers.shelfId, shelfId), eq(shelfMembers.userId, userId));
}

export async function listMembers(database: Queryable, shelfId: string): Promise<MemberList> {
  const nameColumns = { userId: users.id, displayName: users.displayName };
  const members = await database
    .select({ ...nameColumns, role: shelfMembers.role, joinedAt: shelfMembers.joinedAt })
    .from(shelfMembers)
    .innerJoin(users, eq(users.id, shelfMembers.userId))
    .where(eq(shelfMembers.shelfId, shelfId))
    .orderBy(shelfMembers.role, shelfMembers.joinedAt, users.id);
  return {
    members: members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() })),
    formerMembers: await database
      .select(nameColumns)
      .from(formerMembers)
      .innerJoin(users, eq(users.id, formerMembers.userId))
      .where(eq(formerMembers.shelfId, shelfId)),
  };
}

async function setRole(transaction: Queryable, member: MemberKey, role: Role): Promise<void> {
  await transaction.update(shelfMembers).set({ role }).where(isMember(member));
}

/** Adds a member to a locked shelf or raises their role. Returns whether anything changed. */
export async function admitMember(
  transaction: Queryable,
  member: MemberKey,
  role: Role,
  now: Date,
): Promise<boolean> {
  const { shelfId, userId } = member;
  const currentRole = await findRole(transaction, userId, shelfId);
  if (currentRole !== undefined) {
    if (isRoleAtLeast(currentRole, role)) return false;
    await setRole(transaction, member, role);
    return true;
  }
  await assertMemberCapacity(transaction, shelfId);
  await transaction.insert(shelfMembers).values({ ...member, role, joinedAt: now });
  await transaction
    .delete(formerMembers)
    .where(and(eq(formerMembers.shelfId, shelfId), eq(formerMembers.userId, userId)));
  return true;
}

async function assertMemberCapacity(transaction: Queryable, shelfId: string): Promise<void> {
  const memberCount = await transaction.$count(shelfMembers, eq(shelfMembers.shelfId, shelfId));
  if (memberCount >= MAX_MEMBER_COUNT) {
    throw new ApiError(
      409,
      'member_limit',
      `A shelf can have at most ${MAX_MEMBER_COUNT} members.`,
    );
  }
}

/** Takes the shelf out of the member's open invites. They stay valid for their other shelves. */
async function revokeOpenInvites(transaction: Queryable, member: MemberKey): Promise<void> {
  const inviteIds = transaction
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.createdBy, member.userId), isNull(invites.usedAt)));
  await transaction
    .delete(inviteShelves)
    .where(
      and(eq(inviteShelves.shelfId, member.shelfId), inArray(inviteShelves.inviteId, inviteIds)),
    );
}

/** Locks the shelf, authorizes the caller and returns the role of the member to be changed. */
async function prepareMemberChange(
  transaction: Queryable,
  callerId: string,
  minimumRole: Role,
  { shelfId, userId }: MemberKey,
): Promise<Exclude<Role, 'owner'>> {
  await lockShelf(transaction, shelfId);
  await authorizeShelf(transaction, callerId, shelfId, minimumRole);
  const role = await findRole(transaction, userId, shelfId);
  if (role === undefined) {
    throw new ApiError(404, 'member_not_found', `User ${userId} is not on shelf ${shelfId}.`);
  }
  if (role === 'owner') {
    throw new ApiError(409, 'member_is_owner', 'The owner must transfer ownership first.');
  }
  return role;
}

export async function changeRole(
  transaction: Queryable,
  callerId: string,
  member: MemberKey,
  role: AssignableRole,
): Promise<void> {
  await prepareMemberChange(transaction, callerId, 'owner', member);
  await setRole(transaction, member, role);
  if (role === 'supporter') await revokeOpenInvites(transaction, member);
}

/** Any member but the owner can leave. Partners remove supporters, and the owner anyone. */
export async function removeMember(
  transaction: Queryable,
  callerId: string,
  member: MemberKey,
): Promise<void> {
  const isLeaving = callerId === member.userId;
  const minimumRole = isLeaving ? 'supporter' : 'partner';
  const role = await prepareMemberChange(transaction, callerId, minimumRole, member);
  if (!isLeaving && role === 'partner') {
    await authorizeShelf(transaction, callerId, member.shelfId, 'owner');
  }
  await transaction.delete(shelfMembers).where(isMember(member));
  await transaction.insert(formerMembers).values(member);
  await revokeOpenInvites(transaction, member);
}

/** The previous owner becomes a partner. */
export async function transferOwnership(
  transaction: Queryable,
  callerId: string,
  member: MemberKey,
): Promise<void> {
  if ((await prepareMemberChange(transaction, callerId, 'owner', member)) !== 'partner') {
    throw new ApiError(409, 'partner_required', 'Only a partner can become the owner.');
  }
  await setRole(transaction, { shelfId: member.shelfId, userId: callerId }, 'partner');
  await setRole(transaction, member, 'owner');
}
