import type pg from 'pg';

import { buildTitleKey, buildTsvector, getIndexedWords, getMainTitle } from '../searchTokens.js';
import { isCorrectableWord } from '../typoCorrection.js';
import type { ResolvedBook } from './resolveBooks.js';

const UPDATED_COLUMNS = [
  'title',
  'author',
  'publisher',
  'work_key',
  'is_childrens_book',
  'is_curated',
  'popularity',
  'title_key',
  'search_tokens',
];
const STORED_VALUES = UPDATED_COLUMNS.map((column) => `catalog_books.${column}`).join(', ');
const NEW_VALUES = UPDATED_COLUMNS.map((column) => `excluded.${column}`).join(', ');

const UPSERT_BOOKS = `
  insert into catalog_books select * from json_populate_recordset(null::catalog_books, $1)
  on conflict (isbn) do update set (${UPDATED_COLUMNS.join(', ')}) = (${NEW_VALUES})
  where (excluded.is_curated or not catalog_books.is_curated)
    and (${STORED_VALUES}) is distinct from (${NEW_VALUES})`;

export interface IndexedBook extends ResolvedBook {
  title_key: string;
  search_tokens: string;
}

/** Adds the search columns to the books, and stages their terms. */
export async function indexBooks(
  client: pg.ClientBase,
  books: ResolvedBook[],
): Promise<IndexedBook[]> {
  const termCounts = new Map<string, number>();
  const indexedBooks = books.map((book) => {
    const words = [...getIndexedWords(book.title), ...getIndexedWords(book.author ?? '')];
    for (const term of new Set(words.filter(isCorrectableWord))) {
      termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
    }
    return {
      ...book,
      title_key: buildTitleKey(getMainTitle(book.title)),
      search_tokens: buildTsvector(words),
    };
  });
  await client.query('insert into staged_terms select * from unnest($1::text[], $2::int[])', [
    [...termCounts.keys()],
    [...termCounts.values()],
  ]);
  return indexedBooks;
}

/** Returns the number of books added or changed. */
export async function storeBooks(pool: pg.Pool, books: IndexedBook[]): Promise<number> {
  const { rowCount } = await pool.query(UPSERT_BOOKS, [JSON.stringify(books)]);
  return rowCount ?? 0;
}

/** A term keeps its highest count from any one import, so that a repeated import changes nothing. */
export async function storeTerms(client: pg.ClientBase): Promise<void> {
  await client.query(`
    insert into catalog_terms (term, book_count)
    select term, sum(book_count) from staged_terms group by term
    on conflict (term) do update set book_count = excluded.book_count
    where excluded.book_count > catalog_terms.book_count`);
}
