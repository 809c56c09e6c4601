import { sql } from 'drizzle-orm';

import type { Database, Queryable } from '../database/connection.js';
import { normalizeIsbn } from './isbn.js';
import {
  type CatalogBook,
  findBookByIsbn,
  findBooksByTitleKey,
  findBooksByTsquery,
} from './queries.js';
import { rankBooks } from './ranking.js';
import { buildTitleKey, buildTsquery, getMainTitle, getQueryWords } from './searchTokens.js';
import { findCorrections } from './typoCorrection.js';

export const MAX_RESULT_COUNT = 20;
const EXACT_TITLE_CANDIDATE_COUNT = 10;
const KEYWORD_CANDIDATE_COUNT = 200;

// The default page cost assumes a hard disk.
const SEARCH_SETTINGS = sql`
  set local max_parallel_workers_per_gather = 0;
  set local random_page_cost = 1.1;
  set local work_mem = '32MB';
  set local statement_timeout = '5s'`;

async function findCandidates(database: Queryable, query: string): Promise<CatalogBook[]> {
  const words = getQueryWords(query);
  if (words.length === 0) return [];
  const candidates = [
    ...(await findBooksByTitleKey(database, buildTitleKey(query), EXACT_TITLE_CANDIDATE_COUNT)),
    ...(await findBooksByTsquery(database, buildTsquery(words), KEYWORD_CANDIDATE_COUNT)),
  ];
  if (candidates.length > 0) return candidates;

  // The catalog may hold the book without the subtitle that is printed on its cover.
  const mainTitle = getMainTitle(query);
  if (mainTitle !== query) return findCandidates(database, mainTitle);

  const corrections = await findCorrections(database, words);
  if (corrections.size === 0) return [];
  return findBooksByTsquery(database, buildTsquery(words, corrections), KEYWORD_CANDIDATE_COUNT);
}

/** Searches by title and author words, or by ISBN when the query is one. */
export async function searchBooks(database: Database, query: string): Promise<CatalogBook[]> {
  const isbn = normalizeIsbn(query);
  if (isbn !== null) {
    const book = await findBookByIsbn(database, isbn);
    return book ? [book] : [];
  }
  const candidates = await database.transaction(async (transaction) => {
    await transaction.execute(SEARCH_SETTINGS);
    return findCandidates(transaction, query);
  });
  return rankBooks(candidates, query).slice(0, MAX_RESULT_COUNT);
}
