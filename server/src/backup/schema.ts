import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** A consent flow in progress. The code columns are null until Google calls back. */
export const backupAuthorizations = pgTable('backup_authorizations', {
  stateHash: text().primaryKey(),
  codeChallenge: text().notNull(),
  codeHash: text().unique(),
  encryptedGoogleCode: text(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** One phone's access to one Google Drive. It belongs to no Oncemore account. */
export const backupConnections = pgTable('backup_connections', {
  tokenHash: text().primaryKey(),
  encryptedRefreshToken: text().notNull(),
  encryptedAccessToken: text().notNull(),
  refreshedAt: timestamp({ withTimezone: true }).notNull(),
});
