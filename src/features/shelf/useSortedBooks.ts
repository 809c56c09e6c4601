import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { sortBooks } from '@/domain/bookSort';
import { listBooks } from '@/domain/library/queries';
import type { Book, Shelf, SortMode } from '@/domain/records';
import { useIsForeground } from '@/features/shell/useIsForeground';
import { useApp } from '@/state/AppContext';
import { useLibrary, useLibraryState } from '@/state/hooks';
import { getSortMode } from '@/state/shelfActions';

export interface SortedBooks {
  books: readonly Book[];
  sortMode: SortMode;
  /** Applies the current counts and last read dates to the order. */
  refreshOrder: () => void;
}

/**
 * The shelf's read list. A new reading does not move a card under the finger: the order uses the
 * readings as of the last focus, return to the foreground or `refreshOrder`.
 */
export function useSortedBooks(shelf: Shelf): SortedBooks {
  const { store } = useApp();
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const sortMode = useLibraryState((state) => getSortMode(state, shelf));
  const unsortedBooks = useLibrary((library) => listBooks(library, shelf.id, 'read'));
  const [sortLibrary, setSortLibrary] = useState(() => store.getState().library);
  const refreshOrder = useCallback(() => setSortLibrary(store.getState().library), [store]);

  useEffect(() => navigation.addListener('focus', refreshOrder), [navigation, refreshOrder]);
  // As the cleanup function, it runs each time `isForeground` changes and not on mount.
  useEffect(() => refreshOrder, [isForeground, refreshOrder]);

  const books = useMemo(
    () => sortBooks(unsortedBooks, sortMode, sortLibrary),
    [unsortedBooks, sortMode, sortLibrary],
  );
  return { books, sortMode, refreshOrder };
}
