import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/schema.js';
import { bytea } from '../database/columns.js';
import { shelves } from '../sync/schema.js';

export const photos = pgTable(
  'photos',
  {
    shelfId: uuid()
      .notNull()
      .references(() => shelves.id, { onDelete: 'cascade' }),
    /** The `coverPhotoId` of the books that use the photo. */
    id: text().notNull(),
    jpeg: bytea().notNull(),
    /** The account whose quota the photo counts toward. */
    uploadedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.shelfId, table.id] }),
    index('photos_uploaded_by_index').on(table.uploadedBy, table.id),
  ],
);
