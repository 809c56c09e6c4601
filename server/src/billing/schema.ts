import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/schema.js';
import { STORES } from './StoreClient.js';
import { PAID_TIERS } from './tiers.js';

/** One row for each store subscription, in its latest verified state. */
export const purchases = pgTable(
  'purchases',
  {
    store: text({ enum: STORES }).notNull(),
    purchaseId: text().notNull(),
    // A row without an account still records a refund, which an old signed transaction does not.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    tier: text({ enum: PAID_TIERS }).notNull(),
    /** When this server first saw the current uninterrupted run of this tier and holder. */
    activeSince: timestamp({ withTimezone: true }).notNull(),
    /** Includes a grace period, and is cut short by a refund or a replacement. */
    accessEndsAt: timestamp({ withTimezone: true }).notNull(),
    gracePeriodEndsAt: timestamp({ withTimezone: true }),
    willRenew: boolean().notNull(),
    periodStartedAt: timestamp({ withTimezone: true }).notNull(),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    replacedPurchaseId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('purchases_user_index').on(table.userId),
    index('purchases_replaced_index').on(table.replacedPurchaseId),
  ],
);

export type Purchase = typeof purchases.$inferSelect;
