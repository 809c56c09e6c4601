import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

export const accentColorEnum = pgEnum('accent_color', [
  'violet',
  'teal',
  'rose',
  'amber',
  'sky',
  'green',
]);
export const sortModeEnum = pgEnum('sort_mode', ['custom', 'count', 'added', 'lastRead', 'title']);
export const bookListEnum = pgEnum('book_list', ['read', 'want']);

const INSTANT = { withTimezone: true, precision: 3 } as const;

const recordColumns = {
  id: uuid().primaryKey(),
  /** The shelf revision that wrote this version. No two records of a shelf share one. */
  revision: bigint({ mode: 'number' }).notNull(),
  updatedAt: timestamp(INSTANT).notNull(),
  deleted: boolean().notNull(),
  /** The session that sent this version, or null if the server changed it. */
  writerSessionId: uuid(),
};

/** The shelf record, and the row whose lock serializes all writes to the shelf. */
export const shelves = pgTable('shelves', {
  ...recordColumns,
  childId: uuid().notNull().unique('shelves_child_id_unique'),
  sortMode: sortModeEnum().notNull(),
  /** As sent by the phone, so Node and PostgreSQL may not know it. */
  timeZone: text().notNull(),
  /** The highest revision of any record of the shelf. */
  headRevision: bigint({ mode: 'number' }).notNull().default(0),
  headWriteId: uuid().notNull().defaultRandom(),
});

const shelfRecordColumns = {
  ...recordColumns,
  shelfId: uuid()
    .notNull()
    .references(() => shelves.id, { onDelete: 'cascade' }),
};

export const children = pgTable(
  'children',
  {
    ...shelfRecordColumns,
    name: text().notNull(),
    birthday: date(),
    accentColor: accentColorEnum().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [unique('children_shelf_id_unique').on(table.shelfId)],
);

export const books = pgTable(
  'books',
  {
    ...shelfRecordColumns,
    list: bookListEnum().notNull(),
    isbn: text(),
    title: text().notNull(),
    author: text(),
    publisher: text(),
    coverUrl: text(),
    coverPhotoId: text(),
    tags: text().array().notNull(),
    note: text(),
    manualOrder: bigint({ mode: 'number' }).notNull(),
    addedAt: timestamp(INSTANT).notNull(),
    /** A merged book is always deleted. */
    mergedIntoBookId: uuid(),
  },
  (table) => [
    // The target of the foreign keys that keep a reference inside its shelf.
    unique('books_id_shelf_id_unique').on(table.id, table.shelfId),
    index('books_revision_index').on(table.shelfId, table.revision),
    index('books_isbn_index').on(table.shelfId, table.isbn),
    check('books_isbn_format', sql`${table.isbn} ~ '^97[89][0-9]{10}$'`),
    check('books_merged_is_deleted', sql`${table.mergedIntoBookId} is null or ${table.deleted}`),
  ],
);

export const readings = pgTable(
  'readings',
  {
    ...recordColumns,
    shelfId: uuid().notNull(),
    bookId: uuid().notNull(),
    readAt: timestamp(INSTANT).notNull(),
    mood: smallint(),
    comment: text(),
    /** Not a foreign key: a reading outlives the account that logged it. */
    createdBy: uuid(),
  },
  (table) => [
    foreignKey({
      name: 'readings_book_fk',
      columns: [table.bookId, table.shelfId],
      foreignColumns: [books.id, books.shelfId],
    }).onDelete('cascade'),
    index('readings_revision_index').on(table.shelfId, table.revision),
    index('readings_book_index').on(table.bookId),
    check('readings_mood_range', sql`${table.mood} between 1 and 5`),
  ],
);

export const goals = pgTable(
  'goals',
  {
    ...shelfRecordColumns,
    target: integer().notNull(),
    startDate: date().notNull(),
    deadline: date().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('goals_revision_index').on(table.shelfId, table.revision),
    check('goals_target_range', sql`${table.target} between 1 and 100000`),
  ],
);

export const externalCounts = pgTable(
  'external_counts',
  {
    ...shelfRecordColumns,
    bookId: uuid(),
    readingCount: integer().notNull(),
    enteredAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    foreignKey({
      name: 'external_counts_book_fk',
      columns: [table.bookId, table.shelfId],
      foreignColumns: [books.id, books.shelfId],
    }).onDelete('cascade'),
    index('external_counts_revision_index').on(table.shelfId, table.revision),
    index('external_counts_book_index').on(table.bookId),
    check('external_counts_range', sql`${table.readingCount} between 1 and 100000`),
  ],
);

/** The id of every write to a shelf. A cursor with an unknown id comes from a lost history. */
export const shelfWrites = pgTable(
  'shelf_writes',
  {
    shelfId: uuid()
      .notNull()
      .references(() => shelves.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shelfId, table.id] })],
);

/** Kept after the shelf's data is erased, so that no phone can create the shelf again. */
export const deletedShelves = pgTable('deleted_shelves', {
  id: uuid().primaryKey(),
  deletedAt: timestamp({ withTimezone: true }).notNull(),
});
