import { and, desc, eq, gt, inArray, isNull, lt, sql } from 'drizzle-orm';

import { createAccount } from '../accounts/accounts.js';
import { generateInviteCode, hashCode } from '../accounts/codes.js';
import { users } from '../accounts/schema.js';
import { DAY_MS } from '../clock.js';
import type { Queryable } from '../database/connection.js';
import { ApiError } from '../http/errors.js';
import { lockShelves } from '../sync/shelfHead.js';
import { authorizeShelf } from './authorizeShelf.js';
import { admitMember } from './members.js';
import type { AssignableRole, Role } from './roles.js';
import { invites, inviteShelves, shelfMembers } from './schema.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
/** For this long after its expiry, a code is reported as expired or used and not as unknown. */
const EXPIRED_INVITE_RETENTION_MS = 90 * DAY_MS;

type Invite = typeof invites.$inferSelect;

interface OpenInvite {
  inviteId: string;
  role: Role;
  shelfIds: string[];
  createdBy: string;
  createdByName: string;
  expiresAt: string;
}

interface Acceptance {
  userId: string;
  token: string | null;
  recoveryCode: string | null;
  shelfIds: string[];
}

export async function createInvite(
  transaction: Queryable,
  userId: string,
  request: { shelfIds: string[]; role: AssignableRole },
  now: Date,
): Promise<{ inviteId: string; code: string; expiresAt: string }> {
  const shelfIds = [...new Set(request.shelfIds)];
  await lockShelves(transaction, shelfIds);
  for (const shelfId of shelfIds) await authorizeShelf(transaction, userId, shelfId, 'partner');

  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_MS);
  for (;;) {
    const code = generateInviteCode();
    const [invite] = await transaction
      .insert(invites)
      .values({ codeHash: hashCode(code), role: request.role, createdBy: userId, expiresAt })
      .onConflictDoNothing()
      .returning({ id: invites.id });
    // 40-bit codes can collide.
    if (invite === undefined) continue;
    await transaction
      .insert(inviteShelves)
      .values(shelfIds.map((shelfId) => ({ inviteId: invite.id, shelfId })));
    return { inviteId: invite.id, code, expiresAt: expiresAt.toISOString() };
  }
}

/** Lists the open invites to shelves that the account can edit, with only those shelves. */
export async function listOpenInvites(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<OpenInvite[]> {
  const rows = await database
    .select({
      inviteId: invites.id,
      role: invites.role,
      shelfIds: sql<
        string[]
      >`array_agg(${inviteShelves.shelfId} order by ${inviteShelves.shelfId})`,
      createdBy: users.id,
      createdByName: users.displayName,
      expiresAt: invites.expiresAt,
    })
    .from(shelfMembers)
    .innerJoin(inviteShelves, eq(inviteShelves.shelfId, shelfMembers.shelfId))
    .innerJoin(invites, eq(invites.id, inviteShelves.inviteId))
    .innerJoin(users, eq(users.id, invites.createdBy))
    .where(
      and(
        eq(shelfMembers.userId, userId),
        inArray(shelfMembers.role, ['owner', 'partner']),
        isNull(invites.usedAt),
        gt(invites.expiresAt, now),
      ),
    )
    .groupBy(invites.id, users.id)
    .orderBy(desc(invites.expiresAt));
  return rows.map((row) => ({ ...row, expiresAt: row.expiresAt.toISOString() }));
}

function createUnknownInviteError(): ApiError {
  return new ApiError(404, 'invite_unknown', 'The invite does not exist or was revoked.');
}

/** Revokes the invite for the shelves that `listOpenInvites` shows to the account. */
export async function revokeInvite(
  transaction: Queryable,
  userId: string,
  inviteId: string,
  now: Date,
): Promise<void> {
  const openInvites = await listOpenInvites(transaction, userId, now);
  const shelfIds = openInvites.find((invite) => invite.inviteId === inviteId)?.shelfIds;
  if (shelfIds === undefined) throw createUnknownInviteError();
  await lockShelves(transaction, shelfIds);
  for (const shelfId of shelfIds) await authorizeShelf(transaction, userId, shelfId, 'partner');
  await transaction
    .delete(inviteShelves)
    .where(and(eq(inviteShelves.inviteId, inviteId), inArray(inviteShelves.shelfId, shelfIds)));
}

async function findInvite(
  database: Queryable,
  code: string,
): Promise<Invite & { shelfIds: string[] }> {
  const rows = await database
    .select()
    .from(invites)
    .innerJoin(inviteShelves, eq(inviteShelves.inviteId, invites.id))
    .where(eq(invites.codeHash, hashCode(code)));
  if (rows[0] === undefined) throw createUnknownInviteError();
  return { ...rows[0].invites, shelfIds: rows.map((row) => row.invite_shelves.shelfId) };
}

/** `invitee` is the signed-in account, or the name of an account to create. */
export async function acceptInvite(
  transaction: Queryable,
  code: string,
  invitee: { userId: string } | { displayName: string },
  now: Date,
): Promise<Acceptance> {
  // Every accept and revocation takes these locks, so the second read is current until commit.
  await lockShelves(transaction, (await findInvite(transaction, code)).shelfIds);
  const { shelfIds, ...invite } = await findInvite(transaction, code);

  if (invite.usedAt !== null) {
    const isResend = 'userId' in invitee && invitee.userId === invite.usedBy;
    if (!isResend) throw new ApiError(410, 'invite_used', 'The invite was already used.');
    for (const id of shelfIds) await authorizeShelf(transaction, invitee.userId, id, 'supporter');
    return { userId: invitee.userId, token: null, recoveryCode: null, shelfIds };
  }
  if (invite.expiresAt <= now) throw new ApiError(410, 'invite_expired', 'The invite has expired.');

  const account =
    'userId' in invitee
      ? { userId: invitee.userId, token: null, recoveryCode: null }
      : await createAccount(transaction, invitee.displayName, now);
  const { userId } = account;
  let isUsed = false;
  for (const shelfId of shelfIds) {
    if (await admitMember(transaction, { shelfId, userId }, invite.role, now)) isUsed = true;
  }
  // An invite that gave nothing, as when its creator opens it, stays open for its recipient.
  if (isUsed) {
    await transaction
      .update(invites)
      .set({ usedAt: now, usedBy: userId })
      .where(eq(invites.id, invite.id));
  }
  return { ...account, shelfIds };
}

export async function eraseExpiredInvites(database: Queryable, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - EXPIRED_INVITE_RETENTION_MS);
  await database.delete(invites).where(lt(invites.expiresAt, cutoff));
}
