import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/schema.js';
import { shelves } from '../sync/schema.js';

export const roleEnum = pgEnum('member_role', ['owner', 'partner', 'supporter']);

const membershipColumns = {
  shelfId: uuid()
    .notNull()
    .references(() => shelves.id, { onDelete: 'cascade' }),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** Current members only. A deleted shelf has none. */
export const shelfMembers = pgTable(
  'shelf_members',
  {
    ...membershipColumns,
    role: roleEnum().notNull(),
    joinedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shelfId, table.userId] }),
    index('shelf_members_user_index').on(table.userId),
    uniqueIndex('shelf_members_one_owner')
      .on(table.shelfId)
      .where(sql`${table.role} = 'owner'`),
  ],
);

/** Accounts that left a shelf or were removed from it. */
export const formerMembers = pgTable('former_members', membershipColumns, (table) => [
  primaryKey({ columns: [table.shelfId, table.userId] }),
  index('former_members_user_index').on(table.userId),
]);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    role: roleEnum().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    usedAt: timestamp({ withTimezone: true }),
    usedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('invites_created_by_index').on(table.createdBy),
    check('invites_role_is_not_owner', sql`${table.role} <> 'owner'`),
  ],
);

/** The shelves that an invite opens. An invite without any has been revoked. */
export const inviteShelves = pgTable(
  'invite_shelves',
  {
    inviteId: uuid()
      .notNull()
      .references(() => invites.id, { onDelete: 'cascade' }),
    shelfId: membershipColumns.shelfId,
  },
  (table) => [
    primaryKey({ columns: [table.inviteId, table.shelfId] }),
    index('invite_shelves_shelf_index').on(table.shelfId),
  ],
);
