import { and, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../accounts/schema.js';
import type { Queryable } from '../database/connection.js';
import { shelfMembers } from '../sharing/schema.js';
import { type Purchase, purchases } from './schema.js';
import { STORES } from './StoreClient.js';
import { FREE_PHOTO_LIMIT, PAID_TIERS, PASS_PHOTO_LIMIT, REPORT_TIERS } from './tiers.js';

export const entitlementSchema = z
  .object({
    userId: z.uuid(),
    tier: z.enum(['none', ...PAID_TIERS]),
    expiredTier: z
      .enum(PAID_TIERS)
      .nullable()
      .meta({ description: 'The tier of the last pass, when `tier` is `none`.' }),
    expiresAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'The end of the current pass, or of the last one.' }),
    source: z.enum(STORES).nullable(),
    willRenew: z.boolean(),
    coveredShelves: z
      .array(z.object({ shelfId: z.uuid(), displayName: z.string() }))
      .meta({ description: 'Shelves that get reports through the pass of another member.' }),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns the highest active pass, or else the pass that ended last. */
async function findPass(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Purchase | undefined> {
  const passes = await database
    .select()
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(purchases.accessEndsAt));
  const [highestActivePass] = passes
    .filter((pass) => pass.accessEndsAt > now)
    .sort((first, second) => PAID_TIERS.indexOf(second.tier) - PAID_TIERS.indexOf(first.tier));
  return highestActivePass ?? passes[0];
}

function listCoveredShelves(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement['coveredShelves']> {
  const shelfIds = database
    .select({ shelfId: shelfMembers.shelfId })
    .from(shelfMembers)
    .where(eq(shelfMembers.userId, userId));
  return database
    .selectDistinctOn([shelfMembers.shelfId], {
      shelfId: shelfMembers.shelfId,
      displayName: users.displayName,
    })
    .from(shelfMembers)
    .innerJoin(users, eq(users.id, shelfMembers.userId))
    .innerJoin(purchases, eq(purchases.userId, shelfMembers.userId))
    .where(
      and(
        inArray(shelfMembers.shelfId, shelfIds),
        ne(shelfMembers.userId, userId),
        inArray(purchases.tier, REPORT_TIERS),
        gt(purchases.accessEndsAt, now),
      ),
    )
    .orderBy(shelfMembers.shelfId, desc(purchases.accessEndsAt));
}

export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const pass = await findPass(database, userId, now);
  const isActive = pass !== undefined && pass.accessEndsAt > now;
  return {
    userId,
    tier: isActive ? pass.tier : 'none',
    expiredTier: isActive ? null : (pass?.tier ?? null),
    expiresAt: pass?.accessEndsAt.toISOString() ?? null,
    source: pass?.store ?? null,
    willRenew: isActive && pass.willRenew,
    coveredShelves: await listCoveredShelves(database, userId, now),
  };
}

/** Returns how many cover photos the account may store. */
export async function getPhotoLimit(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<number> {
  const activePassCount = await database.$count(
    purchases,
    and(eq(purchases.userId, userId), gt(purchases.accessEndsAt, now)),
  );
  return activePassCount > 0 ? PASS_PHOTO_LIMIT : FREE_PHOTO_LIMIT;
}
