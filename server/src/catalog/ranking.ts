import type { CatalogBook } from './queries.js';
import { normalizeSearchText } from './searchText.js';
import { buildTitleKey, getMainTitle, getQueryWords } from './searchTokens.js';

interface RankedBook {
  book: CatalogBook;
  /** Compared in order; the higher value ranks first. */
  scores: number[];
  /** Two books that share one of these are editions of one work. */
  workIdentities: string[];
}

interface ParsedQuery {
  text: string;
  titleKey: string;
  words: string[];
}

function scoreBook(book: CatalogBook, query: ParsedQuery): RankedBook {
  const title = normalizeSearchText(book.title);
  const bookWords = new Set(`${title} ${normalizeSearchText(book.author ?? '')}`.split(' '));
  const isFullTitle = buildTitleKey(book.title) === query.titleKey;
  const isMainTitle = buildTitleKey(getMainTitle(book.title)) === query.titleKey;
  const firstCreator = normalizeSearchText(book.author?.split(',')[0] ?? book.publisher ?? '');
  return {
    book,
    scores: [
      Number(isFullTitle || isMainTitle),
      Number(book.isChildrensBook),
      Number(isFullTitle),
      query.words.filter((word) => bookWords.has(word)).length,
      Number(title.includes(query.text)),
      book.popularity,
      Number(book.hasCover),
      -title.length,
    ],
    workIdentities: [`${title}/${firstCreator}`, ...(book.workKey ? [book.workKey] : [])],
  };
}

function compareRankedBooks(first: RankedBook, second: RankedBook): number {
  for (const [index, score] of first.scores.entries()) {
    const difference = (second.scores[index] ?? 0) - score;
    if (difference !== 0) return difference;
  }
  return Number(first.book.isbn) - Number(second.book.isbn);
}

/** Orders the candidates by relevance and keeps the best edition of each work. */
export function rankBooks(candidates: CatalogBook[], queryText: string): CatalogBook[] {
  const query = {
    text: normalizeSearchText(queryText),
    titleKey: buildTitleKey(queryText),
    words: getQueryWords(queryText),
  };
  const rankedBooks = candidates.map((book) => scoreBook(book, query)).sort(compareRankedBooks);
  const seenIdentities = new Set<string>();
  const books: CatalogBook[] = [];
  for (const { book, workIdentities } of rankedBooks) {
    if (!workIdentities.some((identity) => seenIdentities.has(identity))) books.push(book);
    for (const identity of workIdentities) seenIdentities.add(identity);
  }
  return books;
}
