import { compareText } from './compareText';
import type { Library } from './library/library';
import { memoizeByReference } from './memoizeByReference';
import type { Book, SortMode } from './records';
import { normalizeSearchText } from './searchText';
import { getBookTotal, getLastReadAtByBookId } from './totals';

const LEADING_ARTICLE = /^\s*(?:the|an?)\s+(?=\S)/i;
const PADDED_NUMBER_LENGTH = 16;
/** Makes a negative `manualOrder` positive, so that its digits sort by value. */
const MANUAL_ORDER_OFFSET = 2 ** 52;
/** Sorts before every character of a key. */
const KEY_SEPARATOR = '\t';

// A precomputed key replaces Intl.Collator, which makes a native call per comparison on Hermes.
function createTitleSortKey(title: string): string {
  return normalizeSearchText(title.replace(LEADING_ARTICLE, '')).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

/** Ignores case, accents and a leading The, A or An, and compares numbers by value. */
export function compareTitles(first: string, second: string): number {
  return compareText(createTitleSortKey(first), createTitleSortKey(second));
}

/** Keys order by `compareText` as titles order by `compareTitles`. */
export const getTitleSortKey = memoizeByReference((book: Book) => createTitleSortKey(book.title));

function formatNumberKey(value: number): string {
  return String(value).padStart(PADDED_NUMBER_LENGTH, '0');
}

/**
 * Sorts by ascending key, then by id. Sorting the keys as plain strings runs in the engine, without
 * a JavaScript call per comparison.
 */
function sortByKey(books: readonly Book[], selectKey: (book: Book) => string): Book[] {
  return books
    .map((book, index) => [selectKey(book), book.id, index].join(KEY_SEPARATOR))
    .sort()
    .map((key) => books[Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1))] as Book);
}

/** Counts and last read dates come from `library`. Of two equal counts the newer book is first. */
export function sortBooks(books: readonly Book[], sortMode: SortMode, library: Library): Book[] {
  switch (sortMode) {
    case 'custom':
      return sortByKey(books, (book) => formatNumberKey(book.manualOrder + MANUAL_ORDER_OFFSET));
    case 'title':
      return sortByKey(books, getTitleSortKey);
    case 'added':
      return sortByKey(books, (book) => book.addedAt).reverse();
    case 'lastRead': {
      const lastReadTimes = getLastReadAtByBookId(library);
      return sortByKey(books, (book) => lastReadTimes.get(book.id) ?? book.addedAt).reverse();
    }
    case 'count':
      return sortByKey(
        books,
        (book) => formatNumberKey(getBookTotal(library, book.id)) + book.addedAt,
      ).reverse();
  }
}
