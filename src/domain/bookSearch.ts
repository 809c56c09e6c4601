import { memoizeByReference } from './memoizeByReference';
import type { Book } from './records';
import { foldText, normalizeSearchText, replacePunctuation } from './searchText';
import { getTagKey } from './tags';

type SearchableBook = Pick<Book, 'title'> & Partial<Pick<Book, 'author' | 'tags'>>;

// Punctuation is removed, not replaced, so both "spider man" and "spiderman" match "Spider-Man".
const getSearchableText = memoizeByReference((book: SearchableBook) =>
  replacePunctuation(
    foldText(`${book.title} ${book.author ?? ''} ${book.tags?.join(' ') ?? ''}`),
    '',
  ),
);

function createQueryMatcher(query: string): (book: SearchableBook) => boolean {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return () => true;
  const words = normalizedQuery.split(' ');
  return (book) => {
    const text = getSearchableText(book);
    return words.every((word) => text.includes(word));
  };
}

/** True if each word of `query` occurs in the book's title, author or tags. */
export function matchesSearchQuery(book: SearchableBook, query: string): boolean {
  return createQueryMatcher(query)(book);
}

export interface BookFilter {
  query: string;
  tag: string | null;
}

export function filterBooks(books: readonly Book[], { query, tag }: BookFilter): Book[] {
  const matchesQuery = createQueryMatcher(query);
  if (tag === null) return books.filter(matchesQuery);
  const tagKey = getTagKey(tag);
  return books.filter(
    (book) => book.tags.some((bookTag) => getTagKey(bookTag) === tagKey) && matchesQuery(book),
  );
}
