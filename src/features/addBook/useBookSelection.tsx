import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { type BookLookupResult, lookUpIsbn } from '@/api/books';
import { findBookOnAnyShelf } from '@/domain/bookMatching';
import { findDeletedBookByIsbn } from '@/domain/deletedBooks';
import type { Book } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { useSelectedChildShelf } from '@/state/hooks';

import { DeletedBookSheet } from './DeletedBookSheet';
import type { LookupProblem } from './LookupStatus';
import { useKnownBookCheck } from './useKnownBookCheck';

export type FoundBook = BookLookupResult & Partial<Pick<Book, 'coverPhotoId'>>;

export type Selection = { isbn: string } & (
  { status: 'found'; book: FoundBook } | { status: LookupProblem; retry: () => void }
);

export interface BookSelection {
  selection: Selection | null;
  /** Selects a scanned or typed ISBN, and looks it up unless a shelf on this phone has it. */
  selectIsbn: (isbn: string) => void;
  selectResult: (result: BookLookupResult) => void;
  clearSelection: () => void;
  deletedBookSheet: ReactElement | null;
}

function toFoundBook(isbn: string, book: Book): FoundBook {
  const { title, author, publisher, coverUrl, coverPhotoId } = book;
  return { isbn, title, author, publisher, coverUrl, coverPhotoId };
}

/** The book that Add Book is about to save. */
export function useBookSelection(): BookSelection {
  const { store, httpClient, services } = useApp();
  const { shelf } = useSelectedChildShelf();
  const { openExistingBook } = useKnownBookCheck();
  const [choice, setChoice] = useState<{ isbn: string; knownBook?: FoundBook } | null>(null);
  const [deletedBook, setDeletedBook] = useState<Book | null>(null);

  const lookup = useQuery({
    queryKey: ['bookLookup', choice?.isbn],
    queryFn:
      choice && !choice.knownBook
        ? ({ signal }) => lookUpIsbn(httpClient, choice.isbn, signal)
        : skipToken,
    staleTime: Infinity,
  });

  function selectBook(isbn: string, result?: BookLookupResult): void {
    if (isbn === choice?.isbn) return;
    services.haptics.playTick();
    if (openExistingBook(isbn)) return setChoice(null);
    const { library } = store.getState();
    const deletedCopy = findDeletedBookByIsbn(library, shelf.id, isbn);
    const localCopy = findBookOnAnyShelf(library, isbn) ?? deletedCopy;
    setDeletedBook(deletedCopy ?? null);
    setChoice({ isbn, knownBook: result ?? (localCopy && toFoundBook(isbn, localCopy)) });
  }

  function getSelection(): Selection | null {
    if (!choice) return null;
    const { isbn, knownBook } = choice;
    const book = knownBook ?? lookup.data;
    if (book) return { isbn, status: 'found', book };
    const problem = lookup.isError ? 'failed' : 'notFound';
    const status = lookup.isPending || lookup.isFetching ? 'loading' : problem;
    return { isbn, status, retry: () => void lookup.refetch() };
  }

  function clearSelection(): void {
    setChoice(null);
    setDeletedBook(null);
  }

  return {
    selection: getSelection(),
    selectIsbn: (isbn) => selectBook(isbn),
    selectResult: (result) => selectBook(result.isbn, result),
    clearSelection,
    deletedBookSheet: deletedBook && (
      <DeletedBookSheet
        book={deletedBook}
        onAddAsNew={() => setDeletedBook(null)}
        onClose={clearSelection}
      />
    ),
  };
}
