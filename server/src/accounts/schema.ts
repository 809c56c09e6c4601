import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  displayName: text().notNull(),
  recoveryCodeHash: text().notNull().unique('users_recovery_code_hash_unique'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

/** One row for each signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);
