import type { Library } from './library/library';
import { listBooks, listChildShelves } from './library/queries';
import type { Book } from './records';
import { foldText, normalizeSearchText } from './searchText';

export type BookIdentity = Pick<Book, 'isbn' | 'title' | 'author'>;

export function findBookByIsbn(library: Library, shelfId: string, isbn: string): Book | undefined {
  return listBooks(library, shelfId).find((book) => book.isbn === isbn);
}

export function findBookOnAnyShelf(library: Library, isbn: string): Book | undefined {
  return listChildShelves(library)
    .map(({ shelf }) => findBookByIsbn(library, shelf.id, isbn))
    .find((book) => book !== undefined);
}

/** Books with equal keys have the same title and author, apart from case and punctuation. */
export function getTitleAndAuthorKey({ title, author }: Omit<BookIdentity, 'isbn'>): string {
  // A title that consists of symbols or emoji has no searchable text.
  return `${normalizeSearchText(title) || foldText(title)}\n${normalizeSearchText(author ?? '')}`;
}

/** Matches by ISBN, else by title and author. */
export function findMatchingBook(
  library: Library,
  shelfId: string,
  identity: BookIdentity,
): Book | undefined {
  const key = getTitleAndAuthorKey(identity);
  return (
    (identity.isbn === null ? undefined : findBookByIsbn(library, shelfId, identity.isbn)) ??
    listBooks(library, shelfId).find((book) => getTitleAndAuthorKey(book) === key)
  );
}
