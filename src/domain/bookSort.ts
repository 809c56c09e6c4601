import { compareText } from './compareText';
import type { Library } from './library/library';
import { memoizeByReference } from './memoizeByReference';
import type { Book, SortMode } from './records';
import { normalizeSearchText } from './searchText';
import { getBookTotal, getLastReadAt } from './totals';

const LEADING_ARTICLE = /^\s*(?:the|an?)\s+(?=\S)/i;
const PADDED_NUMBER_LENGTH = 16;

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

function sortByKey<Key extends string | number>(
  books: readonly Book[],
  direction: 'ascending' | 'descending',
  selectKey: (book: Book) => Key,
): Book[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return books
    .map((book) => ({ book, key: selectKey(book) }))
    .sort((first, second) => {
      if (first.key !== second.key) return first.key < second.key ? -sign : sign;
      return (
        compareText(second.book.addedAt, first.book.addedAt) ||
        compareText(first.book.id, second.book.id)
      );
    })
    .map(({ book }) => book);
}

/** Counts and last read dates come from `library`. Of two equal books the newer comes first. */
export function sortBooks(books: readonly Book[], sortMode: SortMode, library: Library): Book[] {
  switch (sortMode) {
    case 'custom':
      return sortByKey(books, 'ascending', (book) => book.manualOrder);
    case 'count':
      return sortByKey(books, 'descending', (book) => getBookTotal(library, book.id));
    case 'added':
      return sortByKey(books, 'descending', (book) => book.addedAt);
    case 'lastRead':
      return sortByKey(
        books,
        'descending',
        (book) => getLastReadAt(library, book.id) ?? book.addedAt,
      );
    case 'title':
      return sortByKey(books, 'ascending', getTitleSortKey);
  }
}
