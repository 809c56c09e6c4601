import { isDiscardedRecord } from '../discardedRecords';
import { findFinalBookId } from '../library/mergeChain';
import type { Book } from '../records';
import { createBookKeyCache } from './bookKeys';
import type { DraftItem } from './importDraft';
import type { BookDetails } from './importFile';

export interface BookMatch {
  /** The id of `book`, or the id to give a new book. */
  bookId: string;
  /** The book on the shelf, which may be deleted. */
  book: Book | undefined;
}

type KeySelector = (book: BookDetails) => string | null;

/**
 * Matches by id, ISBN, title and author, and then by title where either side has no author. A live
 * book comes before a deleted one. Each book is indexed, so the time is linear.
 */
export function matchBooks(
  items: readonly DraftItem[],
  shelfBooks: readonly Book[],
): (item: DraftItem) => BookMatch {
  const booksById = new Map(shelfBooks.map((book) => [book.id, book]));
  const getFinalId = (id: string): string => findFinalBookId(id, (next) => booksById.get(next));
  const getTextKeys = createBookKeyCache();
  const matches = new Map<DraftItem, Book>();
  const matchedBooks = new Set<Book>();

  function addMatch(item: DraftItem, book: Book | undefined): void {
    if (!book) return;
    matches.set(item, book);
    matchedBooks.add(book);
  }

  function listUnmatchedItems(): DraftItem[] {
    return items.filter((item) => !matches.has(item));
  }

  function matchByKey(books: Book[], getBookKey: KeySelector, getItemKey = getBookKey): void {
    const unmatchedItems = listUnmatchedItems();
    if (unmatchedItems.length === 0) return;
    const booksByKey = new Map(
      books.filter((book) => !matchedBooks.has(book)).map((book) => [getBookKey(book), book]),
    );
    if (booksByKey.size === 0) return;
    for (const item of unmatchedItems) {
      const key = item.details && getItemKey(item.details);
      if (key === null) continue;
      addMatch(item, booksByKey.get(key));
      booksByKey.delete(key);
    }
  }

  function matchByIdentifiers(books: Book[]): void {
    const candidates = new Map(books.map((book) => [book.id, book]));
    const booksByIsbn = new Map(books.map((book) => [book.isbn, book]));
    for (const item of listUnmatchedItems()) {
      const sourceBook = item.sourceBookId && candidates.get(getFinalId(item.sourceBookId));
      const isbn = item.details?.isbn;
      addMatch(
        item,
        (sourceBook && !matchedBooks.has(sourceBook) ? sourceBook : undefined) ??
          candidates.get(getFinalId(item.id)) ??
          (isbn ? booksByIsbn.get(isbn) : undefined),
      );
    }
  }

  function matchByText(books: Book[]): void {
    const getTitleKey: KeySelector = (book) => getTextKeys(book).titleKey;
    const getAuthorlessKey: KeySelector = (book) => (book.author ? null : getTitleKey(book));
    matchByKey(books, (book) => getTextKeys(book).titleAndAuthorKey);
    matchByKey(books, getTitleKey, getAuthorlessKey);
    matchByKey(books, getAuthorlessKey, getTitleKey);
  }

  const books = shelfBooks.filter((book) => !book.mergedIntoBookId && !isDiscardedRecord(book));
  const liveBooks = books.filter((book) => !book.deleted);
  const deletedBooks = books.filter((book) => book.deleted);
  for (const candidates of [liveBooks, deletedBooks]) {
    matchByIdentifiers(candidates);
    matchByText(candidates);
  }

  return (item) => {
    const book = matches.get(item);
    return { bookId: book?.id ?? getFinalId(item.id), book };
  };
}
