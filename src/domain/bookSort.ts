import { compareText } from './compareText';
import { groupBy } from './groupBy';
import type { Library } from './library/library';
import { memoizeByReference } from './memoizeByReference';
import type { Book, SortMode } from './records';
import { normalizeSearchText } from './searchText';
import { getBookTotal, getLastReadAt } from './totals';

const LEADING_ARTICLE = /^\s*(?:the|an?)\s+(?=\S)/i;
const PADDED_NUMBER_LENGTH = 16;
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

const getTitleSortKey = memoizeByReference((book: Book) => createTitleSortKey(book.title));

// Strings and typed arrays sort in the engine, without a JavaScript call per comparison.

/** Ascending, then by id. */
function sortByText(books: readonly Book[], selectText: (book: Book) => string): Book[] {
  return books
    .map((book, index) => [selectText(book), book.id, index].join(KEY_SEPARATOR))
    .sort()
    .map((key) => books[Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1))] as Book);
}

/** Ascending, then by `selectTieText`, then by id. */
function sortByNumber(
  books: readonly Book[],
  selectNumber: (book: Book) => number,
  selectTieText: (book: Book) => string = () => '',
): Book[] {
  const groups = groupBy(books, selectNumber);
  const keys = Array.from(new Float64Array([...groups.keys()]).sort());
  return keys.flatMap((key) => {
    const group = groups.get(key) ?? [];
    return group.length > 1 ? sortByText(group, selectTieText) : group;
  });
}

/** Counts and last read dates come from `library`. Of two equal counts the newer book is first. */
export function sortBooks(books: readonly Book[], sortMode: SortMode, library: Library): Book[] {
  switch (sortMode) {
    case 'custom':
      return sortByNumber(books, (book) => book.manualOrder);
    case 'title':
      return sortByText(books, getTitleSortKey);
    case 'added':
      return sortByNumber(books, (book) => Date.parse(book.addedAt)).reverse();
    case 'lastRead':
      return sortByNumber(books, (book) =>
        Date.parse(getLastReadAt(library, book.id) ?? book.addedAt),
      ).reverse();
    case 'count':
      return sortByNumber(
        books,
        (book) => getBookTotal(library, book.id),
        (book) => book.addedAt,
      ).reverse();
  }
}
