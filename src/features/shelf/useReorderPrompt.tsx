import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { Book } from '@/domain/records';
import { useApp } from '@/state/AppContext';
import { changeSortMode } from '@/state/shelfActions';

export interface ReorderPrompt {
  /** Opens the reorder screen, after asking if the sort or the filter has to change for that. */
  requestReordering: (book: Book) => void;
  /** Switches to the unfiltered custom order and opens the reorder screen. */
  startReordering: (book: Book) => void;
  reorderDialog: ReactElement | null;
}

/** `isReorderable` is true if the shelf shows all its books in custom order. */
export function useReorderPrompt(isReorderable: boolean, clearFilter: () => void): ReorderPrompt {
  const { store, services } = useApp();
  const navigation = useNavigation();
  const [pressedBook, setPressedBook] = useState<Book | null>(null);

  const requestReordering = useCallback(
    (book: Book) => {
      services.haptics.playTick();
      if (isReorderable) navigation.navigate('ReorderShelf', { bookId: book.id });
      else setPressedBook(book);
    },
    [isReorderable, navigation, services],
  );

  function startReordering(book: Book): void {
    setPressedBook(null);
    clearFilter();
    if (!isReorderable) void changeSortMode(store, book.shelfId, 'custom');
    navigation.navigate('ReorderShelf', { bookId: book.id });
  }

  const reorderDialog = pressedBook && (
    <ConfirmDialog
      title="Arrange books by hand?"
      message="The shelf will show all books in your custom order."
      confirmLabel="Switch to custom order"
      onConfirm={() => startReordering(pressedBook)}
      onCancel={() => setPressedBook(null)}
    />
  );
  return { requestReordering, startReordering, reorderDialog };
}
