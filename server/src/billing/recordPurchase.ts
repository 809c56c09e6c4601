import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../accounts/schema.js';
import type { Queryable } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { enqueueJob } from '../jobs/defineJob.js';
import { scheduleReports } from '../reports/scheduleReports.js';
import { hashToken } from '../security/tokens.js';
import { acknowledgePurchaseJob } from './acknowledgePurchaseJob.js';
import {
  isEarlierPeriod,
  isLaterPeriod,
  mergePurchaseState,
  type PurchaseState,
} from './purchaseState.js';
import { type Purchase, purchases } from './schema.js';
import type { Store, VerifiedPurchase } from './StoreClient.js';

/** The account that sent the evidence. A store's notification has none. */
export interface Claim {
  userId: string;
  /** Moves the purchase from the account that holds it. */
  isRestore: boolean;
}

async function findPurchase(
  database: Queryable,
  store: Store,
  purchaseId: string,
): Promise<Purchase | undefined> {
  const [purchase] = await database
    .select()
    .from(purchases)
    .where(and(eq(purchases.store, store), eq(purchases.purchaseId, purchaseId)));
  return purchase;
}

/** The account that paid, or that holds the purchase which this one replaces. */
async function findBuyerId(
  database: Queryable,
  { store, buyerUserId, replacedPurchaseId }: VerifiedPurchase,
): Promise<string | null> {
  const userId = z.uuid().safeParse(buyerUserId).data;
  if (userId) {
    const [user] = await database.select({ id: users.id }).from(users).where(eq(users.id, userId));
    if (user) return user.id;
  }
  if (replacedPurchaseId === null) return null;
  return (await findPurchase(database, store, replacedPurchaseId))?.userId ?? null;
}

async function resolveHolderId(
  database: Queryable,
  verified: VerifiedPurchase,
  stored: Purchase | undefined,
  claim: Claim | null,
): Promise<string | null> {
  if (stored && isEarlierPeriod(verified, stored)) return stored.userId;
  if (claim?.isRestore) return claim.userId;

  // Apple keeps the purchase id when the customer subscribes again, perhaps under another account.
  const isNewPayment = !stored || (isLaterPeriod(verified, stored) && !verified.isRenewal);
  const buyerId = isNewPayment ? await findBuyerId(database, verified) : null;
  return buyerId ?? stored?.userId ?? claim?.userId ?? null;
}

/** Ends the purchase that `state` replaces, and `state` itself if another has replaced it. */
async function applyReplacements(
  database: Queryable,
  state: PurchaseState,
  now: Date,
): Promise<PurchaseState> {
  const isSameStore = eq(purchases.store, state.store);
  if (state.replacedPurchaseId !== null) {
    const isReplaced = eq(purchases.purchaseId, state.replacedPurchaseId);
    await database
      .update(purchases)
      .set({ accessEndsAt: now })
      .where(and(isSameStore, isReplaced, gt(purchases.accessEndsAt, now)));
  }
  const replacementCount = await database.$count(
    purchases,
    and(isSameStore, eq(purchases.replacedPurchaseId, state.purchaseId)),
  );
  return replacementCount > 0 && state.accessEndsAt > now ? { ...state, accessEndsAt: now } : state;
}

/** Stores a purchase, binds it to one account, and queues the work that it makes due. */
export async function recordPurchase(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
  verified: VerifiedPurchase,
  claim: Claim | null,
): Promise<Purchase> {
  const now = dependencies.clock.now();
  const { store, purchaseId, tier } = verified;

  return dependencies.database.transaction(async (transaction) => {
    // A row lock would not cover the first two writers: the phone and the store's notification.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${purchaseId}, 0))`,
    );
    const stored = await findPurchase(transaction, store, purchaseId);
    const state = mergePurchaseState(verified, stored, now);
    const userId = await resolveHolderId(transaction, verified, stored, claim);
    const purchase: Purchase = {
      ...(await applyReplacements(transaction, state, now)),
      userId,
      // The months under the previous holder do not cover the new holder's shelves.
      activeSince: userId === stored?.userId ? state.activeSince : now,
    };
    await transaction
      .insert(purchases)
      .values(purchase)
      .onConflictDoUpdate({ target: [purchases.store, purchases.purchaseId], set: purchase });
    if (purchase.userId === null) return purchase;

    if (verified.needsAcknowledgement) {
      const payload = { store, purchaseId, tier };
      const jobKey = `acknowledgePurchase:${hashToken(purchaseId)}`;
      await enqueueJob(transaction, acknowledgePurchaseJob, payload, { jobKey });
    }
    await scheduleReports(transaction, now, purchase.userId);
    return purchase;
  });
}
