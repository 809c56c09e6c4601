import { boolean, customType, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { bytea } from '../database/columns.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const catalogBooks = pgTable(
  'catalog_books',
  {
    isbn: text().primaryKey(),
    title: text().notNull(),
    author: text(),
    publisher: text(),
    /** Open Library's key of the work, which its editions share. */
    workKey: text(),
    isChildrensBook: boolean().notNull(),
    /** True for a row from a CSV file. A dump never overwrites such a row. */
    isCurated: boolean().notNull(),
    popularity: integer().notNull(),
    titleKey: text().notNull(),
    searchTokens: tsvector().notNull(),
  },
  (table) => [
    index('catalog_books_search_tokens_index').using('gin', table.searchTokens),
    index('catalog_books_title_key_index').on(table.titleKey, table.popularity),
    index('catalog_books_popularity_index').on(table.popularity),
  ],
);

/** The Latin-script words of the catalog, for typo correction. */
export const catalogTerms = pgTable('catalog_terms', {
  term: text().primaryKey(),
  bookCount: integer().notNull(),
});

export const catalogCovers = pgTable('catalog_covers', {
  isbn: text()
    .primaryKey()
    .references(() => catalogBooks.isbn, { onDelete: 'cascade' }),
  jpeg: bytea().notNull(),
});
