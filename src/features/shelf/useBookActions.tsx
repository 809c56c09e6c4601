import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import type { Book } from '@/domain/records';
import { DeleteBookDialog } from '@/features/books/DeleteBookDialog';
import { useQuickLog } from '@/features/readings/useQuickLog';
import { useCanEditShelf } from '@/state/hooks';

/** What a card or row can do. A read-only shelf has only `onOpen`. */
export interface BookActions {
  onOpen: (book: Book) => void;
  onLog?: (book: Book) => void;
  onEdit?: (book: Book) => void;
  onDelete?: (book: Book) => void;
  onLongPress?: (book: Book) => void;
}

/** `actions` is stable while `onLongPress` is, so cards do not render again with their screen. */
export function useBookActions(
  shelfId: string,
  onLongPress?: (book: Book) => void,
): { actions: BookActions; deleteDialog: ReactElement | null } {
  const navigation = useNavigation();
  const canEdit = useCanEditShelf(shelfId);
  const logQuickly = useQuickLog();
  const [bookToDelete, setBookToDelete] = useState<Book | null>(null);

  const actions = useMemo<BookActions>(() => {
    const onOpen = (book: Book): void => navigation.navigate('BookDetail', { bookId: book.id });
    if (!canEdit) return { onOpen };
    return {
      onOpen,
      onLongPress,
      onLog: (book) => void logQuickly(book),
      onEdit: (book) => navigation.navigate('EditBook', { bookId: book.id }),
      onDelete: setBookToDelete,
    };
  }, [canEdit, logQuickly, navigation, onLongPress]);

  const deleteDialog = bookToDelete && (
    <DeleteBookDialog book={bookToDelete} onClose={() => setBookToDelete(null)} />
  );
  return { actions, deleteDialog };
}
