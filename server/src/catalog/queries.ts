import { desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection.js';
import { catalogBooks, catalogCovers } from './schema.js';

export interface CatalogBook {
  isbn: string;
  title: string;
  author: string | null;
  publisher: string | null;
  workKey: string | null;
  isChildrensBook: boolean;
  popularity: number;
  hasCover: boolean;
}

function selectBooks(database: Queryable, condition: SQL, limit: number): Promise<CatalogBook[]> {
  return database
    .select({
      isbn: catalogBooks.isbn,
      title: catalogBooks.title,
      author: catalogBooks.author,
      publisher: catalogBooks.publisher,
      workKey: catalogBooks.workKey,
      isChildrensBook: catalogBooks.isChildrensBook,
      popularity: catalogBooks.popularity,
      hasCover: sql<boolean>`exists (select from catalog_covers where isbn = catalog_books.isbn)`,
    })
    .from(catalogBooks)
    .where(condition)
    .orderBy(desc(catalogBooks.popularity))
    .limit(limit);
}

export async function findBookByIsbn(
  database: Queryable,
  isbn: string,
): Promise<CatalogBook | undefined> {
  const [book] = await selectBooks(database, eq(catalogBooks.isbn, isbn), 1);
  return book;
}

export function findBooksByTitleKey(
  database: Queryable,
  titleKey: string,
  limit: number,
): Promise<CatalogBook[]> {
  return selectBooks(database, eq(catalogBooks.titleKey, titleKey), limit);
}

export function findBooksByTsquery(
  database: Queryable,
  tsquery: string,
  limit: number,
): Promise<CatalogBook[]> {
  return selectBooks(database, sql`${catalogBooks.searchTokens} @@ ${tsquery}::tsquery`, limit);
}

export async function findCover(database: Queryable, isbn: string): Promise<Buffer | undefined> {
  const [cover] = await database
    .select({ jpeg: catalogCovers.jpeg })
    .from(catalogCovers)
    .where(eq(catalogCovers.isbn, isbn));
  return cover?.jpeg;
}
